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

interface ScreenFrameProps {
  title: string;
  subtitle?: ReactNode;
  /** Buttons at the end of the header. A phone has room for about three icons. */
  actions?: ReactNode;
  /** A bar that stays in sight under the content. */
  footer?: ReactNode;
  /** `narrow` and `wide` scroll a centred column; `fill` leaves the space to a list, a viewer or two panes. */
  layout?: 'narrow' | 'wide' | 'fill';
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
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            isPhone && styles.phoneColumn,
            { maxWidth: CONTENT_MAX_WIDTH[layout] },
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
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
  column: { flexGrow: 1, width: '100%', alignSelf: 'center', padding: SPACING.xl, gap: SPACING.lg },
  phoneColumn: { padding: SPACING.md, gap: SPACING.md },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));
