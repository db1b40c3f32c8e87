import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@pergola/api';
import { accountRoutes } from '@pergola/api/routes/account';
import { authRoutes } from '@pergola/api/routes/auth';
import { billingRoutes } from '@pergola/api/routes/billing';
import { calculationRoutes } from '@pergola/api/routes/calculations';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { projectRoutes } from '@pergola/api/routes/projects';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { teamRoutes } from '@pergola/api/routes/team';
import type { SystemRoleKey } from '@pergola/domain/permissions';
import { describe, expect } from 'vitest';

import { createAppleTransaction, signAsLocalStore } from '../../support/billing';
import { expectProblem } from '../../support/expect-problem';
import { changeDesign, createTestProject, getProject, updateProject } from '../../support/projects';
import {
  createDraft,
  createNumberedQuote,
  createOrder,
  createPdfBytes,
  createProjectWithSubtotal,
  createSentQuote,
  getQuote,
  listProjectQuotes,
} from '../../support/quotes';
import { IMPLEMENTATIONS } from './contract-test';

async function getMembership(api: ApiClient) {
  return (await api.call(authRoutes.getAccount)).memberships[0]!;
}

async function inviteMember(api: ApiClient, email: string, roleKey: SystemRoleKey) {
  const role = (await api.call(teamRoutes.listRoles)).items.find(({ systemKey }) => systemKey === roleKey);
  return api.call(teamRoutes.inviteMember, { body: { email, roleId: role!.id } });
}

async function verifyTrial(api: ApiClient, companyId: string) {
  const receipt = await signAsLocalStore(
    createAppleTransaction(companyId, { offerDiscountType: 'FREE_TRIAL' }),
  );
  return api.call(billingRoutes.verifyPurchase, { body: { store: 'apple', receipt } });
}

