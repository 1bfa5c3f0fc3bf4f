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

MIN_DETECTED_DBZ = 10


@dataclass(frozen=True)
class GeneratedRadar:
    scenario: Scenario

    def sample_coverage(self, lats: Field, lons: Field) -> NDArray[np.bool_]:
        return compute_network_coverage(lats, lons)

    def sample_frame(self, lats: Field, lons: Field, time: datetime) -> tuple[Field, NDArray[np.bool_]]:
        """Return dBZ and the snow mask, with a row for each of `lats` and a column for each of `lons`."""

        def sample_area(lat: float, lon: float, extent_km: float, compute_dbz: Callable[..., Field]) -> Field:
            area_dbz = np.full((len(lats), len(lons)), NO_ECHO_DBZ, np.float32)
            east_km, north_km = compute_offsets_km(lats, lons, lat, lon)
            rows, columns = np.abs(north_km) < extent_km, np.abs(east_km) < extent_km
            if rows.any() and columns.any():
                area_dbz[np.ix_(rows, columns)] = compute_dbz(east_km[None, columns], north_km[rows, None])
            return area_dbz

        hours = (time - self.scenario.start_time) / timedelta(hours=1)
        dbz = sample_area(HOME_LAT, HOME_LON, SQUALL_EXTENT_KM, partial(compute_squall_dbz, self.scenario, time=time))
        is_snow = np.zeros(dbz.shape, np.bool_)
        for system in WEATHER_SYSTEMS:
            extent_km = system.radius_km * EXTENT_PER_RADIUS
            system_dbz = sample_area(system.lat, system.lon, extent_km, partial(system.compute_dbz, hours=hours))
            if system.kind == "snow":
                is_snow |= system_dbz > 0
            np.maximum(dbz, system_dbz, out=dbz)
        dbz[(dbz < MIN_DETECTED_DBZ) | ~self.sample_coverage(lats, lons)] = NO_ECHO_DBZ
        return dbz, is_snow
