import type { Billing } from '@/core/premium/billing';

export const storeBilling: Billing = {
  isPremium: () => Promise.reject(new Error('No store is configured')),
};
