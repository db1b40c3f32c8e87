import { findItem } from '../assembly/find-item';
import { getStockMm, type DesignContext } from '../assembly/profiles';
import type { Part, PartScope } from '../model/assembly';
import { isSameCoating, type Coating } from '../model/coating';
import type { CutGroup } from '../model/cut-list';
import type { CatalogItem, Section } from '../model/item';
import { cutParts } from './cut-parts';

interface PartGroup {
  key: string;
  scope: PartScope;
  item: CatalogItem;
  coating: Coating | null;
  section: Section;
  parts: Part[];
}

export interface Amount {
  count: number;
  lengthMm: number;
  areaMm2: number;
}

/** The parts that share an item, a coating and a scope, and so one BOQ line. */
export interface Material extends Omit<PartGroup, 'section'> {
  installed: Amount;
  /** Null for an item that is bought cut to size. */
  cutGroup: CutGroup | null;
  /** Parts that fit no bar, and so are missing from `cutGroup`. */
  oversizeParts: Part[];
}

/** A key does not name the coating, so an override of the line survives a change of colour. */
function groupParts({ design, catalog }: DesignContext, parts: Part[]): PartGroup[] {
  const groups: PartGroup[] = [];

  function getGroup(part: Part): PartGroup {
    const { scope, itemId, coating, section } = part;
    const siblings = groups.filter((group) => group.item.id === itemId && group.scope === scope);
    const existing = siblings.find((group) => isSameCoating(group.coating, coating));
    if (existing !== undefined) return existing;

    const item = findItem(catalog.items, itemId);
    if (item === undefined) throw new Error(`Part ${part.mark} refers to the unknown itemId ${itemId}`);
    const key = `${design.id}:${scope}:${itemId}:${siblings.length}`;
    const group = { key, scope, item, coating, section, parts: [] };
    groups.push(group);
    return group;
  }

  let group: PartGroup | undefined;
  parts.forEach((part) => {
    // Consecutive parts of one profile share their section object.
    if (group?.section !== part.section) group = getGroup(part);
    group.parts.push(part);
  });
  return groups;
}

function measureParts(parts: Part[]): Amount {
  const amount = { count: 0, lengthMm: 0, areaMm2: 0 };
  parts.forEach(({ count, lengthMm, section }) => {
    amount.count += count;
    amount.lengthMm += count * lengthMm;
    amount.areaMm2 += count * lengthMm * section.widthMm;
  });
  return amount;
}

export function listMaterials(context: DesignContext, allParts: Part[]): Material[] {
  const { design, catalog } = context;
  const { endTrimMm } = catalog.settings;
  return groupParts(context, allParts).map(({ key, scope, item, coating, section, parts }) => {
    parts.sort((first, second) => second.lengthMm - first.lengthMm);
    const installed = measureParts(parts);
    const stockMm = getStockMm(design, item);
    if (stockMm === null)
      return { key, scope, item, coating, parts, installed, cutGroup: null, oversizeParts: [] };

    const oversizeParts = parts.filter((part) => part.lengthMm > stockMm - 2 * endTrimMm);
    const { bars, wastePct } = cutParts(parts.slice(oversizeParts.length), stockMm, endTrimMm);
    const cutGroup = {
      key,
      designId: design.id,
      scope,
      itemId: item.id,
      itemCode: item.code,
      nameHe: item.nameHe,
      nameEn: item.nameEn,
      section,
      coating,
      stockMm,
      endTrimMm,
      bars,
      wastePct,
    };
    return { key, scope, item, coating, parts, installed, cutGroup, oversizeParts };
  });
}
