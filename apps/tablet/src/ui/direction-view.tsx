import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { useDirection, useLanguage } from './language';

/** Applies the language's layout direction with no restart. The root and each modal need one. */
export function DirectionView({ style, ...viewProps }: ViewProps): ReactNode {
  const language = useLanguage();
  const direction = useDirection();
  // react-native-web resolves start and end from the `dir` prop, not from the style.
  const directionProps =
    Platform.OS === 'web' ? { dir: direction, lang: language, style } : { style: [{ direction }, style] };
  return <View {...viewProps} {...directionProps} />;
}
