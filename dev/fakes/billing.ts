import { StoreUnavailableError, type Billing, type PremiumOffer, type PurchaseResult } from '@/core/premium/billing';

/** A store account. The development server's verifier accepts its purchase references. */
export class FakeBilling implements Billing {
  isAvailable = true;
  hasPurchase = false;
  removesAds = false;
  nextResult: PurchaseResult['status'] | 'failed' = 'purchased';

  async getOffer(): Promise<PremiumOffer> {
    this.checkAvailability();
    return { priceText: '$9.99', removesAds: this.removesAds };
  }

  async buy(): Promise<PurchaseResult> {
    this.checkAvailability();
    if (this.nextResult === 'failed') throw new Error('The payment was declined');
    if (this.nextResult !== 'purchased') return { status: this.nextResult };
    this.hasPurchase = true;
    return { status: 'purchased', purchaseRef: this.getPurchaseRef() };
  }

  async restore(): Promise<string | null> {
    return (await this.isPremium()) ? this.getPurchaseRef() : null;
  }

  async isPremium(): Promise<boolean> {
    this.checkAvailability();
    return this.hasPurchase;
  }

  private getPurchaseRef(): string {
    return this.removesAds ? 'fake-purchase-ad-free' : 'fake-purchase';
  }

  private checkAvailability(): void {
    if (!this.isAvailable) throw new StoreUnavailableError('isAvailable is false');
  }
}
