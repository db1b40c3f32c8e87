import { defineTexts, type Language } from '@pergola/locale';

import type { SystemRoleKey } from '../permissions';
import type { Role } from './records';

const systemRoleNames = defineTexts<SystemRoleKey>({
  owner: { en: 'Owner', he: 'בעלים' },
  sales: { en: 'Sales', he: 'מכירות' },
  production: { en: 'Production', he: 'ייצור' },
  bookkeeper: { en: 'Bookkeeper', he: 'הנהלת חשבונות' },
});

export function getRoleName(role: Pick<Role, 'name' | 'systemKey'>, language: Language): string {
  return role.systemKey === null ? role.name : systemRoleNames[language](role.systemKey);
}
