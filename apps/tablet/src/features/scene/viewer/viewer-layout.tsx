import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, Row, SPACING, useLayout } from '../../../ui';

const GROUP_WIDTH = 340;

interface ViewerLayoutProps {
  /** Between the picture and the toolbar. */
  panel: ReactNode;
  toolbar: ReactNode;
  children: ReactNode;
}

export function ViewerLayout({ panel, toolbar, children }: ViewerLayoutProps): ReactNode {
  const styles = useStyles();
  const { isPhone } = useLayout();
  return (
    <>
      <View style={styles.picture}>{children}</View>
      {panel ? (
        <ScrollView style={[styles.bar, styles.panel]} contentContainerStyle={styles.panelContent}>
          {panel}
        </ScrollView>
      ) : null}
      <Row gap="sm" padding={isPhone ? 'sm' : 'md'} justify="space-between" wrap style={styles.bar}>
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
  picture: { flex: 1 },
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.rule },
  panel: { flexGrow: 0, maxHeight: '40%' },
  panelContent: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  // With no definite width, Yoga stretches a group that holds a growing control across the whole toolbar.
  group: { width: GROUP_WIDTH },
  phoneGroup: { width: '100%' },
}));
