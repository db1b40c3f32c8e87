import type { Catalog, Design } from '@pergola/engine';
import type { Language } from '@pergola/locale';

import { describeDesign } from '../../descriptions';
import type { QuoteChange } from '../quote-copy';

/** Something that a quote states. Facts of two quotes are compared by `key`. */
export interface Fact {
  key: string;
  label: string;
  value: string;
}

export function listDesignFacts(design: Design, catalog: Catalog, language: Language): Fact[] {
  return describeDesign(design, catalog, language).map((row) => ({ key: row.label, ...row }));
}

export function compareFacts(before: Fact[], after: Fact[]): QuoteChange[] {
  const beforeValues = new Map(before.map((fact) => [fact.key, fact.value]));
  const afterValues = new Map(after.map((fact) => [fact.key, fact.value]));
  return [...after, ...before.filter((fact) => !afterValues.has(fact.key))]
    .map(({ key, label }) => ({
      label,
      before: beforeValues.get(key) || null,
      after: afterValues.get(key) || null,
    }))
    .filter((change) => change.before !== change.after);
}
