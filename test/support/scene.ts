import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@pergola/api';
import { snapshotRoutes } from '@pergola/api/routes/snapshots';
import sharp from 'sharp';

export function createPhoto(width = 320, height = 240) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

/** Uploads a site photo, and returns the parameters that address it. */
export async function addTestPhoto(
  api: ApiClient,
  projectId: string,
  options: { snapshotId?: string; file?: Uint8Array; createdAt?: string } = {},
) {
  const {
    snapshotId = randomUUID(),
    file = await createPhoto(),
    createdAt = new Date().toISOString(),
  } = options;
  const params = { projectId, snapshotId };
  await api.call(snapshotRoutes.uploadPhoto, { params, query: { kind: 'photo', createdAt }, file });
  return params;
}

export async function listSnapshots(api: ApiClient, projectId: string) {
  return (await api.call(snapshotRoutes.listSnapshots, { params: { projectId } })).items;
}
