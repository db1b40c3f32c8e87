import type { Fix } from '@pergola/engine';
import { designFieldTerms, isolateLtr, type Language } from '@pergola/locale';

import { fixTexts } from './problem-texts';

type SupportFix = Extract<Fix, { addedPostCount: number }>;

/** Null when the fix adds no post and no cross beam. */
function describeAdditions(
  { addedPostCount, addedCrossBeamCount }: SupportFix,
  language: Language,
): string | null {
  const translate = fixTexts[language];
  const crossBeams =
    addedCrossBeamCount > 0 ? translate('cross-beams', { count: addedCrossBeamCount }) : null;
  const posts = addedPostCount > 0 ? translate('posts', { count: addedPostCount }) : null;
  return crossBeams && posts
    ? translate('both', { first: crossBeams, second: posts })
    : (crossBeams ?? posts);
}

/** The label of the button that applies `fix`. */
export function describeFix(fix: Fix, language: Language): string {
  const translate = fixTexts[language];
  switch (fix.kind) {
    case 'add-joints': {
      const additions = describeAdditions(fix, language);
      return additions === null ? translate('add-joints') : translate('add-joints-with', { additions });
    }
    case 'add-supports':
      return translate(fix.kind, { additions: describeAdditions(fix, language) ?? '' });
    case 'use-longer-bar':
      return translate(fix.kind, { itemCode: isolateLtr(fix.itemCode), stockMm: fix.stockMm });
    case 'set-value':
      return translate(fix.kind, { field: designFieldTerms[language](fix.field), value: fix.value });
    case 'reset-field':
      if (fix.field === 'posts') return translate('reset-posts');
      return translate(fix.kind, { field: designFieldTerms[language](fix.field) });
  }
}
