import { useMutation, useQuery } from '@tanstack/react-query';

import type { PremiumOffer } from '@/core/premium/billing';
import { buyPremium, restorePremium, type PurchaseOutcome } from '@/core/premium/entitlement';
import { useServices } from '@/state/services';

const STORE_ACTIONS = { buy: buyPremium, restore: restorePremium };

type StoreAction = keyof typeof STORE_ACTIONS;

export interface Purchase {
  offer: PremiumOffer | undefined;
  isOfferUnavailable: boolean;
  reloadOffer(): void;
  /** The action that is running, or else the one that `outcome` is from. */
  action: StoreAction | undefined;
  isBusy: boolean;
  outcome: PurchaseOutcome | undefined;
  startAction(action: StoreAction): void;
}

export function usePurchase(): Purchase {
  const services = useServices();
  const offerQuery = useQuery({ queryKey: ['premiumOffer'], queryFn: () => services.billing.getOffer() });
  const mutation = useMutation({ mutationFn: (action: StoreAction) => STORE_ACTIONS[action](services) });

  return {
    offer: offerQuery.data,
    isOfferUnavailable: offerQuery.isError,
    reloadOffer: () => {
      mutation.reset();
      void offerQuery.refetch();
    },
    action: mutation.variables,
    isBusy: mutation.isPending,
    outcome: mutation.data,
    startAction: mutation.mutate,
  };
}
