import { defineTexts } from '@pergola/locale';

export const sceneTexts = defineTexts({
  viewerTitle: { en: '3D', he: 'תלת־ממד' },
  arTitle: { en: 'AR', he: 'מציאות רבודה' },
  model: { en: '3D model of the pergola', he: 'הדמיית תלת־ממד של הפרגולה' },
  nothingTitle: { en: 'Nothing to show yet', he: 'עדיין אין מה להציג' },
  nothingMessage: {
    en: 'Correct the marked fields in the design first.',
    he: 'תקנו קודם את השדות המסומנים בתכנון.',
  },
  openDesign: { en: 'Open the design', he: 'מעבר לתכנון' },
  gallery: { en: 'Gallery', he: 'גלריה' },
  capture: { en: 'Capture', he: 'צילום' },
  captured: { en: 'Saved to the gallery', he: 'התמונה נשמרה בגלריה' },
  louvers: { en: 'Louvers', he: 'רפפות' },
});
