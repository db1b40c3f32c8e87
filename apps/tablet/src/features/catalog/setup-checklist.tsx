import { listCompletedSetupSteps, SETUP_STEPS, type SetupStep } from '@pergola/domain/catalog';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppNavigation } from '../../navigation';
import {
  Checkable,
  ErrorNotice,
  Icon,
  ListRow,
  Panel,
  PRESSED_OPACITY,
  Row,
  SPACING,
  Stack,
  Text,
  TOUCH_TARGET,
  useTexts,
} from '../../ui';
import { usePermission, useSession } from '../session';
import { setupTexts } from './setup-texts';
import { useCatalogStatus } from './use-catalog';
import { useCompleteSetupStep } from './use-setup';

const SCREEN_BY_STEP = {
  logo: 'CompanyProfile',
  prices: 'PriceList',
  terms: 'QuoteDefaults',
  'quote-number': 'CompanyProfile',
} as const satisfies Record<SetupStep, string>;

/** The first-run steps, for a member who can do all of them. Renders nothing once they are complete. */
export function SetupChecklist({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const t = useTexts(setupTexts);
  const navigation = useAppNavigation();
  const { company } = useSession();
  const canEditPrices = usePermission('boq.pricelist');
  const canEditCompany = usePermission('team.manage');
  const { data: status } = useCatalogStatus();
  const completeStep = useCompleteSetupStep();
  if (!canEditPrices || !canEditCompany || status === undefined) return null;

  const completedSteps = listCompletedSetupSteps(status, company);
  if (completedSteps.length === SETUP_STEPS.length) return null;

  const progress = (
    <Text variant="label" color="textMuted">
      {t('progress', { done: completedSteps.length, total: SETUP_STEPS.length })}
    </Text>
  );
  return (
    <View style={style}>
      <Panel title={t('title')} action={progress} isList>
        {SETUP_STEPS.map((step) => {
          const isCompleted = completedSteps.includes(step);
          const openStep = (): void => navigation.navigate(SCREEN_BY_STEP[step]);
          return (
            <Row key={step} gap="none" style={styles.row}>
              <Checkable
                role="checkbox"
                aria-label={t(step)}
                isChecked={isCompleted}
                disabled={isCompleted || completeStep.isPending}
                // Prices are confirmed on the price list, where the user can see them.
                onPress={step === 'prices' ? openStep : () => completeStep.mutate(step)}
                style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
              >
                <Icon
                  source={isCompleted ? CircleCheck : Circle}
                  color={isCompleted ? 'success' : 'border'}
                  size={26}
                />
              </Checkable>
              <Stack grow>
                <ListRow
                  title={t(step)}
                  subtitle={isCompleted ? undefined : t(`${step}-hint`)}
                  onPress={openStep}
                />
              </Stack>
            </Row>
          );
        })}
        {completeStep.isError && <ErrorNotice error={completeStep.error} />}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingStart: SPACING.sm },
  checkbox: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
