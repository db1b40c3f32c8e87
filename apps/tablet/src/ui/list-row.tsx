import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { createStyles, INSET_FOCUS_RING, SPACING, TOUCH_TARGET } from './theme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  leading?: ReactNode;
  /** In a pressable row, this must not itself be pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, leading, trailing, onPress }: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <Row style={styles.row}>
      {icon && <Icon source={icon} color="textMuted" />}
      {leading}
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {onPress && <Icon source={ChevronRight} color="textMuted" isDirectional />}
    </Row>
  );
  if (onPress === undefined) return content;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [INSET_FOCUS_RING, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
  testID?: string;
}

/** A label and its figure on one line, as in a block of totals. */
export function ValueRow({ label, value, isTotal, testID }: ValueRowProps): ReactNode {
  return (
    <Row justify="space-between">
      <Text variant={isTotal ? 'heading' : 'body'} color={isTotal ? 'text' : 'textMuted'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'strong'} align="end" testID={testID}>
        {value}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: TOUCH_TARGET + SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
  pressed: { backgroundColor: colors.surfaceSunken },
}));
