import type { Size } from '@pergola/documents/drawing';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

/**
 * Fills its parent, and renders its children once its size is known. An absolute child with no insets is
 * centred, so a translation positions it the same way in both layout directions.
 */
export function MeasuredView({ children }: { children: (size: Size) => ReactNode }): ReactNode {
  const [size, setSize] = useState<Size | null>(null);

  function updateSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another measures zero in a browser.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View style={styles.view} onLayout={updateSize}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
});
