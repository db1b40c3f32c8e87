import { DESIGN_LIMITS, setTieRods, WALL_MATERIALS, type Catalog } from '@pergola/engine';
import {
  commonTexts,
  designFieldTerms,
  getLocalizedName,
  isolateText,
  wallMaterialTerms,
} from '@pergola/locale';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';

import { IconButton, Row, Select, Stepper, Text, Toggle, useLanguage, useTexts } from '../../../ui';
import { useDesignFields, useEditedDesign } from '../edited-design';
import { CollapsibleSection } from './control-section';
import { controlTexts } from './texts';

const FIELDS = [
  'mount',
  'wallMaterial',
  'hasTieRods',
  'hasJoints',
  'crossBeamCount',
  'stockLengthsMm',
] as const;

export const StructureSection = memo(function StructureSection({ catalog }: { catalog: Catalog }): ReactNode {
  const t = useTexts(controlTexts);
  const tField = useTexts(designFieldTerms);
  const tCommon = useTexts(commonTexts);
  const tWallMaterial = useTexts(wallMaterialTerms);
  const language = useLanguage();
  const design = useDesignFields(FIELDS);
  const { editDesign } = useEditedDesign();
  const isOnWall = design.mount === 'wall';
  const longerBars = Object.entries(design.stockLengthsMm);
  const chosenNames = [
    isOnWall && tWallMaterial(design.wallMaterial),
    design.hasTieRods && tField('hasTieRods'),
    design.hasJoints && tField('hasJoints'),
    design.crossBeamCount > 0 && tField('crossBeamCount'),
    longerBars.length > 0 && t('longerBars'),
  ].filter(Boolean);

  function renderLongerBar([itemId, stockMm]: [string, number]): ReactNode {
    const item = catalog.items.find(({ id }) => id === itemId);
    if (item === undefined) return null;
    const label = t('longerBar', { itemName: isolateText(getLocalizedName(item, language)), stockMm });
    const otherBars = longerBars.filter(([id]) => id !== itemId);
    return (
      <Row key={itemId}>
        <Text grow>{label}</Text>
        <IconButton
          icon={X}
          label={`${tCommon('remove')}: ${label}`}
          onPress={() => editDesign({ stockLengthsMm: Object.fromEntries(otherBars) })}
        />
      </Row>
    );
  }

  return (
    <CollapsibleSection title={t('structure')} summary={chosenNames.join(', ') || t('none')}>
      {isOnWall && (
        <>
          <Select
            isInline
            label={tField('wallMaterial')}
            value={design.wallMaterial}
            options={WALL_MATERIALS.map((value) => ({ value, label: tWallMaterial(value) }))}
            onChange={(wallMaterial) => editDesign({ wallMaterial })}
          />
          <Toggle
            label={tField('hasTieRods')}
            description={t('tieRodsHint')}
            value={design.hasTieRods}
            onChange={(hasTieRods) => editDesign((current) => setTieRods(current, hasTieRods))}
          />
        </>
      )}
      <Toggle
        label={tField('hasJoints')}
        description={t('jointsHint')}
        value={design.hasJoints}
        onChange={(hasJoints) => editDesign({ hasJoints })}
      />
      <Stepper
        isInline
        label={tField('crossBeamCount')}
        value={design.crossBeamCount}
        {...DESIGN_LIMITS.crossBeamCount}
        onChange={(crossBeamCount) => editDesign({ crossBeamCount })}
      />
      {longerBars.map(renderLongerBar)}
    </CollapsibleSection>
  );
});
