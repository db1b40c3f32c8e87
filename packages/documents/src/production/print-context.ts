import { formatDateTime, type Language } from '@pergola/locale';

import type { WorkshopHeader } from '../workshop';
import { workshopTexts } from '../workshop/texts';

export interface PrintContext {
  company: { name: string; timeZone: string };
  language: Language;
  now: Date;
}

/** Adds the company and the time of printing, and leaves out the facts that have no value. */
export function createHeader(
  { company, language, now }: PrintContext,
  header: Omit<WorkshopHeader, 'language' | 'companyName'>,
): WorkshopHeader {
  const printedAt = {
    label: workshopTexts[language]('printedAt'),
    value: formatDateTime(now.toISOString(), language, company.timeZone),
  };
  return {
    ...header,
    language,
    companyName: company.name,
    facts: [...header.facts.filter((fact) => fact.value), printedAt],
  };
}
