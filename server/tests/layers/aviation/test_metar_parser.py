import pytest

from rainsweep.layers.aviation.metar_parser import parse_metars
from tests.layers.aviation.builders import build_metar_row, compress_metars, encode_metars


def parse_airport(**values):
    return parse_metars(compress_metars(build_metar_row(**values))).records[0]


def test_station_gets_the_name_of_its_airport():
    assert "Billard" in parse_airport(station_id="KTOP").name


def test_station_that_is_not_an_airport_has_no_name():
    assert parse_airport(station_id="0000").name is None


@pytest.mark.parametrize(
    ("clouds", "expected_ft"), [("FEW,800,BKN,2500,OVC,9000", 2500), ("OVX,0,,,,", 0), ("SCT,1200,,,,", None)]
)
def test_ceiling_is_read_from_the_repeated_columns(clouds, expected_ft):
    assert parse_airport(clouds=clouds).ceiling_ft == expected_ft


@pytest.mark.parametrize(("text", "expected"), [("10+", (10, True)), ("0.25", (0.25, False)), ("", (None, False))])
def test_visibility_can_be_a_lower_bound(text, expected):
    airport = parse_airport(visibility_statute_mi=text)

    assert (airport.visibility_mi, airport.is_visibility_above) == expected


def test_missing_flight_category_stays_unknown():
    assert parse_airport(flight_category="null").flight_category is None


def test_variable_wind_has_no_direction():
    assert parse_airport(wind_dir_degrees="0", wind_speed_kt="3").wind_from_deg is None


@pytest.mark.parametrize(("latitude", "longitude"), [("-99.9900", "-99.9900"), ("", ""), ("43.2", "")])
def test_station_without_position_is_left_out(latitude, longitude):
    feed = parse_metars(compress_metars(build_metar_row(latitude=latitude, longitude=longitude)))

    assert (feed.records, feed.skipped_count) == ([], 0)


@pytest.mark.parametrize("invalid_row", [build_metar_row(observation_time="soon"), "METAR KFOE,KFOE"])
def test_invalid_row_is_skipped_and_counted(invalid_row):
    feed = parse_metars(compress_metars(invalid_row, build_metar_row()))

    assert (len(feed.records), feed.skipped_count) == (1, 1)


def test_uncompressed_body_that_ends_within_a_row_is_refused():
    with pytest.raises(ValueError, match="truncated"):
        parse_metars(encode_metars(build_metar_row(), build_metar_row())[:-20])


def test_file_without_rows_is_refused():
    with pytest.raises(ValueError, match="at least one row"):
        parse_metars(compress_metars())
