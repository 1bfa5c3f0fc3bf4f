"""GeoJSON geometry for responses, cut at the antimeridian, and great-circle distance."""

from collections.abc import Sequence
from typing import Literal, Self

import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray
from shapely.affinity import translate
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from rainsweep.api.schemas import ApiModel

EARTH_RADIUS_KM = 6371.0
# About 11 m, which is finer than any source.
COORDINATE_PRECISION_DEGREES = 1e-4

LonLatSequence = Sequence[Sequence[float]]


class MultiLineString(ApiModel):
    type: Literal["MultiLineString"]
    coordinates: list[list[list[float]]]


class MultiPolygon(ApiModel):
    type: Literal["MultiPolygon"]
    coordinates: list[list[list[list[float]]]]

    @classmethod
    def from_shapely(cls, area: BaseGeometry) -> Self:
        """`area` is a Polygon or a MultiPolygon."""
        polygons = shapely.get_parts(shapely.orient_polygons(area))
        coordinates = [
            [shapely.get_coordinates(ring).tolist() for ring in shapely.get_rings(part)] for part in polygons
        ]
        return cls(type="MultiPolygon", coordinates=coordinates)

    def to_shapely(self) -> BaseGeometry:
        return shape({"type": self.type, "coordinates": self.coordinates})


def compute_distance_km(lat_a: ArrayLike, lon_a: ArrayLike, lat_b: ArrayLike, lon_b: ArrayLike) -> NDArray[np.float64]:
    """Haversine distance between points in degrees. Arguments broadcast."""
    haversine = (
        np.sin(np.radians(np.subtract(lat_b, lat_a)) / 2) ** 2
        + np.cos(np.radians(lat_a)) * np.cos(np.radians(lat_b)) * np.sin(np.radians(np.subtract(lon_b, lon_a)) / 2) ** 2
    )
    return np.asarray(2 * EARTH_RADIUS_KM * np.arcsin(np.sqrt(np.clip(haversine, 0, 1))), dtype=np.float64)


def wrap_longitude(lon: float) -> float:
    return lon if -180 <= lon <= 180 else (lon + 180) % 360 - 180


def build_multi_line_string(positions: LonLatSequence) -> MultiLineString:
    """Join `positions` in order by the shorter way around the globe. Raises ValueError for an unusable line."""
    line = shapely.LineString(unwrap_longitudes(positions, min_count=2))
    parts = [part for part in _cut_at_antimeridian(line) if isinstance(part, shapely.LineString)]
    return MultiLineString(type="MultiLineString", coordinates=[np.round(part.coords, 4).tolist() for part in parts])


def build_multi_polygon(polygons: Sequence[Sequence[LonLatSequence]]) -> MultiPolygon:
    """Unite `polygons`, each an exterior ring followed by its holes. Rings may be open or self-intersecting.

    Raises ValueError when they enclose no area.
    """
    areas = [_build_polygon_area(exterior, holes) for exterior, *holes in polygons]
    area = shapely.set_precision(shapely.union_all(areas), COORDINATE_PRECISION_DEGREES)
    if area.is_empty:
        raise ValueError("polygons must enclose an area")
    return MultiPolygon.from_shapely(area)


def unwrap_longitudes(positions: LonLatSequence, min_count: int) -> NDArray[np.float64]:
    """Return [N, 2] (lon, lat) in which consecutive longitudes differ by at most 180, so they can exceed ±180."""
    points = np.array([position[:2] for position in positions], dtype=np.float64)
    if len(points) < min_count or points.shape[1] != 2:
        raise ValueError(f"positions must be at least {min_count} (lon, lat) pairs, got shape {points.shape}")
    if not (np.abs(points) <= (540, 90)).all():
        raise ValueError("positions must have longitudes within ±540 and latitudes within ±90")
    points[:, 0] = np.unwrap(points[:, 0], period=360)
    return points


def _build_polygon_area(exterior: LonLatSequence, holes: Sequence[LonLatSequence]) -> BaseGeometry:
    area = _build_ring_area(exterior)
    for hole in holes:
        area = area.difference(_build_ring_area(hole))
    return area


def _build_ring_area(ring: LonLatSequence) -> BaseGeometry:
    polygon = shapely.Polygon(unwrap_longitudes(ring, min_count=3))
    valid_area = shapely.make_valid(polygon, method="structure", keep_collapsed=False)
    return shapely.union_all([part for part in _cut_at_antimeridian(valid_area) if isinstance(part, shapely.Polygon)])


def _cut_at_antimeridian(geometry: BaseGeometry) -> list[BaseGeometry]:
    west, _, east, _ = geometry.bounds
    pieces = [geometry]
    if west < -180 or east > 180:
        world = shapely.box(-180, -90, 180, 90)
        pieces = [translate(geometry, xoff=offset).intersection(world) for offset in (0, -360, 360)]
    return [part for part in shapely.get_parts(pieces) if not part.is_empty]
