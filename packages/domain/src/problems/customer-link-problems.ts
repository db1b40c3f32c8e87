import type { ProblemDefinitions } from './problem-definition';

export const customerLinkProblems = {
  /** The token is unknown or revoked, or it does not reach the quote with that number. */
  'quote-link-inactive': { status: 404, en: 'This link is not active.', he: 'הקישור אינו פעיל.' },
} satisfies ProblemDefinitions;
