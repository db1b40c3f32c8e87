import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import {
  CONTENT_MAX_WIDTH,
  createStyles,
  DiscardDialog,
  Row,
  SPACING,
  SubmitScope,
  Text,
  useLayout,
} from '../ui';
import { BackButton } from './back-button';
import { useAppNavigation } from './screen-params';

const MAX_WIDTH_BY_LAYOUT = { ...CONTENT_MAX_WIDTH, list: CONTENT_MAX_WIDTH.wide, fill: undefined };

interface ScreenFrameProps {
  title: string;
  subtitle?: ReactNode;
  /** Buttons at the end of the header. A phone has room for about three icons. */
  actions?: ReactNode;
  /** A bar that stays in sight under the content. */
  footer?: ReactNode;
  /**
   * `narrow` and `wide` scroll a centred column; `list` is a wide column whose content scrolls by itself;
   * `fill` leaves the whole space to a table, a viewer or two panes.
   */
  layout?: keyof typeof MAX_WIDTH_BY_LAYOUT;
  /** Leaving asks first. */
  hasUnsavedChanges?: boolean;
  /** In a browser, Enter in a field presses the screen's primary button. */
  submitsOnEnter?: boolean;
  children: ReactNode;
}

/** The header and content area of every screen. */
export function Screen({
  title,
  subtitle,
  actions,
  footer,
  layout = 'narrow',
  hasUnsavedChanges = false,
  submitsOnEnter,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const maxWidth = MAX_WIDTH_BY_LAYOUT[layout];
  const isScrollable = layout === 'narrow' || layout === 'wide';
  const frame = (
    <View style={styles.fill}>
      <Row gap={isPhone ? 'xs' : 'sm'} style={[styles.header, isPhone && styles.phoneHeader]}>
        <BackButton />
        <View style={styles.titles}>
          <Text variant={isPhone && subtitle ? 'heading' : 'title'} role="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </Row>
      {!isScrollable ? (
        <View style={[styles.fill, styles.centred, { maxWidth }]}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.centred, styles.column, isPhone && styles.phoneColumn, { maxWidth }]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={styles.footer}>
          <View
            style={[
              styles.centred,
              styles.footerContent,
              isScrollable && !isPhone && styles.columnFooter,
              { maxWidth },
            ]}
          >
            {footer}
          </View>
        </View>
      ) : null}
      {blockedAction && (
        <DiscardDialog
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </View>
  );
  return submitsOnEnter ? <SubmitScope>{frame}</SubmitScope> : frame;
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  header: {
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  phoneHeader: { minHeight: 56, paddingHorizontal: SPACING.sm },
  titles: { flex: 1, paddingHorizontal: SPACING.sm },
  centred: { width: '100%', alignSelf: 'center' },
  column: { flexGrow: 1, padding: SPACING.xl, gap: SPACING.lg },
  phoneColumn: { padding: SPACING.md, gap: SPACING.md },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  columnFooter: { paddingHorizontal: SPACING.xl },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.rule },
}));
