"""A suspended app collects its alert long after the match, so a pending rain alert follows the newest forecast."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.events import IS_PENDING, AlertDraft
from rainsweep.alerts.models import AlertEventRow
from rainsweep.database.id_sets import select_ids


async def revise_pending_events(
    session: AsyncSession, revision_by_device_id: Mapping[UUID, AlertDraft | None], now: datetime
) -> None:
    """An event keeps its id, which the phone may have shown unacknowledged. A revision of None expires it."""
    is_revised = AlertEventRow.device_id.in_(select_ids(revision_by_device_id.keys()))
    # Waiting for a locked event could deadlock with a batch of acknowledgements.
    events = await session.scalars(
        select(AlertEventRow)
        .where(IS_PENDING, AlertEventRow.kind == "rain", is_revised)
        .with_for_update(skip_locked=True, key_share=True)
    )
    for event in events:
        if draft := revision_by_device_id[event.device_id]:
            event.title, event.body = draft.title, draft.body
            event.starts_at, event.ends_at, event.expires_at = draft.starts_at, draft.ends_at, draft.expires_at
            # The alert list counts the title's minutes from this time.
            event.sent_at = now if event.sent_at else None
        else:
            event.is_expired, event.expires_at = True, now
