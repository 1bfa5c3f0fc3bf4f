from typing import Literal

from pydantic import AwareDatetime, Field

from rainsweep.api.schemas import ApiModel, Coordinates
from rainsweep.geometry import MultiLineString


class Aircraft(Coordinates):
    ident: str = Field(description="The callsign that the aircraft transmits.")
    # The pattern also keeps upstream text from altering the trace URL.
    icao_address: str = Field(pattern=r"^~?[0-9a-f]{6}$")
    registration: str | None
    aircraft_type: str | None = Field(description="The ICAO type designator, such as B738.")
    is_on_ground: bool
    alt_ft: float | None = Field(description="Barometric altitude. 0 on the ground.")
    speed_kt: float | None = Field(description="Ground speed.")
    track_deg: float | None = Field(description="Degrees true.")
    vertical_rate_fpm: float | None
    updated_at: AwareDatetime = Field(description="When the position was received.")


class FlightPlan(ApiModel):
    route_status: Literal["filed", "not_filed", "unavailable"]
    route: MultiLineString | None = Field(default=None, description="The filed IFR route, cut at the antimeridian.")
    route_text: str | None = None
    origin: str | None = None
    destination: str | None = None


class Flight(FlightPlan, Aircraft):
    airline: str | None
    path: MultiLineString | None = Field(description="Positions received since take-off, split at coverage gaps.")
