from typing import Literal

from pydantic import AwareDatetime, Field

from rainsweep.api.schemas import ApiModel, Coordinates
from rainsweep.radar.intensity import PrecipitationType, RainIntensity

LonLat = tuple[float, float]
CornerCoordinates = tuple[LonLat, LonLat, LonLat, LonLat]


class RainSummary(ApiModel):
    """The first run of minutes with a probability of at least 0.6, and its wording."""

    status: Literal["dry", "possible", "starting", "raining"]
    precipitation_type: PrecipitationType
    intensity: RainIntensity | None = Field(default=None, description="The band of the run's peak.")
    peak_mm_per_hr: float | None = None
    starts_in_min: int | None = Field(default=None, description="Set when the status is `starting`.")
    ends_in_min: int | None = Field(default=None, description="Set when it is raining and the end is in sight.")
    duration_min: int | None = None
    reaches_minute_60: bool = False
    label: str = Field(examples=["Rain in 25 min"])
    headline: str = Field(examples=["Moderate rain in 25 min"])
    detail: str = Field(examples=["Lasting 16 min"])


class ForecastMinute(ApiModel):
    """Both values are null when the minute's weather comes from outside radar coverage."""

    time: AwareDatetime
    mm_per_hr: float | None
    probability: float | None = Field(description="Of at least 0.5 mm/h, from 0 to 1.")


class MinuteForecast(Coordinates):
    issued_at: AwareDatetime
    updated_at: AwareDatetime = Field(description="The time of the newest radar frame.")
    minutes: list[ForecastMinute] = Field(description="Minutes 1 to 60 after `issuedAt`.")
    summary: RainSummary


class FutureRadarFrame(ApiModel):
    time: AwareDatetime
    path: str = Field(description="A PNG in Web Mercator, relative to the API's base URL.")
    coordinates: CornerCoordinates = Field(
        description="[lon, lat] of the corners, clockwise from the top left. Longitudes can exceed ±180."
    )


class FutureRadar(ApiModel):
    updated_at: AwareDatetime = Field(description="The time of the radar frame that `frames` continue.")
    frames: list[FutureRadarFrame]
