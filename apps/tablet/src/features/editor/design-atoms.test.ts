import { randomUUID } from 'node:crypto';

import { assembleProject, completeDesign, createOutline } from '@pergola/engine';
import { createStarterPriceList } from '@pergola/engine/starter';
import { atom, createStore } from 'jotai';
import { expect, test } from 'vitest';

import { createDesignAtoms } from './design-atoms';

const catalog = createStarterPriceList(randomUUID);
const design = completeDesign({ id: randomUUID(), widthMm: 4000, depthMm: 3000 }, catalog);

/** Applies each of `edits` to the design in turn, and returns what the picture then shows. */
function readPictureAfter(...edits) {
  const store = createStore();
  const designsAtom = atom([design]);
  const calculationAtom = atom((get) => assembleProject(get(designsAtom), catalog));
  const { assemblyAtom, isAssemblyOutdatedAtom } = createDesignAtoms(
    { designsAtom, calculationAtom },
    design.id,
  );
  store.sub(assemblyAtom, () => undefined);
  for (const edit of edits) store.set(designsAtom, [{ ...design, ...edit }]);
  return { areaM2: store.get(assemblyAtom).areaM2, isOutdated: store.get(isAssemblyOutdatedAtom) };
}

test('a half-typed width keeps the last assembly that was built', () => {
  expect(readPictureAfter({ widthMm: 4500 }, { widthMm: 5 }, { widthMm: 50 })).toEqual({
    areaM2: '13.5',
    isOutdated: true,
  });
});

test('a completed width replaces the kept assembly', () => {
  expect(readPictureAfter({ widthMm: 500 }, { widthMm: 5000 })).toEqual({ areaM2: '15', isOutdated: false });
});

test('an assembly is not kept for another shape, whose edges differ', () => {
  expect(readPictureAfter({ widthMm: 5, outline: createOutline('l', design) }).areaM2).toBe('0');
});
