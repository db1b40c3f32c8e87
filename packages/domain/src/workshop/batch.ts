import type { CatalogItem, DecimalString } from '@pergola/engine';

import type { SawBar } from './saw-bar';
import type { JobIdentity } from './work-order';

export const MAX_BATCH_JOB_COUNT = 50;
export const MAX_BATCH_PIECE_COUNT = 30_000;

export const BATCH_STATUSES = ['planning', 'failed', 'ready', 'finished', 'cancelled'] as const;
export type BatchStatus = (typeof BATCH_STATUSES)[number];

/** Compares the batch's whole bars with those on its work orders' own lists. */
export interface BatchResult {
  separateBarCount: number;
  wholeBarCount: number;
  savedKg: DecimalString;
  /** In each item's own unit. */
  savedQuantities: { itemId: string; qty: DecimalString }[];
  /** What the optimiser proved minimal: with several bar lengths it minimises length, not the bar count. */
  provenMinimum: 'bars' | 'length' | null;
}

export interface BatchJob extends Pick<JobIdentity, 'projectName' | 'customerName'> {
  workOrderId: string;
  workOrderNumber: number;
  needsReissue: boolean;
}

export interface BatchSummary {
  id: string;
  number: number;
  status: BatchStatus;
  progressPct: number;
  createdAt: string;
  /** When its purchase list was last marked as ordered. */
  orderedAt: string | null;
  /** Whether its purchase list has changed since `orderedAt`. */
  hasPurchaseChanges: boolean;
  jobs: BatchJob[];
}

export interface Batch extends BatchSummary {
  /** Starts at 1, and increases each time the uncut pieces have to be planned again. */
  revision: number;
  /** Null until the current revision is planned. */
  result: BatchResult | null;
  bars: SawBar[];
  items: CatalogItem[];
}

export function isBatchOpen({ status }: Pick<Batch, 'status'>): boolean {
  return status !== 'finished' && status !== 'cancelled';
}

/** A cancelled batch keeps its list if it was ordered, because the goods still arrive. */
export function hasPurchaseList({ status, orderedAt }: BatchSummary): boolean {
  return status === 'ready' || status === 'finished' || (status === 'cancelled' && orderedAt !== null);
}
