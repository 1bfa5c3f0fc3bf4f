from datetime import UTC, datetime, timedelta

from rainsweep.layers.warnings.lifecycle import inherit_warning_ids, select_active_messages
from rainsweep.layers.warnings.parser import parse_alert_feed
from tests.support.hazards import ISSUE_TIME, build_warning_feature, encode_features

NOW = ISSUE_TIME + timedelta(minutes=10)
EMERGENCY = {"tornadoDamageThreat": ["CATASTROPHIC"]}
FIRST = build_warning_feature("first", zone_ids=["KSC177", "KSC197"])


def parse_messages(*features):
    return parse_alert_feed(encode_features(*features)).records


def build_update(message_id, action, **options):
    return build_warning_feature(message_id, vtec=f"O.{action}.KTOP.TO.W.0012", references=[FIRST], sent=NOW, **options)


def list_active_zones(*features, time=NOW):
    messages = select_active_messages(parse_messages(*features), time)
    return [(message.message_id, [path[-6:] for path in message.zone_paths]) for message in messages]


def replay_ids(*features):
    """Return the warning id of each feature, when each arrives in a download of its own."""
    ids, previous_messages = [], []
    for feature in features:
        previous_messages = inherit_warning_ids(parse_messages(feature), previous_messages)
        ids.append(previous_messages[0].id)
    return ids


def test_warning_ends_exactly_at_its_end_time():
    assert list_active_zones(FIRST, time=ISSUE_TIME + timedelta(minutes=45)) == []


def test_warning_that_starts_later_is_active():
    feature = build_warning_feature(onset=(NOW + timedelta(minutes=20)).isoformat())
    assert len(list_active_zones(feature)) == 1


def test_full_cancellation_ends_the_warning():
    assert list_active_zones(FIRST, build_update("cancel", "CAN", zone_ids=["KSC177", "KSC197"])) == []


def test_partial_cancellation_leaves_only_the_continuation():
    cancellation = build_update("cancel", "CAN", zone_ids=["KSC197"])
    continuation = build_update("continue", "CON", zone_ids=["KSC177"])
    assert list_active_zones(FIRST, continuation, cancellation) == [("continue", ["KSC177"])]


def test_partial_cancellation_that_arrives_first_leaves_the_other_zones():
    assert list_active_zones(FIRST, build_update("cancel", "CAN", zone_ids=["KSC197"])) == [("first", ["KSC177"])]


def test_messages_are_ordered_by_urgency():
    active = list_active_zones(
        build_warning_feature("advisory", vtec="O.NEW.KTOP.HT.Y.0001", event="Heat Advisory"),
        build_warning_feature("watch", vtec="O.NEW.KTOP.TO.A.0001", event="Tornado Watch"),
        build_warning_feature("gale", vtec="O.NEW.KTOP.GL.W.0001", event="Gale Warning"),
        build_warning_feature("tornado"),
        build_warning_feature("emergency", vtec="O.NEW.KTOP.TO.W.0013", parameters=EMERGENCY),
    )
    assert [message_id for message_id, _ in active] == ["emergency", "tornado", "gale", "watch", "advisory"]


def test_chain_keeps_its_id_when_a_message_references_only_its_predecessor():
    first = build_warning_feature("first", vtec=None)
    second = build_warning_feature("second", vtec=None, sent=NOW, references=[first])
    third = build_warning_feature("third", vtec=None, sent=NOW + timedelta(minutes=5), references=[second])
    assert replay_ids(first, second, third, third) == ["first"] * 4


def test_vtec_event_keeps_its_year_without_references():
    december = build_warning_feature("december", sent=datetime(2026, 12, 31, 23, 50, tzinfo=UTC))
    january = build_warning_feature("january", sent=datetime(2027, 1, 1, 0, 5, tzinfo=UTC))
    assert replay_ids(december, january) == ["KTOP.TO.W.0012.2026"] * 2


def test_upgrade_to_an_emergency_is_a_new_warning():
    ids = replay_ids(FIRST, build_update("emergency", "CON", parameters=EMERGENCY))
    assert ids == ["KTOP.TO.W.0012.2026", "KTOP.TO.W.0012.2026.emergency"]


def test_continued_or_downgraded_emergency_is_not_a_new_warning():
    ids = replay_ids(
        build_update("emergency", "CON", parameters=EMERGENCY),
        build_update("continued", "CON", parameters=EMERGENCY),
        build_update("downgraded", "CON"),
    )
    assert len(set(ids)) == 1
