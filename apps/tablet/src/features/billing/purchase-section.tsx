import type { Plan } from '@pergola/domain/accounts';
import { ProblemError } from '@pergola/domain/problems';
import { isolateText } from '@pergola/locale';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import type { BillingService, PurchaseOutcome, RestoreOutcome, StorePlan } from '../../services/billing';
import { Button, ErrorNotice, Notice, QueryView, Row, Stack, Text, useTexts } from '../../ui';
import { RequestButton } from '../requests/request-button';
import { useSession } from '../session';
import { useIsOnline } from '../sync';
import { billingTexts } from './billing-texts';
import { openStoreSubscriptions } from './open-store-subscriptions';
import { PlanPicker } from './plan-picker';
import { useBillingOptions } from './use-billing-options';

interface PlanFormProps {
  plans: StorePlan[];
  storeName: string;
  disabled: boolean;
  isBuying: boolean;
  onBuy: (planId: Plan) => void;
}

function PlanForm({ plans, storeName, disabled, isBuying, onBuy }: PlanFormProps): ReactNode {
  const t = useTexts(billingTexts);
  const [selectedId, setSelectedId] = useState<Plan>();
  const plan = plans.find(({ id }) => id === selectedId) ?? plans[0];
  if (plan === undefined) return null;
  const termValues = { price: isolateText(plan.displayPrice), period: t(`${plan.id}Period`), storeName };
  return (
    <Stack>
      <PlanPicker plans={plans} selectedId={plan.id} disabled={isBuying} onSelect={setSelectedId} />
      <Button
        label={t(`${plan.id}Buy`)}
        variant="primary"
        disabled={disabled}
        isBusy={isBuying}
        onPress={() => onBuy(plan.id)}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t(plan.hasTrial ? 'trialTerms' : 'renewalTerms', termValues)}
      </Text>
    </Stack>
  );
}

function StoreOffer({ billing }: { billing: BillingService }): ReactNode {
  const t = useTexts(billingTexts);
  const isOnline = useIsOnline();
  const { entitlement, refreshAccount } = useSession();
  // Prices and trial eligibility belong to the store account, which can change at any time.
  const plans = useQuery({
    queryKey: ['billing', 'plans'],
    queryFn: billing.getPlans,
    gcTime: 0,
    meta: { persist: false },
  });
  const request = useMutation({
    mutationFn: (action: Plan | 'restore'): Promise<PurchaseOutcome | RestoreOutcome> =>
      action === 'restore' ? billing.restore() : billing.purchase(action),
    onSuccess: refreshAccount,
  });

  const storeName = t(billing.store);
  const isRestoring = request.isPending && request.variables === 'restore';
  const isBuying = request.isPending && !isRestoring;
  return (
    <Stack>
      <QueryView query={plans}>
        {(loadedPlans) => (
          <PlanForm
            plans={loadedPlans}
            storeName={storeName}
            disabled={!isOnline || isRestoring}
            isBuying={isBuying}
            onBuy={request.mutate}
          />
        )}
      </QueryView>
      <ErrorNotice error={request.error} />
      {request.data && <Notice message={t(request.data, { storeName })} />}
      <Row gap="sm" wrap>
        <RequestButton
          label={t('restore')}
          grow
          disabled={isBuying}
          isBusy={isRestoring}
          onPress={() => request.mutate('restore')}
        />
        {entitlement?.source === billing.store && (
          <Button
            label={t('manage', { storeName })}
            grow
            onPress={() => openStoreSubscriptions(billing.store)}
          />
        )}
      </Row>
    </Stack>
  );
}

/** Offers a purchase only once the server has said that it can verify one from this store. */
export function PurchaseSection({ billing }: { billing: BillingService }): ReactNode {
  return (
    <QueryView query={useBillingOptions()}>
      {({ stores }) =>
        stores.includes(billing.store) ? (
          <StoreOffer billing={billing} />
        ) : (
          <ErrorNotice error={new ProblemError('store-not-configured')} />
        )
      }
    </QueryView>
  );
}
