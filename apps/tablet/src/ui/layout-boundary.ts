import { Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

const BROWSER_STYLES: Record<string, object> = {
  // A flex item cannot be a layout boundary.
  parent: { display: 'block' },
  input: { position: 'relative', width: '100%', height: '1.5em', display: 'block', contain: 'strict' },
};

/**
 * Makes a one-line input a layout boundary. Without one, a browser lays out every ancestor of the input twice
 * for each keystroke. React Native's types do not declare these CSS values, and a device does not need them.
 */
export const layoutBoundaryStyles: { parent?: ViewStyle; input?: TextStyle } = StyleSheet.create(
  Platform.OS === 'web' ? BROWSER_STYLES : {},
);
