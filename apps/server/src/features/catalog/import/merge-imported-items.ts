import { randomUUID } from 'node:crypto';

import type { Infer } from '@pergola/api';
import { importedItemsSchema } from '@pergola/api/routes/catalog-schemas';
import { getCodeKey, MAX_ITEM_COUNT, type CostedItem } from '@pergola/domain/catalog';
import { ProblemError } from '@pergola/domain/problems';
import Joi from 'joi';

import { cleanNames } from '../clean-text';
import { indexStoredItems, type PriceListSnapshot } from './stored-items';

interface MergeInput {
  /** A JSON array of the preview's items, completed by the user. */
  file: Uint8Array;
  snapshot: PriceListSnapshot;
}

interface MergedItems {
  /** `CostedItem[]` */
  itemsJson: string;
  addedCount: number;
  changedCount: number;
}

const NEW_ITEM_DEFAULTS = {
  otherStockLengthsMm: [],
  section: null,
  unitWeightKg: null,
  unitCost: null,
  isRetired: false,
};

function parseItems(file: Uint8Array): Infer<typeof importedItemsSchema> {
  try {
    return Joi.attempt(JSON.parse(new TextDecoder().decode(file)), importedItemsSchema, { convert: false });
  } catch (error) {
    throw new ProblemError('invalid-request', { reason: (error as Error).message.slice(0, 200) });
  }
}

export function mergeImportedItems({ file, snapshot }: MergeInput): MergedItems {
  const stored = indexStoredItems(snapshot);
  const itemByCode = new Map<string, CostedItem>();
  let addedCount = 0;
  for (const item of parseItems(file).map(cleanNames)) {
    if (itemByCode.has(getCodeKey(item.code))) throw new ProblemError('code-in-use', { code: item.code });
    if (stored.changesUnitInUse(item)) {
      throw new ProblemError('invalid-request', {
        reason: `A series uses ${item.code}, so its unit cannot change`,
      });
    }
    const previous = stored.findByCode(item.code);
    if (previous === undefined) addedCount += 1;
    itemByCode.set(getCodeKey(item.code), {
      ...(previous ?? { id: randomUUID(), ...NEW_ITEM_DEFAULTS }),
      ...item,
    });
  }
  if (stored.count + addedCount > MAX_ITEM_COUNT)
    throw new ProblemError('price-list-full', { limit: MAX_ITEM_COUNT });
  return {
    itemsJson: JSON.stringify([...itemByCode.values()]),
    addedCount,
    changedCount: itemByCode.size - addedCount,
  };
}
