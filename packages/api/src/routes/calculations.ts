import {
  partialDesignSchema,
  type Advice,
  type BoqLine,
  type CutGroup,
  type Design,
  type DesignProblem,
  type Part,
} from '@pergola/engine';

import { defineRoute } from '../route';
import * as s from '../schema';
import { spreadsheetFields } from './spreadsheet-fields';

const projectParams = s.object({ id: s.uuid() });

export const calculationRoutes = {
  calculateDesign: defineRoute({
    method: 'POST',
    path: '/calculations',
    summary: "Calculate a design from the company's price list. Omitted fields take defaults. Writes nothing",
    access: 'boq.view',
    body: s.object({ design: s.fromJoi<Partial<Design>>(partialDesignSchema) }),
    response: s.object({
      calcVersion: s.text(40),
      parts: s.array(s.described<Part>('Identical pieces: `role`, `lengthMm`, `count` and their placements')),
      lines: s.array(s.described<BoqLine>('A line: `itemId`, `qty`, `unitPrice` and `lineTotal`')),
      subtotal: s.decimal(),
      cutList: s.array(s.described<CutGroup>('The bars of one item and colour')),
      weightKg: s.decimal(),
      problems: s.array(
        s.described<DesignProblem & { message: string }>('What blocks quoting: `code` and `message`'),
      ),
      advice: s.array(s.described<Advice>('What the user should know: `code` and its figures')),
    }),
  }),
  exportBoq: defineRoute({
    method: 'GET',
    path: '/projects/:id/boq/export',
    summary: "A project's bill of quantities as a spreadsheet",
    access: 'boq.view',
    params: projectParams,
    query: s.object(spreadsheetFields),
    response: 'file',
  }),
  exportCutList: defineRoute({
    method: 'GET',
    path: '/projects/:id/cut-list/export',
    summary: "A project's cut list as a spreadsheet",
    access: 'manufacturing.view',
    params: projectParams,
    query: s.object(spreadsheetFields),
    response: 'file',
  }),
};
