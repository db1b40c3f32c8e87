import {
  DESIGN_LIMITS,
  ROOF_TYPES,
  setRoofType,
  setSeries,
  SLAT_DIRECTIONS,
  type Catalog,
  type RoofType,
} from '@pergola/engine';
import {
  designFieldTerms,
  getLocalizedName,
  roofTypeTerms,
  scopeTerms,
  slatDirectionTerms,
} from '@pergola/locale';
import { memo, type ReactNode } from 'react';

import {
  ChoiceGroup,
  Select,
  Stack,
  TileGroup,
  Toggle,
  useLanguage,
  useTexts,
  type ChoiceOption,
} from '../../../ui';
import { useDesignFields, useEditedDesign } from '../edited-design';
import { ControlSection } from './control-section';
import { DesignLengthField, MISSING_LENGTH_MM } from './design-length-field';
import { LinePicture } from './line-picture';
import { ROOF_PICTURES } from './pictures';
import { SlatPatternFields } from './slat-pattern-fields';
import { controlTexts } from './texts';

const FIELDS = [
  'seriesId',
  'roofType',
  'slatGapMm',
  'slatPattern',
  'slatDirection',
  'hasSheetOverSlats',
  'sheetItemId',
] as const;
const GAP_STEPPER = { ...DESIGN_LIMITS.slatGapMm, step: 5 };

const RoofTiles = memo(function RoofTiles({ roofType }: { roofType: RoofType }): ReactNode {
  const t = useTexts(controlTexts);
  const tRoofType = useTexts(roofTypeTerms);
  const { editDesign } = useEditedDesign();
  return (
    <TileGroup
      label={t('roofType')}
      isLabelHidden
      value={roofType}
      options={ROOF_TYPES.map((value) => ({
        value,
        label: tRoofType(value),
        picture: <LinePicture {...ROOF_PICTURES[value]} />,
      }))}
      onChange={(value) => editDesign((design) => setRoofType(design, value))}
    />
  );
});

interface RoofSectionProps {
  catalog: Catalog;
  seriesError: string | undefined;
  gapError: string | undefined;
}

export const RoofSection = memo(function RoofSection({
  catalog,
  seriesError,
  gapError,
}: RoofSectionProps): ReactNode {
  const t = useTexts(controlTexts);
  const tField = useTexts(designFieldTerms);
  const tDirection = useTexts(slatDirectionTerms);
  const tScope = useTexts(scopeTerms);
  const language = useLanguage();
  const design = useDesignFields(FIELDS);
  const { editDesign } = useEditedDesign();
  const series = catalog.series.find(({ id }) => id === design.seriesId);
  const hasSlats = design.roofType === 'slats';
  const hasSheet = design.roofType === 'solid' || (hasSlats && design.hasSheetOverSlats);
  const defaultPattern = series?.profiles.slat ? [series.profiles.slat] : [];
  const slatPattern = design.slatPattern.length > 0 ? design.slatPattern : defaultPattern;
  const sheetItemId = design.sheetItemId ?? series?.profiles.sheet ?? null;

  /** A retired item is listed only while it is chosen. */
  function listItemOptions(
    offeredIds: (string | null)[],
    chosenIds: (string | null)[],
  ): ChoiceOption<string>[] {
    return catalog.items
      .filter(({ id, isRetired }) => chosenIds.includes(id) || (offeredIds.includes(id) && !isRetired))
      .map((item) => ({ value: item.id, label: getLocalizedName(item, language) }));
  }

  function selectSeries(seriesId: string): void {
    const selectedSeries = catalog.series.find(({ id }) => id === seriesId);
    if (selectedSeries) editDesign((current) => setSeries(current, selectedSeries));
  }

  return (
    <ControlSection title={tField('roofType')}>
      <RoofTiles roofType={design.roofType} />
      <Stack gap="sm">
        <Select
          isInline
          label={tField('seriesId')}
          value={design.seriesId}
          error={seriesError}
          options={catalog.series
            .filter((candidate) => !candidate.isRetired || candidate === series)
            .map((candidate) => ({ value: candidate.id, label: getLocalizedName(candidate, language) }))}
          onChange={selectSeries}
        />
        {hasSlats && series && (
          <SlatPatternFields
            pattern={slatPattern}
            options={listItemOptions([series.profiles.slat, ...series.slatItemIds], slatPattern)}
            onChange={(pattern) => editDesign({ slatPattern: pattern })}
          />
        )}
        {hasSlats && (
          <DesignLengthField
            label={tField('slatGapMm')}
            value={design.slatGapMm ?? series?.rules.defaultSlatGapMm ?? MISSING_LENGTH_MM}
            error={gapError}
            stepper={GAP_STEPPER}
            onChange={(slatGapMm) => editDesign({ slatGapMm }, 'slatGapMm')}
          />
        )}
        {design.roofType !== 'solid' && (
          <ChoiceGroup
            isInline
            label={t('direction')}
            value={design.slatDirection}
            options={SLAT_DIRECTIONS.map((value) => ({ value, label: tDirection(value) }))}
            onChange={(slatDirection) => editDesign({ slatDirection })}
          />
        )}
        {hasSlats && (
          <Toggle
            label={tScope('sheet-over-slats')}
            value={design.hasSheetOverSlats}
            onChange={(hasSheetOverSlats) => editDesign({ hasSheetOverSlats })}
          />
        )}
        {hasSheet && series && (
          <Select<string | null>
            isInline
            label={tField('sheetItemId')}
            value={sheetItemId}
            options={listItemOptions([series.profiles.sheet, ...series.sheetItemIds], [sheetItemId])}
            onChange={(itemId) => editDesign({ sheetItemId: itemId })}
          />
        )}
      </Stack>
    </ControlSection>
  );
});
