import { s } from '@pergola/api';
import { costedItemFields, markupPctSchema } from '@pergola/api/routes/catalog-schemas';
import type { ImportRow } from '@pergola/domain/catalog';
import { itemFieldTerms, listAskedFields, type RowAnswers } from '@pergola/domain/catalog-import';
import { CATEGORIES, UNITS } from '@pergola/engine';
import { categoryTerms, commonTexts, unitTerms } from '@pergola/locale';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Button,
  createOptions,
  Dialog,
  FormField,
  FormSelect,
  Text,
  useLanguage,
  useSchemaForm,
} from '../../../ui';
import { importTexts } from './texts';

/** Null is an unanswered field. */
const answersSchema = s.object({
  nameHe: s.nullable(costedItemFields.nameHe),
  category: s.nullable(costedItemFields.category),
  unit: s.nullable(costedItemFields.unit),
  stockLengthMm: costedItemFields.stockLengthMm,
  unitWeightKg: costedItemFields.unitWeightKg,
  unitPrice: s.nullable(costedItemFields.unitPrice),
  markupPct: s.nullable(markupPctSchema),
});
type AnswerValues = s.Infer<typeof answersSchema>;

const NO_ANSWERS: AnswerValues = {
  nameHe: null,
  category: null,
  unit: null,
  stockLengthMm: null,
  unitWeightKg: null,
  unitPrice: null,
  markupPct: null,
};

interface AnswersDialogProps {
  title: string;
  rows: ImportRow[];
  /** Names and prices belong to single rows, so the answers for all rows take a markup instead. */
  isForAllRows: boolean;
  answers: RowAnswers;
  onSubmit: (answers: RowAnswers) => void;
  onClose: () => void;
}

export function AnswersDialog({
  title,
  rows,
  isForAllRows,
  answers,
  onSubmit,
  onClose,
}: AnswersDialogProps): ReactNode {
  const language = useLanguage();
  const t = importTexts[language];
  const getLabel = itemFieldTerms[language];
  const { control, handleSubmit, formState } = useSchemaForm(answersSchema, { ...NO_ANSWERS, ...answers });
  const unit = useWatch({ control, name: 'unit' }) ?? undefined;
  const fields = useMemo(() => listAskedFields(rows, { unit }), [rows, unit]);

  function submitAnswers(values: AnswerValues): void {
    onSubmit(Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)));
    onClose();
  }

  return (
    <Dialog
      title={title}
      actions={
        <Button
          label={commonTexts[language]('done')}
          variant="primary"
          onPress={handleSubmit(submitAnswers)}
        />
      }
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      {isForAllRows && <Text color="textMuted">{t('fillInAllHint')}</Text>}
      {fields.includes('nameHe') && !isForAllRows && (
        <FormField control={control} name="nameHe" isNullable label={t('name')} />
      )}
      {fields.includes('category') && (
        <FormSelect
          control={control}
          name="category"
          label={getLabel('category')}
          options={createOptions(CATEGORIES, categoryTerms[language])}
        />
      )}
      {fields.includes('unit') && (
        <FormSelect
          control={control}
          name="unit"
          label={getLabel('unit')}
          options={createOptions(UNITS, unitTerms[language])}
        />
      )}
      {fields.includes('stockLengthMm') && (
        <FormField
          control={control}
          name="stockLengthMm"
          kind="integer"
          isNullable
          label={getLabel('stockLengthMm')}
        />
      )}
      {fields.includes('unitWeightKg') && (
        <FormField
          control={control}
          name="unitWeightKg"
          kind="decimal"
          decimalPlaces={3}
          isNullable
          label={getLabel('unitWeightKg')}
        />
      )}
      {fields.includes('unitPrice') &&
        (isForAllRows ? (
          <FormField
            control={control}
            name="markupPct"
            kind="decimal"
            isNullable
            label={t('markupPct')}
            unit="%"
          />
        ) : (
          <FormField
            control={control}
            name="unitPrice"
            kind="decimal"
            isNullable
            label={getLabel('unitPrice')}
          />
        ))}
    </Dialog>
  );
}
