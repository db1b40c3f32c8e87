import { randomUUID } from 'node:crypto';

import type { Company, Entitlement, Member, Role, User } from '@pergola/domain/accounts';
import type { WithRevision } from '@pergola/domain/catalog';
import { SYSTEM_ROLE_KEYS, SYSTEM_ROLES, type SystemRoleKey } from '@pergola/domain/permissions';
import { ProblemError } from '@pergola/domain/problems';
import type { ProjectRevision } from '@pergola/domain/projects';
import type { QuoteDetails } from '@pergola/domain/quotes';
import type { PriceList } from '@pergola/engine';
import { createStarterPriceList } from '@pergola/engine/starter';
import { addYears } from 'date-fns/addYears';

/** The omitted fields are derived when a quote is read. */
export type QuoteRow = Omit<QuoteDetails, 'projectName' | 'customerName' | 'subtotal' | 'total' | 'balance'>;

/** One company's data. Clients that share the tables see each other's writes. */
export interface Tables {
  company: Company;
  entitlement: Entitlement | null;
  users: (User & { password: string })[];
  roles: Role[];
  members: Member[];
  priceList: WithRevision<PriceList>;
  /** Every version of every project, oldest first. A change cursor is an index into it. */
  projectRevisions: ProjectRevision[];
  /** Newest first. */
  quotes: QuoteRow[];
  files: Map<string, Uint8Array>;
  idempotencyKeys: Map<string, { request: string; response: unknown }>;
}

interface TableSeed {
  getEmail: (role: SystemRoleKey) => string;
  password: string;
  isEntitled: boolean;
}

export function getRow<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (row === undefined) throw new ProblemError('not-found');
  return row;
}

/** A company with the starter price list and one active member in each system role. */
export function createTables({ getEmail, password, isEntitled }: TableSeed): Tables {
  const companyId = randomUUID();
  const entitlement: Entitlement = {
    companyId,
    active: true,
    plan: 'yearly',
    trial: false,
    expiresAt: addYears(new Date(), 1).toISOString(),
    willRenew: false,
    source: 'operator',
  };
  const tables: Tables = {
    company: {
      id: companyId,
      name: 'Test Pergolas',
      logoUrl: null,
      dealerNumber: '',
      address: '',
      phone: '',
      currency: 'ILS',
      timeZone: 'Asia/Jerusalem',
      defaultVatPct: '18',
      nextQuoteNo: 1,
    },
    entitlement: isEntitled ? entitlement : null,
    users: [],
    roles: [],
    members: [],
    priceList: { ...createStarterPriceList(randomUUID), revision: randomUUID() },
    projectRevisions: [],
    quotes: [],
    files: new Map(),
    idempotencyKeys: new Map(),
  };

  for (const systemKey of SYSTEM_ROLE_KEYS) {
    const roleId = randomUUID();
    const userId = randomUUID();
    const person = { email: getEmail(systemKey), name: `Test ${systemKey}` };
    tables.roles.push({ id: roleId, companyId, isSystem: true, systemKey, ...SYSTEM_ROLES[systemKey] });
    tables.users.push({ id: userId, language: 'en', password, ...person });
    tables.members.push({
      id: randomUUID(),
      companyId,
      userId,
      roleId,
      status: 'active',
      invitationExpiresAt: null,
      ...person,
    });
  }
  return tables;
}
