import { syncEntitlement } from '@/core/premium/entitlement';
import { useServices } from '@/state/services';
import { useDeviceUpload } from '@/state/useDeviceSync';

/** Checks the entitlement on launch, on return to the foreground and after a new registration. */
export function useEntitlementSync(): void {
  const services = useServices();
  useDeviceUpload('entitlement', true, () => syncEntitlement(services));
}
