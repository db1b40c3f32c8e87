import { SERIES_RULE_GROUPS, type SeriesRuleGroup, type SeriesRuleKey } from '@pergola/engine';
import { commonTexts, seriesRuleTerms, unitTerms, type Language } from '@pergola/locale';
import type { ReactNode } from 'react';

import { FormField, useLanguage } from '../../../ui';
import { FieldGrid } from '../field-grid';
import type { SeriesForm } from './series-form';

/** A rule's key ends with its unit. */
function getRuleUnit(key: SeriesRuleKey, language: Language): string {
  if (key.endsWith('Pct')) return '%';
  if (key.endsWith('Deg')) return '°';
  return key.endsWith('M2') ? unitTerms[language]('m2') : commonTexts[language]('mm');
}

export function RuleFields({ form, group }: { form: SeriesForm; group: SeriesRuleGroup }): ReactNode {
  const language = useLanguage();
  return (
    <FieldGrid>
      {SERIES_RULE_GROUPS[group].map((key) => (
        <FormField
          key={key}
          control={form.control}
          name={`rules.${key}`}
          kind="integer"
          label={seriesRuleTerms[language](key)}
          unit={getRuleUnit(key, language)}
        />
      ))}
    </FieldGrid>
  );
}
