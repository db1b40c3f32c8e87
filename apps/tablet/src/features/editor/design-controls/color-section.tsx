import type { Catalog } from '@pergola/engine';
import { designFieldTerms } from '@pergola/locale';
import { memo, type ReactNode } from 'react';

import { Toggle, useTexts } from '../../../ui';
import { useDesignFields, useEditedDesign } from '../edited-design';
import { ControlSection } from './control-section';
import { SwatchPicker } from './swatch-picker';
import { controlTexts } from './texts';

const FIELDS = ['seriesId', 'finish', 'colorCode', 'roofCoating', 'roofType'] as const;

export const ColorSection = memo(function ColorSection({ catalog }: { catalog: Catalog }): ReactNode {
  const t = useTexts(controlTexts);
  const tField = useTexts(designFieldTerms);
  const design = useDesignFields(FIELDS);
  const { editDesign } = useEditedDesign();
  const standardColorCodes =
    catalog.series.find(({ id }) => id === design.seriesId)?.standardColorCodes ?? [];
  const frameCoating = { finish: design.finish, colorCode: design.colorCode };
  const offersRoofColor = design.roofType !== 'solid' || design.roofCoating !== null;
  return (
    <ControlSection title={t('color')}>
      <SwatchPicker
        label={t('frameColor')}
        value={frameCoating}
        standardColorCodes={standardColorCodes}
        onChange={editDesign}
      />
      {offersRoofColor && (
        <Toggle
          label={t('hasRoofColor')}
          value={design.roofCoating !== null}
          onChange={(isSeparate) => editDesign({ roofCoating: isSeparate ? frameCoating : null })}
        />
      )}
      {design.roofCoating !== null && (
        <SwatchPicker
          label={tField('roofCoating')}
          value={design.roofCoating}
          standardColorCodes={standardColorCodes}
          onChange={(roofCoating) => editDesign({ roofCoating })}
        />
      )}
    </ControlSection>
  );
});
