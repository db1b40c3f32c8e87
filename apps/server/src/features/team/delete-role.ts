import { ProblemError } from '@pergola/domain/problems';

import type { MemberContext } from '../../http/handle';
import { recordHistory } from '../history/record-history';
import { loadCustomRole } from './role-queries';

export async function deleteRole(context: MemberContext, roleId: string): Promise<void> {
  const { transaction } = context;
  const { name } = await loadCustomRole(transaction, roleId);
  const currentHolder = await transaction
    .selectFrom('members')
    .select('id')
    .where('roleId', '=', roleId)
    .where('status', '!=', 'removed')
    .executeTakeFirst();
  if (currentHolder !== undefined) throw new ProblemError('role-in-use');

  // A removed member's row needs some role. It grants nothing, and a new invitation replaces it.
  await transaction
    .updateTable('members')
    .set({ roleId: transaction.selectFrom('roles').select('id').where('systemKey', '=', 'production') })
    .where('roleId', '=', roleId)
    .execute();
  await transaction.deleteFrom('roles').where('id', '=', roleId).execute();
  await recordHistory(context, { action: 'role.deleted', details: { roleId, name } });
}
