import type { Language } from './language';

const DATE_OPTIONS: Record<Language, Intl.DateTimeFormatOptions> = {
  he: { day: '2-digit', month: '2-digit', year: 'numeric' },
  en: { day: 'numeric', month: 'short', year: 'numeric' },
};

// Constructing a formatter costs far more than using one, and lists format a date per row.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatInstant(isoText: string, options: Intl.DateTimeFormatOptions): string {
  const cacheKey = JSON.stringify(options);
  const formatter = formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat('en-GB', options);
  formatterCache.set(cacheKey, formatter);
  return formatter.format(new Date(isoText));
}

/** The date of an ISO timestamp in `timeZone`: "08/01/2027" in Hebrew, "8 Jan 2027" in English. */
export function formatDate(timestamp: string, language: Language, timeZone: string): string {
  return formatInstant(timestamp, { ...DATE_OPTIONS[language], timeZone });
}

/** Formats a YYYY-MM-DD date, which has no time zone. */
export function formatCalendarDate(date: string, language: Language): string {
  return formatDate(date, language, 'UTC');
}

export function formatDateTime(timestamp: string, language: Language, timeZone: string): string {
  const time = formatInstant(timestamp, { hour: '2-digit', minute: '2-digit', timeZone });
  return `${formatDate(timestamp, language, timeZone)} ${time}`;
}
