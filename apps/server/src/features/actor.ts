import type { Permission } from '@pergola/domain/permissions';

import type { Transaction } from '../db/database';

/** Whoever acts in a company: a member, a customer, the operator or the server itself. */
export interface Actor {
  companyId: string;
  /** Null unless a user acts. */
  userId: string | null;
  /** Omitted unless a member acts; every project of the company is then visible. */
  permissions?: readonly Permission[];
}

/** The context of a use case that also runs without a member. A `MemberContext` is assignable to it. */
export interface ActorContext {
  transaction: Transaction;
  now: Date;
  member: Actor;
}
