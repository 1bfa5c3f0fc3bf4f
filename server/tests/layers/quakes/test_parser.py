from datetime import UTC, datetime, timedelta

import pytest

from rainsweep.layers.quakes.parser import parse_quake_feed
from tests.support.hazards import build_quake_feature, encode_features


def parse_quakes(*arguments, **options):
    return parse_quake_feed(encode_features(build_quake_feature(*arguments, **options))).records


def test_ids_hold_the_preferred_id_and_every_alias():
    assert parse_quakes("us1", ids=",nc7,ak3,")[0].ids == ["ak3", "nc7", "us1"]


def test_time_is_read_as_epoch_milliseconds():
    time = datetime(2026, 7, 28, 10, 0, 1, 250_000, tzinfo=UTC)
    assert parse_quakes(time=time)[0].time == time


def test_negative_magnitude_and_depth_are_valid():
    (quake,) = parse_quakes(mag=-0.8, depth_km=-1.5)
    assert (quake.mag, quake.depth_km) == (-0.8, -1.5)


def test_other_seismic_source_keeps_its_type():
    assert parse_quakes(type="quarry blast")[0].type == "quarry blast"


def test_event_without_a_place_is_kept():
    assert parse_quakes(place=None)[0].place == "Unnamed location"


@pytest.mark.parametrize("options", [{"mag": None}, {"status": "deleted"}])
def test_unmeasured_or_deleted_event_is_left_out(options):
    assert parse_quakes(**options) == []


@pytest.mark.parametrize(
    "bad_feature",
    [None, build_quake_feature(lat=95), build_quake_feature(mag="big"), {**build_quake_feature(), "geometry": None}],
)
def test_bad_record_is_skipped_and_counted(bad_feature):
    feed = parse_quake_feed(encode_features(bad_feature, build_quake_feature()))
    assert (len(feed.records), feed.skipped_count) == (1, 1)


@pytest.fixture
def parse_sample(samples_directory):
    return lambda name: parse_quake_feed((samples_directory / "feeds/quakes" / name).read_bytes()).records


@pytest.mark.recorded
def test_recorded_2026_week_has_the_expected_counts(parse_sample):
    quakes = parse_sample("all_week-2026-11-11.geojson.gz")
    day_start = max(quake.time for quake in quakes) - timedelta(hours=24)
    assert {
        "all": len(quakes),
        "strong": sum(quake.mag >= 5 for quake in quakes),
        "strong_in_last_day": sum(quake.mag >= 5 and quake.time >= day_start for quake in quakes),
        "negative_magnitude": sum(quake.mag < 0 for quake in quakes),
        "negative_depth": sum(quake.depth_km < 0 for quake in quakes),
        "other_type": sum(quake.type != "earthquake" for quake in quakes),
        "several_ids": sum(len(quake.ids) > 1 for quake in quakes),
    } == {
        "all": 1856,
        "strong": 27,
        "strong_in_last_day": 7,
        "negative_magnitude": 61,
        "negative_depth": 54,
        "other_type": 50,
        "several_ids": 124,
    }


@pytest.mark.recorded
def test_recorded_2020_week_loses_only_the_event_without_a_magnitude(parse_sample):
    assert len(parse_sample("all_week-2020-07-16.geojson.gz")) == 2693


@pytest.mark.recorded
def test_recorded_hour_has_five_events(parse_sample):
    assert len(parse_sample("all_hour-2026-11-11.geojson")) == 5
