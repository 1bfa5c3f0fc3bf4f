from contextlib import suppress

from fastapi import APIRouter
from limits import RateLimitItemPerHour

from rainsweep.api.dependencies import CurrentRuntime, RequestSession
from rainsweep.api.errors import InvalidRequestError, UnavailableError
from rainsweep.api.rate_limit import enforce_rate_limit
from rainsweep.devices.auth import CurrentDevice
from rainsweep.premium.models import EntitlementRow
from rainsweep.premium.schemas import Entitlement, PurchaseClaim
from rainsweep.premium.verifier import StoreUnavailableError

CLAIM_LIMIT = RateLimitItemPerHour(30)

router = APIRouter(prefix="/entitlement", tags=["premium"])


@router.get("")
async def get_entitlement(device: CurrentDevice, session: RequestSession, runtime: CurrentRuntime) -> Entitlement:
    """Check the stored purchase with the store, so that a refund ends it. It holds while the store is unreachable."""
    entitlement = await session.get(EntitlementRow, device.id)
    if entitlement is None:
        return Entitlement()
    with suppress(StoreUnavailableError):
        purchase = await runtime.services.purchase_verifier.verify_purchase(device.platform, entitlement.purchase_ref)
        entitlement.premium = purchase is not None
        entitlement.removes_ads = purchase is not None and purchase.removes_ads
    return Entitlement.model_validate(entitlement)


@router.put("")
async def claim_purchase(
    claim: PurchaseClaim, device: CurrentDevice, session: RequestSession, runtime: CurrentRuntime
) -> Entitlement:
    """Grant Premium for a purchase that the store confirms. A refused claim leaves the entitlement unchanged."""
    enforce_rate_limit(runtime, CLAIM_LIMIT, "purchase_claim", str(device.id))
    try:
        purchase = await runtime.services.purchase_verifier.verify_purchase(device.platform, claim.purchase_ref)
    except StoreUnavailableError as error:
        raise UnavailableError("store_unavailable", "The store cannot verify purchases now.") from error
    if purchase is None:
        raise InvalidRequestError("purchase_rejected", "The store does not confirm purchaseRef.")

    entitlement = await session.get(EntitlementRow, device.id)
    if entitlement is None:
        entitlement = EntitlementRow(device_id=device.id, granted_at=runtime.get_time())
        session.add(entitlement)
    entitlement.premium = True
    entitlement.purchase_ref = claim.purchase_ref
    entitlement.removes_ads = purchase.removes_ads
    if claim.is_restore:
        entitlement.restored_at = runtime.get_time()
    return Entitlement.model_validate(entitlement)
