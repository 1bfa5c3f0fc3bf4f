from collections.abc import Sequence
from dataclasses import dataclass
from typing import Self

import numpy as np

from rainsweep.radar.grid import REGION_SIZE, RadarGrid, Region, get_region_bounds, list_cell_indices
from rainsweep.radar.mercator import convert_x_to_lon, convert_y_to_lat
from rainsweep.radar.palette import PixelCodes
from rainsweep.radar.schemas import CornerCoordinates

IMAGE_WIDTH = 512
IMAGE_HEIGHT = 1024
CENTER_STEP = 128


@dataclass(frozen=True)
class FutureArea:
    """The extent of a future radar image. Its centre is (column, row) * CENTER_STEP, so nearby users share it."""

    grid: RadarGrid
    column: int
    row: int

    @classmethod
    def from_location(cls, grid: RadarGrid, lat: float, lon: float) -> Self:
        [(y, x)] = grid.project_points(lat, lon)
        return cls(grid, round(x / CENTER_STEP), round(y / CENTER_STEP))

    @property
    def left(self) -> int:
        return self.column * CENTER_STEP - IMAGE_WIDTH // 2

    @property
    def top(self) -> int:
        return self.row * CENTER_STEP - IMAGE_HEIGHT // 2

    @property
    def is_inside_world(self) -> bool:
        return max(self.column, self.row) * CENTER_STEP <= self.grid.world_size

    def compute_corners(self) -> CornerCoordinates:
        west, east = convert_x_to_lon([self.left, self.left + IMAGE_WIDTH], self.grid.world_size).tolist()
        north, south = convert_y_to_lat([self.top, self.top + IMAGE_HEIGHT], self.grid.world_size).tolist()
        return (west, north), (east, north), (east, south), (west, south)

    def list_regions(self) -> tuple[Region, ...]:
        columns, rows = self._list_region_indices()
        return tuple(self.grid.wrap_region(column, row) for row in rows for column in columns)

    def join_region_frames(self, frames: Sequence[PixelCodes]) -> PixelCodes:
        """`frames` are in the order of `list_regions`."""
        columns, rows = self._list_region_indices()
        remaining_frames = iter(frames)
        mosaic = np.block([[next(remaining_frames) for _ in columns] for _ in rows])
        origin = get_region_bounds(Region(columns.start, rows.start), margin=0)
        top, left = self.top - origin.top, self.left - origin.left
        return mosaic[top : top + IMAGE_HEIGHT, left : left + IMAGE_WIDTH]

    def _list_region_indices(self) -> tuple[range, range]:
        return (
            list_cell_indices(self.left + REGION_SIZE // 2, IMAGE_WIDTH, REGION_SIZE),
            list_cell_indices(self.top + REGION_SIZE // 2, IMAGE_HEIGHT, REGION_SIZE),
        )
