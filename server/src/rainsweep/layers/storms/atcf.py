"""Parses ATCF best tracks ("b-decks"), and the ATCF notation for times and coordinates."""

import re
from datetime import UTC, datetime, timedelta

from rainsweep.geometry import wrap_longitude
from rainsweep.layers.parsing import ParsedFeed, extract_content, parse_records
from rainsweep.layers.storms.schemas import TrackPoint
from rainsweep.layers.storms.track import deduplicate_track

# Disturbance, low, wave, extratropical, post-tropical, dissipating, monsoon depression.
NON_TROPICAL_TYPES = {"DB", "LO", "WV", "EX", "PT", "DS", "MD"}


def parse_atcf_time(text: str) -> datetime:
    return datetime.strptime(text, "%Y%m%d%H").replace(tzinfo=UTC)


def parse_atcf_coordinate(text: str) -> float:
    """Convert tenths of a degree with a hemisphere to degrees: 1671W is -167.1."""
    if not re.fullmatch(r"\d{1,4}[NSEW]", text):
        raise ValueError(f"coordinate must be tenths of a degree and a hemisphere, got {text!r}")
    return wrap_longitude(int(text[:-1]) / (-10 if text[-1] in "SW" else 10))


def parse_atcf_track(body: bytes) -> ParsedFeed[TrackPoint]:
    rows = [row for row in extract_content(body).decode().splitlines() if row.strip()]
    if not rows:
        raise ValueError("body must have at least one track row")
    feed = parse_records(rows, _parse_row)
    return ParsedFeed(deduplicate_track(feed.records), feed.skipped_count)


def _parse_row(row: str) -> TrackPoint:
    _, _, time, minutes, _, _, lat, lon, wind_kt, pressure_mb, system_type, *_ = map(str.strip, row.split(","))
    return TrackPoint(
        time=parse_atcf_time(time) + timedelta(minutes=int(minutes or 0)),
        lat=parse_atcf_coordinate(lat),
        lon=parse_atcf_coordinate(lon),
        wind_kt=int(wind_kt),
        pressure_mb=int(pressure_mb or 0) or None,
        is_tropical=system_type not in NON_TROPICAL_TYPES,
    )
