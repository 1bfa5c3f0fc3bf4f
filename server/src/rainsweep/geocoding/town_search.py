"""Finds towns by a name that may be followed by a state or country, as in "portland me"."""

import threading
from itertools import product

import numpy as np
from cachetools import cached
from numpy.typing import NDArray

from rainsweep.api.schemas import Coordinates
from rainsweep.geocoding.gazetteer import Gazetteer, Town, read_gazetteer
from rainsweep.geocoding.names import build_search_key, join_search_key
from rainsweep.geocoding.tables import PrefixIndex, Table, read_table
from rainsweep.geometry import compute_distance_km

# A score is log10(population) less these penalties, so a penalty of 1 is offset by ten times the population.
PARTIAL_NAME_PENALTY = 2.0
ALTERNATE_NAME_PENALTY = 1.5
PARTIAL_REGION_PENALTY = 2.5
DISTRICT_PENALTY = 1.0
PENALTY_PER_TENFOLD_DISTANCE = 0.8
MIN_DISTANCE_KM = 25.0
MIN_POPULATION = 100
# One letter matches up to 60,000 names, and a distance for each would take longer than the rest of the search.
MAX_CANDIDATE_COUNT = 5_000

ALIASES_BY_COUNTRY_CODE = {
    "AE": ["UAE"],
    "CZ": ["Czechia"],
    "GB": ["UK", "Great Britain"],
    "TR": ["Türkiye"],
    "US": ["USA", "United States of America"],
}


def build_region_index(regions: Table) -> PrefixIndex:
    """A region has a key for its division, for its country, and for both in that order."""
    rows = set()
    for region_index, (admin1_name, admin1_abbreviation, country_name, country_code) in enumerate(regions.tolist()):
        admin1_keys = map(build_search_key, ["", admin1_name, admin1_abbreviation])
        country_aliases = ALIASES_BY_COUNTRY_CODE.get(country_code, [])
        country_keys = map(build_search_key, ["", country_name, country_code, *country_aliases])
        rows.update({("".join(keys), region_index) for keys in product(admin1_keys, country_keys)})
    return PrefixIndex(np.array(sorted(rows), dtype=[("key", "S64"), ("region_index", "i4")]))


class TownSearch:
    def __init__(self, gazetteer: Gazetteer) -> None:
        self._gazetteer = gazetteer
        self._name_index = PrefixIndex(read_table("search_keys", key="S32", town_index="i4", is_alternate="?"))
        self._region_index = build_region_index(gazetteer.regions)

    def find_towns(self, words: list[str], origin: Coordinates | None, limit: int) -> list[Town]:
        """`words` must not be empty. Commas are optional, so each split into name and region is tried."""
        matches = [self._match_towns(words[:count], words[count:]) for count in range(1, len(words) + 1)]
        town_indices, scores = map(np.concatenate, zip(*matches, strict=True))
        towns = self._gazetteer.towns
        scores += np.log10(np.maximum(towns["population"][town_indices], MIN_POPULATION))
        scores -= DISTRICT_PENALTY * towns["is_district"][town_indices]
        if len(scores) > MAX_CANDIDATE_COUNT:
            candidates = np.argpartition(-scores, MAX_CANDIDATE_COUNT)[:MAX_CANDIDATE_COUNT]
            town_indices, scores = town_indices[candidates], scores[candidates]
        if origin:
            lats, lons = towns["lat"][town_indices], towns["lon"][town_indices]
            distances_km = compute_distance_km(origin.lat, origin.lon, lats, lons)
            scores -= PENALTY_PER_TENFOLD_DISTANCE * np.log10(np.maximum(distances_km, MIN_DISTANCE_KM))

        # Towns with the same name and region would be indistinguishable in a list.
        town_by_label: dict[tuple[str, str], Town] = {}
        for town_index in town_indices[np.argsort(-scores)]:
            town = self._gazetteer.get_town(town_index)
            town_by_label.setdefault((town.name, town.region), town)
            if len(town_by_label) == limit:
                break
        return list(town_by_label.values())

    def _match_towns(
        self, name_words: list[str], region_words: list[str]
    ) -> tuple[NDArray[np.int32], NDArray[np.float64]]:
        """Return town indices and the score of each match."""
        rows, is_whole_name = self._name_index.find_rows(join_search_key(name_words))
        scores = -PARTIAL_NAME_PENALTY * ~is_whole_name - ALTERNATE_NAME_PENALTY * rows["is_alternate"]
        if region_words:
            scores += self._score_regions(region_words)[self._gazetteer.towns["region_index"][rows["town_index"]]]
        is_match = np.isfinite(scores)
        return rows["town_index"][is_match], scores[is_match]

    def _score_regions(self, words: list[str]) -> NDArray[np.float64]:
        rows, is_whole_key = self._region_index.find_rows(join_search_key(words))
        scores = np.full(len(self._gazetteer.regions), -np.inf)
        scores[rows["region_index"]] = -PARTIAL_REGION_PENALTY
        scores[rows["region_index"][is_whole_key]] = 0
        return scores


@cached({}, condition=threading.Condition())
def read_town_search() -> TownSearch:
    return TownSearch(read_gazetteer())
