import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

const LIGHT_COLORS = {
  background: '#F6F3EC',
  surface: '#FFFDF9',
  surfaceSunken: '#ECE7DC',
  text: '#22282D',
  textMuted: '#565E65',
  rule: '#D9D3C5',
  border: '#85898C',
  accent: '#AE4017',
  accentSoft: '#F9E6DB',
  brand: '#DD6A3A',
  onAccent: '#FFFFFF',
  rail: '#22282D',
  railSelected: '#394149',
  onRail: '#F6F3EC',
  onRailMuted: '#B9BFC4',
  success: '#23663F',
  successSoft: '#E0EEE2',
  warning: '#7D5400',
  warningSoft: '#FAEDC9',
  danger: '#B0202E',
  dangerSoft: '#FBE4E3',
  info: '#235A82',
  infoSoft: '#E0EBF3',
  scrim: 'rgba(22, 25, 28, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#16191C',
  surface: '#1F2327',
  surfaceSunken: '#2A2F34',
  text: '#F1EEE7',
  textMuted: '#AEB4B9',
  rule: '#383E44',
  border: '#7C848B',
  accent: '#F08A5D',
  accentSoft: '#43291E',
  brand: '#F08A5D',
  onAccent: '#1C0E07',
  rail: '#0F1113',
  railSelected: '#2A2F34',
  onRail: '#F1EEE7',
  onRailMuted: '#AEB4B9',
  success: '#79C797',
  successSoft: '#1D3527',
  warning: '#E6B85C',
  warningSoft: '#3B2F14',
  danger: '#FF9098',
  dangerSoft: '#442024',
  info: '#8CBFE6',
  infoSoft: '#1C3141',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

export function getToneColors(tone: Tone): { foreground: ColorName; background: ColorName } {
  return tone === 'neutral'
    ? { foreground: 'textMuted', background: 'surfaceSunken' }
    : { foreground: tone, background: `${tone}Soft` };
}

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Spacing = keyof typeof SPACING;

export const RADIUS = { control: 6, panel: 10 };
export const TOUCH_TARGET = 44;
export const CONTENT_MAX_WIDTH = { narrow: 720, wide: 1120 };
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;

/** For a control whose container would clip a focus ring outside its edge. */
export const INSET_FOCUS_RING = { outlineOffset: -2 };

/** For a picture that stays inside its box. A browser revisits every clipped element on each frame. */
export const UNCLIPPED_SVG = { overflow: 'visible' } as const;

export const FONT_FAMILIES = {
  regular: 'Heebo_400Regular',
  medium: 'Heebo_500Medium',
  bold: 'Heebo_700Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 40 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
};

/** Set once at the root, so that components do not each subscribe to the system's colour scheme. */
export const DarkModeContext = createContext(false);

export function useColors(): Colors {
  return useContext(DarkModeContext) ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet per colour scheme, and returns the hook that selects one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(define(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(define(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}

interface WindowLayout {
  width: number;
  /** Has room for the rail and two columns. */
  isWide: boolean;
  /** Has room for one narrow column. */
  isPhone: boolean;
  /** Has width to spare, but no height. */
  isSidewaysPhone: boolean;
}

export function useLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isPhone = width < 600;
  // The width rules out a tablet's browser, whose window is as low as this while the keyboard is open.
  return { width, isWide: width >= 900, isPhone, isSidewaysPhone: !isPhone && width < 1000 && height < 500 };
}
