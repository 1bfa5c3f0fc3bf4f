"""Coordinates as map apps put them on the clipboard."""

import re

from anyascii import anyascii

from rainsweep.api.schemas import Coordinates

NUMBER = r"\d{1,3}(?:\.\d+)?"
# Groups: sign, degrees, minutes, seconds, hemisphere. anyascii writes the degree sign as "deg".
ANGLE = rf"""([+-]?)({NUMBER})(?: ?deg(?: ?({NUMBER})'(?: ?({NUMBER})(?:"|''))?)?)? ?([nsew]?)"""
COORDINATES_PATTERN = re.compile(rf"[(\[]?{ANGLE}[ ,;/]+{ANGLE}[)\]]?")
LEADING_HEMISPHERES_PATTERN = re.compile(r"^([nsew]) ?(\d.*?)[ ,;/]+([nsew]) ?(\d.*)$")
DECIMAL_COMMAS_PATTERN = re.compile(r"^([^.,]*\d),(\d[^.]*[ ,;/][+-]?\d+),(\d[^.,]*)$")


def parse_coordinates(text: str) -> Coordinates | None:
    """Accept `39.05, -95.68`, `39.05° N, 95.68° W` and `39°03'00"N 95°40'48"W`. Return None for other text."""
    text = " ".join(anyascii(text).lower().split())
    text = LEADING_HEMISPHERES_PATTERN.sub(r"\2\1 \4\3", text)
    text = DECIMAL_COMMAS_PATTERN.sub(r"\1.\2.\3", text)
    match = COORDINATES_PATTERN.fullmatch(text)
    if match is None:
        return None
    lat_groups, lon_groups = match.groups("0")[:5], match.groups("0")[5:]
    if lat_groups[-1] in ("e", "w"):
        lat_groups, lon_groups = lon_groups, lat_groups
    lat, lon = _convert_to_degrees(*lat_groups), _convert_to_degrees(*lon_groups)
    return Coordinates(lat=lat, lon=lon) if abs(lat) <= 90 and abs(lon) <= 180 else None


def format_coordinates(point: Coordinates) -> str:
    return f"{abs(point.lat):.2f}°{'S' if point.lat < 0 else 'N'} {abs(point.lon):.2f}°{'W' if point.lon < 0 else 'E'}"


def _convert_to_degrees(sign: str, degrees: str, minutes: str, seconds: str, hemisphere: str) -> float:
    angle = round(float(degrees) + float(minutes) / 60 + float(seconds) / 3600, 6)
    return -angle if sign == "-" or hemisphere in ("s", "w") else angle
