import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceGroup, createStyles, Row, SPACING, useTexts, type ChoiceProps } from '../../ui';
import { cutListTexts } from './texts';

/** The tabs under a screen's header. `children` follow them, such as a status. */
export function TabBar<Tab>({
  children,
  ...choiceProps
}: Omit<ChoiceProps<Tab>, 'label'> & { children?: ReactNode }): ReactNode {
  const t = useTexts(cutListTexts);
  const styles = useStyles();
  return (
    <Row wrap justify="space-between" gap="sm" style={styles.toolbar}>
      <View style={styles.tabs}>
        <ChoiceGroup label={t('show')} isLabelHidden {...choiceProps} />
      </View>
      {children ? (
        <Row gap="sm" style={styles.status}>
          {children}
        </Row>
      ) : null}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  tabs: { flexGrow: 1, flexBasis: 280, maxWidth: 480 },
  status: { flexShrink: 1 },
}));
