import pytest
import shapely

from rainsweep.layers.warnings.outlines import simplify_zones


def simplify_to_shapely(*zones):
    return simplify_zones(shapely.GeometryCollection(zones)).to_shapely()


def test_adjacent_zones_have_one_outline():
    assert simplify_to_shapely(shapely.box(0, 0, 1, 1), shapely.box(1, 0, 2, 1)).equals(shapely.box(0, 0, 2, 1))


def test_detailed_boundary_keeps_its_area_with_few_vertices():
    zone = shapely.Point(-95, 39).buffer(0.3, quad_segs=500)
    outline = simplify_to_shapely(zone)
    assert shapely.get_num_coordinates(outline) < 40
    assert outline.area == pytest.approx(zone.area, rel=0.03)


def test_islet_is_dropped():
    assert len(simplify_to_shapely(shapely.box(0, 0, 1, 1), shapely.box(1.1, 0, 1.102, 0.002)).geoms) == 1


def test_zone_narrower_than_the_tolerance_is_still_drawn():
    barrier_island = shapely.box(0, 0, 1, 0.003)
    assert simplify_to_shapely(barrier_island).equals(barrier_island)
