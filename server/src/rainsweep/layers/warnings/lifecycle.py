"""How messages relate: which belong to one warning, and which are in effect."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import get_args

from rainsweep.layers.feed import Snapshot
from rainsweep.layers.warnings.schemas import Significance, WarningMessage

EMERGENCY_SUFFIX = ".emergency"
# An open-ended warning outlasts an outage or a stale feed, but is not shown indefinitely.
OPEN_ENDED_VALIDITY = timedelta(hours=12)
# These precede the other events of their significance, in the order of the NWS hazard map.
URGENT_EVENTS = (
    "Tsunami Warning",
    "Tornado Warning",
    "Extreme Wind Warning",
    "Severe Thunderstorm Warning",
    "Flash Flood Warning",
    "Storm Surge Warning",
    "Hurricane Warning",
    "Tornado Watch",
    "Severe Thunderstorm Watch",
)


def build_warning_id(event_id: str, *, is_emergency: bool) -> str:
    return event_id.removesuffix(EMERGENCY_SUFFIX) + EMERGENCY_SUFFIX if is_emergency else event_id


def inherit_warning_ids(
    messages: Sequence[WarningMessage], previous_messages: Sequence[WarningMessage]
) -> list[WarningMessage]:
    """Give each message the id that its warning had in the previous download.

    A message need not reference the first of its chain, from which its id and VTEC year are derived.
    An emergency that is downgraded keeps its id too, since that is not a new warning.
    """
    id_by_key = {message.vtec_event: message.id for message in previous_messages if message.vtec_event}
    id_by_key |= {message.message_id: message.id for message in previous_messages}

    def inherit_id(message: WarningMessage) -> WarningMessage:
        keys = [message.message_id, message.vtec_event, *message.referenced_message_ids]
        previous_id = next((id_by_key[key] for key in keys if key in id_by_key), message.id)
        return message.model_copy(update={"id": build_warning_id(previous_id, is_emergency=message.is_emergency)})

    return [inherit_id(message) for message in messages]


def select_snapshot_messages(snapshot: Snapshot[WarningMessage], time: datetime) -> list[WarningMessage]:
    """Return the active messages of `snapshot`. An open-ended one outlasts its expiry while the feed lists it."""
    # Counted from the full hour, so that the alert events that copy `ends_at` are not rewritten after each download.
    valid_until = snapshot.updated_at.replace(minute=0, second=0, microsecond=0) + OPEN_ENDED_VALIDITY
    messages = [
        message.model_copy(update={"ends_at": max(message.ends_at, valid_until)}) if message.is_open_ended else message
        for message in snapshot.records
    ]
    return select_active_messages(messages, time)


def select_active_messages(messages: Sequence[WarningMessage], time: datetime) -> list[WarningMessage]:
    """Return the messages that have not ended at `time`, most urgent first, including those that start later.

    A message replaces those that it references only in its own zones, because a cancellation can be partial.
    """
    replaced_zones: defaultdict[str, set[str]] = defaultdict(set)
    for message in messages:
        for message_id in message.referenced_message_ids:
            replaced_zones[message_id].update(message.zone_paths)

    active_messages = []
    for message in messages:
        if message.is_termination or message.ends_at <= time:
            continue
        if message.message_id not in replaced_zones:
            active_messages.append(message)
        elif zone_paths := sorted(set(message.zone_paths) - replaced_zones[message.message_id]):
            active_messages.append(message.model_copy(update={"zone_paths": zone_paths}))
    return sorted(active_messages, key=_rank_urgency)


def _rank_urgency(message: WarningMessage) -> tuple[int, bool, int, str]:
    event_rank = URGENT_EVENTS.index(message.event) if message.event in URGENT_EVENTS else len(URGENT_EVENTS)
    return get_args(Significance).index(message.significance), not message.is_emergency, event_rank, message.id
