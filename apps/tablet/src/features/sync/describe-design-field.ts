import { describeCoating } from '@pergola/domain/descriptions';
import { DIMENSION_FIELDS, findItem, getDimension, type Design } from '@pergola/engine';
import {
  designFieldTerms,
  getLocalizedName,
  ledLayoutTerms,
  mountTerms,
  outlineTerms,
  roofTypeTerms,
  scopeTerms,
  sideTerms,
  slatDirectionTerms,
  wallMaterialTerms,
  type Language,
} from '@pergola/locale';

import { changeTexts } from './change-texts';
import type { DescriptionContext } from './use-description-context';

export function getItemName(itemId: string, { catalog, language }: DescriptionContext): string {
  const item = catalog && findItem(catalog.items, itemId);
  return item ? getLocalizedName(item, language) : changeTexts[language]('notInPriceList');
}

function describeOutline(design: Design, language: Language): string[] {
  const { outline } = design;
  const phrases = [outlineTerms[language](outline.shape)];
  if (outline.shape === 'l') phrases.push(sideTerms[language](outline.notchCorner));
  if (outline.shape === 'u') phrases.push(sideTerms[language](outline.notchSide));
  for (const field of DIMENSION_FIELDS.filter((name) => name.startsWith('outline.'))) {
    const lengthMm = getDimension(design, field);
    if (lengthMm !== null) phrases.push(`${designFieldTerms[language](field)} ${lengthMm}`);
  }
  return phrases;
}

function describePosts({ posts, postCount, heightMm }: Design, language: Language): string[] {
  if (posts === null) return [String(Math.max(postCount, 0))];
  return posts.map((post) =>
    changeTexts[language]('post', {
      beam: post.beamIndex + 1,
      offset: post.offsetMm,
      height: post.heightMm ?? heightMm,
    }),
  );
}

function describeEdge(edgeIndex: number, language: Language): string {
  return changeTexts[language]('edge', { number: edgeIndex + 1 });
}

function describeExtras({ extras }: Design, language: Language): string[] {
  const phrases = extras.screens.map(
    ({ kind, edgeIndex }) => `${scopeTerms[language](kind)} (${describeEdge(edgeIndex, language)})`,
  );
  if (extras.led !== 'none')
    phrases.push(`${scopeTerms[language]('led')} (${ledLayoutTerms[language](extras.led)})`);
  if (extras.hasGutter) phrases.push(scopeTerms[language]('gutter'));
  return phrases;
}

/** One field of a design as phrases, in enough detail to tell two values apart. An empty value has none. */
export function describeDesignField(
  design: Design,
  key: keyof Design,
  context: DescriptionContext,
): string[] {
  const { language, catalog } = context;
  const t = changeTexts[language];
  switch (key) {
    case 'id':
    case 'name':
      return [design[key]];
    case 'formatVersion':
    case 'widthMm':
    case 'depthMm':
    case 'heightMm':
    case 'crossBeamCount':
    case 'slatGapMm':
      if (design[key] === null) return [t('seriesDefault')];
      return design[key] < 0 ? [] : [String(design[key])];
    case 'hasTieRods':
    case 'hasSheetOverSlats':
    case 'hasJoints':
      return [t(design[key] ? 'yes' : 'no')];
    case 'outline':
      return describeOutline(design, language);
    case 'mount':
      return [mountTerms[language](design.mount)];
    case 'wallEdges':
      return design.wallEdges.map((edgeIndex) => describeEdge(edgeIndex, language));
    case 'wallMaterial':
      return [wallMaterialTerms[language](design.wallMaterial)];
    case 'postCount':
    case 'posts':
      return describePosts(design, language);
    case 'seriesId': {
      const series = catalog?.series.find(({ id }) => id === design.seriesId);
      return [series ? getLocalizedName(series, language) : t('notInPriceList')];
    }
    case 'roofType':
      return [roofTypeTerms[language](design.roofType)];
    case 'slatPattern':
      return [
        design.slatPattern.map((itemId) => getItemName(itemId, context)).join(' + ') || t('seriesDefault'),
      ];
    case 'slatDirection':
      return [slatDirectionTerms[language](design.slatDirection)];
    case 'sheetItemId':
      return [design.sheetItemId === null ? t('seriesDefault') : getItemName(design.sheetItemId, context)];
    case 'finish':
    case 'colorCode':
      return [describeCoating(design, language)];
    case 'roofCoating':
      return [design.roofCoating === null ? t('sameAsFrame') : describeCoating(design.roofCoating, language)];
    case 'stockLengthsMm':
      return Object.entries(design.stockLengthsMm).map(
        ([itemId, lengthMm]) => `${getItemName(itemId, context)}: ${lengthMm}`,
      );
    case 'extras':
      return describeExtras(design, language);
  }
}
