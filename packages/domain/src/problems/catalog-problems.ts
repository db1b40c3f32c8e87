import type { ProblemDefinitions } from './problem-definition';

export const catalogProblems = {} satisfies ProblemDefinitions;
