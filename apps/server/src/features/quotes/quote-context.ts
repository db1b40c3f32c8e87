import type { Permission } from '@pergola/domain/permissions';

import type { Transaction } from '../../db/database';
import type { Services } from '../../services';

/** A `MemberContext` fits. For a customer, `userId` is null and `permissions` is omitted. */
export interface QuoteContext {
  services: Services;
  transaction: Transaction;
  now: Date;
  member: { companyId: string; userId: string | null; permissions?: Permission[] };
}
