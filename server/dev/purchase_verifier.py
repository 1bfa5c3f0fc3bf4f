"""A store whose answer depends on the start of the purchase reference."""

from rainsweep.devices.schemas import Platform
from rainsweep.premium.verifier import StoreUnavailableError, VerifiedPurchase

VALID_PREFIX = "fake-purchase"
AD_FREE_PREFIX = "fake-purchase-ad-free"
UNAVAILABLE_PREFIX = "fake-store-unavailable"


class FakePurchaseVerifier:
    async def verify_purchase(self, platform: Platform, purchase_ref: str) -> VerifiedPurchase | None:
        if purchase_ref.startswith(UNAVAILABLE_PREFIX):
            raise StoreUnavailableError(f"purchase_ref starts with {UNAVAILABLE_PREFIX}")
        if not purchase_ref.startswith(VALID_PREFIX):
            return None
        return VerifiedPurchase(removes_ads=purchase_ref.startswith(AD_FREE_PREFIX))
