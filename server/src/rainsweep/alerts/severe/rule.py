"""Decides which devices to alert to which official warnings."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

import numpy as np

from rainsweep.alerts.events import AlertDraft, AlertKey, compute_bulletin_digest
from rainsweep.alerts.severe.source_ids import get_emergency_source_id, get_source_id
from rainsweep.alerts.severe.wording import format_official_text, format_warning_body
from rainsweep.alerts.wording import ClockFormat
from rainsweep.layers.warnings.schemas import WarningMessage
from rainsweep.layers.warnings.service import ActiveWarning


class WarningRecipient(NamedTuple):
    device_id: UUID
    lat: float
    lon: float
    includes_watches: bool
    place_name: str | None
    time_zone: str
    uses_24_hour_clock: bool


class EventVersion(NamedTuple):
    """The values that show whether an event is up to date with its warning."""

    ends_at: datetime | None
    expires_at: datetime
    # None for a delivered event, whose text no longer changes.
    bulletin_digest: str | None


class WarningDecision(NamedTuple):
    drafts: list[AlertDraft]
    # For the existing events whose warning has changed.
    revisions: list[AlertDraft]
    # Every warning and device inside it, alerted now or earlier.
    covered_keys: set[AlertKey]


def match_warnings(
    warnings: Sequence[ActiveWarning],
    recipients: Sequence[WarningRecipient],
    version_by_key: Mapping[AlertKey, EventVersion],
    now: datetime,
) -> WarningDecision:
    decision = WarningDecision([], [], set())
    for warning, covered_recipients in _find_covered_recipients(warnings, recipients):
        own_id, emergency_id = get_source_id(warning.message), get_emergency_source_id(warning.message)
        current_versions = _list_current_versions(warning.message)
        new_recipients = []
        outdated_recipients_by_source_id = defaultdict(list)
        for recipient in covered_recipients:
            # A device's event for the emergency also stands for the plain warning.
            emergency_key = (emergency_id, recipient.device_id)
            has_emergency = emergency_key in version_by_key or emergency_key in decision.covered_keys
            source_id = emergency_id if has_emergency else own_id
            key = (source_id, recipient.device_id)
            if key in decision.covered_keys:
                continue
            decision.covered_keys.add(key)
            version = version_by_key.get(key)
            if version is None:
                new_recipients.append(recipient)
            elif version not in current_versions:
                outdated_recipients_by_source_id[source_id].append(recipient)
        if new_recipients:
            decision.drafts.extend(_build_drafts(warning, own_id, new_recipients, now))
        for source_id, outdated_recipients in outdated_recipients_by_source_id.items():
            decision.revisions.extend(_build_drafts(warning, source_id, outdated_recipients, now))
    return decision


def can_notify(warning: ActiveWarning) -> bool:
    return warning.message.significance != "advisory"


def _find_covered_recipients(
    warnings: Sequence[ActiveWarning], recipients: Sequence[WarningRecipient]
) -> Iterator[tuple[ActiveWarning, list[WarningRecipient]]]:
    lats = np.array([recipient.lat for recipient in recipients])
    lons = np.array([recipient.lon for recipient in recipients])
    includes_watches = np.array([recipient.includes_watches for recipient in recipients], dtype=np.bool_)
    for warning in filter(can_notify, warnings):
        west, south, east, north = warning.area.bounds
        is_candidate = (lons >= west) & (lons <= east) & (lats >= south) & (lats <= north)
        if warning.message.significance == "watch":
            is_candidate &= includes_watches
        indices = np.flatnonzero(is_candidate)
        yield warning, [recipients[index] for index in indices[warning.contains_points(lats[indices], lons[indices])]]


def _get_announced_end(message: WarningMessage) -> datetime | None:
    return None if message.is_open_ended else message.ends_at


def _list_current_versions(message: WarningMessage) -> list[EventVersion]:
    """Return the versions that a delivered and a pending event of `message` have."""
    digests = (None, compute_bulletin_digest(format_official_text(message)))
    return [EventVersion(_get_announced_end(message), message.ends_at, digest) for digest in digests]


def _build_drafts(
    warning: ActiveWarning, source_id: str, recipients: Sequence[WarningRecipient], now: datetime
) -> list[AlertDraft]:
    """Recipients who get the same wording share a draft."""
    device_ids_by_wording = defaultdict(list)
    for recipient in recipients:
        clock_format = ClockFormat(recipient.time_zone, recipient.uses_24_hour_clock)
        device_ids_by_wording[recipient.place_name, clock_format].append(recipient.device_id)
    message = warning.message
    official_text = format_official_text(message)
    position = warning.area.representative_point()
    return [
        AlertDraft(
            device_ids=device_ids,
            kind="severe",
            source_id=source_id,
            title=message.title,
            body=format_warning_body(message, place_name, clock_format, now),
            official_text=official_text,
            lat=position.y,
            lon=position.x,
            starts_at=message.starts_at,
            ends_at=_get_announced_end(message),
            expires_at=message.ends_at,
        )
        for (place_name, clock_format), device_ids in device_ids_by_wording.items()
    ]
