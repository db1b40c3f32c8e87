import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createStyles, Icon, SPACING, Text, TOUCH_TARGET } from '../../../ui';

interface ControlSectionProps {
  title: string;
  children: ReactNode;
}

export function ControlSection({ title, children }: ControlSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** Starts collapsed, with its current settings in `summary`. */
export function CollapsibleSection({
  title,
  summary,
  children,
}: ControlSectionProps & { summary: string }): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.section}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted" align="end" numberOfLines={2} grow>
          {isExpanded ? '' : summary}
        </Text>
        <Icon source={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
      </Pressable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  section: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  header: {
    minHeight: TOUCH_TARGET + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  pressed: { backgroundColor: colors.surfaceSunken },
}));
