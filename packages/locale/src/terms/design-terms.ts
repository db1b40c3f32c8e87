import { defineTexts } from '../texts';

export const roofTypeTerms = defineTexts({
  slats: { en: 'Slats', he: 'שלבי הצללה' },
  louvers: { en: 'Louvers', he: 'רפפות' },
  solid: { en: 'Solid', he: 'קירוי אטום' },
});

export const mountTerms = defineTexts({
  wall: { en: 'Wall-mounted', he: 'צמודת קיר' },
  freestanding: { en: 'Freestanding', he: 'עומדת חופשית' },
});

export const outlineTerms = defineTexts({
  rectangle: { en: 'Rectangle', he: 'מלבן' },
  trapezoid: { en: 'Trapezoid', he: 'טרפז' },
  l: { en: 'L shape', he: 'צורת ר׳' },
  u: { en: 'U shape', he: 'צורת ח׳' },
  quadrilateral: { en: 'Out of square', he: 'מרובע חופשי' },
});

export const wallMaterialTerms = defineTexts({
  concrete: { en: 'Concrete', he: 'בטון' },
  'hollow-block': { en: 'Hollow block', he: 'בלוק חלול' },
  'stone-cladding': { en: 'Stone cladding', he: 'חיפוי אבן' },
});

export const slatDirectionTerms = defineTexts({
  width: { en: 'Along the width', he: 'לרוחב' },
  depth: { en: 'Along the depth', he: 'לכיוון היציאה' },
});

export const ledLayoutTerms = defineTexts({
  none: { en: 'None', he: 'ללא' },
  perimeter: { en: 'Around the frame', he: 'היקפית' },
  dividers: { en: 'Under the dividers', he: 'בחציצים' },
});

/** The sides of an outline, and the corners that a notch can take. */
export const sideTerms = defineTexts({
  back: { en: 'Back', he: 'גב' },
  right: { en: 'Right', he: 'ימין' },
  front: { en: 'Front', he: 'חזית' },
  left: { en: 'Left', he: 'שמאל' },
  'front-right': { en: 'Front right', he: 'חזית ימין' },
  'front-left': { en: 'Front left', he: 'חזית שמאל' },
  'back-right': { en: 'Back right', he: 'גב ימין' },
  'back-left': { en: 'Back left', he: 'גב שמאל' },
});

export const designFieldTerms = defineTexts({
  formatVersion: { en: 'Format version', he: 'גרסת פורמט' },
  id: { en: 'ID', he: 'מזהה' },
  name: { en: 'Name', he: 'שם' },
  widthMm: { en: 'Width', he: 'רוחב' },
  depthMm: { en: 'Depth', he: 'יציאה' },
  heightMm: { en: 'Height', he: 'גובה' },
  outline: { en: 'Shape', he: 'צורה' },
  'outline.rightDepthMm': { en: 'Right depth', he: 'יציאה בצד ימין' },
  'outline.frontWidthMm': { en: 'Front width', he: 'רוחב החזית' },
  'outline.diagonalMm': { en: 'Diagonal', he: 'אלכסון' },
  'outline.notchOffsetMm': { en: 'Left arm width', he: 'רוחב הזרוע השמאלית' },
  'outline.notchWidthMm': { en: 'Notch width', he: 'רוחב המגרעת' },
  'outline.notchDepthMm': { en: 'Notch depth', he: 'עומק המגרעת' },
  mount: { en: 'Mount', he: 'אופן התקנה' },
  wallEdges: { en: 'Walls', he: 'קירות' },
  wallMaterial: { en: 'Wall material', he: 'סוג הקיר' },
  hasTieRods: { en: 'Tie rods', he: 'מותחנים' },
  postCount: { en: 'Posts', he: 'עמודים' },
  posts: { en: 'Post positions', he: 'מיקום העמודים' },
  seriesId: { en: 'Series', he: 'סדרה' },
  roofType: { en: 'Roof', he: 'גג' },
  slatGapMm: { en: 'Slat gap', he: 'מרווח בין שלבים' },
  slatPattern: { en: 'Slat profile', he: 'פרופיל השלבים' },
  slatDirection: { en: 'Slat direction', he: 'כיוון השלבים' },
  hasSheetOverSlats: { en: 'Sheet over slats', he: 'קירוי מעל השלבים' },
  sheetItemId: { en: 'Sheet', he: 'לוח קירוי' },
  finish: { en: 'Finish', he: 'גימור' },
  colorCode: { en: 'Colour', he: 'גוון' },
  roofCoating: { en: 'Roof colour', he: 'גוון הגג' },
  hasJoints: { en: 'Joints', he: 'חיבורי קורות' },
  crossBeamCount: { en: 'Cross beams', he: 'קורות ביניים' },
  stockLengthsMm: { en: 'Bar lengths', he: 'אורכי מוטות' },
  extras: { en: 'Extras', he: 'תוספות' },
});
