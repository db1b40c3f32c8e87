import type { ApiClient } from '@pergola/api';
import { workshopRoutes } from '@pergola/api/routes/workshop';
import { readSheet } from 'read-excel-file/node';
import { describe, expect } from 'vitest';

import { readPdf } from '../../support/read-pdf';
import { test } from '../../support/server-test';
import {
  addRackStock,
  cancelBatch,
  cancelOrder,
  createWorkOrder,
  findPart,
  finishBatch,
  listBarsWithRole,
  listRackItems,
  planBatch,
  releaseProject,
  setBarsCut,
  waitForPlan,
} from '../../support/workshop';

// A 6000 mm bar holds both posts of a low pergola, and one post of a tall one.
const LOW = { heightMm: 2500 };
const TALL = { heightMm: 3200 };
const ONE_POST_BAR = { kind: 'bars', code: 'PS-100', lengthMm: 6000, qty: '1' };

function getPurchaseList(api: ApiClient, id: string) {
  return api.call(workshopRoutes.listBatchPurchases, { params: { id } });
}

async function markOrdered(api: ApiClient, id: string, addsSurplusToRack = false) {
  const { contentHash } = await getPurchaseList(api, id);
  await api.call(workshopRoutes.markBatchOrdered, {
    params: { id },
    body: { contentHash, addsSurplusToRack },
  });
}

async function createOrderedBatch(owner: ApiClient, design = LOW) {
  const workOrder = await createWorkOrder(owner, design);
  const batch = await planBatch(owner, [workOrder]);
  await markOrdered(owner, batch.id);
  return { workOrder, batch };
}

async function createReissuedBatch(owner: ApiClient, orderedDesign = LOW, reissuedDesign = TALL) {
  const { workOrder, batch } = await createOrderedBatch(owner, orderedDesign);
  await releaseProject(owner, workOrder.projectId, reissuedDesign);
  return { workOrder, batch: await waitForPlan(owner, batch.id) };
}

async function listFlaggedBatchIds(api: ApiClient) {
  const { batches } = await api.call(workshopRoutes.getBoard);
  return batches.filter((batch) => batch.hasPurchaseChanges).map((batch) => batch.id);
}

describe('an ordered purchase list', () => {
  test('has nothing left to order', async ({ company }) => {
    const owner = await company.signIn('owner');
    const { id } = await planBatch(owner, [await createWorkOrder(owner, { roofType: 'solid' })]);
    const { items } = await getPurchaseList(owner, id);

    await markOrdered(owner, id);

    expect((await getPurchaseList(owner, id)).order).toMatchObject({
      ordered: items,
      missing: [],
      surplus: [],
    });
  });

  test('lists only the extra bar, with its weight, when a new plan needs one more', async ({ company }) => {
    const owner = await company.signIn('owner');

    const { batch } = await createReissuedBatch(owner, LOW, TALL);

    // 6 m at 2.242 kg/m.
    expect((await getPurchaseList(owner, batch.id)).order).toMatchObject({
      missing: [{ ...ONE_POST_BAR, weightKg: '13.5' }],
      surplus: [],
    });
  });

  test('lists the bar that a new plan no longer needs', async ({ company }) => {
    const owner = await company.signIn('owner');

    const { batch } = await createReissuedBatch(owner, TALL, LOW);

    expect((await getPurchaseList(owner, batch.id)).order).toMatchObject({
      missing: [],
      surplus: [ONE_POST_BAR],
    });
  });

  test('lists the bar that replaces an offcut lost to a late tick', async ({ company }) => {
    const owner = await company.signIn('owner');
    const otherJob = await createWorkOrder(owner, TALL);
    await addRackStock(owner, findPart(otherJob, 'post'), 3500);
    const cancelledBatch = await planBatch(owner, [otherJob]);
    await cancelBatch(owner, cancelledBatch.id);
    const { batch } = await createOrderedBatch(owner, TALL);

    await setBarsCut(owner, listBarsWithRole(cancelledBatch, 'post'));

    expect((await waitForPlan(owner, batch.id)).hasPurchaseChanges).toBe(true);
    expect((await getPurchaseList(owner, batch.id)).order?.missing).toMatchObject([ONE_POST_BAR]);
  });

  test('counts a bar ticked late as used, though no job needs its profile any more', async ({ company }) => {
    const owner = await company.signIn('owner');
    const solidRoofJob = await createWorkOrder(owner, { roofType: 'solid' });
    const batch = await planBatch(owner, [solidRoofJob, await createWorkOrder(owner)]);
    await markOrdered(owner, batch.id);
    await cancelOrder(owner, solidRoofJob.quoteId);
    await waitForPlan(owner, batch.id);
    const battenBar = listBarsWithRole(batch, 'batten')[0]!;

    await setBarsCut(owner, [battenBar]);

    const { items } = await getPurchaseList(owner, batch.id);
    expect(items.filter((line) => line.itemId === battenBar.itemId)).toMatchObject([{ qty: '1' }]);
  });

  test('prints what is still to order apart from what was ordered', async ({ company }) => {
    const owner = await company.signIn('owner');
    const { batch } = await createReissuedBatch(owner);

    const { bytes } = await owner.call(workshopRoutes.exportBatchPurchases, {
      params: { id: batch.id },
      query: { format: 'pdf', language: 'en' },
    });

    const text = (await readPdf(bytes)).map((page) => page.text).join('\n');
    const missingTable = /Still to order([^]*)Already ordered/.exec(text)?.[1];
    expect(missingTable?.match(/\b[A-Z]{2}-\d+/g)).toEqual([ONE_POST_BAR.code]);
  });

  test('names the status of each spreadsheet row', async ({ company }) => {
    const owner = await company.signIn('owner');
    const { batch } = await createReissuedBatch(owner);

    const { bytes } = await owner.call(workshopRoutes.exportBatchPurchases, {
      params: { id: batch.id },
      query: { format: 'xlsx', language: 'en' },
    });

    const postRows = (await readSheet(Buffer.from(bytes))).filter((row) => row.includes(ONE_POST_BAR.code));
    expect(postRows.map(([status]) => status)).toEqual(['Still to order', 'Already ordered']);
  });
});

