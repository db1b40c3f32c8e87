import { costedItemFields } from '@pergola/api/routes/catalog-schemas';
import { SECTION_SHAPES, type SectionShape } from '@pergola/engine';
import { commonTexts, sectionShapeTerms } from '@pergola/locale';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  createOptions,
  createStyles,
  FormField,
  RADIUS,
  Row,
  Select,
  Stack,
  useLanguage,
  useLayout,
} from '../../../ui';
import type { ItemForm } from './item-form-schema';
import { SectionPicture } from './section-picture';
import { priceListTexts } from './texts';

const PICTURE_SIZE = 120;
const DEFAULT_SIZE = { widthMm: 70, heightMm: 120, wallThicknessMm: '2' };
const DEFAULT_STOCK_LENGTH_MM = 6000;
const DEFAULT_WEB_WIDTH_MM = 40;

export function SectionFields({ form }: { form: ItemForm }): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  const styles = useStyles();
  const Container = useLayout().isPhone ? Stack : Row;
  const section = useWatch({ control: form.control, name: 'section' });
  const isDrawable = costedItemFields.section.validate(section, { convert: false }).error === undefined;
  const sizeProps = {
    control: form.control,
    kind: 'integer',
    unit: commonTexts[language]('mm'),
    grow: true,
  } as const;

  function changeShape(shape: SectionShape | null): void {
    // Without a bar length, a profile would be billed by its net length and left out of the cut list.
    if (section === null && shape !== null && shape !== 'sheet' && form.getValues('stockLengthMm') === null) {
      form.setValue('stockLengthMm', DEFAULT_STOCK_LENGTH_MM, { shouldDirty: true });
    }
    const webWidthMm = shape === 'double-t' ? (section?.webWidthMm ?? DEFAULT_WEB_WIDTH_MM) : null;
    form.setValue('section', shape && { ...DEFAULT_SIZE, ...section, shape, webWidthMm }, {
      shouldDirty: true,
    });
  }

  return (
    <Container align="stretch">
      <Stack style={styles.fields}>
        <Select
          label={t('section')}
          options={[
            { value: null, label: t('noSection') },
            ...createOptions(SECTION_SHAPES, sectionShapeTerms[language]),
          ]}
          value={section?.shape ?? null}
          onChange={changeShape}
        />
        {section !== null && (
          <>
            <Row align="flex-start">
              <FormField {...sizeProps} name="section.widthMm" label={t('sectionWidth')} />
              <FormField {...sizeProps} name="section.heightMm" label={t('sectionHeight')} />
              <FormField
                {...sizeProps}
                name="section.wallThicknessMm"
                kind="decimal"
                label={t('wallThickness')}
              />
            </Row>
            {section.shape === 'double-t' && (
              <FormField {...sizeProps} grow={false} name="section.webWidthMm" label={t('webWidth')} />
            )}
          </>
        )}
      </Stack>
      {section !== null && (
        <Stack align="center" justify="center" padding="lg" style={styles.picture}>
          {isDrawable && <SectionPicture section={section} size={PICTURE_SIZE} />}
        </Stack>
      )}
    </Container>
  );
}

const useStyles = createStyles((colors) => ({
  fields: { flexGrow: 1, flexShrink: 1 },
  picture: {
    minWidth: PICTURE_SIZE * 1.6,
    minHeight: PICTURE_SIZE,
    backgroundColor: colors.background,
    borderRadius: RADIUS.control,
  },
}));
