import { MAX_PAYMENT_STAGE_COUNT, QUOTE_TEXT_LIMITS, quoteFieldTexts } from '@pergola/domain/quotes';
import type { Language } from '@pergola/locale';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, Field, FormField, IconButton, Row, Stack, useTexts } from '../../../ui';
import { termsTexts } from './terms-texts';

const TEXT_FIELDS = ['warranty', 'exclusions', 'otherTerms'] as const;

/** Edits the surrounding form's `QuoteTerms` or, given `textLanguage`, that wording of its `QuoteDefaults`. */
export function TermsFields({ textLanguage }: { textLanguage?: Language }): ReactNode {
  const t = useTexts(termsTexts);
  const tField = useTexts(quoteFieldTexts);
  const { control, clearErrors } = useFormContext();
  const { errors } = useFormState({ control });
  const stages = useFieldArray({ control, name: 'paymentStages' });
  const textPathSuffix = textLanguage === undefined ? '' : `.${textLanguage}`;
  const hasSumError = (errors.paymentStages?.root ?? errors.paymentStages)?.type === 'custom';

  return (
    <>
      <Field label={tField('paymentStages')} error={hasSumError ? t('stageSum') : undefined}>
        <Stack gap="sm">
          {stages.fields.map((stage, index) => (
            <Row key={stage.id + textPathSuffix} gap="sm" align="flex-start">
              <FormField
                control={control}
                name={`paymentStages.${index}.label${textPathSuffix}`}
                label={t('stageLabel', { position: index + 1 })}
                placeholder={t('stageLabel', { position: index + 1 })}
                maxLength={QUOTE_TEXT_LIMITS.stageLabel}
                isLabelHidden
                grow
              />
              <View style={styles.pct}>
                <FormField
                  control={control}
                  name={`paymentStages.${index}.pct`}
                  kind="decimal"
                  unit="%"
                  label={t('stagePct', { position: index + 1 })}
                  onFocus={() => hasSumError && clearErrors('paymentStages')}
                  isLabelHidden
                />
              </View>
              <IconButton
                icon={X}
                label={t('removeStage', { position: index + 1 })}
                disabled={stages.fields.length === 1}
                onPress={() => stages.remove(index)}
              />
            </Row>
          ))}
          {stages.fields.length < MAX_PAYMENT_STAGE_COUNT && (
            <Row>
              <Button
                label={t('addStage')}
                variant="link"
                icon={Plus}
                onPress={() => stages.append({ label: textLanguage ? { he: '', en: '' } : '', pct: '' })}
              />
            </Row>
          )}
        </Stack>
      </Field>
      <FormField
        control={control}
        name="deliveryWorkingDays"
        kind="integer"
        label={tField('deliveryWorkingDays')}
      />
      {TEXT_FIELDS.map((field) => (
        <FormField
          key={field + textPathSuffix}
          control={control}
          name={field + textPathSuffix}
          label={tField(field)}
          maxLength={QUOTE_TEXT_LIMITS.paragraph}
          multiline
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ pct: { width: 92 } });