describe('marking a list as ordered', () => {
  test('is refused when the list has changed since it was read', async ({ company }) => {
    const owner = await company.signIn('owner');
    const workOrder = await createWorkOrder(owner, LOW);
    const { id } = await planBatch(owner, [workOrder]);
    const { contentHash } = await getPurchaseList(owner, id);
    await releaseProject(owner, workOrder.projectId, TALL);
    await waitForPlan(owner, id);

    await expect(
      owner.call(workshopRoutes.markBatchOrdered, {
        params: { id },
        body: { contentHash, addsSurplusToRack: false },
      }),
    ).rejects.toMatchObject({ code: 'purchase-list-changed' });
  });

  test('adds the surplus bars to the rack once', async ({ company }) => {
    const owner = await company.signIn('owner');
    const { workOrder, batch } = await createReissuedBatch(owner, TALL, LOW);

    await markOrdered(owner, batch.id, true);
    await markOrdered(owner, batch.id, true);

    expect(await listRackItems(owner, findPart(workOrder, 'post'))).toMatchObject([
      { lengthMm: 6000, isOffcut: false, count: 1 },
    ]);
  });

  test('leaves the rack as it is when the surplus bars are not kept', async ({ company }) => {
    const owner = await company.signIn('owner');
    const { workOrder, batch } = await createReissuedBatch(owner, TALL, LOW);

    await markOrdered(owner, batch.id, false);

    expect(await listRackItems(owner, findPart(workOrder, 'post'))).toEqual([]);
  });
});

describe('the board', () => {
  test('flags a batch until its changed list is marked as ordered', async ({ company }) => {
    const owner = await company.signIn('owner');
    const { batch } = await createReissuedBatch(owner);
    expect(await listFlaggedBatchIds(owner)).toEqual([batch.id]);

    await markOrdered(owner, batch.id);

    expect(await listFlaggedBatchIds(owner)).toEqual([]);
  });

  test('does not flag a new plan that needs the same purchases', async ({ company }) => {
    const owner = await company.signIn('owner');

    await createReissuedBatch(owner, LOW, { heightMm: 2700 });

    expect(await listFlaggedBatchIds(owner)).toEqual([]);
  });

  test("flags a finished batch when a reissue changes its job's sheets", async ({ company }) => {
    const owner = await company.signIn('owner');
    const workOrder = await createWorkOrder(owner, { roofType: 'solid' });
    const batch = await planBatch(owner, [workOrder]);
    await markOrdered(owner, batch.id);
    await finishBatch(owner, batch);

    await releaseProject(owner, workOrder.projectId, { depthMm: 3300 });

    expect(await listFlaggedBatchIds(owner)).toEqual([batch.id]);
  });

  test('keeps an ordered batch that was cancelled with its last order', async ({ company }) => {
    const owner = await company.signIn('owner');
    const { workOrder, batch } = await createOrderedBatch(owner);

    await cancelOrder(owner, workOrder.quoteId);

    expect(await listFlaggedBatchIds(owner)).toEqual([batch.id]);
  });
});

describe('after an ordered batch is cancelled', () => {
  test('its job joins no batch until the surplus bars are accounted for', async ({ company }) => {
    const owner = await company.signIn('owner');
    const { workOrder, batch } = await createOrderedBatch(owner);

    await cancelBatch(owner, batch.id);

    await expect(planBatch(owner, [workOrder])).rejects.toMatchObject({ code: 'batch-order-unconfirmed' });
  });

  test("the job's next batch buys neither its bars nor its hardware again", async ({ company }) => {
    const owner = await company.signIn('owner');
    const { workOrder, batch } = await createOrderedBatch(owner);
    await cancelBatch(owner, batch.id);
    await markOrdered(owner, batch.id, true);

    const { id } = await planBatch(owner, [workOrder]);

    expect((await getPurchaseList(owner, id)).items).toEqual([]);
  });
});
