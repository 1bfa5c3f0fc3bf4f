export interface Billing {
  isPremium(): Promise<boolean>;
}
