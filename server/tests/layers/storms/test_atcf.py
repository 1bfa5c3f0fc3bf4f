from datetime import UTC, datetime

import pytest

from rainsweep.layers.storms.atcf import parse_atcf_coordinate, parse_atcf_track


def build_row(time="2026072806", minutes="", lat="151N", pressure="990", system_type="TS", extra_columns=" 34, NEQ,"):
    return f"AL, 13, {time}, {minutes:>2}, BEST,   0, {lat},  526W,  55, {pressure}, {system_type},{extra_columns}\n"


def parse_rows(*rows):
    return parse_atcf_track("".join(rows).encode())


def test_row_becomes_a_track_point():
    [point] = parse_rows(build_row()).records

    assert point.time == datetime(2026, 7, 28, 6, tzinfo=UTC)
    assert (point.lat, point.lon, point.wind_kt, point.pressure_mb) == (15.1, -52.6, 55, 990)


@pytest.mark.parametrize(("text", "expected"), [("77N", 7.7), ("172S", -17.2), ("1671W", -167.1), ("1799E", 179.9)])
def test_coordinate_is_tenths_of_a_degree_and_a_hemisphere(text, expected):
    assert parse_atcf_coordinate(text) == expected


def test_time_repeated_for_each_wind_radius_is_one_point():
    assert len(parse_rows(build_row(), build_row(extra_columns=" 50, NEQ, 30, 20, 0, 0,")).records) == 1


def test_landfall_row_keeps_its_minutes():
    assert parse_rows(build_row(minutes="30")).records[0].time.minute == 30


def test_zero_pressure_is_missing():
    assert parse_rows(build_row(pressure="0")).records[0].pressure_mb is None


@pytest.mark.parametrize(("system_type", "expected"), [("HU", True), ("XX", True), ("DB", False), ("EX", False)])
def test_system_type_determines_whether_a_point_is_tropical(system_type, expected):
    assert parse_rows(build_row(system_type=system_type)).records[0].is_tropical is expected


def test_invalid_row_is_skipped():
    feed = parse_rows(build_row(), build_row(time="2026072812", lat="951N"))

    assert (len(feed.records), feed.skipped_count) == (1, 1)


def test_row_truncated_inside_its_wind_is_skipped():
    feed = parse_rows(build_row(), "AL, 13, 2026072812,   , BEST,   0, 151N,  526W,  5")

    assert [point.wind_kt for point in feed.records] == [55]
