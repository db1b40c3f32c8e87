import type { ProblemDefinitions } from './problem-definition';

export const billingProblems = {} satisfies ProblemDefinitions;
