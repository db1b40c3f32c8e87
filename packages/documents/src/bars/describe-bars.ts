import { describeCoating } from '@pergola/domain/descriptions';
import type { MarkedBar, Part } from '@pergola/engine';
import { defineTexts, isolateLtr, type Language } from '@pergola/locale';

import { joinDetails } from '../details';
import type { BarGroup, CutRun, EndAngles } from './bar-group';

const texts = defineTexts({
  bars: { en: '{{count}} bars', he: '{{count}} מוטות' },
  bars_one: { en: '1 bar', he: 'מוט אחד' },
  waste: { en: 'Waste {{pct}}%', he: 'פחת {{pct}}%' },
  trim: { en: 'End trim {{lengthMm}}', he: 'יישור קצה {{lengthMm}}' },
  tipTrim: { en: 'Then cut {{lengthMm}} off the tip', he: 'אחרי הניסור: קיטום {{lengthMm}} מהשפיץ' },
  stock: { en: 'Bar {{lengthMm}}', he: 'מוט {{lengthMm}}' },
  offcut: { en: 'Offcut {{lengthMm}}', he: 'שארית {{lengthMm}}' },
});

export function hasMitre(endAnglesDeg: EndAngles): boolean {
  return endAnglesDeg.some((angle) => Number(angle) !== 0);
}

export function formatEndAngles([start, end]: EndAngles): string {
  return isolateLtr(`${start}°/${end}°`.replaceAll('-', '−'));
}

/** An instruction for each mitre tip that is cut off after sawing. */
export function describeTipTrims({ tipTrimsMm = [] }: Part, language: Language): string[] {
  return tipTrimsMm.map((lengthMm) => texts[language]('tipTrim', { lengthMm }));
}

/** "A1: 2 × 4000 (45°/45°)", which never breaks across lines. */
export function formatCutRun({ mark, count, lengthMm, endAnglesDeg }: CutRun): string {
  const mitres = hasMitre(endAnglesDeg) ? ` (${formatEndAngles(endAnglesDeg)})` : '';
  return isolateLtr(`${mark}: ${count} × ${lengthMm}${mitres}`.replaceAll(' ', '\u00a0'));
}

export function describeBar({ stockMm, offcutMm }: MarkedBar, language: Language): string {
  const t = texts[language];
  return joinDetails([t('stock', { lengthMm: stockMm }), t('offcut', { lengthMm: offcutMm })]);
}

export function describeBarGroup(group: BarGroup, language: Language): string {
  const t = texts[language];
  return joinDetails([
    t('bars', { count: group.bars.length }),
    t('waste', { pct: group.wastePct }),
    group.endTrimMm > 0 && t('trim', { lengthMm: group.endTrimMm }),
    group.coating && describeCoating(group.coating, language),
    group.itemCode,
  ]);
}
