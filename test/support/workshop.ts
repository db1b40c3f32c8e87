import type { ApiClient } from '@pergola/api';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { workshopRoutes } from '@pergola/api/routes/workshop';
import type { Batch, RackStock, WorkOrder } from '@pergola/domain/workshop';
import type { Design, PartRole } from '@pergola/engine';

import { releaseProject } from '../../dev/demo/workshop-steps';
import { createTestProject } from './projects';
import { createOrder } from './quotes';

export * from '../../dev/demo/workshop-steps';

/** A project with an accepted quote. */
export async function createApprovedJob(
  owner: ApiClient,
  design: Partial<Design> = {},
  name = 'Garden pergola',
) {
  const project = await createTestProject(owner, { design, name });
  return { projectId: project.id, order: await createOrder(owner, project.id) };
}

export async function createWorkOrder(owner: ApiClient, design?: Partial<Design>, name?: string) {
  const { projectId, order } = await createApprovedJob(owner, design, name);
  return { ...(await releaseProject(owner, projectId)), quoteId: order.id };
}

export function findPart({ content }: WorkOrder, role: PartRole) {
  return content.sawParts.find((part) => part.role === role)!;
}

export function listBarsWithRole({ bars }: Pick<WorkOrder, 'bars'>, role: PartRole) {
  return bars.filter((bar) => bar.pieces.some((piece) => piece.role === role));
}

/** One "mark:length" for each piece in the work order's drawings, sorted. */
export function listDrawnPieces({ content }: WorkOrder) {
  return content.assemblies
    .flatMap((assembly) => assembly.parts)
    .flatMap((part) => Array<string>(part.count).fill(`${part.mark}:${part.lengthMm}`))
    .sort();
}

/** One "mark:length" for each usable piece of the work order on any list, sorted. */
export function listPlannedPieces({ bars, number }: WorkOrder) {
  return bars
    .flatMap((bar) => bar.pieces)
    .filter((piece) => piece.workOrderNumber === number && !piece.isScrap)
    .map((piece) => `${piece.mark}:${piece.lengthMm}`)
    .sort();
}

/** Adds one offcut unless `stock` says otherwise. */
export function addRackStock(
  api: ApiClient,
  { itemId, coating }: Pick<RackStock, 'itemId' | 'coating'>,
  lengthMm: number,
  stock: Partial<RackStock> = {},
) {
  return api.call(workshopRoutes.addRackStock, {
    body: { itemId, coating, lengthMm, isOffcut: true, count: 1, ...stock },
  });
}

export async function listRackItems(api: ApiClient, { itemId }: { itemId: string }) {
  return (await api.call(workshopRoutes.getRack)).items.filter((item) => item.itemId === itemId);
}

export function finishWorkOrder(api: ApiClient, { id, revision }: WorkOrder) {
  return api.call(workshopRoutes.finishWorkOrder, { params: { id }, body: { revision } });
}

export function finishBatch(api: ApiClient, { id, revision }: Batch) {
  return api.call(workshopRoutes.finishBatch, { params: { id }, body: { revision } });
}

export function cancelBatch(api: ApiClient, id: string) {
  return api.call(workshopRoutes.cancelBatch, { params: { id } });
}

export function cancelOrder(api: ApiClient, quoteId: string) {
  return api.call(quoteRoutes.cancelOrder, { params: { id: quoteId }, body: { note: 'Moved house' } });
}
