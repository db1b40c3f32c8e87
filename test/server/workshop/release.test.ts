import { workshopRoutes } from '@pergola/api/routes/workshop';
import { expect } from 'vitest';

import { changeDesign, createTestProject, getProject, updateProject } from '../../support/projects';
import { addLedgerEntry, createOrder, createProjectWithSubtotal, getQuote } from '../../support/quotes';
import { test } from '../../support/server-test';
import {
  addRackStock,
  cancelOrder,
  createApprovedJob,
  createWorkOrder,
  findPart,
  finishWorkOrder,
  getWorkOrder,
  listBarsWithRole,
  listDrawnPieces,
  listPlannedPieces,
  listRackItems,
  releaseProject,
  setBarsCut,
} from '../../support/workshop';

test('a release builds the accepted quote with the final measurements, not the live project', async ({
  company,
}) => {
  const owner = await company.signIn('owner');
  const { projectId, order } = await createApprovedJob(owner, { widthMm: 4000, depthMm: 3000 });
  await updateProject(owner, projectId, changeDesign({ depthMm: 2000, colorCode: 'RAL 1013' }));

  const workOrder = await releaseProject(await company.signIn('production'), projectId, { widthMm: 4060 });

  expect(workOrder.content.designs).toMatchObject([{ widthMm: 4060, depthMm: 3000, colorCode: 'RAL 7016' }]);
  expect(listPlannedPieces(workOrder)).toEqual(listDrawnPieces(workOrder));
  expect((await getProject(owner, projectId)).status).toBe('in_production');
  expect((await getQuote(owner, order.id)).total).toBe(order.total);
});

test.for([
  { change: { colorCode: 'RAL 1013' }, code: 'release-needs-change-order' },
  { change: { widthMm: 6500 }, code: 'release-blocked' },
  { change: { widthMm: 500 }, code: 'release-blocked' },
])('a release with $change is refused as $code', async ({ change, code }, { company }) => {
  const owner = await company.signIn('owner');
  const { projectId } = await createApprovedJob(owner);
  await expect(releaseProject(owner, projectId, change)).rejects.toMatchObject({ code });
});

test('a reissue that changes only a bar length repacks that profile', async ({ company }) => {
  const owner = await company.signIn('owner');
  const workOrder = await createWorkOrder(owner);
  const stockLengthsMm = { [findPart(workOrder, 'post').itemId]: 7000 };

  const reissued = await releaseProject(owner, workOrder.projectId, { stockLengthsMm });

  expect(listBarsWithRole(reissued, 'post').map((bar) => bar.stockMm)).toEqual([7000]);
});

test('a project without an accepted quote cannot be released', async ({ company }) => {
  const owner = await company.signIn('owner');
  const project = await createTestProject(owner);
  await expect(releaseProject(owner, project.id)).rejects.toMatchObject({ code: 'no-order' });
});

test('of two releases from the same draft, one is refused', async ({ company }) => {
  const owner = await company.signIn('owner');
  const { projectId, order } = await createApprovedJob(owner);
  const input = {
    params: { id: projectId },
    body: { quoteId: order.id, revision: 1, designs: order.copy!.content.designs },
  };

  const results = await Promise.allSettled(
    [1, 2].map(() => owner.call(workshopRoutes.releaseWorkOrder, input)),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'work-order-changed' } },
  ]);
});

test('the unpaid deposit is the first payment stage less what was received', async ({ company }) => {
  const owner = await company.signIn('owner');
  const project = await createProjectWithSubtotal(owner, '10000');
  const order = await createOrder(owner, project.id, { vatPct: '18' });
  await addLedgerEntry(owner, order.id, { kind: 'payment', amount: '2000.00' });

  const { deposit } = await owner.call(workshopRoutes.getReleaseDraft, { params: { id: project.id } });

  // Half of 11,800, less 2,000.
  expect(deposit).toEqual({ isPaid: false, unpaidAmount: '3900.00' });
});

test('a member without quotes.view learns that the deposit is unpaid, and no amount or price', async ({
  company,
}) => {
  const { projectId } = await createWorkOrder(await company.signIn('owner'));
  const production = await company.signIn('production');

  const draft = await production.call(workshopRoutes.getReleaseDraft, { params: { id: projectId } });

  expect(draft.deposit).toEqual({ isPaid: false, unpaidAmount: null });
  expect(JSON.stringify(draft)).not.toMatch(/price|total|rates|cost/i);
});

test('a reissue keeps the cut pieces that still fit, and lists those to add and scrap', async ({
  company,
}) => {
  const owner = await company.signIn('owner');
  const first = await createWorkOrder(owner, { heightMm: 2500 });
  const post = findPart(first, 'post');
  await setBarsCut(owner, first.bars);

  const second = await releaseProject(owner, first.projectId, { heightMm: 2600 });

  expect(second.changes).toMatchObject({
    keptPieceCount: listDrawnPieces(first).length - 2,
    addedParts: [{ role: 'post', count: 2, lengthMm: post.lengthMm + 100 }],
    scrapParts: [{ role: 'post', count: 2, lengthMm: post.lengthMm }],
  });
  expect(second.bars.filter((bar) => bar.status === 'planned')).toHaveLength(1);
  expect(listPlannedPieces(second)).toEqual(listDrawnPieces(second));
});

