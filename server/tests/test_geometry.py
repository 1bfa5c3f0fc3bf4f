import pytest

from rainsweep.geometry import build_multi_line_string, build_multi_polygon, compute_distance_km


def test_distance_across_the_antimeridian_is_the_short_way():
    assert compute_distance_km(0, 179.5, 0, -179.5) == pytest.approx(111.19, abs=0.01)


def test_line_is_cut_at_the_antimeridian():
    line = build_multi_line_string([(179, 0), (-179, 2)])

    assert line.coordinates == [[[179, 0], [180, 1]], [[-180, 1], [-179, 2]]]


@pytest.mark.parametrize("east_lon", [182, -178])
def test_polygon_is_cut_at_the_antimeridian(east_lon):
    polygon = build_multi_polygon([[[(178, 0), (east_lon, 0), (east_lon, 1), (178, 1)]]])

    assert sorted(part.bounds for part in polygon.to_shapely().geoms) == [(-180, 0, -178, 1), (178, 0, 180, 1)]


def test_self_intersecting_ring_keeps_both_lobes():
    assert build_multi_polygon([[[(0, 0), (2, 2), (2, 0), (0, 2)]]]).to_shapely().area == pytest.approx(2)


def test_hole_is_excluded():
    polygon = build_multi_polygon([[[(0, 0), (3, 0), (3, 3), (0, 3)], [(1, 1), (2, 1), (2, 2), (1, 2)]]])

    assert polygon.to_shapely().area == pytest.approx(8)


def test_ring_without_area_is_refused():
    with pytest.raises(ValueError, match="enclose an area"):
        build_multi_polygon([[[(0, 0), (1, 1), (2, 2)]]])
