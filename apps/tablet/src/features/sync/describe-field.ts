import {
  getEntryId,
  type Adjustment,
  type ChangedField,
  type ProjectContent,
} from '@pergola/domain/projects';
import { calculateProject } from '@pergola/engine';
import {
  designFieldTerms,
  formatSize,
  getLocalizedName,
  getPergolaName,
  isolateLtr,
  isolateText,
  unitTerms,
} from '@pergola/locale';

import { detailTexts } from '../editor/detail-fields';
import { changeTexts } from './change-texts';
import { describeDesignField, getItemName } from './describe-design-field';
import type { DescriptionContext } from './use-description-context';

function getLineName(
  lineKey: string,
  content: ProjectContent,
  { priceList, language }: DescriptionContext,
): string {
  const line = priceList && calculateProject(content, priceList).lines.find(({ key }) => key === lineKey);
  return line ? getLocalizedName(line, language) : '';
}

function describeAdjustment(
  entry: Adjustment,
  content: ProjectContent,
  context: DescriptionContext,
): string[] {
  const t = changeTexts[context.language];
  if ('ratePerM2' in entry) return [entry.ratePerM2];
  if ('itemId' in entry) return [getItemName(entry.itemId, context), t('quantity', { value: entry.qty })];
  if ('name' in entry) {
    const quantity = `${entry.qty} ${unitTerms[context.language](entry.unit)}`;
    return [entry.name, t('quantity', { value: quantity }), t('unitPrice', { value: entry.unitPrice })];
  }
  const phrases = [getLineName(entry.lineKey, content, context)];
  if (entry.qty !== null) phrases.push(t('quantity', { value: entry.qty.value }));
  if (entry.unitPrice !== null) phrases.push(t('unitPrice', { value: entry.unitPrice.value }));
  return phrases;
}

function listPhrases(field: ChangedField, content: ProjectContent, context: DescriptionContext): string[] {
  if (field.kind === 'detail') {
    const value = content[field.key];
    return value ? [field.key === 'customerPhone' ? isolateLtr(value) : value] : [];
  }
  if (field.kind === 'adjustment') {
    const entry = content.adjustments[field.list].find(
      (candidate) => getEntryId(candidate) === field.entryId,
    );
    return entry ? describeAdjustment(entry, content, context) : [];
  }
  const design = content.designs.find(({ id }) => id === field.designId);
  if (design === undefined) return [];
  return field.kind === 'design'
    ? [formatSize(design.widthMm, design.depthMm)]
    : describeDesignField(design, field.key, context);
}

export function describeFieldValue(
  field: ChangedField,
  content: ProjectContent,
  context: DescriptionContext,
): string {
  const phrases = listPhrases(field, content, context).filter((phrase) => phrase !== '');
  return phrases.map(isolateText).join(' · ') || changeTexts[context.language]('none');
}

/** `versions` are the two that are compared; a pergola may exist in only one of them. */
export function getFieldLabel(
  field: ChangedField,
  versions: ProjectContent[],
  { language }: DescriptionContext,
): string {
  if (field.kind === 'detail') return detailTexts[language](field.key);
  if (field.kind === 'adjustment') return changeTexts[language](field.list);

  const designs =
    versions.find((version) => version.designs.some(({ id }) => id === field.designId))?.designs ?? [];
  const pergolaName = getPergolaName(designs, field.designId, language);
  if (field.kind === 'design') return pergolaName;
  const fieldName = designFieldTerms[language](field.key);
  return designs.length > 1 ? `${pergolaName} · ${fieldName}` : fieldName;
}
