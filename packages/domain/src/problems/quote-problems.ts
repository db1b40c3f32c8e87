import type { ProblemDefinitions } from './problem-definition';

export const quoteProblems = {} satisfies ProblemDefinitions;
