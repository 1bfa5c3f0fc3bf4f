import { Redirect, usePathname } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { useEntitlement } from '@/state/premium/useEntitlement';

/** Sends a free user who reaches a premium screen, by a link or after a refund, to Upgrade. */
export function PremiumGate({ children }: PropsWithChildren): ReactNode {
  const next = usePathname();
  return useEntitlement().premium ? children : <Redirect href={{ pathname: '/upgrade', params: { next } }} />;
}
