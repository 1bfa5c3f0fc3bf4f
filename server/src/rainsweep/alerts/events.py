"""Creates and expires alert events."""

import asyncio
import hashlib
from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field, TypeAdapter, computed_field
from sqlalchemy import ColumnElement, TextClause, and_, select, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.models import AlertEventRow, AlertKind, BulletinRow

IS_PENDING = and_(AlertEventRow.acknowledged_at.is_(None), ~AlertEventRow.is_expired)
IS_MISSED = and_(AlertEventRow.acknowledged_at.is_(None), AlertEventRow.is_expired)

# One row for each device of each draft.
SELECT_DRAFT_ROWS = """
    SELECT device_id, kind, source_id, title, body, bulletin_digest, lat, lon, starts_at, ends_at, expires_at
    FROM json_to_recordset(CAST(:drafts_json AS json)) AS item(
        device_ids uuid[], kind text, source_id text, title text, body text, bulletin_digest text,
        lat float8, lon float8, starts_at timestamptz, ends_at timestamptz, expires_at timestamptz
    )
    CROSS JOIN unnest(item.device_ids) AS recipient(device_id)
"""

INSERT_EVENTS = text(f"""
    WITH draft AS ({SELECT_DRAFT_ROWS}), renewed AS (
        UPDATE alert_event AS event
        SET is_expired = false, sent_at = NULL, body = draft.body, bulletin_digest = draft.bulletin_digest,
            starts_at = draft.starts_at, ends_at = draft.ends_at, expires_at = draft.expires_at
        FROM draft
        WHERE (event.kind, event.source_id, event.device_id) = (draft.kind, draft.source_id, draft.device_id)
            AND draft.kind = 'severe' AND event.is_expired AND event.acknowledged_at IS NULL
        RETURNING 1
    ), inserted AS (
        INSERT INTO alert_event (
            device_id, kind, source_id, title, body, bulletin_digest, lat, lon, starts_at, ends_at, expires_at,
            created_at
        )
        SELECT draft.*, :now FROM draft JOIN device ON device.id = draft.device_id
        -- Without the lock, one device deleted during the statement would fail the insert for all the others.
        FOR KEY SHARE OF device
        ON CONFLICT DO NOTHING
        RETURNING 1
    )
    SELECT (SELECT count(*) FROM renewed) + (SELECT count(*) FROM inserted)
""")


def remove_nul_characters(value: str) -> str:
    """PostgreSQL refuses NUL, so one in a feed would fail the insert for every alert of the run."""
    return value.replace("\0", "")


def compute_bulletin_digest(official_text: str) -> str:
    return hashlib.sha256(remove_nul_characters(official_text).encode()).hexdigest()[:32]


# (source id, device id)
AlertKey = tuple[str, UUID]
FeedText = Annotated[str, AfterValidator(remove_nul_characters)]


class AlertDraft(BaseModel):
    """A matcher's decision: one event for each of `device_ids`."""

    device_ids: list[UUID]
    kind: AlertKind
    source_id: str
    title: FeedText
    body: FeedText
    expires_at: datetime
    starts_at: datetime | None = None
    ends_at: datetime | None = None
    lat: float | None = None
    lon: float | None = None
    official_text: FeedText | None = Field(default=None, exclude=True)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def bulletin_digest(self) -> str | None:
        return compute_bulletin_digest(self.official_text) if self.official_text else None


DRAFTS_ADAPTER = TypeAdapter(Sequence[AlertDraft])


async def insert_events(session: AsyncSession, drafts: Sequence[AlertDraft], now: datetime) -> int:
    """Return the number of events that became pending. Repeats and deleted devices are skipped.

    A warning that expired undelivered is renewed under its old id, which the phone may have shown unacknowledged.
    """
    return await write_drafts(session, INSERT_EVENTS, drafts, now)


async def write_drafts(
    session: AsyncSession, statement: TextClause, drafts: Sequence[AlertDraft], now: datetime
) -> int:
    """Store the official texts, then execute `statement`, which reads SELECT_DRAFT_ROWS and returns a row count."""
    if not drafts:
        return 0
    await _store_bulletins(session, drafts, now)
    drafts_json = await asyncio.to_thread(DRAFTS_ADAPTER.dump_json, drafts)
    return int(await session.scalar(statement, {"drafts_json": drafts_json.decode(), "now": now}))


async def load_alerted_keys(session: AsyncSession, kind: AlertKind, source_ids: Iterable[str]) -> set[AlertKey]:
    """Return the keys of the events that are pending or delivered."""
    is_alerted = build_alerted_condition(kind, source_ids)
    statement = select(AlertEventRow.source_id, AlertEventRow.device_id).where(is_alerted)
    return {(source_id, device_id) for source_id, device_id in await session.execute(statement)}


async def load_alerted_source_ids(session: AsyncSession, kind: AlertKind, source_ids: Iterable[str]) -> set[str]:
    """Return those of `source_ids` that have a pending or delivered event."""
    statement = select(AlertEventRow.source_id).where(build_alerted_condition(kind, source_ids)).distinct()
    return set(await session.scalars(statement))


async def expire_events(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    """Stop delivering the pending events that meet `conditions`, and return their number."""
    # Waiting for a locked event could deadlock with a batch of acknowledgements. The next run expires it.
    event_ids = (
        select(AlertEventRow.id).where(IS_PENDING, *conditions).with_for_update(skip_locked=True, key_share=True)
    )
    expired_numbers = await session.scalars(
        update(AlertEventRow)
        .where(AlertEventRow.id.in_(event_ids))
        .values(is_expired=True)
        .returning(AlertEventRow.sequence_number)
        .execution_options(synchronize_session=False)
    )
    return len(expired_numbers.all())


def build_alerted_condition(kind: AlertKind, source_ids: Iterable[str]) -> ColumnElement[bool]:
    return and_(AlertEventRow.kind == kind, AlertEventRow.source_id.in_(set(source_ids)), ~IS_MISSED)


async def _store_bulletins(session: AsyncSession, drafts: Sequence[AlertDraft], now: datetime) -> None:
    text_by_digest = {draft.bulletin_digest: draft.official_text for draft in drafts if draft.official_text}
    if text_by_digest:
        await session.execute(
            insert(BulletinRow).on_conflict_do_nothing(),
            [{"digest": digest, "text": text, "created_at": now} for digest, text in text_by_digest.items()],
        )
