import { catalogRoutes } from '@pergola/api/routes/catalog';
import { authRoutes } from '@pergola/api/routes/auth';
import { workshopRoutes } from '@pergola/api/routes/workshop';
import { planBatchJob } from '@pergola/server/features/workshop/batches/plan-batch-job';
import { enqueueJob } from '@pergola/server/jobs/job';
import { readSheet } from 'read-excel-file/node';
import { afterEach, describe, expect, onTestFinished, vi } from 'vitest';

import { changeDesign, updateProject } from '../../support/projects';
import { createOrder } from '../../support/quotes';
import { readPdf } from '../../support/read-pdf';
import { waitForMail } from '../../support/accounts';
import { previewImport } from '../../support/catalog';
import { test } from '../../support/server-test';
import type { TestServer } from '../../support/test-server';
import {
  addRackStock,
  cancelBatch,
  cancelOrder,
  createWorkOrder,
  findPart,
  finishBatch,
  finishWorkOrder,
  getBatch,
  getWorkOrder,
  listBarsWithRole,
  listDrawnPieces,
  listPlannedPieces,
  listRackItems,
  planBatch,
  releaseProject,
  setBarsCut,
  startBatch,
  waitForPlan,
} from '../../support/workshop';

/** Each of its three posts takes just under half a bar, so two such jobs save one bar of posts. */
const THREE_POSTS = { postCount: 3 };

afterEach(() => vi.restoreAllMocks());

/** Holds the next worker task until `resume` is called. Resolves once that task has been submitted. */
function pauseNextTask({ services: { backgroundWorkerPool } }: TestServer) {
  const { run } = backgroundWorkerPool;
  return new Promise<{ signal: AbortSignal; resume: () => void }>((resolve) => {
    vi.spyOn(backgroundWorkerPool, 'run').mockImplementationOnce(async (name, input, signal) => {
      await new Promise<void>((resume) => resolve({ signal: signal!, resume }));
      return run(name, input, signal);
    });
  });
}

