import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles, Icon, Row, SPACING, Stack, Text, useLayout, useTexts } from '../../ui';
import { BrandHeader } from '../account/brand-header';
import { YardDrawing } from '../account/sign-in/yard-drawing';
import { billingTexts } from './billing-texts';

const BENEFIT_KEYS = ['benefitDesign', 'benefitQuotes', 'benefitWorkshop', 'benefitTeam'] as const;

export function Benefits(): ReactNode {
  const t = useTexts(billingTexts);
  return (
    <Stack gap="sm">
      {BENEFIT_KEYS.map((key) => (
        <Row key={key}>
          <Icon source={Check} color="accent" />
          <Text grow>{t(key)}</Text>
        </Row>
      ))}
    </Stack>
  );
}

export function GateLayout({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { isWide, isPhone } = useLayout();
  return (
    <View role="main" style={[styles.fill, isWide && styles.columns]}>
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={[styles.page, isPhone && styles.phonePage]}>
          <BrandHeader />
          <Stack gap="lg" style={styles.content}>
            {children}
          </Stack>
          <View>{footer}</View>
        </ScrollView>
      </SafeAreaView>
      {isWide && (
        <SafeAreaView edges={['top', 'bottom']} style={styles.sheet}>
          <View style={styles.fill}>
            <YardDrawing />
          </View>
          <View style={styles.titleBlock}>
            <Benefits />
          </View>
        </SafeAreaView>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  page: {
    flexGrow: 1,
    gap: SPACING.lg,
    padding: SPACING.xxl,
    paddingBottom: SPACING.lg,
  },
  phonePage: { padding: SPACING.lg },
  // Not centred vertically: the plans load late, and would move a button from under a finger.
  content: { flexGrow: 1, width: '100%', maxWidth: 540, alignSelf: 'center' },
  sheet: {
    width: '46%',
    padding: SPACING.xxl,
    backgroundColor: colors.surfaceSunken,
    borderStartWidth: 1,
    borderStartColor: colors.rule,
  },
  titleBlock: { paddingTop: SPACING.xl, borderTopWidth: 1, borderTopColor: colors.border },
}));
