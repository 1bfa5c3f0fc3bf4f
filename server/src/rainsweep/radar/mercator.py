"""Web Mercator pixel coordinates. `world_size` is the width of the world in pixels; (0, 0) is its north-west corner."""

import math

import numpy as np
from numpy.typing import ArrayLike, NDArray

from rainsweep.geometry import EARTH_RADIUS_KM

MAX_LATITUDE = 85.05


def convert_lon_to_x(lon: ArrayLike, world_size: int) -> NDArray[np.float64]:
    return (np.asarray(lon, np.float64) + 180) / 360 % 1 * world_size


def convert_lat_to_y(lat: ArrayLike, world_size: int) -> NDArray[np.float64]:
    lat_radians = np.radians(np.asarray(lat, np.float64).clip(-MAX_LATITUDE, MAX_LATITUDE))
    return np.asarray((1 - np.arcsinh(np.tan(lat_radians)) / np.pi) / 2 * world_size)


def convert_x_to_lon(x: ArrayLike, world_size: int) -> NDArray[np.float64]:
    """The result exceeds ±180 for an `x` outside the world."""
    return np.asarray(x, np.float64) / world_size * 360 - 180


def convert_y_to_lat(y: ArrayLike, world_size: int) -> NDArray[np.float64]:
    return np.asarray(np.degrees(np.arctan(np.sinh(np.pi * (1 - 2 * np.asarray(y, np.float64) / world_size)))))


def compute_km_per_pixel(lat: float, world_size: int) -> float:
    return 2 * math.pi * EARTH_RADIUS_KM * math.cos(math.radians(lat)) / world_size
