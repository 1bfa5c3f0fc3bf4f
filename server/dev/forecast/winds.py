"""Generated winds as (eastward, northward) components in m/s. `hours` count from the start of the scenario."""

import numpy as np

from dev.forecast.globe import LATS, build_gaussian, compute_waves
from dev.scenario import convert_offset_to_lon_lat
from dev.upstream.storms.cyclones import HURRICANE_WAYPOINTS, TYPHOON_WAYPOINTS
from rainsweep.forecast.source import Grid

# The low that the squall line trails from.
LOW_LON, LOW_LAT = convert_offset_to_lon_lat(east_km=-220, north_km=800)
CYCLONE_CENTRES = [(lat, lon) for hours, lat, lon, _ in HURRICANE_WAYPOINTS + TYPHOON_WAYPOINTS if hours == 0]


def compute_surface_wind(hours: float) -> tuple[Grid, Grid]:
    pressure = 20 * compute_waves(1, hours, 14) + 7 * compute_waves(2, hours, 36)
    pressure *= 1 - 0.8 * build_gaussian(LOW_LAT, LOW_LON, 1900)
    pressure -= 55 * build_gaussian(LOW_LAT, LOW_LON, 800)
    for lat, lon in CYCLONE_CENTRES:
        pressure -= 85 * build_gaussian(lat, lon, 280) + 70 * build_gaussian(lat, lon, 700)
    eastward, northward = _compute_geostrophic_wind(pressure)
    trades_and_westerlies = -6 * np.cos(np.radians(4 * LATS)) * np.cos(np.radians(LATS))
    return eastward + trades_and_westerlies * (1 - build_gaussian(LOW_LAT, LOW_LON, 1600)), northward


def compute_jet_wind(hours: float) -> tuple[Grid, Grid]:
    jet_lats = 41 + 5 * compute_waves(3, hours, 10) - 7 * build_gaussian(LOW_LAT, LOW_LON - 8, 1500)
    pressure = -330 * np.tanh((np.abs(LATS) - jet_lats) / 9) - 5 * np.abs(LATS) + 55 * compute_waves(4, hours, 14)
    return _compute_geostrophic_wind(pressure)


def _compute_geostrophic_wind(pressure: Grid) -> tuple[Grid, Grid]:
    """The wind follows the contours of `pressure`, anticlockwise around a northern low."""
    southward_gradient = np.gradient(pressure, axis=0)
    eastward_gradient = (np.roll(pressure, -1, axis=1) - np.roll(pressure, 1, axis=1)) / 2
    eastward_gradient /= np.maximum(np.cos(np.radians(LATS)), 0.5)
    hemisphere = np.tanh(LATS / 8)
    return southward_gradient * hemisphere, eastward_gradient * hemisphere
