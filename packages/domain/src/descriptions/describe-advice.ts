import type { Advice } from '@pergola/engine';
import { formatDecimal, isolateLtr, roleTerms, scopeTerms, type Language } from '@pergola/locale';

import { adviceTexts } from './problem-texts';

export function describeAdvice(advice: Advice, language: Language): string {
  const translate = adviceTexts[language];
  switch (advice.code) {
    case 'post-span':
    case 'divider-span':
    case 'slat-span':
      return translate(advice.code, { spanMm: advice.spanMm, limitMm: advice.limitMm });
    case 'unsupported-corner':
      return translate(advice.code, { limitMm: advice.limitMm });
    case 'steep-mitre': {
      const { role, mark, angleDeg, limitDeg } = advice;
      return translate(advice.code, {
        role: roleTerms[language](role),
        mark: isolateLtr(mark),
        angleDeg,
        limitDeg,
      });
    }
    case 'extra-omitted':
      return translate(advice.code, { extra: scopeTerms[language](advice.extra) });
    case 'permit-area':
      return translate(advice.code, { areaM2: formatDecimal(advice.areaM2, 2), limitM2: advice.limitM2 });
    case 'permit-open-share': {
      const { openPct, limitPct, passingGapMm } = advice;
      const text = translate(advice.code, { openPct, limitPct });
      return passingGapMm === null ? text : translate('passing-gap', { advice: text, passingGapMm });
    }
    case 'materials-exceed-rate':
      return translate(advice.code, {
        structureTotal: formatDecimal(advice.structureTotal, 2),
        price: formatDecimal(advice.price, 2),
      });
  }
}
