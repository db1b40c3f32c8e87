import { foldSearchText } from '@pergola/locale';

import type { DetailKey, ProjectContent } from './records';

/** The folded text in which searches look. A phone number is reduced to its digits, so any grouping matches. */
export function getSearchText(details: Pick<ProjectContent, DetailKey>): string {
  const phoneDigits = details.customerPhone?.replace(/\D/g, '');
  return foldSearchText([details.name, details.customerName, phoneDigits, details.siteAddress].join(' '));
}

/** A project matches a query when its search text contains every term. */
export function getSearchTerms(query: string): string[] {
  return foldSearchText(query)
    .split(/[ +]/)
    .filter((term) => term !== '');
}
