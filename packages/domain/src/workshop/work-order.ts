import type {
  AssembledProject,
  BoqQuantity,
  CatalogItem,
  DecimalString,
  Design,
  Part,
} from '@pergola/engine';

import type { SawBar } from './saw-bar';

export const WORK_ORDER_FORMAT_VERSION = 1;
export const MAX_RECUT_COUNT = 50;

export type PartCount = Pick<
  Part,
  'mark' | 'role' | 'itemId' | 'coating' | 'lengthMm' | 'endAnglesDeg' | 'count'
>;

/** A part that is cut from bars of `stockMm`. */
export interface SawPart extends PartCount {
  stockMm: number;
}

/** One frozen revision of a work order. It holds no price. */
export interface WorkOrderContent extends Pick<
  AssembledProject,
  'calcVersion' | 'assemblies' | 'quantities'
> {
  formatVersion: typeof WORK_ORDER_FORMAT_VERSION;
  /** The quote's designs with the final measurements. */
  designs: Design[];
  sawParts: SawPart[];
  endTrimMm: number;
  /** Every item that `quantities` names. */
  items: CatalogItem[];
}

/** How a revision differs from the one before, at the time of its issue. */
export interface RevisionChanges {
  keptPieceCount: number;
  /** Parts that are bought cut to size, such as sheets, are included. */
  addedParts: (PartCount & { widthMm?: number })[];
  addedHardware: Pick<BoqQuantity, 'nameHe' | 'nameEn' | 'unit' | 'qty'>[];
  scrapParts: PartCount[];
  /** Cut pieces that are kept under another mark. */
  relabelledParts: (PartCount & { previousMark: string })[];
}

/** Dates are YYYY-MM-DD. */
export interface JobDates {
  dueOn: string;
  installationOn: string | null;
}

export interface JobIdentity {
  projectId: string;
  projectName: string;
  customerName: string;
  siteAddress: string | null;
}

export const WORK_ORDER_STATUSES = ['in_production', 'done', 'cancelled'] as const;
export type WorkOrderStatus = (typeof WORK_ORDER_STATUSES)[number];

export interface WorkOrderSummary {
  id: string;
  number: number;
  revision: number;
  status: WorkOrderStatus;
  /** Whether a change order has been accepted since this revision was issued. */
  needsReissue: boolean;
}

export interface WorkOrder extends WorkOrderSummary, JobIdentity, JobDates {
  quoteNumber: number;
  issuedAt: string;
  content: WorkOrderContent;
  /** Null for the first revision. */
  changes: RevisionChanges | null;
  /** Every bar that holds one of its pieces, on its own list or in a batch. */
  bars: SawBar[];
  batches: { id: string; number: number }[];
}

/** A batch that still has to cut pieces of the work order, which cannot be finished until then. */
export function findPendingBatch({ batches, bars }: WorkOrder): WorkOrder['batches'][number] | undefined {
  return batches.find(({ id }) => bars.some((bar) => bar.batchId === id && bar.status === 'planned'));
}

export const JOB_STAGES = ['approved', 'in_production', 'done'] as const;
export type JobStage = (typeof JOB_STAGES)[number];

export interface CutProgress {
  pieceCount: number;
  cutPieceCount: number;
  /** The uncut pieces that no batch has taken. */
  unbatchedPieceCount: number;
}

/** An order on the production board. */
export interface Job extends JobIdentity, JobDates {
  stage: JobStage;
  isOverdue: boolean;
  workOrder: (WorkOrderSummary & CutProgress) | null;
}

export interface Deposit {
  isPaid: boolean;
  /** Null when it is paid, and for a member without `quotes.view`. */
  unpaidAmount: DecimalString | null;
}

export function canJoinBatch(job: Job): job is Job & { workOrder: WorkOrderSummary & CutProgress } {
  return job.workOrder !== null && !job.workOrder.needsReissue && job.workOrder.unbatchedPieceCount > 0;
}
