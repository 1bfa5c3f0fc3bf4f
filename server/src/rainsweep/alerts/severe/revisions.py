"""Keeps existing events in step with their warning, without sending them again."""

from collections.abc import Iterable, Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, case, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.events import (
    IS_PENDING,
    SELECT_DRAFT_ROWS,
    AlertDraft,
    AlertKey,
    build_alerted_condition,
    write_drafts,
)
from rainsweep.alerts.models import AlertEventRow
from rainsweep.alerts.severe.rule import EventVersion

REVISE_EVENTS = text(f"""
    -- If the draft is inlined, PostgreSQL expands its device ids once per event, which takes quadratic time.
    WITH draft AS MATERIALIZED ({SELECT_DRAFT_ROWS}), revision AS (
        SELECT event.id, event.acknowledged_at IS NOT NULL AS is_delivered, draft.*
        FROM alert_event AS event JOIN draft USING (kind, source_id, device_id)
        -- Waiting for a locked event could deadlock with a batch of acknowledgements. The next run revises it.
        FOR NO KEY UPDATE OF event SKIP LOCKED
    ), revised AS (
        UPDATE alert_event AS event
        SET ends_at = revision.ends_at, expires_at = revision.expires_at,
            starts_at = CASE WHEN is_delivered THEN event.starts_at ELSE revision.starts_at END,
            body = CASE WHEN is_delivered THEN event.body ELSE revision.body END,
            bulletin_digest = CASE WHEN is_delivered THEN event.bulletin_digest ELSE revision.bulletin_digest END
        FROM revision
        WHERE event.id = revision.id
        RETURNING 1
    )
    SELECT count(*) FROM revised
""")


async def load_event_versions(
    session: AsyncSession, source_ids: Iterable[str], *conditions: ColumnElement[bool]
) -> dict[AlertKey, EventVersion]:
    """Return the versions of the events that are pending or delivered."""
    columns = (
        AlertEventRow.source_id,
        AlertEventRow.ends_at,
        AlertEventRow.expires_at,
        case((IS_PENDING, AlertEventRow.bulletin_digest)),
    )
    # Grouped, because thousands of events share a version.
    rows = await session.execute(
        select(*columns, func.array_agg(AlertEventRow.device_id))
        .where(build_alerted_condition("severe", source_ids), *conditions)
        .group_by(*columns)
    )
    version_by_key: dict[AlertKey, EventVersion] = {}
    for source_id, ends_at, expires_at, bulletin_digest, device_ids in rows:
        version = EventVersion(ends_at, expires_at, bulletin_digest)
        version_by_key |= {(source_id, device_id): version for device_id in device_ids}
    return version_by_key


async def revise_events(session: AsyncSession, revisions: Sequence[AlertDraft], now: datetime) -> int:
    """Return the number of revised events. A delivered one keeps the text that the phone showed."""
    return await write_drafts(session, REVISE_EVENTS, revisions, now)
