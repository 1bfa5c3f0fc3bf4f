from pydantic import AwareDatetime, Field

from rainsweep.api.schemas import ApiModel

# A signed store transaction, which includes its certificate chain, is several kilobytes long.
MAX_PURCHASE_REF_LENGTH = 16_384


class PurchaseClaim(ApiModel):
    purchase_ref: str = Field(max_length=MAX_PURCHASE_REF_LENGTH, pattern=r"^[!-~]+$")
    is_restore: bool = False


class Entitlement(ApiModel):
    premium: bool = False
    removes_ads: bool = False
    granted_at: AwareDatetime | None = None
    restored_at: AwareDatetime | None = None
