import type { ProblemDefinitions } from './problem-definition';

export const accountProblems = {
  'invalid-credentials': {
    status: 401,
    en: 'Wrong email or password.',
    he: 'כתובת הדוא״ל או הסיסמה שגויות.',
  },
} satisfies ProblemDefinitions;
