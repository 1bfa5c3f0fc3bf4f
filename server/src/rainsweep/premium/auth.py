"""The gate of every premium endpoint."""

from rainsweep.api.dependencies import CurrentRuntime
from rainsweep.api.errors import ForbiddenError
from rainsweep.api.tokens import BearerToken
from rainsweep.devices.auth import authenticate_device
from rainsweep.devices.models import DeviceRow
from rainsweep.premium.models import EntitlementRow


async def get_premium_device(token: BearerToken, runtime: CurrentRuntime) -> DeviceRow:
    # The request's session would hold a pooled connection while the route waits for a radar volume.
    async with runtime.create_session() as session:
        device = await authenticate_device(session, runtime.settings, token)
        entitlement = await session.get(EntitlementRow, device.id)
    if entitlement is None or not entitlement.premium:
        raise ForbiddenError("premium_required", "This endpoint requires a premium entitlement.")
    return device
