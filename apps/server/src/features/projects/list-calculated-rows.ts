import type { RouteOutput } from '@pergola/api';
import type { projectRoutes } from '@pergola/api/routes/projects';
import { CALC_VERSION } from '@pergola/engine';

import type { ActorContext } from '../actor';
import { loadPriceListRevision } from '../catalog/load-price-list';
import { lockProject } from './load-project';
import { storeCalculation } from './store-calculation';

/** Recalculates the stored rows when the price list or the engine has changed since they were written. */
async function refreshCalculation(context: ActorContext, projectId: string): Promise<void> {
  const project = await lockProject(context, projectId);
  const currentLine = await context.transaction
    .selectFrom('boqLines')
    .innerJoin('projects', 'projects.id', 'boqLines.projectId')
    .select('lineIndex')
    .where('projects.id', '=', projectId)
    .where('calcVersion', '=', CALC_VERSION)
    .where('priceListRevision', '=', await loadPriceListRevision(context))
    .limit(1)
    .executeTakeFirst();
  if (currentLine === undefined) await storeCalculation(context, project);
}

export async function listBoqLines(
  context: ActorContext,
  projectId: string,
): Promise<RouteOutput<typeof projectRoutes.listBoqLines>> {
  await refreshCalculation(context, projectId);
  const items = await context.transaction
    .selectFrom('boqLines')
    .select(['projectId', 'lineKey', 'itemId', 'qty', 'unitPrice', 'lineTotal', 'calcVersion'])
    .where('projectId', '=', projectId)
    .orderBy('lineIndex')
    .execute();
  return { items };
}

export async function listCutBars(
  context: ActorContext,
  projectId: string,
): Promise<RouteOutput<typeof projectRoutes.listCutBars>> {
  await refreshCalculation(context, projectId);
  const items = await context.transaction
    .selectFrom('cutBars')
    .select(['projectId', 'lineKey', 'itemId', 'barIndex', 'stockMm', 'cutsMm', 'offcutMm'])
    .where('projectId', '=', projectId)
    .orderBy('barIndex')
    .execute();
  return { items };
}
