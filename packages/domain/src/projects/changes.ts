import { deepEqual } from 'fast-equals';

import { DETAIL_KEYS, type ProjectChanges, type ProjectContent } from './records';

const CONTENT_KEYS = [...DETAIL_KEYS, 'designs', 'adjustments'] as const;

export function getContent(source: ProjectContent): ProjectContent {
  const { name, customerName, customerPhone, siteAddress, designs, adjustments } = source;
  return { name, customerName, customerPhone, siteAddress, designs, adjustments };
}

/** The properties of `after` that differ from those of `before`. */
export function getChanges(before: ProjectContent, after: ProjectContent): ProjectChanges {
  const changedKeys = CONTENT_KEYS.filter((key) => !deepEqual(before[key], after[key]));
  return Object.fromEntries(changedKeys.map((key) => [key, after[key]]));
}

export function hasSameContent(first: ProjectContent, second: ProjectContent): boolean {
  return deepEqual(getContent(first), getContent(second));
}
