import { sumDecimals, type DecimalString } from '@pergola/engine/model';
import Big from 'big.js';

import { isOrder, type Balance, type LedgerEntry, type LedgerEntryKind, type Quote } from './quote';

export function calculateBalance(
  quote: Pick<Quote, 'status' | 'total'>,
  entries: Pick<LedgerEntry, 'kind' | 'amount'>[],
): Balance {
  function sumEntries(kind: LedgerEntryKind): Big {
    return sumDecimals(entries.filter((entry) => entry.kind === kind).map((entry) => entry.amount));
  }
  const agreed = new Big(isOrder(quote) ? quote.total : 0);
  const received = sumEntries('payment').minus(sumEntries('refund'));
  return {
    agreed: agreed.toFixed(2),
    invoiced: sumEntries('invoice').toFixed(2),
    received: received.toFixed(2),
    owed: agreed.minus(received).toFixed(2),
  };
}

/** An order takes invoices and payments, and still does once cancelled. A replaced order hands them on. */
export function hasLedger(quote: Pick<Quote, 'acceptedAt' | 'rejectionReason'>): boolean {
  return quote.acceptedAt !== null && quote.rejectionReason !== 'replaced';
}

/** What is left to invoice, collect or refund; null when nothing is. */
export function getOutstandingAmount(balance: Balance, kind: LedgerEntryKind): DecimalString | null {
  const amount = {
    invoice: new Big(balance.agreed).minus(balance.invoiced),
    payment: new Big(balance.owed),
    refund: new Big(balance.owed).neg(),
  }[kind];
  return amount.gt(0) ? amount.toFixed(2) : null;
}
