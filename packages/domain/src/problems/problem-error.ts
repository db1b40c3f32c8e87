import { defineTexts, type Language, type TextValues } from '@pergola/locale';

import { accountProblems } from './account-problems';
import { billingProblems } from './billing-problems';
import { catalogProblems } from './catalog-problems';
import { commonProblems } from './common-problems';
import { customerLinkProblems } from './customer-link-problems';
import { documentProblems } from './document-problems';
import { projectProblems } from './project-problems';
import { quoteProblems } from './quote-problems';
import { sceneProblems } from './scene-problems';
import { templateProblems } from './template-problems';
import { workshopProblems } from './workshop-problems';

const PROBLEMS = {
  ...commonProblems,
  ...accountProblems,
  ...billingProblems,
  ...catalogProblems,
  ...customerLinkProblems,
  ...documentProblems,
  ...projectProblems,
  ...quoteProblems,
  ...sceneProblems,
  ...templateProblems,
  ...workshopProblems,
};
const problemTexts = defineTexts(PROBLEMS);

export type ProblemCode = keyof typeof PROBLEMS;

export function isProblemCode(code: unknown): code is ProblemCode {
  return typeof code === 'string' && Object.hasOwn(PROBLEMS, code);
}

/** A refusal with a stable code. The server sends it as an RFC 9457 problem and the client rethrows it. */
export class ProblemError extends Error {
  readonly code: ProblemCode;
  readonly status: number;
  readonly details: Record<string, unknown>;

  constructor(code: ProblemCode, details: Record<string, unknown> = {}, options?: ErrorOptions) {
    super(code, options);
    this.code = code;
    this.status = PROBLEMS[code].status;
    this.details = details;
  }
}

export function hasProblemCode(error: unknown, code: ProblemCode): boolean {
  return error instanceof ProblemError && error.code === code;
}

/** The message to show a user for any thrown value. */
export function getErrorMessage(error: unknown, language: Language): string {
  return error instanceof ProblemError
    ? problemTexts[language](error.code, error.details as TextValues)
    : problemTexts[language]('internal-error');
}
