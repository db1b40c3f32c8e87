import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { expect } from 'vitest';

import { assignCustomRole } from '../../support/accounts';
import { createItem } from '../../support/catalog';
import { countBlockedQueries } from '../../support/count-blocked-queries';
import { test } from './sync-test';

test('a member who may not view designs creates a project, and nothing stays unsent', async ({
  company,
  createDevice,
}) => {
  await assignCustomRole(company, ['project.view', 'project.create']);
  const app = await (await createDevice('sales')).launchApp();
  app.createProject();
  await app.synchronize();
  expect(app.listUnsentChanges()).toEqual([]);
});

test('an edit that races the deletion of its price-list item is resent, not reported as a deleted project', async ({
  server,
  owner,
  project,
  app,
}) => {
  const { database } = server.services;
  const item = await createItem(owner, { category: 'services' });
  const services = [{ id: randomUUID(), itemId: item.id, qty: '1' }];
  app.editProject(project.id, { adjustments: { ...project.adjustments, services } });

  const { firstAttempt } = await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('catalogItems').where('id', '=', item.id).execute();
    await transaction
      .updateTable('priceLists')
      .set({ revision: sql`gen_random_uuid()` })
      .execute();
    const attempt = app.sendChanges();
    await expect.poll(() => countBlockedQueries(database), { timeout: 9000 }).toBe(1);
    return { firstAttempt: attempt };
  });
  await firstAttempt;
  await app.sendChanges();

  expect(app.listUnsentChanges()).toEqual([]);
});
