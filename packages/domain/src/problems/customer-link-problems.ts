import type { ProblemDefinitions } from './problem-definition';

export const customerLinkProblems = {} satisfies ProblemDefinitions;
