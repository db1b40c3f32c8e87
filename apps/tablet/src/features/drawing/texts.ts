import { defineTexts } from '@pergola/locale';

export const drawingTexts = defineTexts({
  plan: { en: 'Plan of the pergola', he: 'תוכנית הפרגולה' },
  zoomIn: { en: 'Zoom in', he: 'הגדלה' },
  zoomOut: { en: 'Zoom out', he: 'הקטנה' },
});
