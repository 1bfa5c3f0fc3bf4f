from datetime import timedelta

from fastapi import APIRouter, Request
from limits import RateLimitItemPerHour
from sqlalchemy import update

from rainsweep.alerts.rain.relocation import withdraw_rain_alert_on_move
from rainsweep.api.dependencies import CurrentRuntime, RequestSession
from rainsweep.api.rate_limit import enforce_rate_limit, get_client_address
from rainsweep.api.tokens import create_token
from rainsweep.devices.auth import CurrentDevice
from rainsweep.devices.models import DeviceRow
from rainsweep.devices.schemas import Device, DeviceCredentials, DeviceLocale, DeviceRegistration, LocationFix

router = APIRouter(prefix="/devices", tags=["devices"])


@router.post("", status_code=201)
async def register_device(
    registration: DeviceRegistration, request: Request, session: RequestSession, runtime: CurrentRuntime
) -> DeviceCredentials:
    """Create an anonymous device. Its token is valid until the device is deleted."""
    limit = RateLimitItemPerHour(runtime.settings.registrations_per_hour)
    enforce_rate_limit(runtime, limit, "registration", get_client_address(request))
    now = runtime.get_time()
    device = DeviceRow(platform=registration.platform, created_at=now, last_active_on=now.date())
    session.add(device)
    await session.flush()
    return DeviceCredentials(device_id=device.id, token=create_token(runtime.settings, "device", str(device.id)))


@router.get("/me")
async def get_device(device: CurrentDevice) -> Device:
    return Device.model_validate(device)


@router.put("/me/location", status_code=204)
async def update_device_location(
    fix: LocationFix, device: CurrentDevice, session: RequestSession, runtime: CurrentRuntime
) -> None:
    """Replace the stored fix, unless the stored one is newer."""
    now = runtime.get_time()
    fix_at = now - timedelta(seconds=fix.age_seconds)
    if device.last_fix_at is None or fix_at >= device.last_fix_at:
        async with withdraw_rain_alert_on_move(session, device.id, now):
            device.last_lat, device.last_lon, device.last_fix_at = fix.lat, fix.lon, fix_at


@router.put("/me/locale", status_code=204)
async def update_device_locale(locale: DeviceLocale, device: CurrentDevice, session: RequestSession) -> None:
    await session.execute(update(DeviceRow).where(DeviceRow.id == device.id).values(dict(locale)))


@router.delete("/me", status_code=204)
async def delete_device(device: CurrentDevice, session: RequestSession) -> None:
    """Delete the device and, by cascade, every row that belongs to it."""
    await session.delete(device)
