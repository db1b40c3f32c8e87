import { defineTexts } from '@pergola/locale';

export const yardTexts = defineTexts({
  title: { en: 'Simulated yard', he: 'חצר מדומה' },
  lidar: { en: 'LiDAR', he: 'חיישן LiDAR' },
  'scale-error': { en: '5% scale error', he: 'שגיאת קנה מידה של 5%' },
  'lost-tracking': { en: 'Lost tracking', he: 'אובדן מעקב' },
  'denied-camera': { en: 'Denied camera', he: 'מצלמה חסומה' },
  tapeStart: { en: 'Start of the tape', he: 'תחילת הסרט' },
  tapeEnd: { en: 'End of the tape', he: 'סוף הסרט' },
  coverage: { en: 'Covers {{size}} mm of the yard', he: 'מכסה {{size}} מ״מ מהחצר' },
});
