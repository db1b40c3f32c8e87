import { defineTexts } from '@pergola/locale';

export const templateTexts = defineTexts({
  startFrom: { en: 'Start from', he: 'נקודת התחלה' },
  standard: { en: 'Standard pergola', he: 'פרגולה סטנדרטית' },
  noTemplates: {
    en: 'Choose “Save as template” in any project to list its pergola here.',
    he: 'בחרו „שמירה כתבנית” בפרויקט כלשהו, והפרגולה שלו תופיע כאן.',
  },
  notLoaded: { en: 'The company’s templates could not be loaded.', he: 'לא ניתן לטעון את תבניות החברה.' },
  saveAsTemplate: { en: 'Save as template', he: 'שמירה כתבנית' },
  templateName: { en: 'Template name', he: 'שם התבנית' },
  saveHint: {
    en: 'The whole team can start from it. Customer details and prices are left out.',
    he: 'כל הצוות יוכל להתחיל ממנה. פרטי הלקוח והמחירים אינם נשמרים בה.',
  },
  saved: {
    en: 'Saved. Choose it when you create a project or add a pergola.',
    he: 'התבנית נשמרה. אפשר לבחור בה ביצירת פרויקט או בהוספת פרגולה.',
  },
  deleteTitle: { en: 'Delete this template?', he: 'למחוק את התבנית?' },
  deleteMessage: {
    en: '“{{name}}” will be deleted for the whole team. Projects that started from it do not change.',
    he: 'התבנית „{{name}}” תימחק לכל הצוות. פרויקטים שנוצרו ממנה לא ישתנו.',
  },
});
