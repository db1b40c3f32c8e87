import type { Plan } from '@pergola/domain/accounts';
import { calculateYearlySavingPct } from '@pergola/domain/billing';
import { isolateText } from '@pergola/locale';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import type { StorePlan } from '../../services/billing';
import {
  Badge,
  Checkable,
  createStyles,
  Icon,
  PRESSED_OPACITY,
  RADIUS,
  Row,
  SPACING,
  Stack,
  Text,
  useTexts,
} from '../../ui';
import { billingTexts } from './billing-texts';

interface PlanPickerProps {
  plans: StorePlan[];
  selectedId: Plan;
  disabled: boolean;
  onSelect: (id: Plan) => void;
}

function getSavingPct(plan: StorePlan, plans: StorePlan[]): number {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  if (plan.id !== 'yearly' || monthlyPlan === undefined) return 0;
  return calculateYearlySavingPct(monthlyPlan.priceMicros, plan.priceMicros);
}

export function PlanPicker({ plans, selectedId, disabled, onSelect }: PlanPickerProps): ReactNode {
  const t = useTexts(billingTexts);
  const styles = useStyles();
  return (
    <Stack role="radiogroup" aria-label={t('plans')} gap="sm">
      {plans.map((plan) => {
        const isSelected = plan.id === selectedId;
        const savingPct = getSavingPct(plan, plans);
        return (
          <Checkable
            key={plan.id}
            role="radio"
            isChecked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(plan.id)}
            style={({ pressed }) => [styles.plan, isSelected && styles.selected, pressed && styles.pressed]}
          >
            <Icon
              source={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'accent' : 'border'}
              size={24}
            />
            <Stack gap="none" grow>
              <Row gap="sm" wrap>
                <Text variant="heading">{t(plan.id)}</Text>
                {savingPct > 0 && <Badge tone="success" label={t('saving', { percent: savingPct })} />}
              </Row>
              {plan.hasTrial && (
                <Text variant="caption" color="textMuted">
                  {t('trialOffer')}
                </Text>
              )}
            </Stack>
            <Stack gap="none" align="flex-end">
              <Text variant="title">{isolateText(plan.displayPrice)}</Text>
              <Text variant="caption" color="textMuted">
                {t(`${plan.id}Period`)}
              </Text>
            </Stack>
          </Checkable>
        );
      })}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
}));
