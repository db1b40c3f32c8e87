import type { ImportedItem, ImportField } from '@pergola/domain/catalog';
import { itemFieldTerms, listChangedItemFields, type PlannedRow } from '@pergola/domain/catalog-import';
import { categoryTerms, commonTexts, isolateLtr, unitTerms } from '@pergola/locale';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, Stack, Text, useLanguage } from '../../../ui';
import { useFormatters } from '../../session';
import { ValueChange } from '../value-change';
import { importTexts } from './texts';

const SUMMARY_FIELDS: ImportField[] = ['category', 'unit', 'stockLengthMm'];

function useFieldFormatter(): (item: ImportedItem, field: ImportField) => string {
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  return (item, field) => {
    const text = [item[field] ?? []].flat().join(' / ');
    if (text === '') return '–';
    if (field === 'category' && item.category !== null) return categoryTerms[language](item.category);
    if (field === 'unit' && item.unit !== null) return unitTerms[language](item.unit);
    if (field === 'stockLengthMm') return `${text} ${commonTexts[language]('mm')}`;
    return field === 'unitPrice' || field === 'unitCost' ? formatMoney(text) : text;
  };
}

export function PlannedRowView({ row, onFillIn }: { row: PlannedRow; onFillIn: () => void }): ReactNode {
  const language = useLanguage();
  const t = importTexts[language];
  const getLabel = itemFieldTerms[language];
  const formatField = useFieldFormatter();
  const { rowNumber, status, item, previous, missingFields } = row;
  const details = [
    t('row', { rowNumber }),
    isolateLtr(item.code),
    ...SUMMARY_FIELDS.filter((field) => item[field] !== null).map((field) => formatField(item, field)),
  ];
  const shownFields = previous
    ? listChangedItemFields(item, previous)
    : (['unitPrice', 'unitCost', 'unitWeightKg'] as const).filter((field) => item[field]);
  const missingLabels = missingFields.map((field) => (field === 'nameHe' ? t('name') : getLabel(field)));
  return (
    <Row padding="md" wrap>
      <Stack gap="none" style={styles.texts}>
        <Text variant="strong">
          {(language === 'he' ? item.nameHe : item.nameEn) ?? isolateLtr(item.code)}
        </Text>
        <Text variant="caption" color="textMuted">
          {details.join(' · ')}
        </Text>
        {missingFields.length > 0 && (
          <Text variant="label" color="warning">
            {t('missing', { fields: missingLabels.join(', ') })}
          </Text>
        )}
      </Stack>
      <Stack gap="none" style={styles.values}>
        {shownFields.map((field) => (
          <ValueChange
            key={field}
            label={getLabel(field)}
            before={formatField(previous ?? item, field)}
            after={formatField(item, field)}
          />
        ))}
      </Stack>
      {status === 'incomplete' && (
        <Button
          label={missingFields.length > 0 ? t('fillIn') : commonTexts[language]('edit')}
          variant="link"
          onPress={onFillIn}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  values: { flexShrink: 1 },
});