describe('planning', () => {
  test('a batch takes every uncut piece once, and its jobs share bars', async ({ company }) => {
    const owner = await company.signIn('owner');
    const workOrders = [await createWorkOrder(owner, THREE_POSTS), await createWorkOrder(owner, THREE_POSTS)];
    await setBarsCut(owner, listBarsWithRole(workOrders[0]!, 'slat').slice(0, 2));

    const batch = await planBatch(owner, workOrders);

    expect(listBarsWithRole(batch, 'post')).toHaveLength(3);
    expect(batch.result).toMatchObject({ wholeBarCount: batch.bars.length, provenMinimum: 'bars' });
    for (const { id } of workOrders) {
      const workOrder = await getWorkOrder(owner, id);
      expect(listPlannedPieces(workOrder)).toEqual(listDrawnPieces(workOrder));
    }
  });

  test('jobs of different colours share no bar', async ({ company }) => {
    const owner = await company.signIn('owner');
    const anthracite = await createWorkOrder(owner, THREE_POSTS);
    const cream = await createWorkOrder(owner, { ...THREE_POSTS, colorCode: 'RAL 1013' });
    expect(listBarsWithRole(await planBatch(owner, [anthracite, cream]), 'post')).toHaveLength(4);
  });

  test('a job whose parts are all in a batch cannot join another or be finished', async ({ company }) => {
    const owner = await company.signIn('owner');
    const workOrder = await createWorkOrder(owner);
    await planBatch(owner, [workOrder]);
    await expect(startBatch(owner, [workOrder])).rejects.toMatchObject({ code: 'nothing-to-batch' });
    await expect(finishWorkOrder(owner, workOrder)).rejects.toMatchObject({ code: 'work-order-in-batch' });
  });

  test('one saved bar of posts is reported in kg and at its cost', async ({ company }) => {
    const owner = await company.signIn('owner');
    const workOrders = [await createWorkOrder(owner, THREE_POSTS), await createWorkOrder(owner, THREE_POSTS)];
    const { itemId } = findPart(workOrders[0]!, 'post');
    await setBarsCut(
      owner,
      workOrders.flatMap(({ bars }) => bars.filter((bar) => bar.itemId !== itemId)),
    );

    const { id, result, items } = await planBatch(owner, workOrders);

    const { unitCost } = (await owner.call(catalogRoutes.listItemCosts)).items.find(
      (cost) => cost.itemId === itemId,
    )!;
    expect(result).toMatchObject({
      separateBarCount: 4,
      wholeBarCount: 3,
      savedKg: (6 * Number(items[0]!.unitWeightKg)).toFixed(1),
    });
    expect(await owner.call(workshopRoutes.getBatchSavedCost, { params: { id } })).toEqual({
      amount: (6 * Number(unitCost)).toFixed(2),
      uncostedItemCount: 0,
    });
  });

  test('cancelling stops the worker and leaves the work order as it was', async ({ server, company }) => {
    const owner = await company.signIn('owner');
    const workOrder = await createWorkOrder(owner);
    const pausedTask = pauseNextTask(server);
    const batchId = await startBatch(owner, [workOrder]);
    const { signal, resume } = await pausedTask;

    await cancelBatch(owner, batchId);

    await expect.poll(() => signal.aborted, { timeout: 10_000 }).toBe(true);
    resume();
    expect((await getWorkOrder(owner, workOrder.id)).bars).toEqual(workOrder.bars);
  });

  test('a bar that is ticked during planning stays out of the batch', async ({ server, company }) => {
    const owner = await company.signIn('owner');
    const workOrder = await createWorkOrder(owner);
    const pausedTask = pauseNextTask(server);
    const batchId = await startBatch(owner, [workOrder]);
    const { resume } = await pausedTask;

    await setBarsCut(owner, listBarsWithRole(workOrder, 'post'));
    resume();

    const batch = await waitForPlan(owner, batchId);
    expect(batch.status).toBe('ready');
    expect(listBarsWithRole(batch, 'post')).toEqual([]);
  });

  test('a batch whose server stopped sending heartbeats is planned by the next run', async ({
    server,
    company,
  }) => {
    const { database } = server.services;
    const { companyId } = company;
    const owner = await company.signIn('owner');
    const workOrder = await createWorkOrder(owner);
    const batchId = crypto.randomUUID();
    const minuteAgo = new Date(Date.now() - 60_000).toISOString();
    await database
      .insertInto('batches')
      .values({
        companyId,
        id: batchId,
        number: 1,
        status: 'planning',
        usesOtherStockLengths: false,
        attemptCount: 1,
        createdAt: minuteAgo,
        heartbeatAt: minuteAgo,
      })
      .execute();
    await database
      .insertInto('batchWorkOrders')
      .values({ companyId, batchId, workOrderId: workOrder.id })
      .execute();

    await enqueueJob(database, planBatchJob, { companyId, batchId });

    expect((await waitForPlan(owner, batchId)).status).toBe('ready');
  });

  test('two batches that are being planned delay neither mail nor an import', async ({ server, company }) => {
    const owner = await company.signIn('owner');
    for (const workOrder of [await createWorkOrder(owner), await createWorkOrder(owner)]) {
      const pausedTask = pauseNextTask(server);
      const batchId = await startBatch(owner, [workOrder]);
      const { resume } = await pausedTask;
      onTestFinished(async () => {
        resume();
        await waitForPlan(owner, batchId);
      });
    }

    const email = company.getEmail('sales');
    await owner.call(authRoutes.requestPasswordReset, { body: { email } });
    expect(await waitForMail(server, email)).toBeDefined();
    expect((await previewImport(owner, 'Code,Name,Unit,Price\nFAN-1,Fan,pc,10')).items).toHaveLength(1);
  });

  test('after a worker error the batch is failed and its jobs can be planned again', async ({
    server,
    company,
  }) => {
    const owner = await company.signIn('owner');
    const workOrder = await createWorkOrder(owner);
    vi.spyOn(server.services.backgroundWorkerPool, 'run').mockRejectedValueOnce(new Error('Worker exited'));
    expect((await planBatch(owner, [workOrder])).status).toBe('failed');
    expect((await planBatch(owner, [workOrder])).status).toBe('ready');
  });
});

