export const QUOTES_KEY = 'quotes';

export function getProjectQuotesKey(projectId: string): string[] {
  return [QUOTES_KEY, 'project', projectId];
}

export function getQuoteKey(quoteId: string | undefined): unknown[] {
  return [QUOTES_KEY, 'details', quoteId];
}
