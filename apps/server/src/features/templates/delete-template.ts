import { ProblemError } from '@pergola/domain/problems';

import type { MemberContext } from '../../http/handle';
import { recordHistory } from '../history/record-history';

export async function deleteTemplate(context: MemberContext, templateId: string): Promise<void> {
  const { name } = await context.transaction
    .deleteFrom('designTemplates')
    .where('companyId', '=', context.member.companyId)
    .where('id', '=', templateId)
    .returning('name')
    .executeTakeFirstOrThrow(() => new ProblemError('not-found'));
  await recordHistory(context, { action: 'template.deleted', details: { name } });
}
