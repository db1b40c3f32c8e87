import type { ProblemDefinitions } from './problem-definition';

export const documentProblems = {
  'photo-camera-denied': {
    status: 403,
    en: "Allow the camera in the device's Settings to take a photo.",
    he: 'כדי לצלם, יש לאפשר גישה למצלמה בהגדרות המכשיר.',
  },
  'picked-image-unreadable': {
    status: 422,
    en: 'This picture could not be opened. Choose a JPEG or PNG file.',
    he: 'לא ניתן לפתוח את התמונה. בחרו קובץ JPEG או PNG.',
  },
  'plans-blocked': {
    status: 409,
    en: 'The design has problems. Fix them in the project editor before cutting.',
    he: 'יש בעיות בתכנון. יש לתקן אותן בעריכת הפרויקט לפני החיתוך.',
  },
  'printer-busy': {
    status: 503,
    en: 'The server is busy preparing other documents. Try again in a moment.',
    he: 'השרת עסוק בהכנת מסמכים אחרים. נסו שוב בעוד רגע.',
  },
} satisfies ProblemDefinitions;
