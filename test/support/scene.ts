import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@pergola/api';
import { snapshotRoutes } from '@pergola/api/routes/snapshots';
import type { Project } from '@pergola/domain/projects';
import { hashDesign } from '@pergola/domain/snapshots/pictured-design';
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

/** Uploads a 3D picture of the first pergola as it is in `project`, and returns the picture's id. */
export async function addTestCapture(api: ApiClient, project: Project) {
  const snapshotId = randomUUID();
  await api.call(snapshotRoutes.uploadPhoto, {
    params: { projectId: project.id, snapshotId },
    query: { kind: '3d', designHash: hashDesign(project.designs[0]!), createdAt: new Date().toISOString() },
    file: await createPhoto(),
  });
  return snapshotId;
}

export async function listSnapshots(api: ApiClient, projectId: string) {
  return (await api.call(snapshotRoutes.listSnapshots, { params: { projectId } })).items;
}
