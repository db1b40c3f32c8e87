import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, Row, SPACING, useLayout } from '../../../ui';

const SIDE_PANEL_WIDTH = 340;

interface ViewerLayoutProps {
  /** Beside the picture on a tablet, and under it on a phone. */
  panel: ReactNode;
  toolbar: ReactNode;
  children: ReactNode;
}

export function ViewerLayout({ panel, toolbar, children }: ViewerLayoutProps): ReactNode {
  const styles = useStyles();
  const { isPhone } = useLayout();
  return (
    <>
      <View style={[styles.fill, !isPhone && styles.row]}>
        <View style={styles.fill}>{children}</View>
        {panel ? (
          <ScrollView
            style={isPhone ? styles.bottomPanel : styles.sidePanel}
            contentContainerStyle={styles.panelContent}
          >
            {panel}
          </ScrollView>
        ) : null}
      </View>
      <Row gap="sm" padding={isPhone ? 'sm' : 'md'} justify="space-between" wrap style={styles.toolbar}>
        {toolbar}
      </Row>
    </>
  );
}

/** A part of the toolbar that takes the whole width on a phone. */
export function ToolbarGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={useLayout().isPhone ? styles.phoneGroup : styles.group}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePanel: {
    flexGrow: 0,
    width: SIDE_PANEL_WIDTH,
    backgroundColor: colors.surface,
    borderStartWidth: 1,
    borderColor: colors.rule,
  },
  bottomPanel: { flexGrow: 0, maxHeight: '48%', backgroundColor: colors.surface },
  panelContent: { padding: SPACING.md },
  toolbar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.rule },
  // With no definite width, Yoga stretches a group that holds a growing control across the whole toolbar.
  group: { width: SIDE_PANEL_WIDTH },
  phoneGroup: { width: '100%' },
}));
