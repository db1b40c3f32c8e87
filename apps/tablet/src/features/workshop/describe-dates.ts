import { productionTexts } from '@pergola/documents/saw-list';
import type { JobDates } from '@pergola/domain/workshop';
import { formatCalendarDate, type Language } from '@pergola/locale';

/** One text, which never breaks across lines, for each date that is set. */
export function describeDates(dates: JobDates, language: Language): string[] {
  return (['dueOn', 'installationOn'] as const).flatMap((field) => {
    const date = dates[field];
    if (date === null) return [];
    return `${productionTexts[language](field)} ${formatCalendarDate(date, language)}`.replaceAll(
      ' ',
      '\u00a0',
    );
  });
}
