import { Platform } from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;

/**
 * Makes a style's `size` follow the browser's font-size setting. react-native-web accepts CSS units, which
 * React Native's types do not declare. A device scales text by itself, so there `size` is returned unchanged.
 */
export function scaleWithBrowserFont(size: number): number {
  return Platform.OS === 'web' ? (`${size / DEFAULT_BROWSER_FONT_SIZE}rem` as unknown as number) : size;
}
