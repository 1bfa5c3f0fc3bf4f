import json

import pytest

from rainsweep.layers.flights.aircraft_parser import parse_aircraft
from tests.layers.flights.builders import NOW_SECONDS, build_aircraft, build_report, encode_reports


def test_callsign_padding_is_removed():
    assert build_aircraft(flight="UAL90   ").ident == "UAL90"


def test_position_time_is_the_response_time_minus_its_age():
    assert build_aircraft(seen_pos=10.5).updated_at.timestamp() == NOW_SECONDS - 10.5


def test_receiver_file_has_another_key_and_time_unit():
    body = json.dumps({"aircraft": [build_report()], "now": NOW_SECONDS + 0.5}).encode()

    assert parse_aircraft(body).records[0].updated_at.timestamp() == NOW_SECONDS + 0.5


def test_ground_altitude_sets_the_ground_state():
    aircraft = build_aircraft(alt_baro="ground")

    assert (aircraft.is_on_ground, aircraft.alt_ft) == (True, 0)


def test_omitted_values_stay_unknown():
    aircraft = build_aircraft(alt_baro=None, gs=None, track=None)

    assert (aircraft.alt_ft, aircraft.speed_kt, aircraft.track_deg) == (None, None, None)


def test_last_position_is_used_with_its_age():
    aircraft = build_aircraft(lat=None, lon=None, lastPosition={"lat": 50, "lon": -30, "seen_pos": 300})

    assert (aircraft.lat, aircraft.updated_at.timestamp()) == (50, NOW_SECONDS - 300)


@pytest.mark.parametrize("omitted_key", ["flight", "lat"])
def test_aircraft_without_callsign_or_position_is_left_out(omitted_key):
    feed = parse_aircraft(encode_reports(build_report(**{omitted_key: None})))

    assert (feed.records, feed.skipped_count) == ([], 0)


@pytest.mark.parametrize(("flags", "record_count"), [(4, 0), (8, 0), (9, 0), (3, 1)])
def test_only_privacy_flags_leave_an_aircraft_out(flags, record_count):
    assert len(parse_aircraft(encode_reports(build_report(dbFlags=flags))).records) == record_count


def test_invalid_report_is_skipped_and_counted():
    feed = parse_aircraft(encode_reports(build_report(lat=123), build_report()))

    assert (len(feed.records), feed.skipped_count) == (1, 1)


@pytest.mark.recorded
@pytest.mark.parametrize(("file_name", "record_count"), [("v2-callsign.json", 1), ("v2-hex.json", 3)])
def test_recording_parses_completely(samples_directory, file_name, record_count):
    feed = parse_aircraft((samples_directory / "feeds" / "flights" / file_name).read_bytes())

    assert (len(feed.records), feed.skipped_count) == (record_count, 0)
