import { describeProblem } from '@pergola/domain/descriptions';
import type { DesignField, DesignProblem } from '@pergola/engine';
import type { Language } from '@pergola/locale';

import { controlTexts } from './texts';

export type FieldErrors = Partial<Record<DesignField, string>>;

/** The message of each field's first problem. */
export function getFieldErrors(problems: readonly DesignProblem[], language: Language): FieldErrors {
  const errors: FieldErrors = {};
  for (const problem of problems) {
    if (problem.field === null) continue;
    errors[problem.field] ??=
      problem.code === 'out-of-range' && problem.field.endsWith('Mm')
        ? controlTexts[language]('range', { min: problem.min, max: problem.max })
        : describeProblem(problem, language);
  }
  return errors;
}
