import type { ItemChange } from '@pergola/domain/catalog';
import { getLocalizedName, isolateLtr } from '@pergola/locale';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Panel, Row, Stack, Text, Toggle, useLanguage } from '../../../ui';
import { useFormatters } from '../../session';
import { ValueChange } from '../value-change';
import { priceListTexts } from './texts';

const MAX_LISTED_CHANGES = 100;

interface BulkChangePreviewProps {
  changes: ItemChange[];
  excludedItemIds: string[];
  onChange: (excludedItemIds: string[]) => void;
}

export function BulkChangePreview({ changes, excludedItemIds, onChange }: BulkChangePreviewProps): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  const { formatMoney } = useFormatters();
  const formatCost = (cost: string | null): string => (cost === null ? '–' : formatMoney(cost));
  const includedCount = changes.filter(({ before }) => !excludedItemIds.includes(before.id)).length;

  function setIsIncluded(itemId: string, isIncluded: boolean): void {
    onChange(isIncluded ? excludedItemIds.filter((id) => id !== itemId) : [...excludedItemIds, itemId]);
  }

  return (
    <Panel title={t('changeCount', { count: includedCount })} isList>
      {changes.slice(0, MAX_LISTED_CHANGES).map(({ before, after }) => (
        <Row key={before.id} gap="xs" padding="md" justify="flex-end" wrap>
          <Stack style={styles.item}>
            <Toggle
              role="checkbox"
              label={getLocalizedName(before, language)}
              description={isolateLtr(before.code)}
              value={!excludedItemIds.includes(before.id)}
              onChange={(isIncluded) => setIsIncluded(before.id, isIncluded)}
            />
          </Stack>
          <Stack gap="none" align="flex-end">
            <ValueChange before={formatMoney(before.unitPrice)} after={formatMoney(after.unitPrice)} />
            {before.unitCost !== after.unitCost && (
              <ValueChange
                label={t('costTarget')}
                before={formatCost(before.unitCost)}
                after={formatCost(after.unitCost)}
              />
            )}
          </Stack>
        </Row>
      ))}
      {changes.length > MAX_LISTED_CHANGES && (
        <Stack padding="md">
          <Text color="textMuted">{t('moreChanges', { count: changes.length - MAX_LISTED_CHANGES })}</Text>
        </Stack>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ item: { flexGrow: 1, flexBasis: 150, maxWidth: '100%' } });
