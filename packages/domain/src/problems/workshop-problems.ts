import type { ProblemDefinitions } from './problem-definition';

export const workshopProblems = {} satisfies ProblemDefinitions;
