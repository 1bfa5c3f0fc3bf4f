"""A rough outline of the world's radar networks."""

import numpy as np
from numpy.typing import NDArray

from dev.scenario import KM_PER_DEGREE
from dev.upstream.radar.noise import Field

RADAR_RANGE_KM = 250
# (west, south, east, north) of the areas that have radar sites.
NETWORK_BOUNDS = [
    (-123, 33, -76, 53),  # United States and Canada
    (-114, 29, -81, 33),
    (-82, 24.5, -80, 29),
    (-76, 40.5, -69, 49),
    (-69, 44.5, -54, 49),
    (-106, 18, -97, 29),  # Mexico
    (-163, 59, -146, 65),  # Alaska
    (-159.5, 19, -155.5, 22),  # Hawaii
    (-67, 18, -66, 18.5),  # Puerto Rico
    (-62, -35, -54, -26),  # Argentina and Brazil
    (-55, -28, -43, -15),
    (-8, 38, 28, 60),  # Europe
    (8, 60, 30, 70),
    (-22, 64, -15, 65.5),
    (72, 11, 87, 30),  # India
    (99, 1, 107, 20),  # South-east Asia
    (104, 22, 122, 41),  # China
    (126, 32, 142, 43),  # Korea and Japan
    (138, -42, 153, -17),  # Australia
    (115, -34, 120, -21),
    (168, -46, 177, -36),  # New Zealand
    (177.5, -18, 180.5, -16.5),  # Fiji
]


def compute_offsets_km(lats: Field, lons: Field, origin_lat: float, origin_lon: float) -> tuple[Field, Field]:
    """Return the eastward offset of each of `lons` and the northward offset of each of `lats`."""
    east_degrees = (lons - origin_lon + 180) % 360 - 180
    return east_degrees * KM_PER_DEGREE * float(np.cos(np.radians(origin_lat))), (lats - origin_lat) * KM_PER_DEGREE


def compute_network_coverage(lats: Field, lons: Field) -> NDArray[np.bool_]:
    is_covered = np.zeros((len(lats), len(lons)), np.bool_)
    for west, south, east, north in NETWORK_BOUNDS:
        center = ((south + north) / 2, (west + east) / 2)
        east_km, north_km = compute_offsets_km(lats, lons, *center)
        half_width_km, half_height_km = compute_offsets_km(
            np.full(1, north, np.float32), np.full(1, east, np.float32), *center
        )
        east_gap_km = np.maximum(np.abs(east_km) - half_width_km, 0)
        north_gap_km = np.maximum(np.abs(north_km) - half_height_km, 0)
        if max(east_gap_km.min(), north_gap_km.min()) < RADAR_RANGE_KM:
            is_covered |= east_gap_km**2 < (RADAR_RANGE_KM**2 - north_gap_km**2)[:, None]
    return is_covered
