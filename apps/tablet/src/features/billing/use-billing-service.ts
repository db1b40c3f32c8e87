import { isOwnerRole } from '@pergola/domain/accounts';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useServices } from '../../services';
import type { BillingService } from '../../services/billing';
import { useSession } from '../session';
import { useIsOnline } from '../sync';

/** Null unless the member is the owner and the platform has a store. */
export function useBillingService(): BillingService | null {
  const { createBillingService } = useServices();
  const { api, scope, role } = useSession();
  const isOwner = isOwnerRole(role);
  return useMemo(
    () => (isOwner && createBillingService ? createBillingService(api, scope.companyId) : null),
    [isOwner, createBillingService, api, scope],
  );
}

/** Sends unfinished purchases after sign-in, on reconnection and when the store reports one. */
export function useUnfinishedPurchases(): void {
  const billing = useBillingService();
  const isOnline = useIsOnline();
  const { refreshAccount } = useSession();
  // A failure is not shown: the purchase stays unfinished, so the next attempt or Restore sends it again.
  const { mutate: resendPurchases } = useMutation({
    async mutationFn(service: BillingService) {
      if ((await service.resendUnfinishedPurchases()) > 0) await refreshAccount();
    },
  });

  useEffect(() => {
    if (billing === null || !isOnline) return undefined;
    resendPurchases(billing);
    return billing.watchPurchases(() => resendPurchases(billing));
  }, [billing, isOnline, resendPurchases]);
}
