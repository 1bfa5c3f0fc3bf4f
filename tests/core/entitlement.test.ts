import { HAS_COMPLETED_ONBOARDING } from '@/core/preferences';
import { buyPremium, ENTITLEMENT, restorePremium, syncEntitlement } from '@/core/premium/entitlement';
import { FakeBilling } from '@/dev/fakes/billing';
import { createFakeCoreServices, type FakeCoreServices } from '@/dev/fakes/coreServices';
import { storeBilling } from '@/platform/billing';
import { acceptPurchases, PREMIUM_ENTITLEMENT } from '@/tests/support/premium';

let services: FakeCoreServices & { billing: FakeBilling };

const isPremium = () => services.store.getValue(ENTITLEMENT).premium;
const rejectClaims = () =>
  services.http.setHandler('PUT /entitlement', () => ({
    status: 422,
    data: { code: 'purchase_rejected', message: '' },
  }));

beforeEach(async () => {
  services = acceptPurchases({ ...createFakeCoreServices(), billing: new FakeBilling() });
  await services.store.hydrate();
  await services.store.setValue(HAS_COMPLETED_ONBOARDING, true);
});

describe('buyPremium', () => {
  it('unlocks once the server has confirmed the purchase', async () => {
    expect([await buyPremium(services), isPremium()]).toEqual(['unlocked', true]);
  });

  it.each(['pending', 'cancelled', 'failed'] as const)('unlocks nothing for a %s purchase', async (result) => {
    services.billing.nextResult = result;

    expect([await buyPremium(services), isPremium()]).toEqual([result, false]);
  });

  it('unlocks nothing when the server rejects the purchase', async () => {
    rejectClaims();

    expect([await buyPremium(services), isPremium()]).toEqual(['rejected', false]);
  });

  it('reports that the production store is unavailable', async () => {
    expect(await buyPremium({ ...services, billing: storeBilling })).toBe('storeUnavailable');
  });
});

describe('restorePremium', () => {
  it("claims the store account's purchase as a restore", async () => {
    services.billing.hasPurchase = true;

    await restorePremium(services);

    expect(services.http.listRequests('PUT /entitlement')[0]?.body).toEqual({
      purchaseRef: 'fake-purchase',
      isRestore: true,
    });
  });
});

describe('syncEntitlement', () => {
  it('keeps Premium while the server is unreachable', async () => {
    await buyPremium(services);
    services.http.setHandler('GET /entitlement', () => 'unreachable');

    await expect(syncEntitlement(services)).rejects.toThrow();
    expect(isPremium()).toBe(true);
  });

  it('keeps Premium when the server has lost the device and the store is unreachable', async () => {
    await buyPremium(services);
    services.billing.isAvailable = false;

    await expect(syncEntitlement(services)).rejects.toThrow();
    expect(isPremium()).toBe(true);
  });

  it('ends Premium after a refund', async () => {
    await buyPremium(services);
    services.billing.hasPurchase = false;

    await syncEntitlement(services);

    expect(isPremium()).toBe(false);
  });

  it("ends Premium after a refund that the phone's store has not seen yet", async () => {
    await buyPremium(services);
    rejectClaims();

    await syncEntitlement(services);

    expect(isPremium()).toBe(false);
  });

  it('claims a purchase that was paid while the server was unreachable', async () => {
    services.http.setHandler('PUT /entitlement', () => 'unreachable');
    const outcome = await buyPremium(services);

    await syncEntitlement(acceptPurchases(services));

    expect([outcome, isPremium()]).toEqual(['unconfirmed', true]);
  });

  it('sends no purchase from a fresh install until the user restores it', async () => {
    services.billing.hasPurchase = true;

    await syncEntitlement(services);

    expect(services.http.listRequests('PUT /entitlement')).toEqual([]);
  });

  it('stores nothing when the data was deleted during the request', async () => {
    services.http.setHandler('GET /entitlement', () =>
      services.store.clear().then(() => ({ data: PREMIUM_ENTITLEMENT })),
    );

    await syncEntitlement(services);

    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  });
});
