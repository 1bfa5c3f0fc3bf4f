import re
from functools import cache

from rainsweep.api.schemas import Coordinates
from rainsweep.geocoding.coordinates import format_coordinates, parse_coordinates
from rainsweep.geocoding.gazetteer import read_gazetteer
from rainsweep.geocoding.names import build_search_key, join_search_key, split_words
from rainsweep.geocoding.schemas import GeocodingResult
from rainsweep.geocoding.tables import PrefixIndex, read_table
from rainsweep.geocoding.town_search import read_town_search

MAX_RESULT_COUNT = 10
# A ZIP code that may be incomplete or have the four-digit extension.
TRAILING_ZIP_CODE_PATTERN = re.compile(r"(?:^|(?<=[a-z] ))(\d{3,5})(?: \d{1,4})?$")


@cache
def read_zip_code_index() -> PrefixIndex:
    return PrefixIndex(read_table("zip_codes", key="S5", name="O", state_name="O", lat="f8", lon="f8"))


def find_locations(query: str, origin: Coordinates | None = None) -> list[GeocodingResult]:
    if point := parse_coordinates(query):
        return [describe_point(point)]

    words = split_words(query)
    if match := TRAILING_ZIP_CODE_PATTERN.search(" ".join(words)):
        words = match.string[: match.start()].split()
        if results := _find_zip_codes(match[1], words):
            return results
    if not words:
        return []
    towns = read_town_search().find_towns(words, origin, MAX_RESULT_COUNT)
    return [GeocodingResult.model_validate(town) for town in towns]


def describe_point(point: Coordinates) -> GeocodingResult:
    town = read_gazetteer().find_nearest_town(point.lat, point.lon)
    name, region = (town.name, town.region) if town else (format_coordinates(point), "")
    return GeocodingResult(name=name, region=region, lat=point.lat, lon=point.lon)


def _find_zip_codes(prefix: str, preceding_words: list[str]) -> list[GeocodingResult]:
    """`preceding_words` must name the code's town: "Paris 75001" is not the ZIP code of Addison, Texas."""
    rows, _ = read_zip_code_index().find_rows(prefix)
    return [
        GeocodingResult(name=name, region=f"{state_name} {zip_code.decode()}, United States", lat=lat, lon=lon)
        for zip_code, name, state_name, lat, lon in rows.tolist()
        if not preceding_words or join_search_key(preceding_words).startswith(build_search_key(name))
    ][:MAX_RESULT_COUNT]
