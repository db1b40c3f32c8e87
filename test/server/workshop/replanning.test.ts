import type { ApiClient } from '@pergola/api';
import { workshopRoutes } from '@pergola/api/routes/workshop';
import { afterEach, expect, vi } from 'vitest';

import { test } from '../../support/server-test';
import {
  addRackStock,
  cancelBatch,
  cancelOrder,
  createWorkOrder,
  findPart,
  finishBatch,
  getWorkOrder,
  listBarsWithRole,
  listDrawnPieces,
  listPlannedPieces,
  listRackItems,
  planBatch,
  releaseProject,
  setBarsCut,
  waitForPlan,
} from '../../support/workshop';

afterEach(() => vi.restoreAllMocks());

async function expectEachPieceOnce(api: ApiClient, { id }: { id: string }) {
  const workOrder = await getWorkOrder(api, id);
  expect(listPlannedPieces(workOrder)).toEqual(listDrawnPieces(workOrder));
}

async function listPurchases(api: ApiClient, { id }: { id: string }) {
  return new Set((await api.call(workshopRoutes.listBatchPurchases, { params: { id } })).items);
}

test('after a reissue, a batch has the savings and purchases of a new batch', async ({ company }) => {
  const owner = await company.signIn('owner');
  const [first, second] = [await createWorkOrder(owner), await createWorkOrder(owner)];
  const { id } = await planBatch(owner, [first, second]);

  await releaseProject(owner, first.projectId, { widthMm: 3700 });

  const replanned = await waitForPlan(owner, id);
  const purchases = await listPurchases(owner, replanned);
  await cancelBatch(owner, id);
  const newBatch = await planBatch(owner, [first, second]);
  const { savedQuantities, ...figures } = newBatch.result!;
  expect(replanned.result).toMatchObject(figures);
  expect(purchases).toEqual(await listPurchases(owner, newBatch));
});

test('after a cancellation, the remaining job takes no more bars than alone', async ({ company }) => {
  const owner = await company.signIn('owner');
  const [first, second] = [await createWorkOrder(owner, { widthMm: 4800 }), await createWorkOrder(owner)];
  const { id } = await planBatch(owner, [first, second]);

  await cancelOrder(owner, first.quoteId);

  const { bars, result } = await waitForPlan(owner, id);
  expect(bars.length).toBeLessThanOrEqual(second.bars.length);
  expect(result).toMatchObject({ separateBarCount: second.bars.length, wholeBarCount: bars.length });
  await expectEachPieceOnce(owner, second);
});

test('a new plan keeps the ticked bars and the bars of unchanged profiles', async ({ company }) => {
  const owner = await company.signIn('owner');
  const workOrder = await createWorkOrder(owner);
  const batch = await planBatch(owner, [workOrder]);
  await setBarsCut(owner, listBarsWithRole(batch, 'slat'));
  const { itemId } = findPart(workOrder, 'post');
  const otherBars = (await waitForPlan(owner, batch.id)).bars.filter((bar) => bar.itemId !== itemId);

  await releaseProject(owner, workOrder.projectId, { heightMm: 2700 });

  const { bars } = await waitForPlan(owner, batch.id);
  expect(bars.filter((bar) => bar.itemId !== itemId)).toEqual(otherBars);
  await expectEachPieceOnce(owner, workOrder);
});

test('a new plan can use the offcut that the batch had reserved', async ({ company }) => {
  const owner = await company.signIn('owner');
  const workOrder = await createWorkOrder(owner, { postCount: 3 });
  const post = findPart(workOrder, 'post');
  await addRackStock(owner, post, 3500);
  const { id } = await planBatch(owner, [workOrder]);

  await releaseProject(owner, workOrder.projectId, { widthMm: 3700 });

  const postBars = listBarsWithRole(await waitForPlan(owner, id), 'post');
  expect(postBars.map((bar) => bar.source)).toEqual(['rack-offcut', 'new']);
  expect(await listRackItems(owner, post)).toMatchObject([{ count: 1, reservedCount: 1 }]);
});

