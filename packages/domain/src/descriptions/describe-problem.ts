import type { DesignField, DesignProblem } from '@pergola/engine';
import { designFieldTerms, isolateLtr, roleTerms, scopeTerms, type Language } from '@pergola/locale';

import { problemTexts } from './problem-texts';

/** A problem without a field lies in the project's services. */
function getFieldName(field: DesignField | null, language: Language): string {
  return field === null ? scopeTerms[language]('service') : designFieldTerms[language](field);
}

export function describeProblem(problem: DesignProblem, language: Language): string {
  const translate = problemTexts[language];
  switch (problem.code) {
    case 'out-of-range': {
      const { field, min, max } = problem;
      if (field === 'posts')
        return translate('length-out-of-range', { field: translate('post-height'), min, max });
      const key = field?.endsWith('Mm') ? 'length-out-of-range' : 'out-of-range';
      return translate(key, { field: getFieldName(field, language), min, max });
    }
    case 'part-exceeds-stock': {
      const { role, mark, lengthMm, stockMm, endTrimMm } = problem;
      const text = translate(problem.code, {
        role: roleTerms[language](role),
        mark: isolateLtr(mark),
        lengthMm,
        stockMm,
      });
      return endTrimMm === 0 ? text : translate('end-trim', { problem: text, endTrimMm });
    }
    case 'missing-profile':
    case 'part-too-short':
      return translate(problem.code, { role: roleTerms[language](problem.role) });
    case 'missing-weight':
      return translate(problem.code, { itemCode: isolateLtr(problem.itemCode) });
    case 'unknown-item':
      return translate(problem.code, { field: getFieldName(problem.field, language) });
    case 'too-few-posts':
      return translate(problem.code, { min: problem.min });
    case 'too-many-pieces':
      return translate(problem.code, { max: problem.max });
    default:
      return translate(problem.code);
  }
}
