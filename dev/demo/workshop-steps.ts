import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import type { ApiClient } from '@pergola/api';
import { workshopRoutes } from '@pergola/api/routes/workshop';
import type { Batch, SawBar, WorkOrder } from '@pergola/domain/workshop';
import type { Design } from '@pergola/engine';

const POLL_INTERVAL_MS = 25;

export function getWorkOrder(api: ApiClient, id: string): Promise<WorkOrder> {
  return api.call(workshopRoutes.getWorkOrder, { params: { id } });
}

export function getBatch(api: ApiClient, id: string): Promise<Batch> {
  return api.call(workshopRoutes.getBatch, { params: { id } });
}

/** Releases or reissues a project's order, with `measurements` applied to every pergola. */
export async function releaseProject(
  api: ApiClient,
  projectId: string,
  measurements: Partial<Design> = {},
): Promise<WorkOrder> {
  const params = { id: projectId };
  const { quoteId, designs, workOrder } = await api.call(workshopRoutes.getReleaseDraft, { params });
  const { workOrderId } = await api.call(workshopRoutes.releaseWorkOrder, {
    params,
    body: {
      quoteId,
      revision: (workOrder?.revision ?? 0) + 1,
      designs: designs.map((design) => ({ ...design, ...measurements })),
    },
  });
  return getWorkOrder(api, workOrderId);
}

/** Returns the batch's id. */
export async function startBatch(
  api: ApiClient,
  workOrders: { id: string }[],
  usesOtherStockLengths = false,
): Promise<string> {
  const id = randomUUID();
  const workOrderIds = workOrders.map((workOrder) => workOrder.id);
  await api.call(workshopRoutes.createBatch, { body: { id, workOrderIds, usesOtherStockLengths } });
  return id;
}

export async function waitForPlan(api: ApiClient, batchId: string): Promise<Batch> {
  for (;;) {
    const batch = await getBatch(api, batchId);
    if (batch.status !== 'planning') return batch;
    await delay(POLL_INTERVAL_MS);
  }
}

export async function planBatch(
  api: ApiClient,
  workOrders: { id: string }[],
  usesOtherStockLengths = false,
): Promise<Batch> {
  return waitForPlan(api, await startBatch(api, workOrders, usesOtherStockLengths));
}

export async function setBarsCut(api: ApiClient, bars: SawBar[], isCut = true): Promise<void> {
  for (const { id } of bars) await api.call(workshopRoutes.setBarCut, { params: { id }, body: { isCut } });
}
