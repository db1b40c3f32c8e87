import { itemFieldTerms } from '@pergola/domain/catalog-import';
import { SERIES_RULE_GROUPS, type SeriesRuleGroup } from '@pergola/engine';
import { seriesRuleTerms } from '@pergola/locale';
import { memo, type ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';

import { CollapsiblePanel, Divider, FormField, Toggle, useLanguage } from '../../../ui';
import { FieldGrid } from '../field-grid';
import { priceListTexts } from '../price-list/texts';
import { FinishFields } from './finish-fields';
import { HardwareFields } from './hardware-fields';
import { ItemChoiceFields } from './item-choice-fields';
import { ProfileFields } from './profile-fields';
import { RateFields } from './rate-fields';
import { RuleFields } from './rule-fields';
import type { SeriesForm } from './series-form';
import { seriesTexts } from './texts';
import type { ItemOptions } from './use-item-options';

const RULE_GROUPS = Object.keys(SERIES_RULE_GROUPS) as SeriesRuleGroup[];

/** Memoised, because the editor around it renders again for the sample on every keystroke. */
export const SeriesFormFields = memo(function SeriesFormFields({
  form,
  options,
}: {
  form: SeriesForm;
  options: ItemOptions;
}): ReactNode {
  const language = useLanguage();
  const t = seriesTexts[language];
  const { control } = form;
  const { errors } = useFormState({ control });
  const { value: isRetired, onChange: setIsRetired } = useController({ control, name: 'isRetired' }).field;

  /** A collapsed panel hides its fields' errors, so its title row reports them. */
  function getSummary(...fieldErrors: unknown[]): string | undefined {
    return fieldErrors.some(Boolean) ? t('hasErrors') : undefined;
  }

  return (
    <>
      <RateFields form={form} />
      <CollapsiblePanel title={t('profiles')} summary={getSummary(errors.cutAllowancesMm)}>
        <ProfileFields form={form} options={options} />
      </CollapsiblePanel>
      {RULE_GROUPS.map((group) => (
        <CollapsiblePanel
          key={group}
          title={seriesRuleTerms[language](group)}
          summary={getSummary(...SERIES_RULE_GROUPS[group].map((key) => errors.rules?.[key]))}
        >
          <RuleFields form={form} group={group} />
        </CollapsiblePanel>
      ))}
      <CollapsiblePanel title={t('hardware')} summary={getSummary(errors.hardware)}>
        <HardwareFields form={form} options={options.hardware} />
      </CollapsiblePanel>
      <CollapsiblePanel title={t('choices')} summary={getSummary(errors.slatItemIds, errors.sheetItemIds)}>
        <ItemChoiceFields form={form} name="slatItemIds" addLabel={t('addSlat')} options={options.profiles} />
        <Divider />
        <ItemChoiceFields form={form} name="sheetItemIds" addLabel={t('addSheet')} options={options.sheets} />
      </CollapsiblePanel>
      <CollapsiblePanel title={t('colours')}>
        <FinishFields form={form} options={options.finishes} />
      </CollapsiblePanel>
      <CollapsiblePanel title={t('names')} summary={getSummary(errors.nameHe, errors.nameEn, errors.code)}>
        <FieldGrid>
          <FormField control={control} name="nameHe" label={itemFieldTerms[language]('nameHe')} />
          <FormField control={control} name="nameEn" label={itemFieldTerms[language]('nameEn')} isLtr />
          <FormField
            control={control}
            name="code"
            label={t('code')}
            isLtr
            autoCapitalize="none"
            autoCorrect={false}
          />
        </FieldGrid>
        <Toggle
          label={priceListTexts[language]('retired')}
          description={t('retiredHint')}
          value={isRetired}
          onChange={setIsRetired}
        />
      </CollapsiblePanel>
    </>
  );
});
