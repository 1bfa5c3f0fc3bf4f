"""Orders matching towns by log10(population), less their penalties."""

import numpy as np

from rainsweep.api.schemas import Coordinates
from rainsweep.geocoding.gazetteer import Gazetteer, Town
from rainsweep.geocoding.town_matching import TownMatches
from rainsweep.geometry import compute_distance_km

DISTRICT_PENALTY = 1.0
PENALTY_PER_TENFOLD_DISTANCE = 0.8
MIN_DISTANCE_KM = 25.0
MIN_POPULATION = 100
# One letter matches up to 60,000 names, and a distance for each would take longer than the rest of the search.
MAX_CANDIDATE_COUNT = 5_000


def rank_towns(gazetteer: Gazetteer, matches: TownMatches, origin: Coordinates | None, limit: int) -> list[Town]:
    towns, town_indices = gazetteer.towns, matches.town_indices
    scores = np.log10(np.maximum(towns["population"][town_indices], MIN_POPULATION)) - matches.penalties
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
        town = gazetteer.get_town(town_index)
        town_by_label.setdefault((town.name, town.region), town)
        if len(town_by_label) == limit:
            break
    return list(town_by_label.values())
