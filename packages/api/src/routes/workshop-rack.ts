import { MAX_RACK_COUNT, RACK_LENGTH_LIMITS, type Rack, type RackItem } from '@pergola/domain/workshop';
import { FINISHES } from '@pergola/engine';

import { defineRoute } from '../route';
import * as s from '../schema';

const lengthMm = s.integer(RACK_LENGTH_LIMITS.min, RACK_LENGTH_LIMITS.max);
const stockFields = {
  itemId: s.uuid(),
  coating: s.nullable(s.object({ finish: s.oneOf(FINISHES), colorCode: s.nonBlankText(40) })),
  lengthMm,
  isOffcut: s.boolean(),
  count: s.integer(1, MAX_RACK_COUNT),
};

export const rackRoutes = {
  getRack: defineRoute({
    method: 'GET',
    path: '/rack',
    summary: 'The offcuts and whole bars in stock, by profile, colour and length',
    access: 'manufacturing.view',
    response: s.record<Rack>({
      items: s.array(
        s.record<RackItem>({
          ...stockFields,
          id: s.uuid(),
          code: s.text(60),
          nameHe: s.text(200),
          nameEn: s.text(200),
          reservedCount: s.integer(),
        }),
      ),
      minOffcutMm: lengthMm,
    }),
  }),
  addRackStock: defineRoute({
    method: 'POST',
    path: '/rack/items',
    summary: 'Add offcuts or whole bars to the rack',
    access: 'manufacturing.edit',
    acceptsIdempotencyKey: true,
    body: s.object(stockFields),
  }),
  setRackCount: defineRoute({
    method: 'PUT',
    path: '/rack/items/:id/count',
    summary: "Correct a rack item's count. Zero removes it; reserved pieces cannot be removed",
    access: 'manufacturing.edit',
    params: s.object({ id: s.uuid() }),
    body: s.object({ count: s.integer(0, MAX_RACK_COUNT) }),
  }),
  updateRackSettings: defineRoute({
    method: 'PUT',
    path: '/rack/settings',
    summary: 'Set the shortest offcut that the company keeps',
    access: 'manufacturing.edit',
    body: s.object({ minOffcutMm: lengthMm }),
  }),
};
