import type { DesignTemplate } from '@pergola/api/routes/templates';

import type { MemberContext } from '../../http/handle';

export function listTemplates({ transaction, member }: MemberContext): Promise<DesignTemplate[]> {
  return transaction
    .selectFrom('designTemplates')
    .select(['id', 'name', 'design'])
    .where('companyId', '=', member.companyId)
    .orderBy('name')
    .execute();
}
