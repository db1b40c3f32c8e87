import { defineTexts } from '@pergola/locale';

export const teamTexts = defineTexts({
  title: { en: 'Team', he: 'צוות' },
  members: { en: 'Members', he: 'חברי הצוות' },
  formerMembers: { en: 'Former members', he: 'חברי צוות לשעבר' },
  ownName: { en: '{{name}} (you)', he: '{{name}} (אני)' },
  workingAlone: {
    en: 'Invite your sales reps, production workers and bookkeeper. Each sees only what their role allows.',
    he: 'הזמינו את אנשי המכירות, הייצור והנהלת החשבונות. כל אחד יראה רק את מה שהתפקיד שלו מאפשר.',
  },
  offlineExplanation: {
    en: 'You can invite and change members once you have a signal again.',
    he: 'אפשר יהיה להזמין ולעדכן חברי צוות כשהקליטה תחזור.',
  },
  invited: { en: 'Invited', he: 'נשלחה הזמנה' },
  expired: { en: 'Link expired', he: 'ההזמנה פגה' },
  active: { en: 'Active', he: 'פעיל' },
  removed: { en: 'Removed', he: 'הוסר' },

  quote: { en: 'Quote', he: 'הצעות מחיר' },
  manufacture: { en: 'Manufacture', he: 'ייצור' },
  invoice: { en: 'Invoice', he: 'חשבוניות' },
  allowed: { en: '{{name}}: allowed', he: '{{name}}: יש הרשאה' },
  notAllowed: { en: '{{name}}: not allowed', he: '{{name}}: אין הרשאה' },

  invite: { en: 'Invite', he: 'הזמנה לצוות' },
  inviteTitle: { en: 'Invite to the team', he: 'הזמנה לצוות' },
  inviteAgain: { en: 'Invite again', he: 'הזמנה מחדש' },
  invitationLanguage: { en: 'Language of the invitation', he: 'שפת ההזמנה' },
  sendInvitation: { en: 'Send invitation', he: 'שליחת ההזמנה' },
  resend: { en: 'Resend invitation', he: 'שליחת ההזמנה מחדש' },
  resendEffect: {
    en: 'A new link goes to {{email}}. The earlier link stops working.',
    he: 'קישור חדש יישלח אל {{email}}. הקישור הקודם יפסיק לפעול.',
  },
  withdraw: { en: 'Withdraw invitation', he: 'ביטול ההזמנה' },
  withdrawEffect: {
    en: 'The link sent to {{email}} stops working.',
    he: 'הקישור שנשלח אל {{email}} יפסיק לפעול.',
  },
  remove: { en: 'Remove from the team', he: 'הסרה מהצוות' },
  removeEffect: {
    en: '{{name}} loses access at once. Their projects and quotes stay with the company.',
    he: 'הגישה של {{name}} תיחסם מיד. הפרויקטים והצעות המחיר יישארו אצל החברה.',
  },
  changeRole: { en: 'Change role', he: 'שינוי תפקיד' },
  role: { en: 'Role', he: 'תפקיד' },
  chooseRole: { en: 'Choose a role', he: 'יש לבחור תפקיד' },
  roleOf: { en: 'Role of {{name}}', he: 'התפקיד של {{name}}' },
  noAssignableRole: {
    en: 'Every role has a permission that you lack, so you cannot give it. Create a role from your own permissions first.',
    he: 'בכל התפקידים יש הרשאה שאין לכם, ולכן אי אפשר להעניק אותם. צרו תחילה תפקיד מתוך ההרשאות שלכם.',
  },

  roles: { en: 'Roles', he: 'תפקידים' },
  newRole: { en: 'New role', he: 'תפקיד חדש' },
  roleName: { en: 'Role name', he: 'שם התפקיד' },
  custom: { en: 'Custom', he: 'מותאם' },
  builtInExplanation: {
    en: 'A built-in role cannot be changed. Duplicate it to make your own version.',
    he: 'אי אפשר לשנות תפקיד מובנה. שכפלו אותו כדי ליצור גרסה משלכם.',
  },
  duplicate: { en: 'Duplicate', he: 'שכפול' },
  permissionCount: { en: '{{granted}} of {{total}} permissions', he: '{{granted}} מתוך {{total}} הרשאות' },
  memberCount: { en: '{{count}} members', he: '{{count}} חברי צוות' },
  memberCount_zero: { en: 'No members', he: 'אין חברי צוות' },
  memberCount_one: { en: '1 member', he: 'חבר צוות אחד' },
  prerequisiteHint: {
    en: 'Turning a permission on also turns on the ones it needs.',
    he: 'הפעלת הרשאה מפעילה גם את ההרשאות שהיא תלויה בהן.',
  },
  visibilityRule: {
    en: 'A member who can neither edit projects nor see quotes sees only their own projects and those already approved.',
    he: 'מי שאין לו הרשאה לערוך פרויקטים או לצפות בהצעות מחיר רואה רק את הפרויקטים שלו ואת אלה שכבר אושרו.',
  },
  permissionNotHeld: { en: 'You do not have this permission yourself', he: 'ההרשאה הזו חסרה גם לכם' },
  deleteRole: { en: 'Delete role', he: 'מחיקת התפקיד' },
  deleteRoleEffect: { en: 'The role {{name}} will be deleted.', he: 'התפקיד {{name}} יימחק.' },
});
