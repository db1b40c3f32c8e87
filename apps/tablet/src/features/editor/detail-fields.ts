import { PROJECT_TEXT_LIMITS, type DetailKey } from '@pergola/domain/projects';
import { defineTexts } from '@pergola/locale';

import type { TextFieldProps } from '../../ui';

export const detailTexts = defineTexts({
  name: { en: 'Project name', he: 'שם הפרויקט' },
  customerName: { en: 'Customer name', he: 'שם הלקוח' },
  customerPhone: { en: 'Phone', he: 'טלפון' },
  siteAddress: { en: 'Site address', he: 'כתובת ההתקנה' },
  nameRequired: { en: 'A project needs a name', he: 'יש לתת שם לפרויקט' },
  newProject: { en: 'New project', he: 'פרויקט חדש' },
  createProject: { en: 'Create project', he: 'יצירת פרויקט' },
});

// Autofill is off because it would offer the user's own details, not the customer's.
export const DETAIL_FIELD_PROPS = {
  name: { maxLength: PROJECT_TEXT_LIMITS.name, autoComplete: 'off' },
  customerName: { maxLength: PROJECT_TEXT_LIMITS.customerName, autoComplete: 'off', autoCapitalize: 'words' },
  customerPhone: {
    maxLength: PROJECT_TEXT_LIMITS.customerPhone,
    autoComplete: 'off',
    inputMode: 'tel',
    isLtr: true,
  },
  siteAddress: { maxLength: PROJECT_TEXT_LIMITS.siteAddress, autoComplete: 'off' },
} satisfies Record<DetailKey, Partial<TextFieldProps>>;