describe.each(IMPLEMENTATIONS)('$name', ({ test }) => {
  describe('accounts', () => {
    test('a wrong password is refused', async ({ backend }) => {
      await expectProblem(backend.signIn('owner', 'wrong-password'), 'invalid-credentials');
    });

    test('the account carries the company, the role and the entitlement', async ({ backend }) => {
      expect(await getMembership(await backend.signIn('bookkeeper'))).toMatchObject({
        company: { id: backend.companyId, currency: 'ILS', nextQuoteNo: 1 },
        role: { permissions: ['project.view', 'quotes.view', 'quotes.invoice'] },
        entitlement: { active: true },
      });
    });

    test("a change of the user's language is stored", async ({ backend }) => {
      const api = await backend.signIn('sales');
      await api.call(accountRoutes.updateUser, { body: { language: 'he' } });
      expect((await api.call(authRoutes.getAccount)).user.language).toBe('he');
    });

    test('a call after sign-out is unauthenticated', async ({ backend }) => {
      const api = await backend.signIn('owner');
      await api.signOut();
      await expectProblem(api.call(authRoutes.getAccount), 'unauthenticated');
    });

    test("a member without the route's permission is refused", async ({ backend }) => {
      await expectProblem(createTestProject(await backend.signIn('bookkeeper')), 'not-permitted');
    });

    test("a body that fails the route's schema is refused", async ({ backend }) => {
      await expectProblem(createTestProject(await backend.signIn('sales'), { name: ' ' }), 'invalid-request');
    });
  });

  describe('projects', () => {
    test('a new project is a draft with a 4000 × 3000 design', async ({ backend }) => {
      expect(await createTestProject(await backend.signIn('sales'))).toMatchObject({
        status: 'draft',
        version: 1,
        designs: [{ widthMm: 4000, depthMm: 3000 }],
      });
    });

    test('the list is filtered by search text', async ({ backend }) => {
      const api = await backend.signIn('sales');
      await createTestProject(api, { name: 'Garden' });
      await createTestProject(api, { name: 'Balcony' });
      const { items } = await api.call(projectRoutes.listProjects, { query: { search: 'balc' } });
      expect(items).toMatchObject([{ name: 'Balcony' }]);
    });

    test('an archived project is out of the list until it is restored', async ({ backend }) => {
      const api = await backend.signIn('sales');
      const params = { id: (await createTestProject(api)).id };
      await api.call(projectRoutes.archiveProject, { params });
      expect((await api.call(projectRoutes.listProjects, { query: {} })).items).toEqual([]);
      await api.call(projectRoutes.restoreProject, { params });
      expect((await api.call(projectRoutes.listProjects, { query: {} })).items).toMatchObject([params]);
    });

    test('a stale version is refused with the current project', async ({ backend }) => {
      const api = await backend.signIn('sales');
      const { id } = await createTestProject(api);
      await updateProject(api, id, { name: 'First' });
      await expect(
        api.call(projectRoutes.updateProject, { params: { id }, body: { version: 1, name: 'Second' } }),
      ).rejects.toMatchObject({
        code: 'project-conflict',
        details: { project: { name: 'First', version: 2 } },
      });
    });

    test('a repeated idempotency key returns the first response', async ({ backend }) => {
      const api = await backend.signIn('sales');
      const { id } = await createTestProject(api);
      const input = { params: { id }, body: { version: 1, name: 'Renamed' }, idempotencyKey: randomUUID() };
      const firstResponse = await api.call(projectRoutes.updateProject, input);
      expect(await api.call(projectRoutes.updateProject, input)).toEqual(firstResponse);
    });

    test('the changes after a cursor hold only the later deletion', async ({ backend }) => {
      const api = await backend.signIn('sales');
      await createTestProject(api);
      const { id } = await createTestProject(api);
      const { cursor } = await api.call(projectRoutes.listProjectChanges, { query: {} });
      await api.call(projectRoutes.deleteProject, { params: { id } });
      const { items } = await api.call(projectRoutes.listProjectChanges, { query: { since: cursor } });
      expect(items).toEqual([{ id, version: 2, project: null }]);
    });

    test('production cannot read a project that is not approved', async ({ backend }) => {
      const { id } = await createTestProject(await backend.signIn('sales'));
      await expectProblem(getProject(await backend.signIn('production'), id), 'not-found');
    });

    test('a project with an accepted quote cannot be deleted', async ({ backend }) => {
      const api = await backend.signIn('sales');
      const { id } = await createTestProject(api);
      await createOrder(api, id);
      await expectProblem(api.call(projectRoutes.deleteProject, { params: { id } }), 'project-has-order');
    });
  });

  describe('catalog', () => {
    test('items carry their prices', async ({ backend }) => {
      const { items } = await (await backend.signIn('sales')).call(catalogRoutes.listItems);
      expect(items).toContainEqual(expect.objectContaining({ code: 'SL-70', unitPrice: expect.any(String) }));
    });

    test("the status names the price list's revision", async ({ backend }) => {
      const api = await backend.signIn('sales');
      const { revision } = await api.call(catalogRoutes.getPriceList);
      expect(await api.call(catalogRoutes.getCatalogStatus)).toEqual({ revision, completedSetupSteps: [] });
    });

    test('a member without boq.view receives no price or rate', async ({ backend }) => {
      const api = await backend.signIn('bookkeeper');
      const responses = [await api.call(catalogRoutes.listSeries), await api.call(catalogRoutes.getCatalog)];
      expect(JSON.stringify(responses)).not.toMatch(/"(unitPrice|rates)"/);
    });

    test('15 m² at 850 a square metre is calculated as 12750.00', async ({ backend }) => {
      const api = await backend.signIn('sales');
      const body = { design: { widthMm: 5000, depthMm: 3000 } };
      expect(await api.call(calculationRoutes.calculateDesign, { body })).toMatchObject({
        subtotal: '12750.00',
        problems: [],
      });
    });
  });

  describe('quotes', () => {
    test('a subtotal of 10000 less 10% with 18% VAT totals 10620.00', async ({ backend }) => {
      const api = await backend.signIn('sales');
      const { id } = await createProjectWithSubtotal(api, '10000');
      expect((await createDraft(api, id, { discountPct: '10' })).total).toBe('10620.00');
    });

    test('numbers are consecutive, and asking again takes none', async ({ backend }) => {
      const api = await backend.signIn('sales');
      const { id } = await createTestProject(api);
      const first = await createNumberedQuote(api, id);
      const repeated = await api.call(quoteRoutes.numberQuote, { body: { quoteId: first.id } });
      const second = await createNumberedQuote(api, id);
      expect([first.number, repeated.number, second.number]).toEqual([1, 1, 2]);
    });

    test('contents that differ from the given hash are not numbered', async ({ backend }) => {
      const api = await backend.signIn('sales');
      const draft = await createDraft(api, (await createTestProject(api)).id);
      const body = { quoteId: draft.id, contentHash: '0'.repeat(64) };
      await expectProblem(api.call(quoteRoutes.numberQuote, { body }), 'quote-content-changed');
    });

    test('a design with a problem is not numbered', async ({ backend }) => {
      const api = await backend.signIn('sales');
      const { id } = await createTestProject(api, { design: { widthMm: 6500 } });
      await expectProblem(createNumberedQuote(api, id), 'project-not-quotable');
    });

    test('a sent quote keeps its subtotal when the design changes', async ({ backend }) => {
      const api = await backend.signIn('sales');
      const { id } = await createProjectWithSubtotal(api, '10000');
      const quote = await createSentQuote(api, id);
      await updateProject(api, id, changeDesign({ widthMm: 5000 }));
      expect((await getQuote(api, quote.id)).subtotal).toBe('10000.00');
    });

    test('a design change after sending creates a draft', async ({ backend }) => {
      const api = await backend.signIn('sales');
      const { id } = await createTestProject(api);
      await createSentQuote(api, id);
      await updateProject(api, id, changeDesign({ widthMm: 5000 }));
      expect(await listProjectQuotes(api, id)).toMatchObject([{ number: null }, { number: 1 }]);
    });

    test('sending a quote marks its project as quoted', async ({ backend }) => {
      const api = await backend.signIn('sales');
      const { id } = await createTestProject(api);
      await createSentQuote(api, id);
      expect((await getProject(api, id)).status).toBe('quoted');
    });

    test('sending a second quote replaces the first', async ({ backend }) => {
      const api = await backend.signIn('sales');
      const { id } = await createTestProject(api);
      await createSentQuote(api, id);
      await createSentQuote(api, id);
      expect(await listProjectQuotes(api, id)).toMatchObject([
        { status: 'sent' },
        { rejectionReason: 'replaced' },
      ]);
    });

    test("the first uploaded PDF stays the quote's PDF", async ({ backend }) => {
      const api = await backend.signIn('sales');
      const params = { id: (await createNumberedQuote(api, (await createTestProject(api)).id)).id };
      await api.call(quoteRoutes.uploadQuotePdf, { params, file: createPdfBytes('first') });
      await api.call(quoteRoutes.uploadQuotePdf, { params, file: createPdfBytes('second') });
      expect((await api.call(quoteRoutes.getQuotePdf, { params })).bytes).toEqual(createPdfBytes('first'));
    });
  });

  describe('team', () => {
    test('an invited person is listed as invited', async ({ backend }) => {
      const api = await backend.signIn('owner');
      await inviteMember(api, 'Noa@invited.test', 'production');
      const { items } = await api.call(teamRoutes.listMembers);
      expect(items).toContainEqual(expect.objectContaining({ email: 'noa@invited.test', status: 'invited' }));
    });

    test("nobody is invited with the owner's role", async ({ backend }) => {
      await expectProblem(
        inviteMember(await backend.signIn('owner'), 'noa@invited.test', 'owner'),
        'owner-protected',
      );
    });

    test('a role without its prerequisites is refused', async ({ backend }) => {
      const api = await backend.signIn('owner');
      const creation = api.call(teamRoutes.createRole, {
        body: { name: 'Quoter', permissions: ['quotes.create'] },
      });
      await expectProblem(creation, 'role-prerequisite-missing');
    });

    test("a new role applies to the member's next call", async ({ backend }) => {
      const owner = await backend.signIn('owner');
      const sales = await backend.signIn('sales');
      const { memberId } = await getMembership(sales);
      const role = await owner.call(teamRoutes.createRole, {
        body: { name: 'Viewer', permissions: ['project.view'] },
      });
      await owner.call(teamRoutes.changeMemberRole, { params: { memberId }, body: { roleId: role.id } });
      await expectProblem(createTestProject(sales), 'not-permitted');
    });

    test('a removed member cannot sign in', async ({ backend }) => {
      const { memberId } = await getMembership(await backend.signIn('sales'));
      await (await backend.signIn('owner')).call(teamRoutes.removeMember, { params: { memberId } });
      await expectProblem(backend.signIn('sales'), 'no-membership');
    });
  });

  describe('billing', () => {
    test('a company without an entitlement is refused', async ({ unentitledBackend }) => {
      await expectProblem(
        createTestProject(await unentitledBackend.signIn('owner')),
        'subscription-required',
      );
    });

    test('a verified trial becomes the entitlement', async ({ unentitledBackend }) => {
      const api = await unentitledBackend.signIn('owner');
      await verifyTrial(api, unentitledBackend.companyId);
      expect((await getMembership(api)).entitlement).toMatchObject({
        active: true,
        plan: 'monthly',
        trial: true,
      });
    });

    test('only the owner verifies a purchase', async ({ unentitledBackend }) => {
      const api = await unentitledBackend.signIn('sales');
      await expectProblem(verifyTrial(api, unentitledBackend.companyId), 'not-permitted');
    });

    test("another company's receipt is refused", async ({ unentitledBackend }) => {
      await expectProblem(
        verifyTrial(await unentitledBackend.signIn('owner'), randomUUID()),
        'receipt-other-company',
      );
    });
  });
});
