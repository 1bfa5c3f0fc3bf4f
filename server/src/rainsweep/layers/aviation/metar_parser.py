"""Parses the Aviation Weather Center's METAR cache file, `metars.cache.csv.gz`."""

import csv
import functools
import io
from typing import get_args

import airportsdata

from rainsweep.layers.aviation.schemas import Airport, FlightCategory
from rainsweep.layers.parsing import ParsedFeed, extract_content, parse_records

UNKNOWN_LATITUDE = -99.99
# OVX is an obscured sky, whose base is the vertical visibility.
CEILING_COVERS = {"BKN", "OVC", "OVX"}


@functools.cache
def load_airport_names() -> dict[str, str]:
    return {icao_code: airport["name"] for icao_code, airport in airportsdata.load().items()}


def parse_metars(body: bytes) -> ParsedFeed[Airport]:
    try:
        table = [row for row in csv.reader(io.StringIO(extract_content(body).decode(errors="replace"))) if row]
    except csv.Error as error:
        raise ValueError(f"body is not CSV: {error}") from error
    if len(table) < 2 or "station_id" not in table[0]:
        raise ValueError("body must be CSV with a station_id column and at least one row")
    header, *rows = table
    if len(rows[-1]) < len(header):
        raise ValueError(f"body is truncated: the last row has {len(rows[-1])} of {len(header)} columns")
    return parse_records(rows, lambda row: _parse_row(list(zip(header, row, strict=True))))


def _parse_row(cells: list[tuple[str, str]]) -> Airport | None:
    values = dict(cells)
    if not values["latitude"] or not values["longitude"] or float(values["latitude"]) == UNKNOWN_LATITUDE:
        return None
    category = values["flight_category"]
    return Airport.model_validate(
        {
            "id": values["station_id"],
            "name": load_airport_names().get(values["station_id"]),
            "lat": values["latitude"],
            "lon": values["longitude"],
            "observed_at": values["observation_time"],
            "flight_category": category if category in get_args(FlightCategory) else None,
            # North is 360. The file has 0 for a calm or variable wind.
            "wind_from_deg": None if values["wind_dir_degrees"] in {"", "0", "VRB"} else values["wind_dir_degrees"],
            "wind_kt": values["wind_speed_kt"] or None,
            "gust_kt": values["wind_gust_kt"] or None,
            "visibility_mi": values["visibility_statute_mi"].removesuffix("+") or None,
            "is_visibility_above": values["visibility_statute_mi"].endswith("+"),
            "ceiling_ft": _find_ceiling_ft(cells),
            "temperature_c": values["temp_c"] or None,
            "dewpoint_c": values["dewpoint_c"] or None,
            "altimeter_in_hg": values["altim_in_hg"] or None,
            "raw_text": values["raw_text"],
        }
    )


def _find_ceiling_ft(cells: list[tuple[str, str]]) -> int | None:
    """Each cloud layer repeats the same two column names, so a dictionary would keep only the last layer."""
    covers = [value for name, value in cells if name == "sky_cover"]
    bases = [value for name, value in cells if name == "cloud_base_ft_agl"]
    layers = zip(covers, bases, strict=True)
    return min((int(base) for cover, base in layers if cover in CEILING_COVERS and base), default=None)
