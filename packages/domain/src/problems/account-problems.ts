import type { ProblemDefinitions } from './problem-definition';

export const accountProblems = {
  'invalid-credentials': {
    status: 401,
    en: 'Wrong email or password.',
    he: 'כתובת הדוא״ל או הסיסמה שגויות.',
  },
  'wrong-password': { status: 422, en: 'The current password is wrong.', he: 'הסיסמה הנוכחית שגויה.' },
  'account-link-expired': {
    status: 410,
    en: 'This link has expired or was already used.',
    he: 'תוקף הקישור פג, או שכבר נעשה בו שימוש.',
  },
  'ownership-handover-required': {
    status: 409,
    en: 'You own {{companyName}}, which has other members. Hand over its ownership first.',
    he: 'החברה {{companyName}} בבעלותך, ויש בה חברי צוות נוספים. יש להעביר תחילה את הבעלות עליה.',
  },
  'already-member': {
    status: 409,
    en: 'This person is already on the team, or was already invited.',
    he: 'הכתובת הזו כבר בצוות, או שכבר נשלחה אליה הזמנה.',
  },
  'team-limit-reached': {
    status: 422,
    en: 'The limit of {{limit}} has been reached. Remove one that is no longer needed.',
    he: 'הגעתם למגבלה של {{limit}}. הסירו מהרשימה את מה שכבר אינו נחוץ.',
  },
  'owner-protected': {
    status: 403,
    en: 'The owner’s role changes only by handing over ownership.',
    he: 'תפקיד הבעלים משתנה רק בהעברת בעלות.',
  },
  'permission-not-held': {
    status: 403,
    en: 'You can only grant permissions that you have yourself.',
    he: 'אפשר להעניק רק הרשאות שיש לכם בעצמכם.',
  },
  'role-prerequisite-missing': {
    status: 422,
    en: 'The role also needs these permissions: {{permissions}}.',
    he: 'לתפקיד דרושות גם ההרשאות האלה: {{permissions}}.',
  },
  'role-opens-nothing': {
    status: 422,
    en: 'A role must at least see projects or manage the team.',
    he: 'תפקיד חייב לכלול לפחות צפייה בפרויקטים או ניהול הצוות.',
  },
  'role-name-taken': {
    status: 409,
    en: 'Another role has this name. Choose a different one.',
    he: 'כבר יש תפקיד בשם הזה. בחרו שם אחר.',
  },
  'role-in-use': {
    status: 409,
    en: 'Members still have this role. Give them another role first.',
    he: 'יש עדיין חברי צוות בתפקיד הזה. העבירו אותם תחילה לתפקיד אחר.',
  },
  'role-built-in': {
    status: 409,
    en: 'A built-in role cannot be changed. Duplicate it instead.',
    he: 'אי אפשר לשנות תפקיד מובנה. אפשר לשכפל אותו.',
  },
  'currency-in-use': {
    status: 409,
    en: 'The currency cannot change, because quotes have been generated in {{currency}}.',
    he: 'אי אפשר לשנות את המטבע, כי כבר הופקו הצעות מחיר ב־{{currency}}.',
  },
  'quote-number-too-low': {
    status: 422,
    en: 'The next quote number can only go up. It is now {{nextQuoteNo}}.',
    he: 'את מספר ההצעה הבאה אפשר רק להגדיל. כרגע הוא {{nextQuoteNo}}.',
  },
  'image-unreadable': {
    status: 422,
    en: 'This file is damaged or is not a picture. Use a JPEG, PNG or WebP image.',
    he: 'הקובץ פגום או שאינו תמונה. השתמשו בתמונה מסוג JPEG,‏ PNG או WebP.',
  },
  'image-too-many-pixels': {
    status: 413,
    en: 'This picture is too large. The limit is {{limitMegapixels}} megapixels.',
    he: 'התמונה גדולה מדי. המגבלה היא {{limitMegapixels}} מגה־פיקסל.',
  },
} satisfies ProblemDefinitions;
