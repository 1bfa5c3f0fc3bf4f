import io

import pytest
from PIL import Image

from rainsweep.radar.mercator import convert_lat_to_y, convert_lon_to_x
from rainsweep.stations.georeferencing import read_gate
from rainsweep.stations.tiles import MAX_TILE_ZOOM, TILE_SIZE, render_tile
from rainsweep.stations.volume import NO_ECHO, RANGE_FOLDED
from tests.support.level2 import STATION_LAT, STATION_LON
from tests.support.sweeps import build_sweep

# The centres of these gates, from Py-ART's antenna_to_cartesian and the WGS 84 geodesic of pyproj.
parametrize_known_gates = pytest.mark.parametrize(
    ("tilt", "gate", "lat", "lon", "height_km"),
    [
        (0.5, (350, 476), 40.64437, -93.60435, 1.88),
        (0.5, (90, 1592), 44.21024, -90.17161, 12.77),
        (0.5, (0, 1192), 44.43059, -93.70647, 7.81),
        (19.5, (540, 112), 41.73171, -94.06381, 10.10),
    ],
)


@parametrize_known_gates
def test_gate_is_read_at_its_true_position(tilt, gate, lat, lon, height_km):
    sweep = build_sweep(tilt=tilt)
    sweep.values[gate] = 50

    reading = read_gate(sweep, lat, lon)

    assert (reading.value, reading.beam_height_km) == (50, pytest.approx(height_km, rel=0.03))


@parametrize_known_gates
def test_gate_is_drawn_at_its_true_position(tilt, gate, lat, lon, height_km):
    sweep = build_sweep(tilt=tilt)
    sweep.values[gate] = 50
    x, column = divmod(int(convert_lon_to_x(lon, TILE_SIZE << MAX_TILE_ZOOM)), TILE_SIZE)
    y, row = divmod(int(convert_lat_to_y(lat, TILE_SIZE << MAX_TILE_ZOOM)), TILE_SIZE)

    tile = Image.open(io.BytesIO(render_tile(sweep, MAX_TILE_ZOOM, x, y))).convert("RGBA")

    assert tile.getpixel((column, row))[3] == 255


@pytest.mark.parametrize(("value", "expected"), [(NO_ECHO, "no_echo"), (RANGE_FOLDED, "range_folded")])
def test_gate_without_a_measurement_has_a_status_and_no_value(value, expected):
    reading = read_gate(build_sweep(value), 42, -94)

    assert (reading.status, reading.value) == (expected, None)


@pytest.mark.parametrize(
    ("lat", "lon"), [(STATION_LAT, STATION_LON), (46, -93.7), (90, 0), (-STATION_LAT, STATION_LON + 180)]
)
def test_point_without_a_gate_is_out_of_range(lat, lon):
    assert read_gate(build_sweep(30), lat, lon).status == "out_of_range"
