import type { Company, Entitlement, MemberStatus, Role, User } from '@pergola/domain/accounts';
import type { Generated } from 'kysely';

import type { JsonColumn } from './column-types';

export interface CoreTables {
  users: User & { passwordHash: string };
  sessions: { id: Generated<string>; userId: string; generation: Generated<number>; refreshedAt: string };
  companies: { [Column in keyof Company]: Column extends 'name' ? string : Generated<Company[Column]> };
  roles: Role;
  members: {
    id: Generated<string>;
    companyId: string;
    userId: string | null;
    roleId: string;
    status: MemberStatus;
    email: string;
  };
  entitlements: Entitlement;
  idempotencyKeys: {
    companyId: string;
    key: string;
    requestHash: string;
    response: JsonColumn<object | null>;
    createdAt: Generated<string>;
  };
  historyEntries: {
    id: Generated<number>;
    companyId: string;
    projectId: string | null;
    userId: string | null;
    action: string;
    details: JsonColumn<Record<string, unknown>>;
    createdAt: Generated<string>;
  };
}
