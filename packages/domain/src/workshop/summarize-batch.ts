import { sumDecimals, type CatalogItem, type Unit } from '@pergola/engine';
import type Big from 'big.js';

import type { BatchResult } from './batch';
import { measureLengths } from './materials';
import type { CuttingTask, MaterialPlan } from './plan-batch';
import type { BarPlan } from './saw-bar';

interface PlannedBatch {
  /** The batch's bars that the savings cover. */
  bars: BarPlan[];
  /** The bars that the same pieces would take on the work orders' own lists. */
  separateBars: BarPlan[];
  tasks: CuttingTask[];
  plans: MaterialPlan[];
  /** The items that the bars are made of. */
  items: CatalogItem[];
}

function getProvenMinimum({ tasks, plans }: PlannedBatch): BatchResult['provenMinimum'] {
  if (!plans.every((plan) => plan.isOptimal)) return null;
  const hasChoiceOfLength = tasks.some(
    ({ supplies }) => supplies.filter(({ stock }) => stock.source === 'new').length > 1,
  );
  return hasChoiceOfLength ? 'length' : 'bars';
}

export function summarizeBatch(batch: PlannedBatch): BatchResult {
  const { bars: batchBars, separateBars, items } = batch;
  const wholeBars = batchBars.filter((bar) => bar.source !== 'rack-offcut');

  function measureBars(bars: BarPlan[], item: CatalogItem, unit: Unit): Big {
    const lengthsMm = bars.filter((bar) => bar.itemId === item.id).map((bar) => bar.stockMm);
    return measureLengths(item, lengthsMm, unit);
  }

  function measureSaving(item: CatalogItem, unit: Unit): Big {
    return measureBars(separateBars, item, unit).minus(measureBars(wholeBars, item, unit));
  }

  return {
    separateBarCount: separateBars.length,
    wholeBarCount: wholeBars.length,
    savedKg: sumDecimals(items.map((item) => measureSaving(item, 'kg'))).toFixed(1),
    savedQuantities: items
      .map((item) => ({ itemId: item.id, qty: measureSaving(item, item.unit).toFixed() }))
      .filter(({ qty }) => qty !== '0'),
    provenMinimum: getProvenMinimum(batch),
  };
}
