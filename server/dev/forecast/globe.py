"""A 1° global grid, and smooth patterns on it."""

from functools import cache

import numpy as np

from dev.upstream.radar.coverage import compute_offsets_km
from rainsweep.forecast.source import Grid

LATS = np.linspace(90, -90, 181, dtype=np.float32)[:, None]
LONS = np.arange(360, dtype=np.float32)[None, :]
WAVE_COUNT = 14


def compute_grid_offsets_km(lat: float, lon: float) -> tuple[Grid, Grid]:
    """Return a row of eastward and a column of northward offsets from the location."""
    return compute_offsets_km(LATS, LONS, lat, lon)


@cache
def build_gaussian(lat: float, lon: float, radius_km: float) -> Grid:
    east_km, north_km = compute_grid_offsets_km(lat, lon)
    return np.exp(-np.minimum((east_km**2 + north_km**2) / radius_km**2, 30))


def compute_waves(seed: int, hours: float, max_wavenumber: int) -> Grid:
    """Return a sum of waves that travel eastward, with a standard deviation near 1."""
    random = np.random.default_rng(seed)
    zonal_wavenumbers = random.integers(max_wavenumber // 4, max_wavenumber, (WAVE_COUNT, 1))
    degrees_per_hour = random.uniform(0.15, 0.45, (WAVE_COUNT, 1))
    zonal_phases = np.radians(zonal_wavenumbers * (LONS - degrees_per_hour * hours))
    meridional_wavenumbers = random.uniform(-max_wavenumber, max_wavenumber, WAVE_COUNT)
    meridional_phases = np.radians(meridional_wavenumbers * LATS + random.uniform(0, 360, WAVE_COUNT))
    waves = np.cos(meridional_phases) @ np.cos(zonal_phases) - np.sin(meridional_phases) @ np.sin(zonal_phases)
    return np.asarray(waves / np.sqrt(WAVE_COUNT / 2), np.float32)
