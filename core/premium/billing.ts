export class StoreUnavailableError extends Error {}

export interface PremiumOffer {
  /** Formatted by the store, in the account's currency. */
  priceText: string;
  removesAds: boolean;
}

/** A pending purchase awaits a payment or a parent's approval, and can complete days later. */
export type PurchaseResult = { status: 'purchased'; purchaseRef: string } | { status: 'pending' | 'cancelled' };

/** The app store. Each method rejects with StoreUnavailableError when the store cannot be reached. */
export interface Billing {
  getOffer(): Promise<PremiumOffer>;
  buy(): Promise<PurchaseResult>;
  /** The reference of the store account's purchase, or null if it has none. */
  restore(): Promise<string | null>;
  isPremium(): Promise<boolean>;
}
