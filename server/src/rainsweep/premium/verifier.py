from typing import Protocol


class PurchaseVerifier(Protocol):
    pass


class UnconfiguredPurchaseVerifier:
    pass
