import { z } from 'zod';

import { getErrorCode } from '@/core/api/errors';
import { claimPurchase, getEntitlement, type Entitlement } from '@/core/api/generated';
import { zEntitlement } from '@/core/api/generated/zod.gen';
import { HAS_COMPLETED_ONBOARDING } from '@/core/preferences';
import type { CoreServices } from '@/core/services';
import type { StoredValue } from '@/core/storage/valueStore';

import { StoreUnavailableError, type Billing } from './billing';

type PurchaseServices = Pick<CoreServices, 'apiClient' | 'store'> & { billing: Billing };

export type PurchaseOutcome =
  | 'unlocked'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'nothingToRestore'
  | 'storeUnavailable'
  /** The store has the purchase, but the server could not be asked. */
  | 'unconfirmed'
  | 'rejected';

/** The server's last answer, which holds offline. */
export const ENTITLEMENT: StoredValue<Entitlement> = {
  key: 'entitlement',
  version: 1,
  schema: zEntitlement,
  defaultValue: { premium: false, removesAds: false, grantedAt: null, restoredAt: null },
};

/** Set before the store is opened, so that a purchase is still claimed if the app is closed during payment. */
const HAS_STARTED_PURCHASE: StoredValue<boolean> = {
  key: 'hasStartedPurchase',
  version: 1,
  schema: z.boolean(),
  defaultValue: false,
};

export function buyPremium(services: PurchaseServices): Promise<PurchaseOutcome> {
  return runStoreAction(services, async () => {
    const result = await services.billing.buy();
    return result.status === 'purchased' ? submitPurchase(services, result.purchaseRef, false) : result.status;
  });
}

export function restorePremium(services: PurchaseServices): Promise<PurchaseOutcome> {
  return runStoreAction(services, async () => {
    const purchaseRef = await services.billing.restore();
    return purchaseRef === null ? 'nothingToRestore' : submitPurchase(services, purchaseRef, true);
  });
}

/** Rejects, and keeps the stored entitlement, if the server or the store is unreachable. */
export async function syncEntitlement(services: PurchaseServices): Promise<void> {
  const { apiClient, billing, store } = services;
  const { data: entitlement } = await getEntitlement({ client: apiClient });
  // The server lacks a purchase that completed late, or whose device it has lost.
  if (!entitlement.premium && store.getValue(HAS_STARTED_PURCHASE) && (await billing.isPremium())) {
    const outcome = await restorePremium(services);
    if (outcome === 'unlocked') return;
    if (outcome !== 'rejected') throw new Error(`Restoring the store's purchase ended with outcome ${outcome}`);
  }
  await storeEntitlement(services, entitlement);
}

async function runStoreAction(
  { store }: PurchaseServices,
  action: () => Promise<PurchaseOutcome>,
): Promise<PurchaseOutcome> {
  try {
    await store.setValue(HAS_STARTED_PURCHASE, true);
    return await action();
  } catch (error) {
    return error instanceof StoreUnavailableError ? 'storeUnavailable' : 'failed';
  }
}

async function submitPurchase(
  services: PurchaseServices,
  purchaseRef: string,
  isRestore: boolean,
): Promise<PurchaseOutcome> {
  try {
    const { data } = await claimPurchase({ client: services.apiClient, body: { purchaseRef, isRestore } });
    await storeEntitlement(services, data);
    return 'unlocked';
  } catch (error) {
    return getErrorCode(error) === 'purchase_rejected' ? 'rejected' : 'unconfirmed';
  }
}

async function storeEntitlement({ store }: PurchaseServices, entitlement: Entitlement): Promise<void> {
  // A response can arrive after "Delete my data" has cleared the storage.
  if (store.getValue(HAS_COMPLETED_ONBOARDING)) await store.setValue(ENTITLEMENT, entitlement);
}
