"""The part of the world that a tile shows, and the part of the tile that the face shows."""

import math
from dataclasses import dataclass
from typing import NamedTuple, Self

import numpy as np
from numpy.typing import ArrayLike, NDArray

from rainsweep.radar.mercator import (
    compute_km_per_pixel,
    convert_lat_to_y,
    convert_lon_to_x,
    convert_x_to_lon,
    convert_y_to_lat,
)
from rainsweep.radar.window import MAX_WINDOW_SIZE
from rainsweep.watch.schemas import RadarTileQuery

# The side of a square tile. Rain at its edge is about two hours away.
SPAN_KM = 200
FACE_WIDTH_POINTS = 220
# A larger `scale` would leave no room between the location dot and the caption.
MIN_SIDE_POINTS_BY_SHAPE = {"rectangular": 68, "round": 96}
# Radar pixels around the tile, for smoothing and interpolation.
RADAR_MARGIN = 6


class Box(NamedTuple):
    """In tile pixels."""

    left: float
    top: float
    right: float
    bottom: float

    @classmethod
    def from_center(cls, x: float, y: float, width: float, height: float) -> Self:
        return cls(x - width / 2, y - height / 2, x + width / 2, y + height / 2)

    @property
    def center(self) -> tuple[float, float]:
        return (self.left + self.right) / 2, (self.top + self.bottom) / 2

    def add_margin(self, margin: float) -> "Box":
        return Box(self.left - margin, self.top - margin, self.right + margin, self.bottom + margin)

    def intersects_box(self, other: "Box") -> bool:
        return (
            self.left < other.right and other.left < self.right and self.top < other.bottom and other.top < self.bottom
        )


@dataclass(frozen=True)
class Viewport:
    """`left` and `top` are Web Mercator pixels in a world `world_size` tile pixels wide."""

    left: float
    top: float
    width: int
    height: int
    world_size: int
    # Pixels per point.
    scale: float
    is_round: bool

    def project_points(self, lats: ArrayLike, lons: ArrayLike) -> NDArray[np.float64]:
        """Return tile pixel positions, [N, 2] as (x, y)."""
        x = (convert_lon_to_x(lons, self.world_size) - self.left) % self.world_size
        return np.column_stack([x, convert_lat_to_y(lats, self.world_size) - self.top])

    def compute_bounds(self) -> tuple[float, float, float, float]:
        """Return west, south, east and north. A longitude exceeds ±180 across the antimeridian."""
        west, east = convert_x_to_lon([self.left, self.left + self.width], self.world_size)
        north, south = convert_y_to_lat([self.top, self.top + self.height], self.world_size)
        return west, south, east, north

    def compute_radar_window_size(self, radar_world_size: int) -> tuple[int, int]:
        width, height = (side * radar_world_size // self.world_size for side in (self.width, self.height))
        return width + 2 * RADAR_MARGIN, height + 2 * RADAR_MARGIN

    def contains_box(self, box: Box) -> bool:
        # The offset of the farthest corner from the centre, where 1 is the tile's edge.
        x = max(abs(2 * edge / self.width - 1) for edge in (box.left, box.right))
        y = max(abs(2 * edge / self.height - 1) for edge in (box.top, box.bottom))
        return (math.hypot(x, y) if self.is_round else max(x, y)) <= 1


def build_viewport(query: RadarTileQuery, radar_world_size: int) -> Viewport:
    km_per_pixel = SPAN_KM / math.sqrt(query.width * query.height)
    parallel_length_km = compute_km_per_pixel(query.lat, world_size=1)
    # Near the poles, the largest radar window covers less than SPAN_KM.
    min_world_size = radar_world_size * max(query.width, query.height) / (MAX_WINDOW_SIZE - 2 * RADAR_MARGIN)
    world_size = math.ceil(max(parallel_length_km / km_per_pixel, min_world_size))
    short_side = min(query.width, query.height)
    scale = query.scale or max(1, short_side / FACE_WIDTH_POINTS)
    return Viewport(
        left=float(convert_lon_to_x(query.lon, world_size)) - query.width / 2,
        top=float(convert_lat_to_y(query.lat, world_size)) - query.height / 2,
        width=query.width,
        height=query.height,
        world_size=world_size,
        scale=min(scale, short_side / MIN_SIDE_POINTS_BY_SHAPE[query.shape]),
        is_round=query.shape == "round",
    )
