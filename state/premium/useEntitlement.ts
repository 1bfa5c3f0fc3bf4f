import type { Entitlement } from '@/core/api/generated';
import { ENTITLEMENT } from '@/core/premium/entitlement';
import { useStoredValue } from '@/state/useStoredValue';

export function useEntitlement(): Entitlement {
  return useStoredValue(ENTITLEMENT)[0];
}
