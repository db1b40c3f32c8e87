import type { ProblemDefinitions } from './problem-definition';

export const sceneProblems = {} satisfies ProblemDefinitions;
