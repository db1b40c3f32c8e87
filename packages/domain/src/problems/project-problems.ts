import type { ProblemDefinitions } from './problem-definition';

export const projectProblems = {} satisfies ProblemDefinitions;
