import type { ProblemCode } from '@pergola/domain/problems';
import { expect } from 'vitest';

export function expectProblem(request: Promise<unknown>, code: ProblemCode) {
  return expect(request).rejects.toMatchObject({ code });
}
