import math

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from rainsweep.radar.future_area import IMAGE_HEIGHT, IMAGE_WIDTH, FutureArea
from rainsweep.radar.grid import RadarGrid, get_region_bounds, list_cell_indices
from rainsweep.radar.mercator import (
    MAX_LATITUDE,
    convert_lat_to_y,
    convert_lon_to_x,
    convert_x_to_lon,
    convert_y_to_lat,
)
from tests.support.fuzzing import configure_fuzzing

latitudes = st.floats(-90, 90)
mercator_latitudes = st.floats(-MAX_LATITUDE, MAX_LATITUDE)
longitudes = st.floats(-180, 180)
grids = st.builds(RadarGrid, st.sampled_from([256, 512]), st.integers(5, 7))
apply_fuzz_settings = configure_fuzzing(default_example_count=100)


@apply_fuzz_settings
@given(grids, mercator_latitudes)
def test_latitude_survives_a_round_trip(grid, lat):
    y = convert_lat_to_y(lat, grid.world_size)

    assert convert_y_to_lat(y, grid.world_size) == pytest.approx(lat, abs=1e-9)


@apply_fuzz_settings
@given(grids, longitudes)
def test_longitude_survives_a_round_trip_modulo_360(grid, lon):
    x = convert_lon_to_x(lon, grid.world_size)

    assert math.remainder(convert_x_to_lon(x, grid.world_size) - lon, 360) == pytest.approx(0, abs=1e-9)


@apply_fuzz_settings
@given(grids, latitudes, longitudes)
def test_every_point_projects_into_the_world(grid, lat, lon):
    assert all(0 <= coordinate < grid.world_size for coordinate in grid.project_points(lat, lon)[0])


@apply_fuzz_settings
@given(st.integers(-2000, 2000), st.integers(1, 2000), st.sampled_from([256, 512]))
def test_cell_indices_are_those_of_the_individual_pixels(start, length, cell_size):
    expected = {pixel // cell_size for pixel in range(start, start + length)}

    assert set(list_cell_indices(start, length, cell_size)) == expected


@apply_fuzz_settings
@given(grids, latitudes, longitudes)
def test_region_of_a_point_contains_it(grid, lat, lon):
    [(y, x)] = grid.project_points(lat, lon)

    bounds = get_region_bounds(grid.find_region(lat, lon), margin=0)

    assert 0 <= y - bounds.top <= bounds.height
    assert (x - bounds.left) % grid.world_size <= bounds.width


@apply_fuzz_settings
@given(grids, latitudes, longitudes)
def test_tiles_of_a_region_include_the_tile_of_its_point(grid, lat, lon):
    [(y, x)] = grid.project_points(lat, lon) // grid.tile_size

    assert (x, y) in grid.list_tiles([grid.find_region(lat, lon)])


@apply_fuzz_settings
@given(grids, latitudes, longitudes)
def test_tiles_of_a_region_exist_at_the_provider(grid, lat, lon):
    tiles = grid.list_tiles([grid.find_region(lat, lon)])

    assert all(0 <= index < 2**grid.zoom for tile in tiles for index in tile)


@apply_fuzz_settings
@given(grids, st.lists(st.tuples(latitudes, longitudes), min_size=1, max_size=20))
def test_grouping_gives_each_point_its_own_region(grid, points):
    indices_by_region = grid.group_by_region(*zip(*points, strict=True))

    region_by_index = {index: region for region, indices in indices_by_region.items() for index in indices}
    assert region_by_index == {index: grid.find_region(*point) for index, point in enumerate(points)}


@apply_fuzz_settings
@given(grids, mercator_latitudes, longitudes)
def test_future_image_contains_its_location(grid, lat, lon):
    (west, north), _, (east, south), _ = FutureArea.from_location(grid, lat, lon).compute_corners()

    assert south < lat < north
    assert (lon - west) % 360 < east - west


@apply_fuzz_settings
@given(grids, latitudes, longitudes)
def test_future_image_takes_each_pixel_from_the_same_world_position(grid, lat, lon):
    def build_pixel_ids(left, top, width, height):
        return np.arange(top, top + height)[:, None] * grid.world_size + np.arange(left, left + width) % grid.world_size

    area = FutureArea.from_location(grid, lat, lon)

    image = area.join_region_frames([build_pixel_ids(*get_region_bounds(region, 0)) for region in area.list_regions()])

    assert np.array_equal(image, build_pixel_ids(area.left, area.top, IMAGE_WIDTH, IMAGE_HEIGHT))
