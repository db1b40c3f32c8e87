import { designFieldTerms } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Toggle, useTexts } from '../../../ui';
import { ControlSection } from './control-section';
import { memoizeSection, type SectionProps } from './memoize-section';
import { SwatchPicker } from './swatch-picker';
import { controlTexts } from './texts';

const FIELDS = ['finish', 'colorCode', 'roofCoating', 'roofType'] as const;

interface ColorControlsProps extends SectionProps<typeof FIELDS> {
  standardColorCodes: string[];
}

function ColorControls({ design, standardColorCodes, editDesign }: ColorControlsProps): ReactNode {
  const t = useTexts(controlTexts);
  const tField = useTexts(designFieldTerms);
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
}

export const ColorSection = memoizeSection(FIELDS, ColorControls);
