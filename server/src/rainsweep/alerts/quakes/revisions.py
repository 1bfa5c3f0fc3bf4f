"""The feed revises and deletes quakes, so an alert that has not reached its phone follows the newest records."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.events import IS_MISSED, expire_events
from rainsweep.alerts.models import AlertEventRow, AlertPrefsRow
from rainsweep.alerts.quakes.rule import UndeliveredEvent, find_event_revisions
from rainsweep.alerts.recipients import apply_default, select_recipients
from rainsweep.database.id_sets import select_ids
from rainsweep.devices.models import DeviceRow
from rainsweep.layers.quakes.schemas import QuakeRecord


async def revise_undelivered_events(
    session: AsyncSession, quakes: Sequence[QuakeRecord], now: datetime
) -> tuple[int, int]:
    """Return the numbers of withdrawn and of renewed events. `quakes` is the whole feed."""
    revisions = find_event_revisions(await _load_undelivered_events(session, now), quakes)
    withdrawn_count = await expire_events(session, AlertEventRow.id.in_(select_ids(revisions.withdrawn_ids)))
    return withdrawn_count, await _renew_events(session, revisions.renewed_ids)


async def _load_undelivered_events(session: AsyncSession, now: datetime) -> list[UndeliveredEvent]:
    min_magnitude = apply_default(AlertPrefsRow.quake_min_mag)
    statement = (
        select_recipients(AlertEventRow.id, AlertEventRow.source_id, AlertEventRow.is_expired, min_magnitude)
        .join(AlertEventRow, AlertEventRow.device_id == DeviceRow.id)
        .where(AlertEventRow.kind == "quake", AlertEventRow.acknowledged_at.is_(None), AlertEventRow.expires_at > now)
    )
    return [UndeliveredEvent(*row) for row in await session.execute(statement)]


async def _renew_events(session: AsyncSession, event_ids: Sequence[UUID]) -> int:
    """An event keeps its id, which the phone may have shown unacknowledged."""
    # Waiting for a locked event could deadlock with a batch of acknowledgements. The next run renews it.
    statement = (
        select(AlertEventRow)
        .where(IS_MISSED, AlertEventRow.id.in_(select_ids(event_ids)))
        .with_for_update(skip_locked=True, key_share=True)
    )
    events = (await session.scalars(statement)).all()
    for event in events:
        event.is_expired, event.sent_at = False, None
    return len(events)
