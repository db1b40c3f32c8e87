import { FINISH_SURCHARGES, RAL_SWATCHES } from '@pergola/engine';
import { describeCoating } from '@pergola/domain/descriptions';
import { finishSurchargeTerms } from '@pergola/locale';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Field, FormSelect, Toggle, useLanguage, type ChoiceOption } from '../../../ui';
import { FieldGrid } from '../field-grid';
import type { SeriesForm } from './series-form';
import { seriesTexts } from './texts';

export function FinishFields({
  form,
  options,
}: {
  form: SeriesForm;
  options: ChoiceOption<string>[];
}): ReactNode {
  const language = useLanguage();
  const t = seriesTexts[language];
  const { value: colorCodes, onChange } = useController({
    control: form.control,
    name: 'standardColorCodes',
  }).field;

  function setIsStandard(colorCode: string, isStandard: boolean): void {
    onChange(isStandard ? [...colorCodes, colorCode] : colorCodes.filter((code) => code !== colorCode));
  }

  return (
    <>
      <FieldGrid>
        {FINISH_SURCHARGES.map((surcharge) => (
          <FormSelect
            key={surcharge}
            control={form.control}
            name={`finishItemIds.${surcharge}`}
            label={finishSurchargeTerms[language](surcharge)}
            options={[{ value: null, label: t('notOffered') }, ...options]}
          />
        ))}
      </FieldGrid>
      <Field label={t('standardColours')}>
        <FieldGrid>
          {RAL_SWATCHES.map((swatch) => (
            <Toggle
              key={swatch.colorCode}
              role="checkbox"
              label={describeCoating(swatch, language)}
              value={colorCodes.includes(swatch.colorCode)}
              onChange={(isStandard) => setIsStandard(swatch.colorCode, isStandard)}
            />
          ))}
        </FieldGrid>
      </Field>
    </>
  );
}