test('a late tick records the whole bar, with the piece of a cancelled order as scrap', async ({
  company,
}) => {
  const owner = await company.signIn('owner');
  const first = await createWorkOrder(owner, { postCount: 3 });
  const second = await createWorkOrder(owner, { postCount: 3 });
  const batch = await planBatch(owner, [first, second]);
  const sharedBar = listBarsWithRole(batch, 'post').find(
    ({ pieces }) => pieces[0]!.workOrderNumber !== pieces[1]!.workOrderNumber,
  )!;
  await cancelOrder(owner, first.quoteId);
  await waitForPlan(owner, batch.id);

  await setBarsCut(owner, [sharedBar]);

  expect(listBarsWithRole(await waitForPlan(owner, batch.id), 'post')).toMatchObject([
    { status: 'planned' },
    { id: sharedBar.id, status: 'cut', pieces: [{ isScrap: true }, { isScrap: false }] },
  ]);
  await expectEachPieceOnce(owner, second);
});

test('a late tick on an offcut takes it from the batch that has since reserved it', async ({ company }) => {
  const owner = await company.signIn('owner');
  const first = await createWorkOrder(owner, { postCount: 3 });
  const second = await createWorkOrder(owner, { postCount: 3 });
  await addRackStock(owner, findPart(first, 'post'), 3500);
  const cancelledBatch = await planBatch(owner, [first]);
  await cancelBatch(owner, cancelledBatch.id);
  const { id } = await planBatch(owner, [second]);

  await setBarsCut(
    owner,
    cancelledBatch.bars.filter((bar) => bar.source === 'rack-offcut'),
  );

  expect(listBarsWithRole(await waitForPlan(owner, id), 'post').map((bar) => bar.source)).toEqual([
    'new',
    'new',
  ]);
});

test('undoing a late tick does not ask again for pieces that another bar has cut', async ({ company }) => {
  const owner = await company.signIn('owner');
  const workOrder = await createWorkOrder(owner);
  await finishBatch(owner, await planBatch(owner, [workOrder]));
  await setBarsCut(owner, listBarsWithRole(workOrder, 'post'));

  await setBarsCut(owner, listBarsWithRole(workOrder, 'post'), false);

  expect(listBarsWithRole(await getWorkOrder(owner, workOrder.id), 'post')).toMatchObject([
    { status: 'settled' },
  ]);
});

test('ticks that race a reissue and a cancellation leave each piece on one bar', async ({ company }) => {
  const owner = await company.signIn('owner');
  const [first, second, third] = [
    await createWorkOrder(owner),
    await createWorkOrder(owner, { widthMm: 4800 }),
    await createWorkOrder(owner, { depthMm: 2400 }),
  ];
  const batch = await planBatch(owner, [first, second, third]);

  await Promise.all([
    setBarsCut(
      owner,
      batch.bars.filter((_bar, index) => index % 5 === 0),
    ),
    releaseProject(owner, first.projectId, { widthMm: 3700 }),
    cancelOrder(owner, second.quoteId),
  ]);

  expect((await waitForPlan(owner, batch.id)).result).not.toBeNull();
  await expectEachPieceOnce(owner, first);
  await expectEachPieceOnce(owner, third);
});

test('a batch cannot be finished from its previous list', async ({ company }) => {
  const owner = await company.signIn('owner');
  const workOrder = await createWorkOrder(owner);
  const batch = await planBatch(owner, [workOrder]);
  await releaseProject(owner, workOrder.projectId, { heightMm: 2700 });
  await waitForPlan(owner, batch.id);

  await expect(finishBatch(owner, batch)).rejects.toMatchObject({ code: 'batch-changed' });
});

test('a batch stays usable when its new plan fails', async ({ server, company }) => {
  const owner = await company.signIn('owner');
  const workOrder = await createWorkOrder(owner);
  const { id } = await planBatch(owner, [workOrder]);
  vi.spyOn(server.services.backgroundWorkerPool, 'run').mockRejectedValue(new Error('Worker exited'));

  await releaseProject(owner, workOrder.projectId, { widthMm: 3700 });

  expect(await waitForPlan(owner, id)).toMatchObject({ status: 'ready', result: null });
  await expectEachPieceOnce(owner, workOrder);
});
