import { designSchema, type Design } from '@pergola/engine/model';

import { defineRoute } from '../route';
import * as s from '../schema';

const templateFields = { name: s.nonBlankText(80), design: s.fromJoi<Design>(designSchema) };
const templateSchema = s.object({ id: s.uuid(), ...templateFields });
const templateParams = s.object({ templateId: s.uuid() });

/** A design that a company has saved as a starting point. */
export type DesignTemplate = s.Infer<typeof templateSchema>;

export const templateRoutes = {
  listTemplates: defineRoute({
    method: 'GET',
    path: '/templates',
    summary: 'The company’s design templates, by name',
    access: 'design.view',
    response: s.itemList(templateSchema),
  }),
  saveTemplate: defineRoute({
    method: 'PUT',
    path: '/templates/:templateId',
    summary: 'Save a design as a new template; a repeated request returns the stored template unchanged',
    access: 'design.create',
    params: templateParams,
    body: s.object(templateFields),
    response: templateSchema,
  }),
  deleteTemplate: defineRoute({
    method: 'DELETE',
    path: '/templates/:templateId',
    summary: 'Delete a template; projects that started from it keep their designs',
    access: 'design.delete',
    params: templateParams,
  }),
};
