"""Parses the forecast cone and the forecast points of an advisory."""

import re
from datetime import UTC, datetime, timedelta, timezone
from xml.etree.ElementTree import Element

import shapely

from rainsweep.geometry import MultiPolygon, build_multi_polygon, unwrap_longitudes, wrap_longitude
from rainsweep.layers.parsing import parse_records
from rainsweep.layers.storms.documents import parse_kmz
from rainsweep.layers.storms.schemas import TrackPoint

# About 200 m. Most vertices of a published cone are collinear.
CONE_TOLERANCE_DEGREES = 0.002

VALID_TIME_PATTERN = re.compile(r"Valid at:\s*(\d+:\d+ [AP]M) (\w+) (\w+ \d+, \d{4})")
WIND_PATTERN = re.compile(r"Maximum Wind:\s*(\d+) knots")
# Forecast times are given only in the storm's local zone, and zoneinfo does not resolve abbreviations.
UTC_OFFSET_HOURS_BY_ZONE = {
    "UTC": 0,
    "GMT": 0,
    "CVT": -1,
    "ADT": -3,
    "AST": -4,
    "EDT": -4,
    "EST": -5,
    "CDT": -5,
    "CST": -6,
    "MDT": -6,
    "MST": -7,
    "PDT": -7,
    "PST": -8,
    "HST": -10,
}
# The icons of a low and of each post-tropical strength.
NON_TROPICAL_STYLE_PREFIXES = ("#l_", "#x")


def parse_cone(body: bytes) -> MultiPolygon:
    polygons = []
    for element in parse_kmz(body).iterfind(".//{*}outerBoundaryIs//{*}coordinates"):
        outline = shapely.LineString(unwrap_longitudes(_parse_positions(element.text or ""), min_count=3))
        polygons.append([list(outline.simplify(CONE_TOLERANCE_DEGREES).coords)])
    return build_multi_polygon(polygons)


def parse_forecast_points(body: bytes) -> list[TrackPoint]:
    placemarks = parse_kmz(body).iterfind(".//{*}Placemark")
    forecast_placemarks = [item for item in placemarks if "hr Forecast" in item.findtext("{*}description", "")]
    return list(parse_records(forecast_placemarks, _parse_forecast_point).records)


def _parse_forecast_point(placemark: Element) -> TrackPoint:
    description = placemark.findtext("{*}description", "")
    [(clock_time, zone_name, date)] = VALID_TIME_PATTERN.findall(description)
    [wind_kt] = WIND_PATTERN.findall(description)
    [(lon, lat)] = _parse_positions(placemark.findtext("{*}Point/{*}coordinates", ""))
    zone = timezone(timedelta(hours=UTC_OFFSET_HOURS_BY_ZONE[zone_name]))
    return TrackPoint(
        time=datetime.strptime(f"{date} {clock_time}", "%B %d, %Y %I:%M %p").replace(tzinfo=zone).astimezone(UTC),
        lat=lat,
        lon=round(wrap_longitude(lon), 4),
        wind_kt=int(wind_kt),
        is_tropical=not placemark.findtext("{*}styleUrl", "").startswith(NON_TROPICAL_STYLE_PREFIXES),
    )


def _parse_positions(text: str) -> list[tuple[float, float]]:
    """KML separates `lon,lat,altitude` triples with white space."""
    return [(float(lon), float(lat)) for lon, lat, *_ in (triple.split(",") for triple in text.split())]
