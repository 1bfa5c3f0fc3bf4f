"""Draws the base map below and above the radar."""

import math
from collections.abc import Iterator
from itertools import product

import cv2
import numpy as np
from numpy.typing import NDArray

from rainsweep.watch import colors
from rainsweep.watch.basemap_tiles import TILE_COUNT, read_basemap_tile
from rainsweep.watch.viewport import Viewport

# [height, width, 3].
RgbArray = NDArray[np.uint8]

# OpenCV takes subpixel positions as fixed-point integers.
FRACTION_BITS = 4


def draw_ground(viewport: Viewport) -> RgbArray:
    pixels = np.empty((viewport.height, viewport.width, 3), np.uint8)
    cv2.rectangle(pixels, (0, 0, viewport.width, viewport.height), colors.LAND, cv2.FILLED)
    _draw_areas(pixels, viewport, "urban", colors.URBAN)
    _draw_areas(pixels, viewport, "water", colors.WATER)
    _draw_lines(pixels, viewport, "motorway", colors.MOTORWAY)
    return pixels


def draw_borders(pixels: RgbArray, viewport: Viewport) -> None:
    _draw_lines(pixels, viewport, "coast", colors.COAST)
    _draw_lines(pixels, viewport, "state", colors.STATE_BORDER)
    _draw_lines(pixels, viewport, "disputed", colors.STATE_BORDER)
    _draw_lines(pixels, viewport, "country", colors.COUNTRY_BORDER)


def _draw_areas(pixels: RgbArray, viewport: Viewport, kind: str, color: colors.Color) -> None:
    # One call for each feature: the even-odd rule would clear the overlap of adjacent tiles.
    for rings in _project_features(viewport, kind):
        cv2.fillPoly(pixels, rings, color, shift=FRACTION_BITS)


def _draw_lines(pixels: RgbArray, viewport: Viewport, kind: str, color: colors.Color) -> None:
    for lines in _project_features(viewport, kind):
        cv2.polylines(pixels, lines, isClosed=False, color=color, lineType=cv2.LINE_AA, shift=FRACTION_BITS)


def _project_features(viewport: Viewport, kind: str) -> Iterator[list[NDArray[np.int32]]]:
    """Yield the visible paths of each feature of `kind`, in fixed-point pixels."""
    tile_size = viewport.world_size / TILE_COUNT
    columns = _list_tile_indices(viewport.left, viewport.width, tile_size)
    rows = [row for row in _list_tile_indices(viewport.top, viewport.height, tile_size) if 0 <= row < TILE_COUNT]
    for column, row in product(columns, rows):
        # OpenCV's integer positions are pixel centres.
        x, y = column * tile_size - viewport.left - 0.5, row * tile_size - viewport.top - 0.5
        transform = np.array([[tile_size, 0, x], [0, tile_size, y]]) * 2**FRACTION_BITS
        for feature in read_basemap_tile(column % TILE_COUNT, row):
            if feature.kind != kind:
                continue
            left, top, right, bottom = (feature.path_bounds * tile_size + [x, y, x, y]).T
            is_visible = (right > -1) & (bottom > -1) & (left < viewport.width) & (top < viewport.height)
            if is_visible.any():
                points = cv2.transform(feature.points[:, None], transform).astype(np.int32)
                yield [points[start:end] for start, end in feature.path_ranges[is_visible].tolist()]


def _list_tile_indices(start: float, length: int, tile_size: float) -> range:
    return range(math.floor(start / tile_size), math.ceil((start + length) / tile_size))
