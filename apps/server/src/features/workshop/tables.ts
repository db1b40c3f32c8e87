import type {
  BarStatus,
  BatchResult,
  BatchStatus,
  JobDates,
  PurchaseLine,
  RackItem,
  RevisionChanges,
  SawBar,
  WorkOrderContent,
  WorkOrderStatus,
} from '@pergola/domain/workshop';
import type { CatalogItem, Coating } from '@pergola/engine';
import type { ColumnType, Generated } from 'kysely';

import type { JsonColumn } from '../../db/column-types';

export interface WorkshopTables {
  rackSettings: { companyId: string; minOffcutMm: number };
  rackItems: Omit<RackItem, 'id' | 'coating' | 'reservedCount'> & {
    companyId: string;
    id: Generated<string>;
    coating: JsonColumn<Coating | null>;
  };
  jobDates: JobDates & { companyId: string; projectId: string };
  workOrders: {
    companyId: string;
    id: Generated<string>;
    projectId: string;
    number: number;
    status: WorkOrderStatus;
    revision: number;
    quoteId: string;
    pieceCount: number;
    finishedAt: string | null;
  };
  workOrderRevisions: {
    companyId: string;
    workOrderId: string;
    revision: number;
    quoteNumber: number;
    issuedAt: string;
    content: JsonColumn<WorkOrderContent>;
    changes: JsonColumn<RevisionChanges | null>;
  };
  batches: {
    companyId: string;
    id: string;
    number: number;
    status: BatchStatus;
    createdAt: string;
    usesOtherStockLengths: boolean;
    revision: Generated<number>;
    progressPct: Generated<number>;
    heartbeatAt: string | null;
    attemptCount: Generated<number>;
    result: JsonColumn<BatchResult | null>;
    items: ColumnType<CatalogItem[], never, string>;
    orderedAt: string | null;
    orderedLines: JsonColumn<PurchaseLine[] | null>;
    hasPurchaseChanges: Generated<boolean>;
  };
  batchWorkOrders: { companyId: string; batchId: string; workOrderId: string };
  sawBars: Omit<SawBar, 'id' | 'status' | 'coating' | 'pieces'> & {
    companyId: string;
    id: Generated<string>;
    sequence: Generated<number>;
    workOrderId: string | null;
    status: Generated<BarStatus>;
    coating: JsonColumn<Coating | null>;
    pieces: JsonColumn<SawBar['pieces']>;
  };
}
