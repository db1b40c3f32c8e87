import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '../../ui';

interface ValueChangeProps {
  label?: string;
  before: string;
  after: string;
  variant?: 'label' | 'title';
}

/** Shows `before` → `after`, or the one value when they are equal. */
export function ValueChange({ label, before, after, variant = 'label' }: ValueChangeProps): ReactNode {
  const isChanged = before !== after;
  return (
    <Row gap="xs" wrap style={styles.row}>
      {label ? (
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      ) : null}
      {isChanged && (
        <>
          <Text variant="caption" color="textMuted" style={styles.replaced}>
            {before}
          </Text>
          <Icon source={ArrowRight} color="textMuted" size={14} isDirectional />
        </>
      )}
      <Text variant={variant} color={isChanged ? 'accent' : 'text'}>
        {after}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
  replaced: { textDecorationLine: 'line-through' },
});
