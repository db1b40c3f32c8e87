import type { DecimalString } from '@pergola/engine';
import Big from 'big.js';

import { getStageAmounts, type QuoteContent } from '../quotes';
import type { Deposit } from './work-order';

/** The deposit is the quote's first payment stage. */
export function calculateDeposit({ terms, totals }: QuoteContent, received: DecimalString): Deposit {
  const [firstStage] = getStageAmounts(terms.paymentStages, totals.total);
  const unpaidAmount = new Big(firstStage?.amount ?? 0).minus(received);
  return unpaidAmount.gt(0)
    ? { isPaid: false, unpaidAmount: unpaidAmount.toFixed(2) }
    : { isPaid: true, unpaidAmount: null };
}
