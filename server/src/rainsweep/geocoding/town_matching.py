"""Finds the towns that a query can mean. A name may be followed by a state or country, as in "portland me"."""

import threading
from collections import defaultdict
from collections.abc import Iterable
from itertools import product
from typing import NamedTuple

import numpy as np
from cachetools import cached
from numpy.typing import NDArray

from rainsweep.geocoding.gazetteer import Gazetteer, read_gazetteer
from rainsweep.geocoding.names import build_search_key, join_search_key, list_single_edits
from rainsweep.geocoding.tables import PrefixIndex, Table, read_table

# A penalty of 1 is offset by ten times the population.
PARTIAL_NAME_PENALTY = 2.0
ALTERNATE_NAME_PENALTY = 1.5
PARTIAL_REGION_PENALTY = 2.5
REGION_ONLY_PENALTY = 1.0

# A shorter key is one edit away from too many unrelated names.
CORRECTED_KEY_LENGTHS = range(5, 25)
MAX_CORRECTED_WORD_COUNT = 3

DIRECTION_BY_ABBREVIATION = {"n": "north", "s": "south", "e": "east", "w": "west"}
ALIASES_BY_COUNTRY_CODE = {
    "AE": ["UAE"],
    "CZ": ["Czechia"],
    "GB": ["UK", "Great Britain"],
    "TR": ["Türkiye"],
    "US": ["USA", "United States of America"],
}


class TownMatches(NamedTuple):
    town_indices: NDArray[np.intp]
    penalties: NDArray[np.float64]


NO_MATCHES = TownMatches(np.empty(0, np.intp), np.empty(0))


def combine_matches(matches: Iterable[TownMatches]) -> TownMatches:
    town_indices, penalties = zip(NO_MATCHES, *matches, strict=True)
    return TownMatches(np.concatenate(town_indices), np.concatenate(penalties))


def build_region_index(regions: Table) -> PrefixIndex:
    """A region has a key for its division, for its country, and for both in that order."""
    rows = set()
    for region_index, (admin1_name, admin1_abbreviation, country_name, country_code) in enumerate(regions.tolist()):
        admin1_keys = map(build_search_key, ["", admin1_name, admin1_abbreviation])
        country_aliases = ALIASES_BY_COUNTRY_CODE.get(country_code, [])
        country_keys = map(build_search_key, ["", country_name, country_code, *country_aliases])
        rows.update({("".join(keys), region_index) for keys in product(admin1_keys, country_keys)})
    return PrefixIndex(np.array(sorted(rows), dtype=[("key", "S64"), ("region_index", "i4")]))


def group_regions_by_name(regions: Table) -> dict[str, list[int]]:
    """Abbreviations are left out: alone, "in" starts "Indianapolis" more often than it means India."""
    region_indices_by_key = defaultdict(list)
    for region_index, (admin1_name, _, country_name, country_code) in enumerate(regions.tolist()):
        for name in [admin1_name, country_name, *ALIASES_BY_COUNTRY_CODE.get(country_code, [])]:
            region_indices_by_key[build_search_key(name)].append(region_index)
    return region_indices_by_key


class TownMatcher:
    def __init__(self, gazetteer: Gazetteer) -> None:
        self._region_count = len(gazetteer.regions)
        self._region_index_by_town = gazetteer.towns["region_index"]
        self._name_index = PrefixIndex(read_table("search_keys", key="S32", town_index="i4", is_alternate="?"))
        self._region_index = build_region_index(gazetteer.regions)
        self._region_indices_by_name = group_regions_by_name(gazetteer.regions)

    def match_prefix(self, words: list[str]) -> TownMatches:
        """Match a name that may be incomplete, or a whole state or country. `words` must not be empty."""
        matches = [self.match_name(words, is_complete=False), self._match_region(words)]
        if len(words) > 1 and words[0] in DIRECTION_BY_ABBREVIATION:
            matches.append(self.match_name([DIRECTION_BY_ABBREVIATION[words[0]], *words[1:]], is_complete=False))
        return combine_matches(matches)

    def match_name(self, words: list[str], *, is_complete: bool) -> TownMatches:
        """Commas are optional, so each split into name and region is tried."""
        return combine_matches(
            self._match_key(join_search_key(words[:count]), words[count:], is_complete=is_complete)
            for count in range(1, len(words) + 1)
        )

    def match_misspelling(self, words: list[str]) -> TownMatches:
        matches = []
        for count in range(1, min(len(words), MAX_CORRECTED_WORD_COUNT) + 1):
            key = join_search_key(words[:count])
            if len(key) in CORRECTED_KEY_LENGTHS:
                corrections = self._name_index.select_known_keys(list_single_edits(key))
                matches += [self._match_key(correction, words[count:], is_complete=True) for correction in corrections]
        return combine_matches(matches)

    def _match_region(self, words: list[str]) -> TownMatches:
        region_indices = self._region_indices_by_name.get(join_search_key(words))
        if region_indices is None:
            return NO_MATCHES
        town_indices = np.flatnonzero(np.isin(self._region_index_by_town, region_indices))
        return TownMatches(town_indices, np.full(len(town_indices), REGION_ONLY_PENALTY))

    def _match_key(self, name_key: str, region_words: list[str], *, is_complete: bool) -> TownMatches:
        rows, is_whole_name = self._name_index.find_rows(name_key)
        if not len(rows):
            return NO_MATCHES
        penalties = np.where(is_whole_name, 0, np.inf if is_complete else PARTIAL_NAME_PENALTY)
        penalties += ALTERNATE_NAME_PENALTY * rows["is_alternate"]
        if region_words:
            region_penalties = self._compute_region_penalties(region_words, is_complete=is_complete)
            penalties += region_penalties[self._region_index_by_town[rows["town_index"]]]
        is_match = np.isfinite(penalties)
        return TownMatches(rows["town_index"][is_match], penalties[is_match])

    def _compute_region_penalties(self, words: list[str], *, is_complete: bool) -> NDArray[np.float64]:
        rows, is_whole_key = self._region_index.find_rows(join_search_key(words))
        penalties = np.full(self._region_count, np.inf)
        if not is_complete:
            penalties[rows["region_index"]] = PARTIAL_REGION_PENALTY
        penalties[rows["region_index"][is_whole_key]] = 0
        return penalties


@cached({}, condition=threading.Condition())
def read_town_matcher() -> TownMatcher:
    return TownMatcher(read_gazetteer())
