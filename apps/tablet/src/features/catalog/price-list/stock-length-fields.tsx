import { ITEM_LIMITS } from '@pergola/domain/catalog';
import { itemFieldTerms } from '@pergola/domain/catalog-import';
import { commonTexts } from '@pergola/locale';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, FormField, IconButton, Row, Stack, useLanguage } from '../../../ui';
import { FieldGrid } from '../field-grid';
import type { ItemForm } from './item-form-schema';
import { priceListTexts } from './texts';

const LENGTH_STEP_MM = 500;

export function StockLengthFields({ form }: { form: ItemForm }): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  const { control } = form;
  const [stockLengthMm, otherLengthsMm] = useWatch({
    control,
    name: ['stockLengthMm', 'otherStockLengthsMm'],
  });

  function setOtherLengths(lengthsMm: number[]): void {
    form.setValue('otherStockLengthsMm', lengthsMm, { shouldDirty: true, shouldValidate: true });
  }

  function addLength(): void {
    const typedLengthsMm = [stockLengthMm, ...otherLengthsMm].filter((length) => typeof length === 'number');
    setOtherLengths([...otherLengthsMm, Math.max(0, ...typedLengthsMm) + LENGTH_STEP_MM]);
  }

  return (
    <Stack gap="xs">
      <FieldGrid>
        <FormField
          control={control}
          name="stockLengthMm"
          kind="integer"
          isNullable
          label={itemFieldTerms[language]('stockLengthMm')}
        />
        {otherLengthsMm.map((lengthMm, index) => (
          <FormField
            key={index}
            control={control}
            name={`otherStockLengthsMm.${index}`}
            kind="integer"
            label={t('otherBarLength')}
            trailing={
              <IconButton
                icon={X}
                label={`${commonTexts[language]('remove')}: ${lengthMm}`}
                onPress={() =>
                  setOtherLengths(otherLengthsMm.filter((_length, otherIndex) => otherIndex !== index))
                }
              />
            }
          />
        ))}
      </FieldGrid>
      {stockLengthMm !== null && otherLengthsMm.length < ITEM_LIMITS.otherStockLengthCount && (
        <Row>
          <Button label={t('addBarLength')} variant="link" icon={Plus} onPress={addLength} />
        </Row>
      )}
    </Stack>
  );
}
