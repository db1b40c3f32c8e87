import type { ProblemDefinitions } from './problem-definition';

export const catalogProblems = {
  'price-list-changed': {
    status: 409,
    en: 'The price list changed after this preview. Check the preview and apply again.',
    he: 'המחירון השתנה מאז התצוגה המקדימה. בדקו אותה והחילו שוב.',
  },
  'price-list-full': {
    status: 422,
    en: 'The price list can hold up to {{limit}} of these.',
    he: 'המחירון יכול להכיל עד {{limit}} רשומות מסוג זה.',
  },
  'code-in-use': { status: 409, en: 'The code {{code}} is already in use.', he: 'הקוד {{code}} כבר בשימוש.' },
  'item-in-use': {
    status: 409,
    en: 'A series or a project uses this item. Retire it instead.',
    he: 'הפריט בשימוש בסדרה או בפרויקט. אפשר להוציא אותו משימוש במקום למחוק.',
  },
  'profile-required': {
    status: 422,
    en: 'A series cuts parts from {{code}}, so it needs a section.',
    he: 'סדרה חותכת חלקים מהפריט {{code}}, ולכן נדרש לו חתך.',
  },
  'last-series': {
    status: 422,
    en: 'At least one series must stay in use.',
    he: 'לפחות סדרה אחת חייבת להישאר בשימוש.',
  },
  'export-blocked': {
    status: 422,
    en: 'The design has problems, so the list would be incomplete. Fix them, then export.',
    he: 'יש בעיות בתכנון, ולכן הרשימה תהיה חלקית. תקנו אותן ואז ייצאו.',
  },
  'import-unsupported-format': {
    status: 422,
    en: 'This file is damaged, password-protected or in another format, such as xls or PDF. Save it as xlsx or CSV.',
    he: 'הקובץ פגום, מוגן בסיסמה או בפורמט אחר, כמו xls או PDF. שמרו אותו כ־xlsx או כ־CSV.',
  },
  'import-unclosed-quote': {
    status: 422,
    en: 'A quotation mark in row {{rowNumber}} is not closed. Correct it and import again.',
    he: 'בשורה {{rowNumber}} יש מירכאות שלא נסגרו. תקנו וייבאו שוב.',
  },
  'import-unpacked-too-large': {
    status: 413,
    en: 'This workbook unpacks to more than {{limitMb}} MB. Save it as CSV, or split it.',
    he: 'אחרי פריסה הקובץ גדול מ־{{limitMb}} מגה־בייט. שמרו אותו כ־CSV או פצלו אותו.',
  },
  'import-too-many-rows': {
    status: 413,
    en: 'The file has more than {{limit}} rows. Split it.',
    he: 'בקובץ יש יותר מ־{{limit}} שורות. פצלו אותו.',
  },
  'import-too-many-columns': {
    status: 413,
    en: 'The file has more than {{limit}} columns. Remove those that are not needed.',
    he: 'בקובץ יש יותר מ־{{limit}} עמודות. הסירו את העמודות המיותרות.',
  },
} satisfies ProblemDefinitions;
