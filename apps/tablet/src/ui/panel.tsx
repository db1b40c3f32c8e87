import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Children, Fragment, isValidElement, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { Divider, Row, Stack } from './layout';
import { Text } from './text';
import { createStyles, INSET_FOCUS_RING, RADIUS, SPACING, TOUCH_TARGET } from './theme';

interface PanelProps {
  title?: string;
  /** Shown at the end of the title row. */
  action?: ReactNode;
  /** Lays the children out edge to edge with a rule between them, as for `ListRow`s. */
  isList?: boolean;
  children: ReactNode;
}

export function Panel({ title, action, isList, children }: PanelProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {title !== undefined && (
        <Row style={[styles.header, styles.ruled]}>
          <Text variant="heading" role="heading" aria-level={2} grow>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {isList ? (
        <RuledList>{children}</RuledList>
      ) : (
        <Stack gap="lg" padding="lg">
          {children}
        </Stack>
      )}
    </View>
  );
}

export function RuledList({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface CollapsiblePanelProps {
  title: string;
  /** The current settings in a few words, shown while collapsed. */
  summary?: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

export function CollapsiblePanel({
  title,
  summary,
  isInitiallyExpanded = false,
  children,
}: CollapsiblePanelProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View style={styles.panel}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [INSET_FOCUS_RING, pressed && styles.pressed]}
      >
        <Row style={[styles.header, isExpanded && styles.ruled]}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textMuted" align="end" grow>
            {isExpanded ? '' : summary}
          </Text>
          <Icon source={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
        </Row>
      </Pressable>
      {isExpanded && (
        <Stack gap="lg" padding="lg">
          {children}
        </Stack>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.panel,
    overflow: 'hidden',
  },
  header: {
    minHeight: TOUCH_TARGET + SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  pressed: { backgroundColor: colors.surfaceSunken },
}));
