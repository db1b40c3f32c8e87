import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createStyles, Icon, SPACING, Text, TOUCH_TARGET } from '../../../ui';

interface ControlSectionProps {
  title: string;
  children: ReactNode;
}

export function ControlSection({ title, children }: ControlSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.section, styles.content, styles.titled]}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface SectionToggleProps {
  title: string;
  summary: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

const SectionToggle = memo(function SectionToggle({
  title,
  summary,
  isExpanded,
  onChange,
}: SectionToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={({ pressed }) => [styles.header, pressed && styles.pressed]}
    >
      <Text variant="heading">{title}</Text>
      <Text variant="caption" color="textMuted" align="end" numberOfLines={2} grow>
        {isExpanded ? '' : summary}
      </Text>
      <Icon source={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
    </Pressable>
  );
});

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
      <SectionToggle title={title} summary={summary} isExpanded={isExpanded} onChange={setIsExpanded} />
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
  titled: { paddingTop: SPACING.lg },
  pressed: { backgroundColor: colors.surfaceSunken },
}));
