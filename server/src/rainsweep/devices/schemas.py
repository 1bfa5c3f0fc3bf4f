from functools import cache
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, Field

from rainsweep.api.schemas import ApiModel, Coordinates
from rainsweep.units import PrecipitationUnit, SpeedUnit, TemperatureUnit

Platform = Literal["ios", "android"]

MAX_FIX_AGE_SECONDS = 365 * 86_400

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("must be an IANA time zone name such as America/Chicago")
    return name


class DeviceRegistration(ApiModel):
    platform: Platform


class DeviceCredentials(ApiModel):
    device_id: UUID
    token: str


class LocationFix(Coordinates):
    age_seconds: float = Field(
        default=0,
        ge=0,
        le=MAX_FIX_AGE_SECONDS,
        description="Time since the fix. An age, unlike a timestamp, is correct even if the phone's clock is not.",
    )


class DeviceLocale(ApiModel):
    """Determines the clock times, speeds and distances in alert text. No alert reads the other two units."""

    time_zone: Annotated[str, AfterValidator(validate_time_zone)]
    temperature_unit: TemperatureUnit
    speed_unit: SpeedUnit
    precipitation_unit: PrecipitationUnit
    uses_24_hour_clock: bool


class Device(ApiModel):
    id: UUID
    platform: Platform
    push_token: str | None
    created_at: AwareDatetime
    last_lat: float | None
    last_lon: float | None
    last_fix_at: AwareDatetime | None
    use_saved_place_id: UUID | None
