"""The stand-ins write the agencies' notations, so each parser must return what they were given."""

import itertools

import pytest
import shapely
from hypothesis import given
from hypothesis import strategies as st

from dev.upstream.fronts import encode_positions
from dev.upstream.storms.atcf import format_latitude, format_longitude
from rainsweep.api.schemas import Coordinates
from rainsweep.geocoding.coordinates import format_coordinates, parse_coordinates
from rainsweep.geometry import build_multi_line_string, build_multi_polygon, wrap_longitude
from rainsweep.layers.flights.callsigns import AIRLINES, list_callsigns
from rainsweep.layers.fronts.parser import parse_surface_bulletin
from rainsweep.layers.storms.atcf import parse_atcf_coordinate
from tests.support.fuzzing import configure_fuzzing

apply_fuzz_settings = configure_fuzzing(default_example_count=100)
positions = st.tuples(st.floats(-180, 180), st.floats(-90, 90))


def generate_tenths(minimum, maximum):
    return st.integers(minimum * 10, maximum * 10).map(lambda tenths: tenths / 10)


@apply_fuzz_settings
@given(generate_tenths(-90, 90), generate_tenths(-180, 180))
def test_atcf_position_survives_a_round_trip(lat, lon):
    assert (parse_atcf_coordinate(format_latitude(lat)), parse_atcf_coordinate(format_longitude(lon))) == (lat, lon)


@apply_fuzz_settings
@given(st.integers(900, 1060), generate_tenths(0, 90), generate_tenths(-180, 0))
def test_pressure_center_survives_a_round_trip(pressure_mb, lat, lon):
    bulletin = f"JUL 28 2026\nVALID 072809Z\nLOWS {pressure_mb} {encode_positions([(lon, lat)])}\n$$"

    [center] = parse_surface_bulletin(bulletin.encode()).records

    assert (center.pressure_mb, center.lat, center.lon) == (pressure_mb, lat, lon)


@apply_fuzz_settings
@given(st.builds(Coordinates, lat=generate_tenths(-90, 90), lon=generate_tenths(-180, 180)))
def test_displayed_coordinates_can_be_searched(point):
    assert parse_coordinates(format_coordinates(point)) == point


@apply_fuzz_settings
@given(st.sampled_from(AIRLINES), st.sampled_from(["iata", "icao"]), st.integers(1, 9999), st.integers(1, 4))
def test_typed_flight_number_yields_the_transmitted_callsign(airline, code_name, number, padded_length):
    typed_ident = f"{getattr(airline, code_name).lower()} {number:0{padded_length}}"

    assert f"{airline.icao}{number}" in list_callsigns(typed_ident)


@apply_fuzz_settings
@given(st.lists(positions, min_size=2, max_size=8, unique=True))
def test_no_line_segment_spans_more_than_half_the_world(line_positions):
    lines = build_multi_line_string(line_positions).coordinates

    assert all(abs(start[0] - end[0]) <= 180.001 for line in lines for start, end in itertools.pairwise(line))


@apply_fuzz_settings
@given(generate_tenths(-180, 180), generate_tenths(1, 170))
def test_cut_at_the_antimeridian_keeps_the_area(west, width):
    east = wrap_longitude(west + width)

    polygon = build_multi_polygon([[[(west, 10), (east, 10), (east, 20), (west, 20)]]])

    assert shapely.area(polygon.to_shapely()) == pytest.approx(width * 10)
