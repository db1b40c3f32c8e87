import { Platform, type TextInputProps } from 'react-native';

/** The keypads that `inputMode` selects have no minus sign. */
export const SIGNED_NUMBER_KEYBOARD = {
  inputMode: undefined,
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric', default: 'default' }),
} as const satisfies TextInputProps;