describe('the rack', () => {
  test('two batches planned at once do not share an offcut', async ({ server, company }) => {
    const owner = await company.signIn('owner');
    const [first, second] = [
      await createWorkOrder(owner, THREE_POSTS),
      await createWorkOrder(owner, THREE_POSTS),
    ];
    await addRackStock(owner, findPart(first, 'post'), 3500);
    const pausedTask = pauseNextTask(server);
    const firstBatchId = await startBatch(owner, [first]);
    const { resume } = await pausedTask;

    const secondBatch = await planBatch(owner, [second]);
    resume();
    const firstBatch = await waitForPlan(owner, firstBatchId);

    expect(listBarsWithRole(secondBatch, 'post').map((bar) => bar.source)).toEqual(['rack-offcut', 'new']);
    expect(listBarsWithRole(firstBatch, 'post').map((bar) => bar.source)).toEqual(['new', 'new']);
  });

  test('finishing a batch replaces the used offcut with the new ones', async ({ company }) => {
    const owner = await company.signIn('owner');
    const workOrder = await createWorkOrder(owner, THREE_POSTS);
    const post = findPart(workOrder, 'post');
    await addRackStock(owner, post, post.lengthMm + 1504);
    await owner.call(workshopRoutes.updateRackSettings, { body: { minOffcutMm: 1500 } });

    await finishBatch(owner, await planBatch(owner, [workOrder]));

    expect(await listRackItems(owner, post)).toMatchObject([{ lengthMm: 1500, count: 1, reservedCount: 0 }]);
  });

  test('a reserved offcut cannot be removed by hand until its batch is cancelled', async ({ company }) => {
    const owner = await company.signIn('owner');
    const workOrder = await createWorkOrder(owner, THREE_POSTS);
    const post = findPart(workOrder, 'post');
    await addRackStock(owner, post, 3500);
    const batch = await planBatch(owner, [workOrder]);
    const [offcut] = await listRackItems(owner, post);
    const removeOffcut = () =>
      owner.call(workshopRoutes.setRackCount, { params: { id: offcut!.id }, body: { count: 0 } });

    await expect(removeOffcut()).rejects.toMatchObject({ code: 'rack-item-reserved' });
    await cancelBatch(owner, batch.id);
    await removeOffcut();

    expect(await listRackItems(owner, post)).toEqual([]);
  });
});

describe('changes after planning', () => {
  test('a batch flags a job whose customer has accepted a change order', async ({ company }) => {
    const owner = await company.signIn('owner');
    const workOrder = await createWorkOrder(owner);
    const { id } = await planBatch(owner, [workOrder]);

    await updateProject(owner, workOrder.projectId, changeDesign({ widthMm: 3500 }));
    await createOrder(owner, workOrder.projectId);

    expect((await getBatch(owner, id)).jobs).toMatchObject([{ needsReissue: true }]);
  });

  test('cancelling a batch keeps its cut bars and returns the other pieces to the work order', async ({
    company,
  }) => {
    const owner = await company.signIn('owner');
    const { id } = await createWorkOrder(owner);
    const batch = await planBatch(owner, [{ id }]);
    await setBarsCut(owner, listBarsWithRole(batch, 'post'));

    await cancelBatch(owner, batch.id);

    const workOrder = await getWorkOrder(owner, id);
    expect(listBarsWithRole(workOrder, 'post')).toMatchObject([{ status: 'settled' }]);
    expect(listPlannedPieces(workOrder)).toEqual(listDrawnPieces(workOrder));
  });

  test('a tick that arrives after its bar was moved into a batch removes those pieces from the batch', async ({
    company,
  }) => {
    const owner = await company.signIn('owner');
    const workOrder = await createWorkOrder(owner);
    const { id } = await planBatch(owner, [workOrder]);

    await setBarsCut(owner, listBarsWithRole(workOrder, 'post'));

    expect(listBarsWithRole(await getBatch(owner, id), 'post')).toEqual([]);
    expect(listPlannedPieces(await getWorkOrder(owner, workOrder.id))).toEqual(listDrawnPieces(workOrder));
  });

  test('a cancelled order leaves the board and its batch, and the last one cancels the batch', async ({
    company,
  }) => {
    const owner = await company.signIn('owner');
    const [first, second] = [await createWorkOrder(owner), await createWorkOrder(owner)];
    const { id } = await planBatch(owner, [first, second]);

    await cancelOrder(owner, first.quoteId);
    expect(await owner.call(workshopRoutes.getBoard)).toMatchObject({
      jobs: [{ projectId: second.projectId }],
      batches: [{ jobs: [{ workOrderId: second.id }] }],
    });
    expect((await getBatch(owner, id)).bars.flatMap((bar) => bar.pieces)).toHaveLength(
      listDrawnPieces(second).length,
    );

    await cancelOrder(owner, second.quoteId);
    expect(await owner.call(workshopRoutes.getBoard)).toEqual({ jobs: [], batches: [] });
  });

  test('unticking a bar does not bring back the pieces of a cancelled order', async ({ company }) => {
    const owner = await company.signIn('owner');
    const [first, second] = [await createWorkOrder(owner), await createWorkOrder(owner)];
    const batch = await planBatch(owner, [first, second]);
    const postBars = listBarsWithRole(batch, 'post');
    await setBarsCut(owner, postBars);
    await cancelOrder(owner, first.quoteId);

    await setBarsCut(owner, postBars, false);

    const { bars } = await getBatch(owner, batch.id);
    expect(bars.flatMap((bar) => bar.pieces)).toHaveLength(listDrawnPieces(second).length);
  });
});

