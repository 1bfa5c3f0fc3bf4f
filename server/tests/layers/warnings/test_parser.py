import json
from datetime import UTC, datetime, timedelta

import pytest

from rainsweep.layers.warnings.parser import parse_alert_feed, parse_zone
from tests.support.hazards import ISSUE_TIME, build_square, build_warning_feature, encode_features

LATER = ISSUE_TIME + timedelta(minutes=10)


def parse_message(*arguments, **options):
    (message,) = parse_alert_feed(encode_features(build_warning_feature(*arguments, **options))).records
    return message


def test_official_text_is_kept_verbatim():
    assert parse_message(description="HAZARD...Tornado.\n\n<b>Now</b>").description == "HAZARD...Tornado.\n\n<b>Now</b>"


def test_id_is_the_vtec_event_and_its_year():
    assert parse_message(vtec="O.CON.KTOP.TO.W.0012").id == "KTOP.TO.W.0012.2026"


def test_update_in_january_keeps_the_year_of_its_first_message():
    first = build_warning_feature(sent=datetime(2026, 12, 31, 23, 50, tzinfo=UTC))
    update = parse_message("message-2", sent=datetime(2027, 1, 1, 0, 5, tzinfo=UTC), references=[first])
    assert update.id == "KTOP.TO.W.0012.2026"


def test_id_without_vtec_is_the_earliest_reference():
    references = [build_warning_feature("second", sent=LATER), build_warning_feature("first")]
    assert parse_message("third", vtec=None, sent=LATER + timedelta(minutes=1), references=references).id == "first"


def test_expired_references_belong_to_the_chain():
    parameters = {"expiredReferences": ["malformed nws@example.test,first,2026-07-27T06:00:00-05:00"]}
    assert parse_message("third", vtec=None, parameters=parameters).id == "first"


def test_malformed_vtec_does_not_lose_the_warning():
    assert parse_message(vtec="garbled").significance == "warning"


@pytest.mark.parametrize(
    ("event", "parameter", "expected_title"),
    [
        ("Tornado Warning", "tornadoDamageThreat", "Tornado Emergency"),
        ("Flash Flood Warning", "flashFloodDamageThreat", "Flash Flood Emergency"),
    ],
)
def test_catastrophic_damage_threat_is_an_emergency(event, parameter, expected_title):
    message = parse_message(event=event, parameters={parameter: ["CATASTROPHIC"]})
    assert (message.is_emergency, message.title) == (True, expected_title)


def test_considerable_damage_threat_is_not_an_emergency():
    assert not parse_message(parameters={"tornadoDamageThreat": ["CONSIDERABLE"]}).is_emergency


@pytest.mark.parametrize(
    ("vtec", "event", "expected"),
    [
        ("O.NEW.KTOP.TO.W.0001", "Tornado Warning", "warning"),
        ("O.NEW.KTOP.TO.A.0001", "Tornado Watch", "watch"),
        ("O.NEW.KTOP.WI.Y.0001", "Wind Advisory", "advisory"),
        ("O.NEW.KTOP.BH.S.0001", "Beach Hazards Statement", "advisory"),
        (None, "Civil Danger Warning", "warning"),
        (None, "Evacuation Immediate", "warning"),
        (None, "Avalanche Watch", "watch"),
        (None, "Special Weather Statement", "advisory"),
    ],
)
def test_significance_comes_from_vtec_or_the_event_name(vtec, event, expected):
    assert parse_message(vtec=vtec, event=event).significance == expected


@pytest.mark.parametrize("action", ["CAN", "EXP", "UPG"])
def test_ending_action_is_a_termination_although_its_message_type_is_alert(action):
    assert parse_message(vtec=f"O.{action}.KTOP.TO.W.0012", messageType="Alert").is_termination


def test_cancel_without_vtec_is_a_termination():
    assert parse_message(vtec=None, messageType="Cancel").is_termination


@pytest.mark.parametrize("options", [{"status": "Test"}, {"status": "Exercise"}, {"vtec": "T.NEW.KTOP.TO.W.0012"}])
def test_drill_is_left_out(options):
    assert parse_alert_feed(encode_features(build_warning_feature(**options))).records == []


def test_warning_outlasts_the_expiry_of_its_message():
    message = parse_message(expires="2026-07-28T06:00:00-05:00", ends="2026-07-29T06:00:00-05:00")
    assert message.ends_at.isoformat() == "2026-07-29T11:00:00+00:00"


def test_warning_without_an_end_lasts_until_its_message_expires():
    assert parse_message(expires=LATER.isoformat(), ends=None).ends_at == LATER


@pytest.mark.parametrize(
    ("options", "expected"), [({"ends": None}, True), ({}, False), ({"ends": None, "vtec": None}, False)]
)
def test_only_a_vtec_warning_without_an_end_is_open_ended(options, expected):
    assert parse_message(**options).is_open_ended is expected


def test_message_without_an_expiry_lasts_until_its_end():
    assert parse_message(expires=None, ends=LATER.isoformat()).ends_at == LATER


def test_warning_without_an_onset_starts_when_it_is_effective():
    assert parse_message(onset=None, effective=LATER.isoformat()).starts_at == LATER


def test_headline_and_instruction_are_optional():
    message = parse_message(headline=None, instruction=None)
    assert (message.headline, message.instruction) == (None, None)


def test_unusable_polygon_falls_back_to_the_zones():
    message = parse_message(geometry={"type": "Polygon", "coordinates": [[[0, 0], [1, 1]]]})
    assert (message.polygon, message.zone_paths) == (None, ["/zones/county/KSC177"])


def test_url_that_is_not_a_zone_is_ignored():
    urls = ["https://alerts.test/admin", "https://alerts.test/../zones/county/KSC177"]
    assert parse_message(affectedZones=urls).zone_paths == []


def test_polygon_across_the_antimeridian_is_cut():
    geometry = {"type": "Polygon", "coordinates": [[[179, 51], [-179, 51], [-179, 52], [179, 52], [179, 51]]]}
    assert parse_message(geometry=geometry).polygon.to_shapely().area == pytest.approx(2)


@pytest.mark.parametrize(
    "bad_feature",
    [
        None,
        {},
        build_warning_feature(expires="soon"),
        build_warning_feature(expires=None, ends=None),
        build_warning_feature(has_polygon=False, zone_ids=()),
    ],
)
def test_bad_record_is_skipped_and_counted(bad_feature):
    feed = parse_alert_feed(encode_features(bad_feature, build_warning_feature()))
    assert (len(feed.records), feed.skipped_count) == (1, 1)


@pytest.mark.parametrize(
    "geometry",
    [
        {"type": "GeometryCollection", "geometries": [build_square(0, 0, 0.5), build_square(5, 5, 0.5)]},
        {"type": "MultiPolygon", "coordinates": [build_square(lat, 0, 0.5)["coordinates"] for lat in (0, 5)]},
        {"type": "Polygon", "coordinates": [[[0, 0], [2, 2], [2, 0], [0, 2], [0, 0]]]},
    ],
    ids=["collection", "multi_part", "self_intersecting"],
)
def test_irregular_zone_keeps_its_whole_area(geometry):
    assert parse_zone(json.dumps({"geometry": geometry}).encode()).to_shapely().area == pytest.approx(2)
