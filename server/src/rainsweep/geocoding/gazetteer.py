"""The world's towns, looked up by position."""

import asyncio
import threading
from dataclasses import dataclass

import numpy as np
from cachetools import cached
from numpy.typing import NDArray

from rainsweep.geocoding.tables import Table, read_table
from rainsweep.geometry import EARTH_RADIUS_KM, compute_distance_km

# A town's radius is taken as this factor times the fourth root of its population: 2 km for 1,000, 11 km for a million.
TOWN_RADIUS_FACTOR_KM = 0.35
MAX_NEAREST_TOWN_DISTANCE_KM = 100.0


@dataclass(frozen=True)
class Town:
    name: str
    admin1_name: str
    admin1_abbreviation: str
    country_name: str
    country_code: str
    lat: float
    lon: float
    population: int

    @property
    def region(self) -> str:
        return ", ".join(dict.fromkeys(filter(None, [self.admin1_name, self.country_name])))


@dataclass(frozen=True)
class Gazetteer:
    # Sorted by population, largest first.
    towns: Table
    regions: Table

    def get_town(self, town_index: int) -> Town:
        name, lat, lon, population, _, region_index = self.towns[town_index].item()
        admin1_name, admin1_abbreviation, country_name, country_code = self.regions[region_index].item()
        return Town(name, admin1_name, admin1_abbreviation, country_name, country_code, lat, lon, population)

    def list_largest_towns(self, west: float, south: float, east: float, north: float, limit: int) -> list[Town]:
        """The box may cross the antimeridian, as west > east or with a longitude beyond ±180."""
        town_indices = self._find_towns_between_latitudes(south, north)
        width_degrees = east - west if east >= west else east - west + 360
        is_inside = (self.towns["lon"][town_indices] - west) % 360 <= width_degrees
        return [self.get_town(town_index) for town_index in town_indices[is_inside][:limit]]

    def find_nearest_town(self, lat: float, lon: float) -> Town | None:
        """A point inside a city belongs to it, even if the centre of a suburb is closer than the city's."""
        town_indices, distances_km = self.find_towns_in_radius(lat, lon, MAX_NEAREST_TOWN_DISTANCE_KM)
        if not town_indices.size:
            return None
        radii_km = TOWN_RADIUS_FACTOR_KM * np.maximum(self.towns["population"][town_indices], 1) ** 0.25
        relative_distances = distances_km / radii_km
        is_inside_town = relative_distances.min() <= 1
        return self.get_town(town_indices[np.argmin(relative_distances if is_inside_town else distances_km)])

    def find_towns_in_radius(
        self, lat: float, lon: float, radius_km: float
    ) -> tuple[NDArray[np.intp], NDArray[np.float64]]:
        """Return the town indices and their distances in km."""
        radius_degrees = np.degrees(radius_km / EARTH_RADIUS_KM)
        town_indices = self._find_towns_between_latitudes(lat - radius_degrees, lat + radius_degrees)
        distances_km = compute_distance_km(lat, lon, self.towns["lat"][town_indices], self.towns["lon"][town_indices])
        is_inside = distances_km <= radius_km
        return town_indices[is_inside], distances_km[is_inside]

    def _find_towns_between_latitudes(self, south: float, north: float) -> NDArray[np.intp]:
        """Districts are left out: some carry the population of their whole city."""
        return np.flatnonzero((self.towns["lat"] >= south) & (self.towns["lat"] <= north) & ~self.towns["is_district"])


# The condition makes concurrent first calls wait for one read.
@cached({}, condition=threading.Condition())
def read_gazetteer() -> Gazetteer:
    return Gazetteer(
        read_table("towns", name="O", lat="f8", lon="f8", population="i4", is_district="?", region_index="i4"),
        read_table("regions", admin1_name="O", admin1_abbreviation="O", country_name="O", country_code="O"),
    )


async def load_gazetteer() -> Gazetteer:
    return await asyncio.to_thread(read_gazetteer)
