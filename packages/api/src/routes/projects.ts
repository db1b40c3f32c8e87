import {
  MAX_DESIGN_COUNT,
  PROJECT_EDIT_PERMISSIONS,
  PROJECT_STATUSES,
  PROJECT_TEXT_LIMITS,
  type Project,
  type ProjectRevision,
} from '@pergola/domain/projects';
import { adjustmentsSchema, designSchema, type Design, type PricingAdjustments } from '@pergola/engine/model';
import Joi from 'joi';

import { defineRoute } from '../route';
import * as s from '../schema';

export const projectDetailFields = {
  name: s.nonBlankText(PROJECT_TEXT_LIMITS.name),
  customerName: s.text(PROJECT_TEXT_LIMITS.customerName),
  customerPhone: s.nullable(s.text(PROJECT_TEXT_LIMITS.customerPhone)),
  siteAddress: s.nullable(s.text(PROJECT_TEXT_LIMITS.siteAddress)),
};

const contentFields = {
  ...projectDetailFields,
  designs: s.fromJoi<Design[]>(
    Joi.array().items(designSchema.optional()).min(1).max(MAX_DESIGN_COUNT).unique('id'),
  ),
  adjustments: s.fromJoi<PricingAdjustments>(adjustmentsSchema),
};

const projectSchema = s.record<Project>({
  id: s.uuid(),
  companyId: s.uuid(),
  ...contentFields,
  designs: s
    .array(s.fromJoi<Design>(designSchema), MAX_DESIGN_COUNT)
    .description('Empty without design.view, boq.view, quotes.view or manufacturing.view.'),
  adjustments: contentFields.adjustments.description('Empty without boq.view or quotes.view.'),
  status: s.oneOf(PROJECT_STATUSES),
  createdBy: s.nullable(s.uuid()),
  createdAt: s.timestamp(),
  updatedAt: s.timestamp(),
  version: s.integer(),
  archivedAt: s.nullable(s.timestamp()),
});

const params = s.object({ id: s.uuid() });
const pageCursor = s.fromJoi<string>(Joi.string().pattern(/^[\dT:.-]{23}Z_[0-9a-f-]{36}$/));
const changeCursor = s.integer(0, Number.MAX_SAFE_INTEGER);

export const projectRoutes = {
  listProjects: defineRoute({
    method: 'GET',
    path: '/projects',
    summary: 'A page of projects, most recently updated first',
    access: 'project.view',
    query: s.partial({
      search: s.text(100).description('Words to find in the name, customer, phone and address.'),
      status: s.oneOf(PROJECT_STATUSES),
      archived: s.boolean().description('List archived projects instead of active ones.'),
      limit: s.integer(1, 500),
      cursor: pageCursor.description('The nextCursor of the previous page.'),
    }),
    response: s.object({ items: s.array(projectSchema), nextCursor: s.nullable(pageCursor) }),
  }),
  listProjectChanges: defineRoute({
    method: 'GET',
    path: '/projects/changes',
    summary: 'The projects that were created, changed or deleted after a cursor',
    access: 'project.view',
    query: s.partial({ since: changeCursor.description('The cursor of the previous response.') }),
    response: s.object({
      items: s.array(
        s.record<ProjectRevision>({ id: s.uuid(), version: s.integer(), project: s.nullable(projectSchema) }),
      ),
      cursor: changeCursor,
      hasMore: s.boolean(),
    }),
  }),
  getProject: defineRoute({
    method: 'GET',
    path: '/projects/:id',
    summary: 'One project',
    access: 'project.view',
    params,
    response: projectSchema,
  }),
  createProject: defineRoute({
    method: 'POST',
    path: '/projects',
    summary: 'Create a project; without designs it starts with one of 4000 × 3000',
    access: 'project.create',
    acceptsIdempotencyKey: true,
    body: s.object({
      id: s.uuid(),
      name: contentFields.name,
      customerName: contentFields.customerName,
      customerPhone: s.optional(contentFields.customerPhone),
      siteAddress: s.optional(contentFields.siteAddress),
      designs: s.optional(contentFields.designs),
      adjustments: s.optional(contentFields.adjustments),
    }),
    response: projectSchema,
  }),
  updateProject: defineRoute({
    method: 'PATCH',
    path: '/projects/:id',
    summary: 'Change a project; each change needs its own permission, and a stale version answers 409',
    access: { anyOf: PROJECT_EDIT_PERMISSIONS },
    acceptsIdempotencyKey: true,
    params,
    body: s.object({
      version: s.integer(),
      name: s.optional(contentFields.name),
      customerName: s.optional(contentFields.customerName),
      customerPhone: s.optional(contentFields.customerPhone),
      siteAddress: s.optional(contentFields.siteAddress),
      designs: s.optional(contentFields.designs),
      adjustments: s.optional(contentFields.adjustments),
    }),
    response: projectSchema,
  }),
  deleteProject: defineRoute({
    method: 'DELETE',
    path: '/projects/:id',
    summary: 'Delete a project that has no accepted quote',
    access: 'project.delete',
    acceptsIdempotencyKey: true,
    params,
  }),
  archiveProject: defineRoute({
    method: 'POST',
    path: '/projects/:id/archive',
    summary: 'Move a project to the archive',
    access: 'project.archive',
    acceptsIdempotencyKey: true,
    params,
    response: projectSchema,
  }),
  restoreProject: defineRoute({
    method: 'POST',
    path: '/projects/:id/restore',
    summary: 'Return a project from the archive',
    access: 'project.archive',
    acceptsIdempotencyKey: true,
    params,
    response: projectSchema,
  }),
  listBoqLines: defineRoute({
    method: 'GET',
    path: '/projects/:id/boq-lines',
    summary: 'The stored bill of quantities, at the current prices',
    access: 'boq.view',
    params,
    response: s.itemList(
      s.object({
        projectId: s.uuid(),
        lineKey: s.text(300),
        itemId: s.nullable(s.uuid()),
        qty: s.decimal({ decimalPlaces: 3 }),
        unitPrice: s.decimal(),
        lineTotal: s.decimal(),
        calcVersion: s.text(20),
      }),
    ),
  }),
  listCutBars: defineRoute({
    method: 'GET',
    path: '/projects/:id/cut-bars',
    summary: 'The stored cut list, for the current price list',
    access: 'manufacturing.view',
    params,
    response: s.itemList(
      s.object({
        projectId: s.uuid(),
        lineKey: s.text(300),
        itemId: s.uuid(),
        barIndex: s.integer(),
        stockMm: s.integer(),
        cutsMm: s.array(s.integer()),
        offcutMm: s.integer(),
      }),
    ),
  }),
};
