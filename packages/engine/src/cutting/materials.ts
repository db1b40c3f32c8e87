import { findItem } from '../assembly/find-item';
import { getStockMm, type DesignContext } from '../assembly/profiles';
import type { Part, PartScope } from '../model/assembly';
import { isSameCoating, type Coating } from '../model/coating';
import type { CutGroup } from '../model/cut-list';
import type { CatalogItem } from '../model/item';
import { cutParts } from './cut-parts';

interface PartGroup {
  key: string;
  scope: PartScope;
  item: CatalogItem;
  coating: Coating | null;
  parts: [Part, ...Part[]];
}

/** The parts that share an item, a coating and a scope, and so one BOQ line. */
export interface Material extends PartGroup {
  /** Null for an item that is bought cut to size. */
  cutGroup: CutGroup | null;
  /** Parts that fit no bar, and so are missing from `cutGroup`. */
  oversizeParts: Part[];
}

/** A key does not name the coating, so an override of the line survives a change of colour. */
function groupParts({ design, catalog }: DesignContext, parts: Part[]): PartGroup[] {
  const groups: PartGroup[] = [];
  const isGroupOf = (group: PartGroup, part: Part): boolean =>
    group.item.id === part.itemId && group.scope === part.scope && isSameCoating(group.coating, part.coating);
  let group: PartGroup | undefined;
  for (const part of parts) {
    // Consecutive parts of one profile share their section object.
    if (group?.parts[0].section !== part.section) group = groups.find((other) => isGroupOf(other, part));
    if (group !== undefined) {
      group.parts.push(part);
      continue;
    }
    const { scope, itemId, coating } = part;
    const item = findItem(catalog.items, itemId);
    if (item === undefined) throw new Error(`Part ${part.mark} refers to the unknown itemId ${itemId}`);
    const coatingIndex = groups.filter((other) => other.item === item && other.scope === scope).length;
    groups.push({
      key: `${design.id}:${scope}:${itemId}:${coatingIndex}`,
      scope,
      item,
      coating,
      parts: [part],
    });
  }
  return groups;
}

export function listMaterials(context: DesignContext, allParts: Part[]): Material[] {
  const { design, catalog } = context;
  const { endTrimMm } = catalog.settings;
  return groupParts(context, allParts).map(({ key, scope, item, coating, parts }) => {
    parts.sort((first, second) => second.lengthMm - first.lengthMm);
    const stockMm = getStockMm(design, item);
    if (stockMm === null) return { key, scope, item, coating, parts, cutGroup: null, oversizeParts: [] };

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
      section: parts[0].section,
      coating,
      stockMm,
      endTrimMm,
      bars,
      wastePct,
    };
    return { key, scope, item, coating, parts, cutGroup, oversizeParts };
  });
}
