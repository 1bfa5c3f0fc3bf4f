"""Decides which devices to alert to which earthquakes."""

import re
from collections.abc import Sequence, Set
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

import numpy as np

from rainsweep.alerts.events import AlertDraft, AlertKey
from rainsweep.alerts.wording import ClockFormat, format_clock_time
from rainsweep.geometry import compute_distance_km
from rainsweep.layers.quakes.schemas import QuakeRecord
from rainsweep.units import SpeedUnit, format_distance

MAX_QUAKE_AGE = timedelta(hours=1)
ALERT_LIFETIME = timedelta(hours=3)
# The start of "6 km N of Ponca City", which would be a second distance, and in km for a user of miles.
PLACE_OFFSET_PATTERN = re.compile(r"^\d+ ?km [NSEW]{1,3} of ")


class QuakeRecipient(NamedTuple):
    device_id: UUID
    lat: float
    lon: float
    min_magnitude: float
    radius_km: float
    speed_unit: SpeedUnit
    time_zone: str
    uses_24_hour_clock: bool


class UndeliveredEvent(NamedTuple):
    id: UUID
    quake_id: str
    is_withdrawn: bool
    min_magnitude: float


class EventRevisions(NamedTuple):
    withdrawn_ids: list[UUID]
    renewed_ids: list[UUID]


def is_recent_earthquake(quake: QuakeRecord, now: datetime) -> bool:
    return _is_earthquake(quake) and now - quake.time <= MAX_QUAKE_AGE


def match_quakes(
    quakes: Sequence[QuakeRecord], recipients: Sequence[QuakeRecipient], alerted_keys: Set[AlertKey], now: datetime
) -> list[AlertDraft]:
    """A device that was alerted under any of a quake's ids is not alerted again."""
    lats = np.array([recipient.lat for recipient in recipients])
    lons = np.array([recipient.lon for recipient in recipients])
    min_magnitudes = np.array([recipient.min_magnitude for recipient in recipients])
    radii_km = np.array([recipient.radius_km for recipient in recipients])
    known_keys = set(alerted_keys)
    drafts = []
    for quake in (quake for quake in quakes if is_recent_earthquake(quake, now)):
        distances_km = compute_distance_km(lats, lons, quake.lat, quake.lon)
        for index in np.flatnonzero((quake.mag >= min_magnitudes) & (distances_km <= radii_km)).tolist():
            keys = [(quake_id, recipients[index].device_id) for quake_id in quake.ids]
            if known_keys.isdisjoint(keys):
                drafts.append(_build_draft(quake, recipients[index], float(distances_km[index]), now))
            known_keys.update(keys)
    return drafts


def find_event_revisions(events: Sequence[UndeliveredEvent], quakes: Sequence[QuakeRecord]) -> EventRevisions:
    """An event qualifies while `quakes` lists its earthquake, under any id, with at least the device's minimum."""
    magnitude_by_id = {quake_id: quake.mag for quake in filter(_is_earthquake, quakes) for quake_id in quake.ids}
    revisions = EventRevisions([], [])
    for event in events:
        magnitude = magnitude_by_id.get(event.quake_id)
        is_qualified = magnitude is not None and magnitude >= event.min_magnitude
        if is_qualified and event.is_withdrawn:
            revisions.renewed_ids.append(event.id)
        elif not is_qualified and not event.is_withdrawn:
            revisions.withdrawn_ids.append(event.id)
    return revisions


def _is_earthquake(quake: QuakeRecord) -> bool:
    return quake.type == "earthquake"


def _build_draft(quake: QuakeRecord, recipient: QuakeRecipient, distance_km: float, now: datetime) -> AlertDraft:
    clock_time = format_clock_time(quake.time, now, ClockFormat(recipient.time_zone, recipient.uses_24_hour_clock))
    place = PLACE_OFFSET_PATTERN.sub("Near ", quake.place)
    return AlertDraft(
        device_ids=[recipient.device_id],
        kind="quake",
        source_id=quake.id,
        title=f"Magnitude {quake.mag:.1f} earthquake",
        body=f"{format_distance(distance_km, recipient.speed_unit)} away at {clock_time}. {place}".rstrip(),
        lat=quake.lat,
        lon=quake.lon,
        starts_at=quake.time,
        expires_at=quake.time + ALERT_LIFETIME,
    )
