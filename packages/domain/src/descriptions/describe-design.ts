import {
  DIMENSION_FIELDS,
  findItem,
  getDimension,
  getWallFlags,
  isSameCoating,
  SCREEN_KINDS,
  type Catalog,
  type Design,
  type DesignField,
  type Series,
} from '@pergola/engine';
import {
  designFieldTerms,
  formatSize,
  getLocalizedName,
  isolateText,
  ledLayoutTerms,
  mountTerms,
  outlineTerms,
  roofTypeTerms,
  scopeTerms,
  wallMaterialTerms,
  type Language,
} from '@pergola/locale';

import { describeCoating } from './describe-coating';
import { specificationTexts } from './description-texts';

export interface SpecificationRow {
  label: string;
  value: string;
}

function createRow(field: DesignField, value: string, language: Language): SpecificationRow {
  return { label: designFieldTerms[language](field), value };
}

function formatLength(lengthMm: number, language: Language): string {
  return specificationTexts[language]('length', { length: lengthMm });
}

function getIsolatedName(record: Pick<Series, 'nameHe' | 'nameEn'>, language: Language): string {
  return isolateText(getLocalizedName(record, language));
}

function describeOutline(design: Design, language: Language): SpecificationRow[] {
  const { shape } = design.outline;
  const rows = shape === 'rectangle' ? [] : [createRow('outline', outlineTerms[language](shape), language)];
  for (const field of DIMENSION_FIELDS) {
    const lengthMm = getDimension(design, field);
    if (lengthMm !== null) rows.push(createRow(field, formatLength(lengthMm, language), language));
  }
  return rows;
}

function describeSupport(design: Design, language: Language): SpecificationRow[] {
  const wallCount = getWallFlags(design).filter(Boolean).length;
  const details = [mountTerms[language](design.mount)];
  if (wallCount > 1) details.push(specificationTexts[language]('wall-count', { count: wallCount }));
  if (wallCount > 0) details.push(wallMaterialTerms[language](design.wallMaterial));
  if (wallCount > 0 && design.hasTieRods) details.push(designFieldTerms[language]('hasTieRods'));

  const rows = [createRow('mount', details.join(' · '), language)];
  const postCount = design.posts?.length ?? design.postCount;
  if (postCount > 0) rows.push(createRow('postCount', String(postCount), language));
  return rows;
}

function describeRoof(
  design: Design,
  series: Series,
  items: Catalog['items'],
  language: Language,
): SpecificationRow[] {
  const rows: SpecificationRow[] = [];
  if (design.roofType === 'slats') {
    const itemIds = design.slatPattern.length > 0 ? design.slatPattern : [series.profiles.slat];
    const sizes = itemIds.flatMap((itemId) => {
      const section = itemId && findItem(items, itemId)?.section;
      return section ? [formatSize(section.widthMm, section.heightMm)] : [];
    });
    rows.push(
      createRow('slatPattern', sizes.join(' + '), language),
      createRow(
        'slatGapMm',
        formatLength(design.slatGapMm ?? series.rules.defaultSlatGapMm, language),
        language,
      ),
    );
  }

  const hasSheet = design.roofType === 'solid' || (design.roofType === 'slats' && design.hasSheetOverSlats);
  const sheetItemId = design.sheetItemId ?? series.profiles.sheet;
  const sheet = hasSheet && sheetItemId !== null ? findItem(items, sheetItemId) : undefined;
  if (sheet) rows.push(createRow('sheetItemId', getIsolatedName(sheet, language), language));
  return rows;
}

function describeColors(design: Design, language: Language): SpecificationRow[] {
  const { roofCoating, roofType } = design;
  if (roofCoating === null || isSameCoating(roofCoating, design) || roofType === 'solid') {
    return [createRow('colorCode', describeCoating(design, language), language)];
  }
  return [
    { label: specificationTexts[language]('frame-color'), value: describeCoating(design, language) },
    createRow('roofCoating', describeCoating(roofCoating, language), language),
  ];
}

function describeExtras({ extras }: Design, language: Language): SpecificationRow[] {
  const names: string[] = [];
  if (extras.led !== 'none')
    names.push(`${scopeTerms[language]('led')} (${ledLayoutTerms[language](extras.led)})`);
  if (extras.hasGutter) names.push(scopeTerms[language]('gutter'));
  for (const kind of SCREEN_KINDS) {
    const count = extras.screens.filter((screen) => screen.kind === kind).length;
    if (count > 0) names.push(scopeTerms[language](kind) + (count > 1 ? ` × ${count}` : ''));
  }
  return names.length === 0 ? [] : [createRow('extras', names.join(' · '), language)];
}

/** The specification of a design as a customer reads it. Rows that do not apply are left out. */
export function describeDesign(
  design: Design,
  catalog: Pick<Catalog, 'items' | 'series'>,
  language: Language,
): SpecificationRow[] {
  const series = catalog.series.find((candidate) => candidate.id === design.seriesId);
  return [
    ...describeOutline(design, language),
    ...describeSupport(design, language),
    ...(series && design.roofType !== 'louvers'
      ? [createRow('seriesId', getIsolatedName(series, language), language)]
      : []),
    createRow('roofType', roofTypeTerms[language](design.roofType), language),
    ...(series ? describeRoof(design, series, catalog.items, language) : []),
    ...describeColors(design, language),
    ...describeExtras(design, language),
  ];
}
