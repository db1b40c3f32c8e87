import type { ProblemDefinitions } from './problem-definition';

export const templateProblems = {
  'template-name-taken': {
    status: 409,
    en: 'A template with this name already exists. Choose another name.',
    he: 'כבר קיימת תבנית בשם הזה. בחרו שם אחר.',
  },
  'too-many-templates': {
    status: 409,
    en: 'A company can keep {{limit}} templates. Delete one first.',
    he: 'אפשר לשמור עד {{limit}} תבניות. יש למחוק תבנית תחילה.',
  },
} satisfies ProblemDefinitions;
