import fc from 'fast-check';
import { expect, test } from 'vitest';

import { reconcileBars } from './reconcile-bars';
import { isBarReplaceable, type SawBar } from './saw-bar';
import type { SawPart } from './work-order';

const WORK_ORDER_NUMBER = 1;
const SLAT: SawPart = {
  mark: 'A1',
  role: 'slat',
  itemId: 'slat',
  coating: null,
  lengthMm: 900,
  endAnglesDeg: ['0', '0'],
  count: 1,
  stockMm: 6000,
};

// Few lengths, so that revisions share shapes under different marks.
const partsArbitrary = fc
  .array(
    fc.record({
      itemId: fc.constantFrom('slat', 'post'),
      lengthMm: fc.constantFrom(900, 1450, 2998, 4000),
      count: fc.integer({ min: 1, max: 6 }),
    }),
    { maxLength: 5 },
  )
  .map((parts) =>
    parts.map((part, index): SawPart => ({
      ...part,
      mark: `A${index + 1}`,
      role: 'slat',
      coating: null,
      endAnglesDeg: ['0', '0'],
      stockMm: 6000,
    })),
  );

const eventsArbitrary = fc.array(
  fc.oneof(
    fc.record({ type: fc.constant('reissue' as const), parts: partsArbitrary }),
    fc.record({ type: fc.constantFrom('tick' as const, 'untick' as const), barIndex: fc.nat() }),
    fc.record({ type: fc.constantFrom('batch' as const, 'cancel-batch' as const) }),
  ),
  { minLength: 5, maxLength: 25 },
);

type WorkshopEvent = typeof eventsArbitrary extends fc.Arbitrary<(infer Event)[]> ? Event : never;

function applyEvent(bars: SawBar[], event: WorkshopEvent) {
  if (event.type === 'tick' || event.type === 'untick') {
    // A tick may name a withdrawn bar, as a device that was offline does.
    const bar = bars[event.barIndex % bars.length];
    if (bar && event.type === 'tick') bar.status = 'cut';
    else if (bar?.status === 'cut')
      Object.assign(bar, {
        status: 'planned',
        pieces: bar.pieces.map((piece) => ({ ...piece, isScrap: false })),
      });
  }
  if (event.type === 'batch') {
    for (const bar of bars.filter(isBarReplaceable)) {
      bars.push({ ...structuredClone(bar), id: String(bars.length), batchId: 'batch' });
      bar.status = 'withdrawn';
    }
  }
  if (event.type === 'cancel-batch') {
    for (const bar of bars) if (bar.batchId !== null && bar.status === 'planned') bar.status = 'withdrawn';
  }
}

function listLiveBars(bars: SawBar[]) {
  return bars.filter((bar) => bar.status !== 'withdrawn');
}

function applyReconciliation(bars: SawBar[], sawParts: SawPart[]) {
  const { changedBars, addedBars, batchRemainders } = reconcileBars(listLiveBars(bars), WORK_ORDER_NUMBER, {
    sawParts,
    endTrimMm: 0,
  });
  for (const bar of changedBars) bars[Number(bar.id)] = bar;
  for (const bar of addedBars)
    bars.push({ ...bar, id: String(bars.length), status: 'planned', batchId: null });
  for (const { batchId, bars: remainders } of batchRemainders)
    for (const bar of remainders) bars.push({ ...bar, id: String(bars.length), status: 'planned', batchId });
}

test('after any sequence of reissues, ticks and batches, every piece is on exactly one bar', () => {
  fc.assert(
    fc.property(partsArbitrary, eventsArbitrary, (firstParts, events) => {
      const bars: SawBar[] = [];
      let parts = firstParts;
      for (const event of events) {
        if (event.type === 'reissue') parts = event.parts;
        applyEvent(bars, event);
        applyReconciliation(bars, parts);

        const expectedPieces = parts.flatMap((part) =>
          Array(part.count).fill(`${part.mark} ${part.itemId} ${part.lengthMm}`),
        );
        const pieces = listLiveBars(bars).flatMap((bar) =>
          bar.pieces
            .filter((piece) => !piece.isScrap)
            .map((piece) => `${piece.mark} ${bar.itemId} ${piece.lengthMm}`),
        );
        expect(pieces.sort()).toEqual(expectedPieces.sort());
      }
    }),
    { numRuns: 150 },
  );
});

test('a cut piece is kept under its new mark when a reissue renumbers the parts', () => {
  const bars: SawBar[] = [];
  applyReconciliation(bars, [SLAT]);
  applyEvent(bars, { type: 'tick', barIndex: 0 });

  applyReconciliation(bars, [{ ...SLAT, mark: 'A2' }]);

  expect(bars).toMatchObject([{ status: 'cut', pieces: [{ mark: 'A2', isScrap: false }] }]);
});

test("a late tick on a batch's withdrawn bar keeps its needed piece and withdraws the remainder", () => {
  const bars: SawBar[] = [];
  applyReconciliation(bars, [{ ...SLAT, count: 2 }]);
  applyEvent(bars, { type: 'batch' });
  applyReconciliation(bars, [SLAT]);
  applyEvent(bars, { type: 'tick', barIndex: 1 });

  applyReconciliation(bars, [SLAT]);

  expect(listLiveBars(bars)).toMatchObject([
    { status: 'cut', pieces: [{ isScrap: false }, { isScrap: true }] },
  ]);
});
