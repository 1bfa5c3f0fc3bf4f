"""Parses readsb's aircraft list: a v2 API response or a receiver's own `aircraft.json`."""

from datetime import timedelta
from typing import Any, Literal

from pydantic import AliasChoices, AwareDatetime, BaseModel, ConfigDict, Field

from rainsweep.layers.flights.schemas import Aircraft
from rainsweep.layers.parsing import ParsedFeed, extract_content, parse_records

# The `dbFlags` bits of the FAA's privacy programmes: Privacy ICAO Address and Limiting Aircraft Data Displayed.
PRIVACY_FLAGS = 4 | 8


class AircraftList(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    # Epoch milliseconds in the API and seconds in `aircraft.json`. Pydantic tells them apart by magnitude.
    now: AwareDatetime
    aircraft: list[Any] = Field(validation_alias=AliasChoices("ac", "aircraft"))


class PositionReport(BaseModel):
    lat: float | None = None
    lon: float | None = None
    seen_pos: float = 0


class AircraftReport(PositionReport):
    """readsb omits the keys whose values are unknown."""

    hex: str
    flight: str = ""
    registration: str | None = Field(default=None, alias="r")
    aircraft_type: str | None = Field(default=None, alias="t")
    database_flags: int = Field(default=0, alias="dbFlags")
    # Replaces the position once that is 60 s old.
    last_position: PositionReport | None = Field(default=None, alias="lastPosition")
    alt_baro: float | Literal["ground"] | None = None
    gs: float | None = None
    track: float | None = None
    true_heading: float | None = None
    baro_rate: float | None = None


def parse_aircraft(body: bytes) -> ParsedFeed[Aircraft]:
    """Aircraft without a callsign or position, and those whose owners asked for privacy, are left out."""
    aircraft_list = AircraftList.model_validate_json(extract_content(body))
    return parse_records(
        aircraft_list.aircraft, lambda item: _convert_report(AircraftReport.model_validate(item), aircraft_list.now)
    )


def _convert_report(report: AircraftReport, now: AwareDatetime) -> Aircraft | None:
    position = report.last_position if report.lat is None and report.last_position else report
    ident = report.flight.strip()
    if report.database_flags & PRIVACY_FLAGS or not ident or position.lat is None or position.lon is None:
        return None
    return Aircraft(
        ident=ident,
        icao_address=report.hex.lower(),
        registration=report.registration,
        aircraft_type=report.aircraft_type,
        lat=position.lat,
        lon=position.lon,
        is_on_ground=report.alt_baro == "ground",
        alt_ft=0 if report.alt_baro == "ground" else report.alt_baro,
        speed_kt=report.gs,
        # On the ground an aircraft transmits its heading instead of a track.
        track_deg=report.true_heading if report.track is None else report.track,
        vertical_rate_fpm=report.baro_rate,
        updated_at=now - timedelta(seconds=position.seen_pos),
    )
