import { catalogRoutes } from '@pergola/api/routes/catalog';
import { companyRoutes } from '@pergola/api/routes/company';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { snapshotRoutes } from '@pergola/api/routes/snapshots';
import { templateRoutes } from '@pergola/api/routes/templates';

import { handle } from '../../dev/in-memory-api';
import { WORKSHOP_REPLIES } from './workshop-replies';

const SNAPSHOT_ID = '00000000-0000-4000-8000-000000000001';
const CREATED_AT = '2027-01-08T10:00:00.000Z';
const PHOTO = { kind: 'photo', lidar: false, designHash: null, createdAt: CREATED_AT } as const;

/** Replies for the routes that screens call and the in-memory client lacks. */
export const CANNED_REPLIES = [
  ...WORKSHOP_REPLIES,
  handle(catalogRoutes.listItemCosts, () => ({ items: [] })),
  handle(companyRoutes.listTimeZones, () => ({ items: ['Asia/Jerusalem'] })),
  handle(templateRoutes.listTemplates, () => ({ items: [] })),
  handle(quoteRoutes.getQuoteOverview, () => ({
    months: [{ month: '2027-01', quoted: '12036.00', won: '0.00' }],
    expiringCount: 0,
    uninvoicedCount: 0,
  })),
  handle(quoteRoutes.listProjectHistory, () => ({
    items: [
      { id: 1, action: 'project.created', userName: 'Yoav Mizrahi', details: {}, createdAt: CREATED_AT },
    ],
    nextCursor: null,
  })),
  handle(snapshotRoutes.listSnapshots, ({ params }) => ({
    items: [{ ...PHOTO, ...params, id: SNAPSHOT_ID }],
  })),
  handle(snapshotRoutes.getSnapshotImage, () => ({
    bytes: Uint8Array.of(255, 216),
    contentType: 'image/jpeg',
  })),
  handle(snapshotRoutes.uploadPhoto, ({ params }) => ({
    ...PHOTO,
    id: params.snapshotId,
    projectId: params.projectId,
  })),
];
