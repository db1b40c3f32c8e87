import { IMPORT_FIELDS, type ImportColumn, type ImportField } from '@pergola/domain/catalog';
import { itemFieldTerms } from '@pergola/domain/catalog-import';
import { isolateText } from '@pergola/locale';
import type { ReactNode } from 'react';

import { CollapsiblePanel, createOptions, Select, useTexts } from '../../../ui';
import { importTexts } from './texts';

interface ColumnFieldsProps {
  columns: ImportColumn[];
  isInitiallyExpanded: boolean;
  disabled: boolean;
  /** Receives the value of the `columns` option. */
  onChange: (columns: string) => void;
}

export function ColumnFields({
  columns,
  isInitiallyExpanded,
  disabled,
  onChange,
}: ColumnFieldsProps): ReactNode {
  const t = useTexts(importTexts);
  const fieldOptions = [
    { value: null, label: t('ignoreColumn') },
    ...createOptions(IMPORT_FIELDS, useTexts(itemFieldTerms)),
  ];
  const usedCount = columns.filter(({ field }) => field !== null).length;

  /** A field has one column, so choosing it releases the column that had it. */
  function mapColumn(columnIndex: number, selectedField: ImportField | null): void {
    const fields = columns.map(({ field }) => (field === selectedField ? null : field));
    fields[columnIndex] = selectedField;
    onChange(fields.join(','));
  }

  return (
    <CollapsiblePanel
      title={t('columns')}
      summary={t('columnCount', { used: usedCount, total: columns.length })}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      {columns.map(({ heading, sample, field }, index) => (
        <Select
          key={index}
          label={heading || t('column', { number: index + 1 })}
          hint={sample && t('sample', { sample: isolateText(sample) })}
          options={fieldOptions}
          value={field}
          disabled={disabled}
          onChange={(selectedField) => mapColumn(index, selectedField)}
        />
      ))}
    </CollapsiblePanel>
  );
}
