import { SNAPSHOT_KINDS, SNAPSHOT_SIZES, type Snapshot } from '@pergola/domain/snapshots';
import Joi from 'joi';

import { defineRoute } from '../route';
import * as s from '../schema';
import { sha256Schema } from './quote-schemas';

const MAX_IMAGE_BYTES = 20 * 1024 * 1024;

const snapshotSchema = s.record<Snapshot>({
  id: s.uuid(),
  projectId: s.uuid(),
  kind: s.oneOf(SNAPSHOT_KINDS),
  lidar: s.boolean(),
  designHash: s.nullable(sha256Schema),
  createdAt: s.timestamp(),
});

const snapshotParams = s.object({ projectId: s.uuid(), snapshotId: s.uuid() });

export const snapshotRoutes = {
  listSnapshots: defineRoute({
    method: 'GET',
    path: '/projects/:projectId/snapshots',
    summary: "The pictures in a project's gallery, newest first",
    access: 'design.view',
    params: s.object({ projectId: s.uuid() }),
    response: s.itemList(snapshotSchema),
  }),
  getSnapshotImage: defineRoute({
    method: 'GET',
    path: '/projects/:projectId/snapshots/:snapshotId/image',
    summary: 'A picture as a JPEG',
    access: 'design.view',
    params: snapshotParams,
    query: s.object({ size: s.optional(s.oneOf(SNAPSHOT_SIZES)) }),
    response: 'file',
  }),
  uploadArSnapshot: defineRoute({
    method: 'PUT',
    path: '/projects/:projectId/ar-snapshots/:snapshotId',
    summary: 'Add an AR snapshot to the gallery. Sending the same id again changes nothing',
    access: 'design.ar',
    maxUploadBytes: MAX_IMAGE_BYTES,
    params: snapshotParams,
    query: s.object({ lidar: s.boolean(), designHash: sha256Schema, createdAt: s.timestamp() }),
  }),
  uploadPhoto: defineRoute({
    method: 'PUT',
    path: '/projects/:projectId/photos/:snapshotId',
    summary: 'Add a site photo or a 3D picture to the gallery. Sending the same id again changes nothing',
    access: 'project.edit',
    maxUploadBytes: MAX_IMAGE_BYTES,
    params: snapshotParams,
    query: s.object({
      kind: s.oneOf(['photo', '3d']),
      designHash: s
        .optional(sha256Schema)
        .when('kind', { is: '3d', then: Joi.required(), otherwise: Joi.forbidden() })
        .description('Required for a 3D picture, and refused for a site photo.'),
      createdAt: s.timestamp(),
    }),
  }),
  deleteSnapshot: defineRoute({
    method: 'DELETE',
    path: '/projects/:projectId/snapshots/:snapshotId',
    summary: 'Delete a picture. A numbered quote keeps its own copy',
    access: 'design.delete',
    params: snapshotParams,
  }),
};
