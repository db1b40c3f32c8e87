import { defineTexts } from '@pergola/locale';

import type { ProjectStatus } from './records';

export const projectStatusTexts = defineTexts<ProjectStatus>({
  draft: { en: 'Draft', he: 'טיוטה' },
  quoted: { en: 'Quoted', he: 'נשלחה הצעה' },
  approved: { en: 'Approved', he: 'אושר' },
  in_production: { en: 'In production', he: 'בייצור' },
  done: { en: 'Done', he: 'הושלם' },
});
