from typing import Literal, Self

from pydantic import AwareDatetime, Field, model_validator

from rainsweep.api.schemas import ApiModel, Coordinates, Latitude, Longitude
from rainsweep.geometry import MultiPolygon

MAX_BOUNDS_SPAN_DEGREES = 60

AdvisorySource = Literal["sigmets", "international_sigmets", "airmets"]
FlightCategory = Literal["VFR", "MVFR", "IFR", "LIFR"]


class AviationAdvisory(ApiModel):
    id: str
    type: Literal["AIRMET", "SIGMET"]
    series: str = Field(description="The issuer's designator, such as 25C or ZULU.")
    hazard: str = Field(description="The issuer's code, such as CONVECTIVE, TURB-LO or VA, or UNKNOWN.")
    qualifier: str | None = Field(default=None, description="Intensity, or the name of a volcano or cyclone.")
    region: str | None = Field(default=None, description="The flight information region of an international SIGMET.")
    polygon: MultiPolygon
    valid_from: AwareDatetime
    valid_to: AwareDatetime
    alt_low_ft: int | None = Field(description="0 is the surface; null is not stated.")
    alt_high_ft: int | None
    is_base_freezing_level: bool = Field(default=False, description="`altLowFt` is the lowest freezing level.")
    is_top_above: bool = Field(default=False, description="The hazard extends above `altHighFt`.")
    raw_text: str | None = Field(description="A SIGMET's bulletin. A graphical AIRMET has only its stated cause.")


class AviationAdvisories(ApiModel):
    updated_at: AwareDatetime = Field(description="The last download of the least recent source.")
    advisories: list[AviationAdvisory]
    unavailable_sources: list[AdvisorySource] = Field(description="Sources without a recent download.")


class Airport(Coordinates):
    """A station and its latest METAR."""

    id: str = Field(min_length=1)
    name: str | None
    observed_at: AwareDatetime
    flight_category: FlightCategory | None
    wind_from_deg: int | None = Field(description="Degrees true. Null when calm, variable or not reported.")
    wind_kt: int | None
    gust_kt: int | None
    visibility_mi: float | None
    is_visibility_above: bool
    ceiling_ft: int | None = Field(description="Above ground level.")
    temperature_c: float | None
    dewpoint_c: float | None
    altimeter_in_hg: float | None
    raw_text: str


class Airports(ApiModel):
    updated_at: AwareDatetime
    airports: list[Airport]


class AirportBounds(ApiModel):
    """`west` is greater than `east` when the bounds cross the antimeridian."""

    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude

    @property
    def width_degrees(self) -> float:
        return self.east - self.west + (360 if self.west > self.east else 0)

    @model_validator(mode="after")
    def check_span(self) -> Self:
        if self.width_degrees > MAX_BOUNDS_SPAN_DEGREES or not 0 <= self.north - self.south <= MAX_BOUNDS_SPAN_DEGREES:
            raise ValueError(f"bounds must span 0 to {MAX_BOUNDS_SPAN_DEGREES} degrees in each direction")
        return self

    def contains_point(self, point: Coordinates) -> bool:
        return self.south <= point.lat <= self.north and (point.lon - self.west) % 360 <= self.width_degrees
