"""Parses CurrentStorms.json, the National Hurricane Center's list of active storms."""

import re
from typing import Any

from pydantic import AwareDatetime, BaseModel, ValidationError

from rainsweep.api.schemas import ApiModel
from rainsweep.geometry import wrap_longitude
from rainsweep.layers.parsing import ParsedFeed, extract_content, parse_records
from rainsweep.layers.storms.classification import Classification
from rainsweep.layers.storms.schemas import MAX_PRESSURE_MB, MIN_PRESSURE_MB, Storm, StormMovement
from rainsweep.layers.storms.track import attach_track
from rainsweep.units import KM_PER_MILE, KM_PER_NAUTICAL_MILE

CLASSIFICATION_BY_CODE: dict[str | None, Classification] = {
    "TD": "tropical",
    "TS": "tropical",
    "HU": "tropical",
    "TY": "tropical",
    "STD": "subtropical",
    "STS": "subtropical",
    "PC": "potential",
    "PTC": "post_tropical",
}
NAME_PATTERN = re.compile(r"\w[\w' -]{0,29}")


class StormList(ApiModel):
    active_storms: list[Any]


class ListEntry(ApiModel):
    id: str
    bin_number: str | None = None
    name: str | None = None
    classification: str | None = None
    intensity: int
    pressure: int | str | None = None
    latitude_numeric: float
    longitude_numeric: float
    movement_dir: int | None = None
    # In mph, although `intensity` is in knots.
    movement_speed: float | None = None
    last_update: AwareDatetime
    # Validated separately, so that a malformed link does not reject the storm.
    track_cone: Any = None
    forecast_track: Any = None


class ProductLink(ApiModel):
    kmz_file: str
    issuance: AwareDatetime


class NhcListing(BaseModel):
    """A storm and the locations of its other products."""

    storm: Storm
    cone_link: ProductLink | None
    forecast_link: ProductLink | None
    # The RSS feed that has the storm's advisories: at, ep or cp. Unlike the id, it follows the storm to a new basin.
    rss_basin: str | None


def parse_nhc_listings(body: bytes) -> ParsedFeed[NhcListing]:
    return parse_records(StormList.model_validate_json(extract_content(body)).active_storms, _parse_listing)


def parse_nhc_storms(body: bytes) -> ParsedFeed[Storm]:
    feed = parse_nhc_listings(body)
    return ParsedFeed([listing.storm for listing in feed.records], feed.skipped_count)


def _parse_listing(item: object) -> NhcListing:
    entry = ListEntry.model_validate(item)
    bin_prefix = (entry.bin_number or "")[:2].lower()
    return NhcListing(
        storm=attach_track(_build_storm(entry), []),
        cone_link=_parse_link(entry.track_cone),
        forecast_link=_parse_link(entry.forecast_track),
        rss_basin=bin_prefix if bin_prefix in ("at", "ep", "cp") else None,
    )


def _build_storm(entry: ListEntry) -> Storm:
    return Storm(
        id=entry.id.lower(),
        # The list occasionally has a fragment of the advisory in place of the name.
        name=entry.name if entry.name and NAME_PATTERN.fullmatch(entry.name) else entry.id[:4].upper(),
        basin=entry.id[:2].upper(),
        agency="NHC",
        classification=CLASSIFICATION_BY_CODE.get(entry.classification, "unknown"),
        lat=entry.latitude_numeric,
        lon=wrap_longitude(entry.longitude_numeric),
        wind_kt=entry.intensity,
        pressure_mb=_parse_pressure(str(entry.pressure)),
        movement=_build_movement(entry),
        updated_at=entry.last_update,
    )


def _parse_pressure(text: str) -> int | None:
    return int(text) if text.isdecimal() and MIN_PRESSURE_MB <= int(text) <= MAX_PRESSURE_MB else None


def _build_movement(entry: ListEntry) -> StormMovement | None:
    if entry.movement_dir is None or entry.movement_speed is None:
        return None
    speed_kt = round(entry.movement_speed * KM_PER_MILE / KM_PER_NAUTICAL_MILE)
    try:
        return StormMovement(direction_degrees=entry.movement_dir, speed_kt=speed_kt)
    except ValidationError:
        return None


def _parse_link(item: object) -> ProductLink | None:
    try:
        return ProductLink.model_validate(item)
    except ValidationError:
        return None
