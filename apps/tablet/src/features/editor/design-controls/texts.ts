import { defineTexts } from '@pergola/locale';

export const controlTexts = defineTexts({
  size: { en: 'Shape and size', he: 'צורה ומידות' },
  backWidth: { en: 'Back width', he: 'רוחב הגב' },
  leftDepth: { en: 'Left depth', he: 'יציאה בצד שמאל' },
  notch: { en: 'Notch', he: 'מגרעת' },
  range: { en: 'Enter {{min}} to {{max}} mm', he: 'יש להזין {{min}} עד {{max}} מ״מ' },

  roofType: { en: 'Roof type', he: 'סוג הגג' },
  slat: { en: 'Slat', he: 'שלב' },
  numberedSlat: { en: 'Slat {{number}}', he: 'שלב {{number}}' },
  addSlat: { en: 'Mix in another slat', he: 'שילוב שלב נוסף' },
  direction: { en: 'Direction', he: 'כיוון' },

  support: { en: 'Walls and posts', he: 'קירות ועמודים' },
  walls: { en: 'Sides on a wall', he: 'צדדים שצמודים לקיר' },

  automatic: { en: 'Automatic', he: 'אוטומטי' },
  manual: { en: 'Set by hand', he: 'ידני' },
  postsHint: {
    en: 'Drag a post on the plan, or type its place. On sloping ground, give each post its own height.',
    he: 'גררו עמוד בתוכנית או הקלידו את מיקומו. בשטח משופע, הזינו גובה לכל עמוד.',
  },
  post: { en: 'Post {{number}}', he: 'עמוד {{number}}' },
  beam: { en: 'Under beam', he: 'מתחת לקורה' },
  crossBeam: { en: 'Cross beam {{number}}', he: 'קורת ביניים {{number}}' },
  fromLeft: { en: 'From the left', he: 'מרחק משמאל' },
  fromRight: { en: 'From the right', he: 'מרחק מימין' },
  fromBack: { en: 'From the back', he: 'מרחק מאחור' },
  fromFront: { en: 'From the front', he: 'מרחק מהחזית' },
  postHeight: { en: 'Post height', he: 'גובה העמוד' },
  resetPosts: { en: 'Space posts automatically', he: 'פריסה אוטומטית של העמודים' },

  color: { en: 'Colour and finish', he: 'גוון וגימור' },
  frameColor: { en: 'Frame colour', he: 'גוון המסגרת' },
  hasRoofColor: { en: 'Roof in another colour', he: 'גג בגוון אחר' },
  surcharge: { en: 'surcharge', he: 'בתוספת מחיר' },
  otherRal: { en: 'Other RAL colour', he: 'גוון RAL אחר' },
  ralNumber: { en: 'RAL number', he: 'מספר RAL' },
  ralHint: {
    en: 'The quote and the cut list name this colour. 3D draws it in white.',
    he: 'הגוון יופיע בהצעה וברשימת החיתוך. בתלת־ממד הוא יוצג בלבן.',
  },
  invalidRal: { en: 'Enter four digits, such as 7021', he: 'יש להזין ארבע ספרות, למשל 7021' },

  none: { en: 'None', he: 'ללא' },

  structure: { en: 'Fixing and joints', he: 'עיגון וחיבורים' },
  tieRodsHint: { en: 'Hang the roof from the wall', he: 'תליית הפרגולה מהקיר' },
  jointsHint: {
    en: 'Join a beam that is longer than a bar, over a post',
    he: 'קורה שארוכה ממוט תחובר מעל עמוד',
  },
  longerBar: { en: '{{itemName}} in {{stockMm}} mm bars', he: '{{itemName}} במוטות {{stockMm}} מ״מ' },
  longerBars: { en: 'Longer bars', he: 'מוטות ארוכים' },
});
