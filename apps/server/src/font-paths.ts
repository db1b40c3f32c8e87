import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Heebo's TrueType files, by weight. */
export const FONT_PATHS = {
  '400Regular': require.resolve('@expo-google-fonts/heebo/400Regular/Heebo_400Regular.ttf'),
  '700Bold': require.resolve('@expo-google-fonts/heebo/700Bold/Heebo_700Bold.ttf'),
};
