import type { ProblemDefinitions } from './problem-definition';

export const templateProblems = {} satisfies ProblemDefinitions;
