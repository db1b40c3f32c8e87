import type { ApiClient } from '@pergola/api';
import { workshopRoutes } from '@pergola/api/routes/workshop';
import type { WorkOrder } from '@pergola/domain/workshop';
import { expect } from 'vitest';

import { test } from '../../support/server-test';
import {
  addRackStock,
  cancelBatch,
  createWorkOrder,
  findPart,
  getWorkOrder,
  listBarsWithRole,
  listRackItems,
  planBatch,
  setBarsCut,
  waitForPlan,
} from '../../support/workshop';

const OFFCUT_MM = 3500;

async function addPostRecut(api: ApiClient, workOrder: WorkOrder) {
  const post = findPart(workOrder, 'post');
  const offcut = (await listRackItems(api, post)).find((item) => item.lengthMm === OFFCUT_MM)!;
  await api.call(workshopRoutes.addRecut, {
    params: { id: workOrder.id },
    body: { revision: 1, mark: post.mark, count: 1, rackItemId: offcut.id },
  });
}

async function listRecuts(api: ApiClient, { id }: WorkOrder) {
  return (await getWorkOrder(api, id)).bars.filter((bar) => bar.isRecut);
}

/** A recut on the rack's only offcut. `staleBars` is a cancelled batch's bar on the same offcut. */
async function createContestedRecut(owner: ApiClient) {
  const workOrder = await createWorkOrder(owner, { postCount: 3 });
  const post = findPart(workOrder, 'post');
  await addRackStock(owner, post, OFFCUT_MM);
  const batch = await planBatch(owner, [workOrder]);
  await cancelBatch(owner, batch.id);
  await addPostRecut(owner, workOrder);
  return { workOrder, post, staleBars: batch.bars.filter((bar) => bar.source === 'rack-offcut') };
}

test('a late tick on an offcut moves the recut that reserved it to a new bar', async ({ company }) => {
  const owner = await company.signIn('owner');
  const { workOrder, post, staleBars } = await createContestedRecut(owner);

  await setBarsCut(owner, staleBars);

  expect(await listRecuts(owner, workOrder)).toMatchObject([
    { status: 'planned', source: 'new', stockMm: 6000, pieces: [{ mark: post.mark }] },
  ]);
  expect(await listRackItems(owner, post)).toMatchObject([{ count: 1, reservedCount: 1 }]);
});

test('a recut that loses its offcut takes the shortest other rack item that fits', async ({ company }) => {
  const owner = await company.signIn('owner');
  const { workOrder, post, staleBars } = await createContestedRecut(owner);
  for (const lengthMm of [1000, 4000, 5000]) await addRackStock(owner, post, lengthMm);

  await setBarsCut(owner, staleBars);

  expect(await listRecuts(owner, workOrder)).toMatchObject([{ source: 'rack-offcut', stockMm: 4000 }]);
});

test('of two recuts on identical offcuts, a late tick moves only one', async ({ company }) => {
  const owner = await company.signIn('owner');
  const { workOrder, post, staleBars } = await createContestedRecut(owner);
  await addRackStock(owner, post, OFFCUT_MM);
  await addPostRecut(owner, workOrder);

  await setBarsCut(owner, staleBars);

  expect(await listRecuts(owner, workOrder)).toMatchObject([{ source: 'rack-offcut' }, { source: 'new' }]);
});

test('a batch loses its offcut before a recut does', async ({ company }) => {
  const owner = await company.signIn('owner');
  const { workOrder, post, staleBars } = await createContestedRecut(owner);
  await addRackStock(owner, post, OFFCUT_MM);
  const { id } = await planBatch(owner, [await createWorkOrder(owner, { postCount: 3 })]);
  const recuts = await listRecuts(owner, workOrder);

  await setBarsCut(owner, staleBars);

  const postBars = listBarsWithRole(await waitForPlan(owner, id), 'post');
  expect(postBars.map((bar) => bar.source)).toEqual(['new', 'new']);
  expect(await listRecuts(owner, workOrder)).toEqual(recuts);
});

test('a recut whose tick is undone does not return to an offcut that is gone', async ({ company }) => {
  const owner = await company.signIn('owner');
  const { workOrder, staleBars } = await createContestedRecut(owner);
  const recuts = await listRecuts(owner, workOrder);
  await setBarsCut(owner, [...recuts, ...staleBars]);

  await setBarsCut(owner, recuts, false);

  expect(await listRecuts(owner, workOrder)).toMatchObject([{ status: 'planned', source: 'new' }]);
});

test('a late tick on a moved recut removes the bar that replaced it', async ({ company }) => {
  const owner = await company.signIn('owner');
  const { workOrder, staleBars } = await createContestedRecut(owner);
  const recuts = await listRecuts(owner, workOrder);
  await setBarsCut(owner, staleBars);

  await setBarsCut(owner, recuts);

  expect(await listRecuts(owner, workOrder)).toMatchObject([{ id: recuts[0]!.id, status: 'cut' }]);
});
