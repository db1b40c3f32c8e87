import { randomUUID } from 'node:crypto';

import { projectRoutes } from '@pergola/api/routes/projects';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { snapshotRoutes } from '@pergola/api/routes/snapshots';
import { teamRoutes } from '@pergola/api/routes/team';
import sharp from 'sharp';
import { expect, vi } from 'vitest';

import { startMailbox } from '../../../dev/server/mailbox';
import { createEmail, getMailLink, waitForMail } from '../../support/accounts';
import { createTestProject, getProject, updateProject } from '../../support/projects';
import { createDraft, createNumberedQuote } from '../../support/quotes';
import { addTestPhoto, listSnapshots } from '../../support/scene';
import { startTcpProxy } from '../../support/tcp-proxy';
import { interruptWrite, startServerWithOwner, test, WAIT_OPTIONS } from './deployment-test';

/** Kills the server in the middle of `write`, restarts it on the same port, and sends the write again. */
async function killAndResend(deployment, server, write) {
  const interruptedResult = await interruptWrite(deployment, write, () => server.kill());
  expect(interruptedResult.reason.code).toBe('offline');
  await deployment.startProcess({ PORT: server.port });
  return write();
}

test('an edit that was cut short by a killed server applies once, on top of the acknowledged one', async ({
  deployment,
}) => {
  const { server, api } = await startServerWithOwner(deployment);
  const { id } = await createTestProject(api);
  const { version } = await updateProject(api, id, { name: 'Acknowledged' });
  const input = { params: { id }, body: { version, customerName: 'Resent' }, idempotencyKey: randomUUID() };

  await killAndResend(deployment, server, () => api.call(projectRoutes.updateProject, input));

  expect(await getProject(api, id)).toMatchObject({
    name: 'Acknowledged',
    customerName: 'Resent',
    version: version + 1,
  });
});

test('a server killed while numbering skips no quote number', async ({ deployment }) => {
  const { server, api } = await startServerWithOwner(deployment);
  const { id: quoteId } = await createDraft(api, (await createTestProject(api)).id);

  const first = await killAndResend(deployment, server, () =>
    api.call(quoteRoutes.numberQuote, { body: { quoteId } }),
  );
  const second = await createNumberedQuote(api, (await createTestProject(api)).id);

  expect([first.number, second.number]).toEqual([41, 42]);
});

test('an upload that was cut short by a killed server is stored once, whole', async ({ deployment }) => {
  const { server, api } = await startServerWithOwner(deployment);
  const project = await createTestProject(api);
  const snapshotId = randomUUID();

  const params = await killAndResend(deployment, server, () => addTestPhoto(api, project.id, { snapshotId }));

  const { bytes } = await api.call(snapshotRoutes.getSnapshotImage, { params, query: { size: 'full' } });
  expect(await listSnapshots(api, project.id)).toHaveLength(1);
  expect(await sharp(bytes).raw().toBuffer()).toHaveLength(320 * 240 * 3);
});

test('the server resumes unaided after its database connections are cut', async ({
  deployment,
  onTestFinished,
}) => {
  const databaseUrl = new URL(deployment.databaseUrl);
  const proxy = await startTcpProxy(databaseUrl.hostname, Number(databaseUrl.port || 5432));
  onTestFinished(proxy.close);
  databaseUrl.host = proxy.host;
  const { server, api } = await startServerWithOwner(deployment, { DATABASE_URL: databaseUrl.href });
  const project = await createTestProject(api);
  const renameProject = () => updateProject(api, project.id, { name: 'After the outage' });

  expect((await interruptWrite(deployment, renameProject, proxy.disconnect)).status).toBe('rejected');
  expect((await fetch(`${server.url}/ready`)).status).toBe(503);
  proxy.reconnect();

  expect(await renameProject()).toMatchObject({ name: 'After the outage', version: project.version + 1 });
});

test('an invitation made while SMTP is down is delivered when it returns', async ({
  deployment,
  onTestFinished,
}) => {
  const { server, company, api } = await startServerWithOwner(deployment);
  const email = createEmail();
  await api.call(teamRoutes.inviteMember, { body: { email, roleId: company.roleIds.production } });
  await vi.waitFor(() => expect(server.getOutput()).toContain('job failed'), WAIT_OPTIONS);

  const mailbox = await startMailbox(deployment.smtpPort);
  onTestFinished(mailbox.close);

  const link = getMailLink(await waitForMail({ mailbox }, email));
  expect((await fetch(link)).status).toBe(200);
});
