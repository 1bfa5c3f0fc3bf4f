import re
from collections.abc import Iterator
from functools import cache

from rainsweep.api.schemas import Coordinates
from rainsweep.geocoding.coordinates import format_coordinates, parse_coordinates
from rainsweep.geocoding.gazetteer import read_gazetteer
from rainsweep.geocoding.names import build_search_key, join_search_key, split_words
from rainsweep.geocoding.schemas import GeocodingResult
from rainsweep.geocoding.states import is_state_abbreviation, read_state_name_by_key
from rainsweep.geocoding.tables import PrefixIndex, read_table
from rainsweep.geocoding.town_matching import TownMatches, read_town_matcher
from rainsweep.geocoding.town_ranking import rank_towns

MAX_RESULT_COUNT = 10
# The most words that the town, state and country of an address can have.
MAX_TOWN_WORD_COUNT = 8
MIN_POSTAL_CODE_LENGTH = 4
# A ZIP code that may be incomplete, or be followed by the four-digit extension and the country.
TRAILING_ZIP_CODE_PATTERN = re.compile(r"(?:^|(?<=[a-z] ))(\d{3,5})(?: \d{1,4})?(?: usa?| united states)?$")


@cache
def read_zip_code_index() -> PrefixIndex:
    return PrefixIndex(read_table("zip_codes", key="S5", name="O", state_name="O", lat="f8", lon="f8"))


def find_locations(query: str, origin: Coordinates | None = None) -> list[GeocodingResult]:
    if point := parse_coordinates(query):
        return [describe_point(point)]
    return next(filter(None, _search_interpretations(query, origin)), [])


def describe_point(point: Coordinates) -> GeocodingResult:
    town = read_gazetteer().find_nearest_town(point.lat, point.lon)
    name, region = (town.name, town.region) if town else (format_coordinates(point), "")
    return GeocodingResult(name=name, region=region, lat=point.lat, lon=point.lon)


def _search_interpretations(query: str, origin: Coordinates | None) -> Iterator[list[GeocodingResult]]:
    """Yield the results of each interpretation of `query`, the most literal first."""
    words = split_words(query)
    if zip_code_match := TRAILING_ZIP_CODE_PATTERN.search(" ".join(words)):
        words = zip_code_match.string[: zip_code_match.start()].split()
        for town_words in [words, *_list_address_suffixes(query, words)]:
            yield _find_zip_codes(zip_code_match[1], town_words)
        # With a mistyped ZIP code, "CA" is still not the start of "Cairo".
        if is_state_abbreviation(join_search_key(words)):
            return
    if words:
        matcher = read_town_matcher()
        yield _build_results(matcher.match_prefix(words), origin)
        for town_words in _list_address_suffixes(query, words):
            yield _build_results(matcher.match_name(town_words, is_complete=True), origin)
        yield _build_results(matcher.match_misspelling(words), origin)


def _list_address_suffixes(query: str, words: list[str]) -> list[list[str]]:
    """Return the endings that can be the town of an address, which starts with a house number or postal code."""
    if not words or not words[0][0].isdigit():
        return []
    suffixes = [words[start_index:] for start_index in range(1, len(words))][-MAX_TOWN_WORD_COUNT:]
    is_postal_code_and_town = len(words) == 2 and len(words[0]) >= MIN_POSTAL_CODE_LENGTH
    # Otherwise the last word alone may end the street's name: "10 Downing Street" is not in the town of Street.
    return suffixes if is_postal_code_and_town or "," in query else suffixes[:-1]


def _build_results(matches: TownMatches, origin: Coordinates | None) -> list[GeocodingResult]:
    towns = rank_towns(read_gazetteer(), matches, origin, MAX_RESULT_COUNT)
    return [GeocodingResult.model_validate(town) for town in towns]


def _find_zip_codes(prefix: str, preceding_words: list[str]) -> list[GeocodingResult]:
    """`preceding_words` must name the code's town or state: "Paris 75001" is not the ZIP code of Addison, Texas."""
    rows, _ = read_zip_code_index().find_rows(prefix)
    preceding_key = join_search_key(preceding_words)
    preceding_state_name = read_state_name_by_key().get(preceding_key)
    return [
        GeocodingResult(name=name, region=f"{state_name} {zip_code.decode()}, United States", lat=lat, lon=lon)
        for zip_code, name, state_name, lat, lon in rows.tolist()
        if not preceding_words or state_name == preceding_state_name or preceding_key.startswith(build_search_key(name))
    ][:MAX_RESULT_COUNT]
