import type { DesignTemplate } from '@pergola/api/routes/templates';
import { ProblemError } from '@pergola/domain/problems';

import type { MemberContext } from '../../http/handle';
import { recordHistory } from '../history/record-history';
import { listTemplates } from './list-templates';

const MAX_TEMPLATE_COUNT = 50;

export async function saveTemplate(
  context: MemberContext,
  template: DesignTemplate,
): Promise<DesignTemplate> {
  const { id, design } = template;
  const name = template.name.trim();
  const storedTemplates = await listTemplates(context);
  const storedTemplate = storedTemplates.find((stored) => stored.id === id);
  if (storedTemplate !== undefined) return storedTemplate;
  if (storedTemplates.some((stored) => stored.name === name)) throw new ProblemError('template-name-taken');
  if (storedTemplates.length >= MAX_TEMPLATE_COUNT) {
    throw new ProblemError('too-many-templates', { limit: MAX_TEMPLATE_COUNT });
  }

  await context.transaction
    .insertInto('designTemplates')
    .values({ companyId: context.member.companyId, id, name, design: JSON.stringify(design) })
    .execute();
  await recordHistory(context, { action: 'template.saved', details: { name } });
  return { id, name, design };
}
