import { templateRoutes } from '@pergola/api/routes/templates';

import { handle } from '../../http/handle';
import type { Feature } from '../feature';
import { deleteTemplate } from './delete-template';
import { listTemplates } from './list-templates';
import { saveTemplate } from './save-template';

export const templatesFeature: Feature = {
  handlers: [
    handle(templateRoutes.listTemplates, async (context) => ({ items: await listTemplates(context) })),

    handle(templateRoutes.saveTemplate, (context) =>
      saveTemplate(context, { id: context.params.templateId, ...context.body }),
    ),

    handle(templateRoutes.deleteTemplate, (context) => deleteTemplate(context, context.params.templateId)),
  ],
};
