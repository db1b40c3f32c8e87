import { foldSearchText } from '@pergola/locale';

import type { DetailKey, ProjectContent } from './records';

/** It is dropped from a query, so that 050-0000000 also matches +972-50-0000000. */
const PHONE_TRUNK_PREFIX = /^0(?=\d{4})/;

/** The folded text in which searches look. A phone number is reduced to its digits, so any grouping matches. */
export function getSearchText(details: Pick<ProjectContent, DetailKey>): string {
  const phoneDigits = details.customerPhone?.replace(/\D/g, '');
  return foldSearchText([details.name, details.customerName, phoneDigits, details.siteAddress].join(' '));
}

/** A project matches a query when its search text contains every term. */
export function getSearchTerms(query: string): string[] {
  return foldSearchText(query)
    .split(/[ +]/)
    .map((term) => term.replace(PHONE_TRUNK_PREFIX, ''))
    .filter((term) => term !== '');
}
