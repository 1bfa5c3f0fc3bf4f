import { ENTITLEMENT } from '@/core/premium/entitlement';
import type { FakeCoreServices } from '@/dev/fakes/coreServices';

export const PREMIUM_ENTITLEMENT = { ...ENTITLEMENT.defaultValue, premium: true, grantedAt: '2026-07-28T11:00:00Z' };

/** The server knows no purchase, and accepts any. */
export function acceptPurchases<Services extends FakeCoreServices>(services: Services) {
  services.http.setHandler('GET /entitlement', () => ({ data: ENTITLEMENT.defaultValue }));
  services.http.setHandler('PUT /entitlement', () => ({ data: PREMIUM_ENTITLEMENT }));
  return services;
}

/** Stores Premium on the phone, as an earlier launch would have. */
export async function grantPremium<Services extends FakeCoreServices>(services: Services, { removesAds = false } = {}) {
  await services.store.hydrate();
  await services.store.setValue(ENTITLEMENT, { ...PREMIUM_ENTITLEMENT, removesAds });
  return services;
}