test('a reissue lists the sheets and hardware that it adds', async ({ company }) => {
  const owner = await company.signIn('owner');
  const { projectId } = await createWorkOrder(owner, { roofType: 'solid', postCount: 2 });

  const { changes } = await releaseProject(owner, projectId, { depthMm: 3200, postCount: 3 });

  expect(changes!.addedParts.map((part) => part.role)).toContain('sheet');
  expect(changes!.addedHardware).toContainEqual(
    expect.objectContaining({ nameEn: 'Post foot bracket', qty: '1' }),
  );
});

test('an issued revision cannot be changed in the database', async ({ server, company }) => {
  await createWorkOrder(await company.signIn('owner'));
  const update = server.services.database.updateTable('workOrderRevisions').set({ content: '{}' });
  await expect(update.execute()).rejects.toThrow('is frozen');
});

test('a change order holds the job until a reissue, which keeps the measurements it did not change', async ({
  company,
}) => {
  const owner = await company.signIn('owner');
  const { projectId } = await createApprovedJob(owner, { widthMm: 4000, depthMm: 3000 });
  const first = await releaseProject(owner, projectId, { widthMm: 4020, depthMm: 2980 });
  await updateProject(owner, projectId, changeDesign({ widthMm: 4500 }));
  await createOrder(owner, projectId);
  await expect(finishWorkOrder(owner, first)).rejects.toMatchObject({ code: 'work-order-needs-reissue' });

  const second = await releaseProject(owner, projectId);

  expect(second).toMatchObject({ number: first.number, revision: 2, needsReissue: false });
  expect(second.content.designs).toMatchObject([{ widthMm: 4500, depthMm: 2980 }]);
});

test('a job is due when its delivery time ends, counted from Sunday to Thursday', async ({
  server,
  company,
}) => {
  server.setTime(new Date('2027-01-07T10:00:00Z'));
  const owner = await company.signIn('owner');
  const project = await createTestProject(owner);
  await createOrder(owner, project.id, { termOverrides: { deliveryWorkingDays: 6 } });

  const { jobs } = await owner.call(workshopRoutes.getBoard);

  expect(jobs).toMatchObject([
    { stage: 'approved', dueOn: '2027-01-17', installationOn: null, isOverdue: false },
  ]);
});

test('a job past the due date that was set for it is overdue', async ({ company }) => {
  const owner = await company.signIn('owner');
  const { projectId } = await createWorkOrder(owner);
  const body = { dueOn: '2020-03-01', installationOn: '2020-03-04' };

  await owner.call(workshopRoutes.setJobDates, { params: { id: projectId }, body });

  expect((await owner.call(workshopRoutes.getBoard)).jobs).toMatchObject([{ ...body, isOverdue: true }]);
});

test('finishing a work order twice marks the project done and stocks its offcuts once', async ({
  company,
}) => {
  const owner = await company.signIn('owner');
  const workOrder = await createWorkOrder(owner);
  const post = findPart(workOrder, 'post');

  await finishWorkOrder(owner, workOrder);
  await finishWorkOrder(owner, workOrder);

  expect((await getProject(owner, workOrder.projectId)).status).toBe('done');
  expect(await listRackItems(owner, post)).toMatchObject([
    { lengthMm: 6000 - 2 * (post.lengthMm + 4), count: 1 },
  ]);
});

test('a project ordered again after a cancellation gets a new work order', async ({ company }) => {
  const owner = await company.signIn('owner');
  const first = await createWorkOrder(owner);
  await cancelOrder(owner, first.quoteId);
  await createOrder(owner, first.projectId);

  expect(await releaseProject(owner, first.projectId)).toMatchObject({ number: 2, revision: 1 });
  expect(await getWorkOrder(owner, first.id)).toMatchObject({ status: 'cancelled', bars: [] });
});

test('a recut reserves its offcut until it is cancelled', async ({ company }) => {
  const owner = await company.signIn('owner');
  const workOrder = await createWorkOrder(owner);
  const post = findPart(workOrder, 'post');
  await addRackStock(owner, post, 3000);
  const [offcut] = await listRackItems(owner, post);
  const input = {
    params: { id: workOrder.id },
    body: { revision: 1, mark: post.mark, count: 1, rackItemId: offcut!.id },
  };

  await owner.call(workshopRoutes.addRecut, input);
  await expect(owner.call(workshopRoutes.addRecut, input)).rejects.toMatchObject({
    code: 'rack-item-unavailable',
  });

  await owner.call(workshopRoutes.cancelRecuts, { params: input.params });
  expect(await listRackItems(owner, post)).toMatchObject([{ count: 1, reservedCount: 0 }]);
});

test('a recut from a new bar survives a reissue that keeps its part', async ({ company }) => {
  const owner = await company.signIn('owner');
  const workOrder = await createWorkOrder(owner);
  const { mark, lengthMm } = findPart(workOrder, 'slat');
  await owner.call(workshopRoutes.addRecut, {
    params: { id: workOrder.id },
    body: { revision: 1, mark, count: 2, rackItemId: null },
  });

  const { bars } = await releaseProject(owner, workOrder.projectId, { heightMm: 2700 });

  expect(bars.filter((bar) => bar.isRecut)).toMatchObject([
    { source: 'new', stockMm: 6000, pieces: [{ lengthMm }, { lengthMm }] },
  ]);
});
