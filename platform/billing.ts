import { StoreUnavailableError, type Billing } from '@/core/premium/billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new StoreUnavailableError('No store is configured'));
}

/** No store is connected, so nothing can be bought. docs/premium.md says how to connect one. */
export const storeBilling: Billing = {
  getOffer: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  isPremium: rejectAsUnavailable,
};
