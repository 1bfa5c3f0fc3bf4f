"""What a device wants to be alerted to."""

from datetime import datetime
from typing import Annotated, Literal, get_args
from zoneinfo import ZoneInfo

from pydantic import Field

from rainsweep.api.schemas import ApiModel
from rainsweep.layers.storms.classification import Basin
from rainsweep.radar.intensity import RainIntensity

RainLeadMinutes = Literal[15, 30, 60]
MinuteOfDay = Annotated[int, Field(ge=0, lt=1440, description="Minutes after midnight in the device's time zone.")]

MINUTES_PER_DAY = 1440


class AlertPrefs(ApiModel):
    enabled: bool
    severe: bool
    watches: bool
    rain: bool
    rain_lead_min: RainLeadMinutes
    rain_min_intensity: RainIntensity
    tropical_formed: bool
    tropical_upgraded: bool
    tropical_downgraded: bool
    tropical_basins: list[Basin] = Field(max_length=len(get_args(Basin)))
    quake: bool
    quake_min_mag: float = Field(ge=0, le=9)
    # The upper bound is half of the Earth's circumference.
    quake_radius_km: float = Field(ge=1, le=20_016)
    quiet_hours: bool
    quiet_start_min: MinuteOfDay
    quiet_end_min: MinuteOfDay


DEFAULT_ALERT_PREFS = AlertPrefs(
    enabled=True,
    severe=True,
    watches=False,
    rain=True,
    rain_lead_min=30,
    rain_min_intensity="light",
    tropical_formed=False,
    tropical_upgraded=False,
    tropical_downgraded=False,
    tropical_basins=list(get_args(Basin)),
    quake=True,
    quake_min_mag=5,
    quake_radius_km=250,
    quiet_hours=False,
    quiet_start_min=22 * 60,
    quiet_end_min=7 * 60,
)


def is_within_quiet_hours(time: datetime, time_zone: str, start_minute: int, end_minute: int) -> bool:
    """The period includes `start_minute`, excludes `end_minute`, and can span midnight."""
    local_time = time.astimezone(ZoneInfo(time_zone))
    minutes_since_start = (local_time.hour * 60 + local_time.minute - start_minute) % MINUTES_PER_DAY
    return minutes_since_start < (end_minute - start_minute) % MINUTES_PER_DAY
