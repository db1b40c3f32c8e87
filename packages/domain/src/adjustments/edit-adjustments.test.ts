import { randomUUID } from 'node:crypto';

import { calculateProject, createDesign, EMPTY_ADJUSTMENTS, type FreeLine } from '@pergola/engine';
import { createStarterPriceList } from '@pergola/engine/starter';
import { expect, test } from 'vitest';

import { addService, editLine, overrideRate, removeAddedLine, removeUnknownServices, saveFreeLine } from '.';

const priceList = createStarterPriceList(randomUUID);
const designs = [createDesign({ id: 'design', catalog: priceList })];
const itemId = priceList.items.find(({ category }) => category === 'services')!.id;
const withService = addService(EMPTY_ADJUSTMENTS, { id: 'service', itemId });
const freeLine: FreeLine = { id: 'free', name: 'Permit', unit: 'pc', qty: '1', unitPrice: '400' };

test("changing a service's quantity stores no override", () => {
  const { lines } = calculateProject({ designs, adjustments: withService }, priceList);
  const line = lines.find(({ key }) => key === 'service')!;

  const edited = editLine(withService, line, { qty: '3', unitPrice: line.unitPrice });

  expect(edited).toEqual({ ...EMPTY_ADJUSTMENTS, services: [{ id: 'service', itemId, qty: '3' }] });
});

test('saving an existing free line keeps its index', () => {
  const secondLine = { ...freeLine, id: 'second' };
  const adjustments = saveFreeLine(saveFreeLine(EMPTY_ADJUSTMENTS, freeLine), secondLine);

  const { freeLines } = saveFreeLine(adjustments, { ...freeLine, qty: '2' });

  expect(freeLines).toEqual([{ ...freeLine, qty: '2' }, secondLine]);
});

test('removing an added line keeps the others', () => {
  expect(removeAddedLine(saveFreeLine(withService, freeLine), 'free')).toEqual(withService);
});

test('only services that the price list lacks are removed as unknown', () => {
  const adjustments = addService(withService, { id: 'unknown', itemId: randomUUID() });

  expect(removeUnknownServices(adjustments, priceList)).toEqual(withService);
});

test("entering the price list's rate removes the pergola's override", () => {
  const override = { designId: 'design', ratePerM2: '900', replaced: '850.00' };
  const adjustments = { ...EMPTY_ADJUSTMENTS, rateOverrides: [override] };

  expect(overrideRate(adjustments, { ...override, ratePerM2: '850' })).toEqual(EMPTY_ADJUSTMENTS);
});

test('a roof that is sold by its materials can be given a rate', () => {
  const override = { designId: 'design', ratePerM2: '900', replaced: null };

  expect(overrideRate(EMPTY_ADJUSTMENTS, override).rateOverrides).toEqual([override]);
});
