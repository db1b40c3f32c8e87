export const LANGUAGES = ['he', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Direction = 'rtl' | 'ltr';

export function getDirection(language: Language): Direction {
  return language === 'he' ? 'rtl' : 'ltr';
}

export function getLocalizedName(record: { nameHe: string; nameEn: string }, language: Language): string {
  return language === 'he' ? record.nameHe : record.nameEn;
}
