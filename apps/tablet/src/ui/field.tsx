import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Stack } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  /** Puts the label beside the control, as in a column of measurements. */
  isInline?: boolean;
  hint?: string;
  error?: string;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
}

/** A control with its label above it, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  isInline,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const labelText = !isLabelHidden && (
    <Text variant="label" color="textMuted" grow={isInline}>
      {label}
    </Text>
  );
  return (
    <Stack gap="xs" grow={grow}>
      {isInline ? (
        <Row gap="sm">
          {labelText}
          <View style={styles.inlineControl}>{children}</View>
        </Row>
      ) : (
        <>
          {labelText}
          {children}
        </>
      )}
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ inlineControl: { width: '70%' } });
