import type { Catalog, Design } from '@pergola/engine';
import { designFieldTerms, type Language } from '@pergola/locale';
import { deepEqual } from 'fast-equals';

import { quoteFieldTexts, type QuoteChange } from '../quotes';
import { compareFacts, listDesignFacts } from '../quotes/content/compare-facts';

/** What a site survey may change: sizes, and the supports and bars that follow from them. */
const MEASURED_FIELDS = [
  'widthMm',
  'depthMm',
  'heightMm',
  'outline',
  'wallEdges',
  'wallMaterial',
  'postCount',
  'posts',
  'hasJoints',
  'crossBeamCount',
  'stockLengthsMm',
] as const satisfies (keyof Design)[];

function copyFields(target: Design, source: Design, fields: readonly (keyof Design)[]): Design {
  return { ...target, ...Object.fromEntries(fields.map((field) => [field, source[field]])) };
}

/** Whether `designs` differ from `agreedDesigns` only in measurements. Anything else needs a change order. */
export function isRemeasurement(agreedDesigns: Design[], designs: Design[]): boolean {
  const expectedDesigns = agreedDesigns.map((agreed, index) =>
    copyFields(agreed, designs[index] ?? agreed, MEASURED_FIELDS),
  );
  return deepEqual(designs, expectedDesigns);
}

/**
 * The designs that a reissue starts from: `agreedDesigns` with each released measurement that the customer has
 * not changed since. After a change of outline, no earlier measurement applies.
 */
export function carryOverMeasurements(
  agreedDesigns: Design[],
  previous: { agreedDesigns: Design[]; releasedDesigns: Design[] },
): Design[] {
  return agreedDesigns.map((agreed) => {
    const previouslyAgreed = previous.agreedDesigns.find(({ id }) => id === agreed.id);
    const released = previous.releasedDesigns.find(({ id }) => id === agreed.id);
    if (!previouslyAgreed || !released || !deepEqual(agreed.outline, previouslyAgreed.outline)) return agreed;
    const unchangedFields = MEASURED_FIELDS.filter((field) =>
      deepEqual(agreed[field], previouslyAgreed[field]),
    );
    return copyFields(agreed, released, unchangedFields);
  });
}

export function describeMeasurementChanges(
  agreed: Design,
  measured: Design,
  catalog: Catalog,
  language: Language,
): QuoteChange[] {
  const describedChanges = compareFacts(
    listDesignFacts(agreed, catalog, language),
    listDesignFacts(measured, catalog, language),
  );
  const otherChanges = (['posts', 'hasJoints', 'crossBeamCount', 'stockLengthsMm'] as const)
    .filter((field) => !deepEqual(agreed[field], measured[field]))
    .map((field) => ({
      label: designFieldTerms[language](field),
      before: null,
      after: quoteFieldTexts[language]('changed'),
    }));
  return [...describedChanges, ...otherChanges];
}
