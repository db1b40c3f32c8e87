import { HARDWARE_BASES } from '@pergola/engine';
import { commonTexts, hardwareBasisTerms } from '@pergola/locale';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  createOptions,
  Field,
  FormField,
  FormSelect,
  IconButton,
  Row,
  useLanguage,
  type ChoiceOption,
} from '../../../ui';
import { AddItemButton } from './item-choice-fields';
import type { SeriesForm } from './series-form';
import { seriesTexts } from './texts';

export function HardwareFields({
  form,
  options,
}: {
  form: SeriesForm;
  options: ChoiceOption<string>[];
}): ReactNode {
  const language = useLanguage();
  const t = seriesTexts[language];
  const { control } = form;
  const { fields: rules, append, remove } = useFieldArray({ control, name: 'hardware' });
  const basisOptions = createOptions(HARDWARE_BASES, hardwareBasisTerms[language]);
  return (
    <>
      {rules.map(({ id, itemId }, index) => {
        const itemName = options.find(({ value }) => value === itemId)?.label ?? t('item');
        return (
          <Field key={id} label={itemName}>
            <Row gap="sm" align="flex-start">
              <View style={styles.qty}>
                <FormField
                  control={control}
                  name={`hardware.${index}.qty`}
                  kind="decimal"
                  decimalPlaces={3}
                  label={`${itemName}: ${t('qty')}`}
                  isLabelHidden
                />
              </View>
              <FormSelect
                control={control}
                name={`hardware.${index}.per`}
                label={`${itemName}: ${t('per')}`}
                isLabelHidden
                options={basisOptions}
                grow
              />
              <IconButton
                icon={X}
                label={`${commonTexts[language]('remove')}: ${itemName}`}
                onPress={() => remove(index)}
              />
            </Row>
          </Field>
        );
      })}
      <AddItemButton
        label={t('addRule')}
        options={options}
        onAdd={(itemId) => append({ itemId, qty: '1', per: 'pergola' })}
      />
    </>
  );
}

const styles = StyleSheet.create({ qty: { width: '24%' } });
