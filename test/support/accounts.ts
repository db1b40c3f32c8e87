import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { ApiClient } from '@pergola/api';
import { teamRoutes } from '@pergola/api/routes/team';
import type { Permission } from '@pergola/domain/permissions';

import type { ReceivedMail } from '../../dev/server/mailbox';
import type { TestCompany } from './test-company';
import type { TestServer } from './test-server';

const MAIL_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@invited.test`;
}

/** Waits for the mail with this zero-based `index` among those delivered to `email`. */
export async function waitForMail({ mailbox }: Pick<TestServer, 'mailbox'>, email: string, index = 0) {
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const mail = mailbox.messages.filter(({ recipients }) => recipients.includes(email))[index];
    if (mail !== undefined) return mail;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Mail ${index} to ${email} did not arrive within ${MAIL_TIMEOUT_MS} ms`);
}

export function getMailLink(mail: Pick<ReceivedMail, 'text'>) {
  return mail.text!.match(/https?:\/\/\S+/)![0];
}

/** Submits a public page's form as a browser does. */
export function postForm(url: string, fields: Record<string, string> = {}) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
}

export async function findMember(api: ApiClient, email: string) {
  const { items } = await api.call(teamRoutes.listMembers);
  return items.find((member) => member.email === email);
}

/** Gives the company's `sales` member a new custom role with exactly these permissions. */
export async function assignCustomRole(company: TestCompany, permissions: Permission[]) {
  const owner = await company.signIn('owner');
  const name = `Role ${randomUUID().slice(0, 8)}`;
  const role = await owner.call(teamRoutes.createRole, { body: { name, permissions } });
  const member = await findMember(owner, company.getEmail('sales'));
  await owner.call(teamRoutes.changeMemberRole, {
    params: { memberId: member!.id },
    body: { roleId: role.id },
  });
  return role;
}
