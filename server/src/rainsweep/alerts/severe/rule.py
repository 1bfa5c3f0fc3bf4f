"""Decides which devices to alert to which official warnings."""

from collections import defaultdict
from collections.abc import Iterator, Sequence, Set
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

import numpy as np

from rainsweep.alerts.events import AlertDraft, AlertKey
from rainsweep.alerts.severe.wording import format_official_text, format_warning_body
from rainsweep.alerts.wording import ClockFormat
from rainsweep.layers.warnings.service import ActiveWarning


class WarningRecipient(NamedTuple):
    device_id: UUID
    lat: float
    lon: float
    includes_watches: bool
    place_name: str | None
    time_zone: str
    uses_24_hour_clock: bool


class WarningDecision(NamedTuple):
    drafts: list[AlertDraft]
    # Every warning and device inside it, alerted now or earlier.
    covered_keys: set[AlertKey]


def match_warnings(
    warnings: Sequence[ActiveWarning],
    recipients: Sequence[WarningRecipient],
    alerted_keys: Set[AlertKey],
    now: datetime,
) -> WarningDecision:
    decision = WarningDecision([], set())
    for warning, covered_recipients in _find_covered_recipients(warnings, recipients):
        new_recipients = []
        for recipient in covered_recipients:
            key = (warning.message.id, recipient.device_id)
            if key not in alerted_keys and key not in decision.covered_keys:
                new_recipients.append(recipient)
            decision.covered_keys.add(key)
        if new_recipients:
            decision.drafts.extend(_build_drafts(warning, new_recipients, now))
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


def _build_drafts(warning: ActiveWarning, recipients: Sequence[WarningRecipient], now: datetime) -> list[AlertDraft]:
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
            source_id=message.id,
            title=message.title,
            body=format_warning_body(message, place_name, clock_format, now),
            official_text=official_text,
            lat=position.y,
            lon=position.x,
            starts_at=message.starts_at,
            ends_at=None if message.is_open_ended else message.ends_at,
            expires_at=message.ends_at,
        )
        for (place_name, clock_format), device_ids in device_ids_by_wording.items()
    ]
