"""Parses the Weather Prediction Center's coded surface bulletin, in high or low resolution."""

import re
from collections.abc import Iterator
from datetime import UTC, datetime

from rainsweep.geometry import build_multi_line_string, wrap_longitude
from rainsweep.layers.fronts.schemas import (
    Front,
    FrontKind,
    FrontStrength,
    PressureCenter,
    PressureCenterKind,
    SurfaceFeature,
)
from rainsweep.layers.parsing import ParsedFeed, extract_content, parse_records

# "342 PM EDT MON JUN 28 2021", "VALID 062818Z" (month, day, hour), the records and "$$".
BULLETIN_PATTERN = re.compile(
    r"(?P<issue_month>[A-Z]{3}) +\d\d? +(?P<issue_year>\d{4})\s+"
    r"VALID +(?P<month>\d\d)(?P<day>\d\d)(?P<hour>\d\d)Z(?P<records>[^$]*)"
)
# A record is a keyword and the tokens up to the next keyword, which starts a line. It can wrap after any token.
RECORD_SEPARATOR = re.compile(r"\n(?=[A-Z])")

CENTER_KIND_BY_KEYWORD: dict[str, PressureCenterKind] = {"HIGHS": "high", "LOWS": "low"}
FRONT_KIND_BY_KEYWORD: dict[str, FrontKind] = {
    "COLD": "cold",
    "WARM": "warm",
    "STNRY": "stationary",
    "OCFNT": "occluded",
    "TROF": "trough",
}
STRENGTH_BY_KEYWORD: dict[str, FrontStrength] = {"WK": "weak", "MDT": "moderate", "STG": "strong"}
PRESSURE_TOKENS = {str(pressure_mb) for pressure_mb in range(870, 1090)}


def parse_surface_bulletin(body: bytes) -> ParsedFeed[SurfaceFeature]:
    text = extract_content(body).decode(errors="replace").upper()
    bulletin = BULLETIN_PATTERN.search(text)
    if bulletin is None:
        raise ValueError("bulletin must have an issue date followed by a VALID time")
    if "$$" not in text:
        raise ValueError("bulletin must end with $$")
    valid_at = _parse_valid_time(bulletin)
    feed = parse_records(_split_features(bulletin["records"]), lambda tokens: _parse_feature(tokens, valid_at))
    if not feed.records:
        raise ValueError("bulletin must have at least one front or pressure center")
    return feed


def _parse_valid_time(bulletin: re.Match[str]) -> datetime:
    month = int(bulletin["month"])
    # The issue date is in US Eastern time, so around New Year its year differs from that of the UTC valid time.
    year_offset = {("DEC", 1): 1, ("JAN", 12): -1}.get((bulletin["issue_month"], month), 0)
    year = int(bulletin["issue_year"]) + year_offset
    return datetime(year, month, int(bulletin["day"]), int(bulletin["hour"]), tzinfo=UTC)


def _split_features(records: str) -> Iterator[list[str]]:
    """Yield the keyword and tokens of each front and of each pressure center."""
    for record in filter(str.strip, RECORD_SEPARATOR.split(records)):
        keyword, *tokens = record.split()
        if keyword not in CENTER_KIND_BY_KEYWORD:
            yield [keyword, *tokens]
            continue
        remaining_tokens = iter(tokens)
        for token in remaining_tokens:
            # The pressure is optional. A low-resolution position can look like one, but two never follow each other.
            yield [keyword, token, next(remaining_tokens, "")] if token in PRESSURE_TOKENS else [keyword, token]


def _parse_feature(tokens: list[str], valid_at: datetime) -> SurfaceFeature:
    keyword, *values = tokens
    if center_kind := CENTER_KIND_BY_KEYWORD.get(keyword):
        lon, lat = _parse_position(values[-1])
        pressure_mb = int(values[0]) if len(values) > 1 else None
        return PressureCenter(kind=center_kind, pressure_mb=pressure_mb, lat=lat, lon=lon, valid_at=valid_at)
    return Front(
        kind=FRONT_KIND_BY_KEYWORD[keyword],
        strength=STRENGTH_BY_KEYWORD.get(values[0]),
        line=build_multi_line_string([_parse_position(value) for value in values if value not in STRENGTH_BY_KEYWORD]),
        valid_at=valid_at,
    )


def _parse_position(token: str) -> tuple[float, float]:
    """Return (lon, lat). 4071144 is 40.7 N 114.4 W; in low resolution 40107 is 40 N 107 W and 3877 is 38 N 77 W."""
    if re.fullmatch(r"\d{7}", token):
        lat, west_lon = int(token[:3]) / 10, int(token[3:]) / 10
    elif re.fullmatch(r"\d{4,5}", token):
        lat, west_lon = int(token[:2]), int(token[2:])
    else:
        raise ValueError(f"position must have 4, 5 or 7 digits, got {token!r}")
    return round(wrap_longitude(-west_lon), 1), lat
