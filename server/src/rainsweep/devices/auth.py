from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.api.dependencies import CurrentRuntime, RequestSession
from rainsweep.api.errors import UnauthorizedError
from rainsweep.api.tokens import CHALLENGE_HEADERS, BearerToken, verify_token
from rainsweep.devices.models import DeviceRow
from rainsweep.settings import Settings


async def authenticate_device(
    session: AsyncSession, settings: Settings, token: str, *, should_lock: bool = False
) -> DeviceRow:
    """`should_lock` serializes the device's writes and its deletion, without blocking inserts that reference it."""
    device_id = UUID(verify_token(settings, "device", token))
    device = await session.get(DeviceRow, device_id, with_for_update={"key_share": True} if should_lock else None)
    if device is None:
        raise UnauthorizedError("unknown_device", "The device of this token does not exist.", CHALLENGE_HEADERS)
    return device


async def get_current_device(
    token: BearerToken, session: RequestSession, runtime: CurrentRuntime, request: Request
) -> DeviceRow:
    is_write = request.method != "GET"
    device = await authenticate_device(session, runtime.settings, token, should_lock=is_write)
    # The app writes on every launch and background wake, so reads need not lock the row to record activity.
    if is_write:
        device.last_active_on = runtime.get_time().date()
    return device


CurrentDevice = Annotated[DeviceRow, Depends(get_current_device)]
