"""Reads the app's base map, which the server shares with it from the repository."""

import gzip
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

import mapbox_vector_tile
import numpy as np
import shapely
from numpy.typing import NDArray
from pmtiles.reader import MmapSource, Reader
from shapely.geometry import shape

BASEMAP_PATH = Path(__file__).parents[4] / "assets" / "basemap" / "basemap.pmtiles"
# One unit of a zoom 6 tile is about half a pixel of the largest radar tile.
ZOOM = 6
TILE_COUNT = 1 << ZOOM
TILE_CACHE_SIZE = 512
LAYER_NAMES = {"water", "urban", "road", "boundary"}


@dataclass(frozen=True)
class MapFeature:
    """The rings or lines of one feature, concatenated so that they are projected in one operation."""

    kind: str
    # [N, 2] as (x, y), from 0 to 1 across the tile.
    points: NDArray[np.float64]
    # [path count, 2]: the start and end of each path in `points`.
    path_ranges: NDArray[np.intp]
    # [path count, 4] as (left, top, right, bottom).
    path_bounds: NDArray[np.float64]


@lru_cache(TILE_CACHE_SIZE)
def read_basemap_tile(x: int, y: int) -> list[MapFeature]:
    with BASEMAP_PATH.open("rb") as file:
        content = Reader(MmapSource(file)).get(ZOOM, x, y)  # type: ignore[no-untyped-call]
    layers = mapbox_vector_tile.decode(gzip.decompress(content), default_options={"y_coord_down": True})
    features = []
    for layer_name in LAYER_NAMES.intersection(layers):
        extent = layers[layer_name]["extent"]
        for feature in layers[layer_name]["features"]:
            geometry = shape(feature["geometry"])
            lines = geometry.boundary if shapely.get_dimensions(geometry) == 2 else geometry
            features.append(_build_feature(feature["properties"].get("kind", layer_name), lines, extent))
            if layer_name == "water":
                # Polygons are closed in a buffer around the tile, and those edges are not coast.
                features.append(_build_feature("coast", shapely.clip_by_rect(lines, 0, 0, extent, extent), extent))
    return features


def _build_feature(kind: str, lines: shapely.Geometry, extent: int) -> MapFeature:
    paths = shapely.get_parts(lines)
    point_counts = shapely.get_num_coordinates(paths)
    end_indices = np.cumsum(point_counts)
    path_ranges = np.column_stack([end_indices - point_counts, end_indices])
    return MapFeature(kind, shapely.get_coordinates(paths) / extent, path_ranges, shapely.bounds(paths) / extent)
