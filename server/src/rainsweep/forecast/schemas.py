import datetime
from typing import Literal

from pydantic import AwareDatetime, Field

from rainsweep.api.schemas import ApiModel, Coordinates

Condition = Literal[
    "clear",
    "partly_cloudy",
    "mostly_cloudy",
    "cloudy",
    "light_rain",
    "rain",
    "heavy_rain",
    "thunderstorm",
    "freezing_rain",
    "snow",
]


class CurrentConditions(ApiModel):
    time: AwareDatetime
    condition: Condition = Field(description="Radar decides whether it is raining, where it has recent coverage.")
    is_daytime: bool
    temperature_c: float
    feels_like_c: float
    humidity_pct: int
    wind_speed_kmh: float
    wind_direction_deg: int = Field(description="The direction that the wind comes from, clockwise from north.")


class HourlyForecast(ApiModel):
    time: AwareDatetime = Field(description="The start of the hour, with the location's UTC offset.")
    condition: Condition
    is_daytime: bool
    temperature_c: float
    precipitation_chance_pct: int
    precipitation_mm: float


class DailyForecast(ApiModel):
    """Today's high and low cover the whole day; its condition and precipitation cover the hours that remain."""

    date: datetime.date
    ends_at: AwareDatetime = Field(description="The following local midnight.")
    condition: Condition
    high_c: float
    low_c: float
    precipitation_chance_pct: int
    precipitation_mm: float


class Forecast(Coordinates):
    updated_at: AwareDatetime = Field(description="When the model cycle was ingested.")
    time_zone: str
    current: CurrentConditions
    hours: list[HourlyForecast] = Field(description="48 hours, starting with the current one.")
    days: list[DailyForecast] = Field(description="10 local days, starting with today.")
