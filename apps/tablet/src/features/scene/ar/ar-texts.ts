import { defineTexts } from '@pergola/locale';

export const arTexts = defineTexts({
  unsupportedTitle: { en: 'This device does not support AR', he: 'המכשיר הזה לא תומך במציאות רבודה' },
  unsupportedMessage: {
    en: 'Open the project on a phone or tablet that does, or show it in 3D.',
    he: 'פתחו את הפרויקט בטלפון או בטאבלט תומך, או הציגו אותו בתלת־ממד.',
  },
  deniedTitle: { en: 'AR needs the camera', he: 'נדרשת גישה למצלמה' },
  deniedMessage: {
    en: 'The camera shows the yard, so that the pergola can stand in it at true size. Allow camera access in Settings, then come back.',
    he: 'המצלמה מציגה את החצר, כדי להעמיד בה את הפרגולה בגודל אמיתי. אשרו גישה למצלמה בהגדרות המכשיר וחזרו לכאן.',
  },
  openSettings: { en: 'Open Settings', he: 'פתיחת ההגדרות' },

  initializing: { en: 'Point the camera at the ground', he: 'כוונו את המצלמה אל הקרקע' },
  limited: { en: 'Move the device slowly', he: 'הזיזו את המכשיר לאט' },
  failed: { en: 'AR has stopped', he: 'המציאות הרבודה נעצרה' },
  noSurface: {
    en: 'No ground was found there. Move the device from side to side, then tap again.',
    he: 'לא זוהתה קרקע בנקודה הזו. הזיזו את המכשיר מצד לצד והקישו שוב.',
  },

  calibrateTitle: { en: 'Set the scale', he: 'כיול קנה המידה' },
  tapStart: {
    en: 'Lay a tape measure on the ground and tap its start. A longer span gives a truer scale.',
    he: 'פרשו סרט מדידה על הקרקע והקישו על תחילתו. ככל שהקטע ארוך יותר, הכיול מדויק יותר.',
  },
  tapEnd: { en: 'Now tap the other end.', he: 'עכשיו הקישו על הקצה השני.' },
  referenceLength: { en: 'Known length', he: 'האורך הידוע' },
  referenceRange: { en: 'Enter {{min}} to {{max}} mm', he: 'יש להזין {{min}} עד {{max}} מ״מ' },
  measured: { en: 'The camera measured {{measuredMm}} mm.', he: 'המצלמה מדדה {{measuredMm}} מ״מ.' },
  implausible: {
    en: 'The camera measured {{measuredMm}} mm, too far from the known length. Check the length, or tap both ends again.',
    he: 'המצלמה מדדה {{measuredMm}} מ״מ, רחוק מדי מהאורך הידוע. בדקו את האורך או הקישו שוב על שני הקצוות.',
  },
  confirmScale: { en: 'Continue', he: 'המשך' },

  placeTitle: { en: 'Place the pergola', he: 'מיקום הפרגולה' },
  placeAtWall: {
    en: 'Tap the ground at the foot of the wall, under the middle of the pergola.',
    he: 'הקישו על הקרקע בצמוד לקיר, מתחת לאמצע הפרגולה.',
  },
  placeFreely: {
    en: 'Tap the ground where the middle of the pergola will be.',
    he: 'הקישו על הקרקע במקום שבו יהיה מרכז הפרגולה.',
  },
  trueScale: { en: 'True scale. Tap the ground to move it.', he: 'בגודל אמיתי. הקישו על הקרקע להזזה.' },
  adjustment: { en: 'Adjust', he: 'כוונון' },
  louvers: { en: 'Louvers', he: 'רפפות' },
  rotation: { en: 'Rotation', he: 'סיבוב' },
  height: { en: 'Height', he: 'גובה' },
  heightValue: { en: '{{lift}} mm', he: '{{lift}} מ״מ' },
  restart: { en: 'Start again', he: 'התחלה מחדש' },

  openViewer: { en: 'Open in AR', he: 'פתיחה במציאות רבודה' },
  viewerMessage: {
    en: "The device's own AR viewer shows the pergola at true scale. Add the pictures that you take there to the gallery.",
    he: 'הפרגולה תוצג בגודל אמיתי במציג של המכשיר. תמונות שתצלמו שם אפשר להוסיף לגלריה.',
  },
});
