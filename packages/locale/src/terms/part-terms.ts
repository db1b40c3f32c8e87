import { defineTexts } from '../texts';

/** The roles of parts, and of the profiles that a series names. */
export const roleTerms = defineTexts({
  post: { en: 'Post', he: 'עמוד' },
  'front-beam': { en: 'Front beam', he: 'קורת חזית' },
  'wall-beam': { en: 'Wall beam', he: 'קורת קיר' },
  'side-beam': { en: 'Side beam', he: 'קורת צד' },
  'cross-beam': { en: 'Cross beam', he: 'קורת ביניים' },
  divider: { en: 'Divider', he: 'חציץ' },
  angle: { en: 'Angle', he: 'זווית' },
  slat: { en: 'Slat', he: 'שלב' },
  blade: { en: 'Blade', he: 'רפפה' },
  'link-bar': { en: 'Link bar', he: 'מוט הנעה' },
  infill: { en: 'Fixed infill plate', he: 'פח השלמה' },
  batten: { en: 'Batten', he: 'לייסט' },
  riser: { en: 'Riser', he: 'הגבהה' },
  sheet: { en: 'Sheet', he: 'לוח קירוי' },
  flashing: { en: 'Flashing', he: 'פלשונג' },
  gutter: { en: 'Gutter', he: 'מרזב' },
  downpipe: { en: 'Downpipe', he: 'צינור ניקוז' },
  'tie-rod': { en: 'Tie rod', he: 'מותחן' },
  'led-strip': { en: 'LED strip', he: 'פס לד' },
  'screen-upright': { en: 'Screen upright', he: 'ניצב למסתור' },
  'screen-slat': { en: 'Screen slat', he: 'שלב למסתור' },
  'zip-screen': { en: 'Zip screen', he: 'מסך זיפ' },
  'louver-post': { en: 'Louver post', he: 'עמוד לרפפות' },
  'louver-beam': { en: 'Louver beam', he: 'קורה לרפפות' },
  'louver-gutter': { en: 'Louver gutter', he: 'מרזב לרפפות' },
});

/** What a part or a line is sold as. */
export const scopeTerms = defineTexts({
  structure: { en: 'Structure', he: 'מבנה' },
  'sheet-over-slats': { en: 'Sheet over slats', he: 'קירוי מעל השלבים' },
  led: { en: 'LED lighting', he: 'תאורת לד' },
  gutter: { en: 'Gutter', he: 'מרזב' },
  'slat-screen': { en: 'Slatted screen', he: 'מסתור שלבים' },
  'zip-screen': { en: 'Zip screen', he: 'מסך זיפ' },
  fabrication: { en: 'Fabrication and installation', he: 'ייצור והתקנה' },
  finish: { en: 'Finish', he: 'גימור' },
  service: { en: 'Service', he: 'שירות' },
  free: { en: 'Free line', he: 'שורה חופשית' },
});

export const categoryTerms = defineTexts({
  profiles: { en: 'Profiles', he: 'פרופילים' },
  accessories: { en: 'Accessories', he: 'אביזרים' },
  fasteners: { en: 'Fasteners', he: 'ברגים ועוגנים' },
  finishes: { en: 'Finishes', he: 'גימורים' },
  services: { en: 'Services', he: 'שירותים' },
});

export const unitTerms = defineTexts({
  m: { en: 'm', he: 'מ׳' },
  pc: { en: 'pc', he: 'יח׳' },
  set: { en: 'set', he: 'קומפ׳' },
  m2: { en: 'm²', he: 'מ״ר' },
  kg: { en: 'kg', he: 'ק״ג' },
});

export const sectionShapeTerms = defineTexts({
  box: { en: 'Box', he: 'מלבני' },
  'double-t': { en: 'Double-T', he: 'דאבל טי' },
  angle: { en: 'Angle', he: 'זווית' },
  blade: { en: 'Blade', he: 'רפפה' },
  gutter: { en: 'Gutter', he: 'מרזב' },
  rod: { en: 'Rod', he: 'מוט עגול' },
  sheet: { en: 'Sheet', he: 'לוח' },
});
