import gzip

import pytest

from rainsweep.layers.flights.trace import build_flown_path, parse_trace
from tests.layers.flights.builders import build_aircraft, build_trace_row, encode_trace


def build_path_longitudes(*rows, aircraft_lon=-95):
    points = parse_trace(gzip.compress(encode_trace(*rows))).records
    path = build_flown_path(points, build_aircraft(lon=aircraft_lon))
    return [[lon for lon, _ in line] for line in path.coordinates]


def test_path_ends_at_the_aircraft():
    assert build_path_longitudes(build_trace_row(60, -96), build_trace_row(-5, -94)) == [[-96, -95]]


@pytest.mark.parametrize("boundary", [{"altitude": "ground"}, {"flags": 3}])
def test_earlier_legs_are_left_out(boundary):
    rows = [build_trace_row(180, -98), build_trace_row(120, -97, **boundary), build_trace_row(60, -96)]

    assert build_path_longitudes(*rows) == [[-97, -96, -95]]


def test_overlapping_traces_are_merged():
    rows = [build_trace_row(120, -97), build_trace_row(60, -96)]

    assert build_path_longitudes(*rows, *rows) == [[-97, -96, -95]]


def test_coverage_gap_is_not_drawn():
    rows = [build_trace_row(3660, -110), build_trace_row(3600, -109), build_trace_row(60, -96)]

    assert build_path_longitudes(*rows) == [[-110, -109], [-96, -95]]


def test_path_is_cut_at_the_antimeridian():
    assert build_path_longitudes(build_trace_row(60, 179), aircraft_lon=-179) == [[179, 180], [-180, -179]]


def test_invalid_row_is_skipped():
    assert build_path_longitudes([1, None], build_trace_row(60, -96)) == [[-96, -95]]


def test_aircraft_without_trace_has_no_path():
    assert build_flown_path([], build_aircraft()) is None