describe('documents', () => {
  test('the second file of labels holds those after the first 960', async ({ company }) => {
    const owner = await company.signIn('owner');
    const largeJob = await createWorkOrder(owner, {
      widthMm: 12_000,
      depthMm: 5800,
      slatGapMm: 0,
      hasJoints: true,
      postCount: 4,
    });
    const workOrders = [largeJob, await createWorkOrder(owner)];
    const { id } = await planBatch(owner, workOrders);

    const { bytes } = await owner.call(workshopRoutes.getBatchPdf, {
      params: { id },
      query: { document: 'labels', labelFileIndex: 1, language: 'en' },
    });

    const marks = (await readPdf(bytes)).flatMap((page) => page.text.match(/\b[12]-A\d+/g) ?? []);
    expect(marks).toHaveLength(workOrders.flatMap(listDrawnPieces).length - 960);
  });

  test('the purchase list leaves out the whole bars that the rack has', async ({ company }) => {
    const owner = await company.signIn('owner');
    const workOrder = await createWorkOrder(owner, {
      mount: 'freestanding',
      postCount: 6,
      roofType: 'solid',
    });
    const post = findPart(workOrder, 'post');
    const { code, nameEn, unitWeightKg } = workOrder.content.items.find((item) => item.id === post.itemId)!;
    await addRackStock(owner, post, 6000, { isOffcut: false });
    const params = { id: (await planBatch(owner, [workOrder])).id };

    const { bytes } = await owner.call(workshopRoutes.exportBatchPurchases, {
      params,
      query: { format: 'xlsx', language: 'en' },
    });

    const rows = await readSheet(Buffer.from(bytes));
    const weightKg = Number((12 * Number(unitWeightKg)).toFixed(1));
    expect(rows).toContainEqual([
      code,
      nameEn,
      'Anthracite RAL 7016',
      6000,
      null,
      2,
      'pc',
      weightKg,
      'Whole bars',
    ]);
    expect(new Set(rows.slice(1).map((row) => row.at(-1)))).toEqual(
      new Set(['Whole bars', 'Sheets and cut-to-size items', 'Motors and hardware']),
    );
  });

  test('zip screens of one height and two widths are separate purchase lines', async ({ company }) => {
    const owner = await company.signIn('owner');
    const screens = [1, 2].map((edgeIndex) => ({ edgeIndex, kind: 'zip-screen' as const }));
    const workOrder = await createWorkOrder(owner, { extras: { led: 'none', hasGutter: false, screens } });
    const { id } = await planBatch(owner, [workOrder]);

    const { items } = await owner.call(workshopRoutes.listBatchPurchases, { params: { id } });

    const drawnScreens = workOrder.content.assemblies[0]!.parts.filter((part) => part.role === 'zip-screen');
    expect(drawnScreens).toHaveLength(2);
    expect(items.filter((line) => line.kind === 'cut-to-size')).toMatchObject(
      drawnScreens.map(({ section }) => ({ widthMm: section.widthMm, qty: '1' })),
    );
  });

  test("a job's hardware is not listed again with its second batch", async ({ company }) => {
    const owner = await company.signIn('owner');
    const workOrder = await createWorkOrder(owner);
    await finishBatch(owner, await planBatch(owner, [workOrder]));
    await releaseProject(owner, workOrder.projectId, { heightMm: 2700 });
    const { id } = await planBatch(owner, [workOrder]);

    const { items } = await owner.call(workshopRoutes.listBatchPurchases, { params: { id } });

    expect(items).toMatchObject([{ kind: 'bars', qty: '1' }]);
  });

  test("a work order's PDF is released, and lists no bar that a batch cuts", async ({ company }) => {
    const owner = await company.signIn('owner');
    const { id } = await createWorkOrder(owner);
    await planBatch(owner, [{ id }]);

    const { bytes } = await owner.call(workshopRoutes.getWorkOrderPdf, {
      params: { id },
      query: { document: 'list', language: 'en' },
    });

    const text = (await readPdf(bytes)).map((page) => page.text).join('\n');
    expect(text).toContain('Batch 1');
    expect(text).toContain('Hardware pick list');
    expect(text).not.toMatch(/Not released|Bar 6000/);
  });
});
