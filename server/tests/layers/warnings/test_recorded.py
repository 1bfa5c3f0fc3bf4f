from datetime import datetime

import pytest
import shapely

from rainsweep.layers.warnings.lifecycle import select_active_messages
from rainsweep.layers.warnings.parser import parse_alert_feed, parse_zone

pytestmark = pytest.mark.recorded


@pytest.fixture(scope="module")
def read_sample(samples_directory):
    return lambda name: (samples_directory / "feeds/warnings" / name).read_bytes()


@pytest.fixture(scope="module")
def national_feed(read_sample):
    return parse_alert_feed(read_sample("nws-active-2026-11-11.json.gz"))


@pytest.fixture(scope="module")
def tornado_history(read_sample):
    return parse_alert_feed(read_sample("nws-tornado-history-2026-10-02.json.gz")).records


def test_national_feed_has_every_alert_but_the_test_message(national_feed):
    assert (len(national_feed.records), national_feed.skipped_count) == (427, 0)


def test_most_warnings_have_only_zones(national_feed):
    warnings = [message for message in national_feed.records if message.significance == "warning"]
    assert (len(warnings), sum(message.polygon is None for message in warnings)) == (138, 129)


def test_no_current_message_is_taken_for_replaced(national_feed):
    time = datetime.fromisoformat("2026-11-11T20:22:18Z")
    expected = [message for message in national_feed.records if message.ends_at > time and not message.is_termination]
    active = select_active_messages(national_feed.records, time)
    assert {item.message_id: item.zone_paths for item in active} == {
        item.message_id: item.zone_paths for item in expected
    }


def test_empty_feed_has_no_records(read_sample):
    assert parse_alert_feed(read_sample("nws-active-empty.json")).records == []


def test_tornado_history_has_34_warnings_in_119_messages(tornado_history):
    assert (len(tornado_history), len({message.id for message in tornado_history})) == (119, 34)


def test_partially_cancelled_tornado_warning_continues_in_the_other_county(tornado_history):
    time = datetime.fromisoformat("2026-09-30T16:14:00-05:00")
    active = select_active_messages([message for message in tornado_history if message.issued_at <= time], time)
    (message,) = [message for message in active if message.id == "KDDC.TO.W.0006.2026"]
    assert message.zone_paths == ["/zones/county/KSC165"]
    assert shapely.contains_xy(message.polygon.to_shapely(), -99.09, 38.41)


def test_zone_contains_the_waters_off_cape_flattery(read_sample):
    assert shapely.contains_xy(parse_zone(read_sample("nws-zone.json")).to_shapely(), -124.85, 48.2)
