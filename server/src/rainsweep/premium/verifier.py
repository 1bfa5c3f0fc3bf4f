"""The check of a purchase reference with the app store that issued it."""

from dataclasses import dataclass
from typing import Protocol

from rainsweep.devices.schemas import Platform


class StoreUnavailableError(Exception):
    """The store gave no answer, so the purchase is neither confirmed nor rejected."""


@dataclass(frozen=True)
class VerifiedPurchase:
    removes_ads: bool


class PurchaseVerifier(Protocol):
    async def verify_purchase(self, platform: Platform, purchase_ref: str) -> VerifiedPurchase | None:
        """Return None if the store does not know `purchase_ref` or has refunded it. Raises StoreUnavailableError."""


class UnconfiguredPurchaseVerifier:
    """The production verifier while no store is connected. It can confirm nothing, so it grants nothing."""

    async def verify_purchase(self, platform: Platform, purchase_ref: str) -> VerifiedPurchase | None:
        raise StoreUnavailableError(f"no store is configured for platform {platform}")
