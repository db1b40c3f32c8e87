import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import type { ApiClient } from '@pergola/api';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import type { CostedItem, ImportOptions, ImportPreview } from '@pergola/domain/catalog';
import type { Edit } from '@pergola/domain/edits';

export function getPriceListFixturePath(fileName: string) {
  return join(import.meta.dirname, '../server/catalog/fixtures', fileName);
}

export async function getItem(api: ApiClient, code: string) {
  const { items } = await api.call(catalogRoutes.getPriceList);
  return items.find((item) => item.code === code)!;
}

export async function getSeries(api: ApiClient, code = 'plain-120') {
  const { series } = await api.call(catalogRoutes.getPriceList);
  return series.find((candidate) => candidate.code === code)!;
}

export async function updateItem(api: ApiClient, code: string, body: Edit<CostedItem>) {
  const { id } = await getItem(api, code);
  await api.call(catalogRoutes.updateItem, { params: { itemId: id }, body });
}

export async function createItem(api: ApiClient, fields: Partial<CostedItem> = {}) {
  const body: CostedItem = {
    id: randomUUID(),
    code: 'FAN-1',
    nameHe: 'מאוורר',
    nameEn: 'Fan',
    category: 'accessories',
    unit: 'pc',
    stockLengthMm: null,
    otherStockLengthsMm: [],
    section: null,
    unitWeightKg: null,
    unitPrice: '900.00',
    unitCost: null,
    isRetired: false,
    ...fields,
  };
  await api.call(catalogRoutes.createItem, { body });
  return body;
}

export function previewImport(api: ApiClient, file: string | Uint8Array, query: ImportOptions = {}) {
  return api.call(catalogRoutes.previewImport, { file: Buffer.from(file), query });
}

export function applyImport(api: ApiClient, { revision, items }: Pick<ImportPreview, 'revision' | 'items'>) {
  return api.call(catalogRoutes.applyImport, {
    file: Buffer.from(JSON.stringify(items)),
    query: { revision },
  });
}
