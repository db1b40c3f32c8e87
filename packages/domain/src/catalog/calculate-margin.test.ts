import { expect, test } from 'vitest';

import { calculateMargin } from './calculate-margin';

const costs = [{ itemId: 'beam', unitCost: '40.00' }];
const beamLine = { scope: 'structure', itemId: 'beam', qty: '12', override: null };
const fabricationLine = { scope: 'fabrication', itemId: null, qty: '1', override: null };

test('the margin is the revenue less the cost of the items', () => {
  expect(calculateMargin([beamLine, fabricationLine], costs, '1000.00')).toEqual({
    cost: '480.00',
    margin: '520.00',
    marginPct: '52.0',
    uncostedLineCount: 0,
  });
});

test('a quantity that is overridden to zero keeps its cost', () => {
  const line = { ...beamLine, qty: '0', override: { calculatedQty: '12' } };
  expect(calculateMargin([line], costs, '1000.00').cost).toBe('480.00');
});

test('a free line counts as having no known cost', () => {
  expect(calculateMargin([{ ...fabricationLine, scope: 'free' }], costs, '100.00').uncostedLineCount).toBe(1);
});

test('a revenue of zero has no margin percentage', () => {
  expect(calculateMargin([beamLine], costs, '0.00')).toMatchObject({ margin: '-480.00', marginPct: null });
});
