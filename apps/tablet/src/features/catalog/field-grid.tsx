import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../ui';

/** Lays fields out side by side, and wraps them where a row is too narrow. */
export function FieldGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap align="flex-start">
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexShrink: 1, flexBasis: 200 } });
