"""Radar generated from the scenario."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

import numpy as np
from numpy.typing import NDArray

from dev.scenario import HOME_LAT, HOME_LON, Scenario
from dev.upstream.radar.coverage import compute_network_coverage, compute_offsets_km
from dev.upstream.radar.noise import Field
from dev.upstream.radar.squall_line import SQUALL_EXTENT_KM, compute_squall_dbz
from dev.upstream.radar.systems import EXTENT_PER_RADIUS, WEATHER_SYSTEMS
from rainsweep.radar.palette import NO_ECHO_DBZ

# (east_km, north_km, hours since the scenario's start) to dBZ.
ComputeDbz = Callable[[Field, Field, float], Field]

MIN_DETECTED_DBZ = 12


@dataclass(frozen=True)
class GeneratedRadar:
    scenario: Scenario

    def sample_coverage(self, lats: Field, lons: Field) -> NDArray[np.bool_]:
        return compute_network_coverage(lats, lons)

    def sample_frame(self, lats: Field, lons: Field, time: datetime) -> tuple[Field, NDArray[np.bool_]]:
        """Return dBZ and the snow mask, with a row for each of `lats` and a column for each of `lons`."""
        dbz = np.full((len(lats), len(lons)), NO_ECHO_DBZ, np.float32)
        is_snow = np.zeros(dbz.shape, np.bool_)

        def add_echoes(
            offsets_km: tuple[Field, Field], extent_km: float, compute_dbz: ComputeDbz, has_snow: bool
        ) -> None:
            east_km, north_km = offsets_km
            rows, columns = np.abs(north_km) < extent_km, np.abs(east_km) < extent_km
            if rows.any() and columns.any():
                area = np.outer(rows, columns)
                area_dbz = compute_dbz(east_km[None, columns], north_km[rows, None], hours).ravel()
                dbz[area] = np.maximum(dbz[area], area_dbz)
                is_snow[area] |= has_snow and area_dbz > 0

        hours = (time - self.scenario.start_time) / timedelta(hours=1)
        home_east_km, home_north_km = compute_offsets_km(lats, lons, HOME_LAT, HOME_LON)
        squall_east_km = self.scenario.compute_squall_east_km(time)
        compute_line_dbz = partial(compute_squall_dbz, travelled_km=squall_east_km)
        add_echoes((home_east_km - squall_east_km, home_north_km), SQUALL_EXTENT_KM, compute_line_dbz, has_snow=False)
        for system in WEATHER_SYSTEMS:
            offsets_km = compute_offsets_km(lats, lons, system.lat, system.lon)
            add_echoes(offsets_km, system.radius_km * EXTENT_PER_RADIUS, system.compute_dbz, system.kind == "snow")
        dbz[(dbz < MIN_DETECTED_DBZ) | ~self.sample_coverage(lats, lons)] = NO_ECHO_DBZ
        return dbz, is_snow
