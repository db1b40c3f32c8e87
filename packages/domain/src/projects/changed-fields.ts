import type { Design, PricingAdjustments } from '@pergola/engine';
import { deepEqual } from 'fast-equals';

import { DETAIL_KEYS, type DetailKey, type ProjectContent } from './records';

const ADJUSTMENT_LISTS = ['services', 'freeLines', 'lineOverrides', 'rateOverrides'] as const;
type AdjustmentList = (typeof ADJUSTMENT_LISTS)[number];
export type Adjustment = PricingAdjustments[AdjustmentList][number];

type EntryChange = 'added' | 'changed' | 'removed';

/** The smallest part of a project that is compared, merged and attributed to an editor. */
export type ChangedField =
  | { kind: 'detail'; key: DetailKey }
  | { kind: 'design'; designId: string; change: 'added' | 'removed' }
  | { kind: 'design-field'; designId: string; key: keyof Design }
  | { kind: 'adjustment'; list: AdjustmentList; entryId: string; change: EntryChange };

/** Properties that are only valid together with another one count as that field. */
const FIELD_BY_DEPENDENT_KEY: Partial<Record<keyof Design, keyof Design>> = {
  finish: 'colorCode',
  posts: 'postCount',
};

export function getDesignField(key: keyof Design): keyof Design {
  return FIELD_BY_DEPENDENT_KEY[key] ?? key;
}

export function getEntryId(entry: Design | Adjustment): string {
  if ('id' in entry) return entry.id;
  return 'lineKey' in entry ? entry.lineKey : entry.designId;
}

export function indexEntries<Entry extends Design | Adjustment>(entries: Entry[]): Map<string, Entry> {
  return new Map(entries.map((entry) => [getEntryId(entry), entry]));
}

export function listChangedDesignFields(before: Design, after: Design): (keyof Design)[] {
  const keys = Object.keys(after) as (keyof Design)[];
  return [...new Set(keys.filter((key) => !deepEqual(before[key], after[key])).map(getDesignField))];
}

function compareDesigns(before: Design[], after: Design[]): ChangedField[] {
  const [beforeById, afterById] = [indexEntries(before), indexEntries(after)];
  return [...new Set([...beforeById.keys(), ...afterById.keys()])].flatMap((designId): ChangedField[] => {
    const [oldDesign, newDesign] = [beforeById.get(designId), afterById.get(designId)];
    if (oldDesign === undefined) return [{ kind: 'design', designId, change: 'added' }];
    if (newDesign === undefined) return [{ kind: 'design', designId, change: 'removed' }];
    return listChangedDesignFields(oldDesign, newDesign).map((key) => ({
      kind: 'design-field',
      designId,
      key,
    }));
  });
}

function compareAdjustments(list: AdjustmentList, before: Adjustment[], after: Adjustment[]): ChangedField[] {
  const [beforeById, afterById] = [indexEntries(before), indexEntries(after)];
  function getChange(entryId: string): EntryChange {
    if (!beforeById.has(entryId)) return 'added';
    return afterById.has(entryId) ? 'changed' : 'removed';
  }
  return [...new Set([...beforeById.keys(), ...afterById.keys()])]
    .filter((entryId) => !deepEqual(beforeById.get(entryId), afterById.get(entryId)))
    .map((entryId) => ({ kind: 'adjustment', list, entryId, change: getChange(entryId) }));
}

export function listChangedFields(before: ProjectContent, after: ProjectContent): ChangedField[] {
  return [
    ...DETAIL_KEYS.filter((key) => before[key] !== after[key]).map((key): ChangedField => ({
      kind: 'detail',
      key,
    })),
    ...compareDesigns(before.designs, after.designs),
    ...ADJUSTMENT_LISTS.flatMap((list) =>
      compareAdjustments(list, before.adjustments[list], after.adjustments[list]),
    ),
  ];
}

/** A stable name for `field`, such as `name` or `designs/<id>/widthMm`. */
export function getFieldKey(field: ChangedField): string {
  switch (field.kind) {
    case 'detail':
      return field.key;
    case 'design':
      return `designs/${field.designId}`;
    case 'design-field':
      return `designs/${field.designId}/${field.key}`;
    case 'adjustment':
      return `${field.list}/${field.entryId}`;
  }
}
