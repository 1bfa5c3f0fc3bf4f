from uuid import UUID

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from rainsweep.alerts.severe.rule import EventVersion, WarningRecipient, match_warnings
from rainsweep.layers.warnings.parser import parse_alert_feed
from rainsweep.layers.warnings.service import ActiveWarning
from tests.support.hazards import ISSUE_TIME, build_square, build_warning_feature, encode_features

longitudes = st.integers(-100, -95)
# Each item is (event number, centre longitude), so messages can share a warning id and overlap.
message_lists = st.lists(st.tuples(st.integers(1, 3), longitudes), max_size=4)


def build_warning(event_number, lon):
    feature = build_warning_feature(vtec=f"O.NEW.KTOP.TO.W.000{event_number}", geometry=build_square(39, lon, 1.5))
    [message] = parse_alert_feed(encode_features(feature)).records
    return ActiveWarning(message, message.polygon.to_shapely())


@seed(1)
@settings(deadline=None, database=None)
@given(runs=st.lists(st.tuples(message_lists, longitudes), max_size=5))
def test_moving_device_is_alerted_exactly_once_to_each_warning_that_contained_it(runs):
    alerted_keys = []
    expected_keys = set()

    for messages, device_lon in runs:
        recipient = WarningRecipient(UUID(int=1), 39, device_lon, False, None, "UTC", False)
        warnings = [build_warning(*message) for message in messages]
        version_by_key = dict.fromkeys(alerted_keys, EventVersion(ISSUE_TIME, ISSUE_TIME, None))
        drafts = match_warnings(warnings, [recipient], version_by_key, ISSUE_TIME).drafts
        alerted_keys += [(draft.source_id, device_id) for draft in drafts for device_id in draft.device_ids]
        expected_keys |= {
            (warning.message.id, recipient.device_id)
            for warning, (_, lon) in zip(warnings, messages, strict=True)
            if abs(lon - device_lon) <= 1
        }

    assert sorted(alerted_keys) == sorted(expected_keys)
