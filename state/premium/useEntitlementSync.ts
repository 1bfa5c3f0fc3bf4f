import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { syncEntitlement } from '@/core/premium/entitlement';
import { MINUTE_MS } from '@/core/time';
import { useServices } from '@/state/services';

const SYNC_QUERY_KEY = ['entitlementSync'];

/**
 * Checks the entitlement on launch, on return to the foreground and after a new registration.
 * It stays out of the upload queue, where a slow store would delay the location fix that alerts need.
 */
export function useEntitlementSync(): void {
  const services = useServices();
  const { refetch } = useQuery({
    queryKey: SYNC_QUERY_KEY,
    queryFn: () => syncEntitlement(services).then(() => null),
    refetchInterval: ({ state }) => (state.error ? MINUTE_MS : false),
  });
  useEffect(() => services.session.subscribeToRegistration(() => void refetch()), [services, refetch]);
}

/** Checks the entitlement when a request fails with `premium_required`, as after a refund. No retry could succeed. */
export function useEntitlementRecheck(errorCode: string | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (errorCode === 'premium_required') void queryClient.invalidateQueries({ queryKey: SYNC_QUERY_KEY });
  }, [errorCode, queryClient]);
}
