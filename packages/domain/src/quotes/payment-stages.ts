import { sumDecimals, type DecimalString } from '@pergola/engine/model';
import Big from 'big.js';

import type { PaymentStage } from './quote-settings';

export function sumStagePercentages(stages: { pct: DecimalString }[]): DecimalString {
  return sumDecimals(stages.map((stage) => stage.pct)).toFixed();
}

/** Rounds the running total instead of each stage, so the amounts add up to `total` and none is negative. */
export function getStageAmounts(
  stages: PaymentStage[],
  total: DecimalString,
): (PaymentStage & { amount: DecimalString })[] {
  function getAmountDue(stageCount: number): Big {
    const pct = sumStagePercentages(stages.slice(0, stageCount));
    return new Big(total).times(pct).div(100).round(2, Big.roundHalfUp);
  }
  return stages.map((stage, index) => ({
    ...stage,
    amount: getAmountDue(index + 1)
      .minus(getAmountDue(index))
      .toFixed(2),
  }));
}
