"""Hands unsent alerts to the push gateway. A refused or failed alert stays unsent, so the next run retries it."""

import asyncio
from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Literal
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.events import expire_events
from rainsweep.alerts.models import AlertEventRow
from rainsweep.database.id_sets import select_ids
from rainsweep.devices.models import DeviceRow
from rainsweep.jobs.job import JobResult
from rainsweep.push.gateway import PushMessage, SendOutcome, get_push_gateway
from rainsweep.push.pending import PendingEvent, select_pending_events
from rainsweep.runtime import Runtime

# A warning that arrives during a long run waits for one batch at most.
BATCH_SIZE = 10_000
SEND_TIMEOUT_SECONDS = 20

AttemptOutcome = SendOutcome | Literal["failed"]

logger = structlog.get_logger()


async def send_pending_alerts(runtime: Runtime, session: AsyncSession) -> JobResult:
    counts = await _send_unsent_alerts(runtime, session)
    counts["expired_count"] = await expire_events(session, AlertEventRow.expires_at <= runtime.get_time())
    return JobResult(counts)


async def send_device_alerts(runtime: Runtime, device_id: UUID) -> None:
    async with runtime.create_session.begin() as session:
        await _send_unsent_alerts(runtime, session, AlertEventRow.device_id == device_id)


async def _send_unsent_alerts(
    runtime: Runtime, session: AsyncSession, *conditions: ColumnElement[bool]
) -> Counter[str]:
    counts: Counter[str] = Counter()
    unsent_ids: list[UUID] = []
    while messages := await _claim_messages(
        session, runtime.get_time(), AlertEventRow.id.not_in(select_ids(unsent_ids)), *conditions
    ):
        ids_by_outcome: defaultdict[AttemptOutcome, list[UUID]] = defaultdict(list)
        for message, outcome in zip(messages, await _attempt_send(runtime, messages), strict=True):
            ids_by_outcome[outcome].append(message.alert.id)
        for outcome, alert_ids in ids_by_outcome.items():
            await _store_outcome(session, alert_ids, outcome, runtime.get_time())
            counts[f"{outcome}_count"] += len(alert_ids)
        if "failed" in ids_by_outcome:
            break
        unsent_ids += ids_by_outcome["refused"]
    return counts


async def _claim_messages(session: AsyncSession, now: datetime, *conditions: ColumnElement[bool]) -> list[PushMessage]:
    """Claims only unsent alerts, so those that wait for offline devices do not crowd out new ones."""
    rows = await session.execute(
        select_pending_events(now)
        .where(AlertEventRow.sent_at.is_(None), DeviceRow.push_token.is_not(None), *conditions)
        .limit(BATCH_SIZE)
        .with_for_update(of=AlertEventRow, key_share=True, skip_locked=True)
    )
    events = map(PendingEvent._make, rows)
    return await asyncio.to_thread(lambda: [PushMessage(event.push_token, event.build_alert(now)) for event in events])


async def _attempt_send(runtime: Runtime, messages: Sequence[PushMessage]) -> Sequence[AttemptOutcome]:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            return await get_push_gateway(runtime).send(messages)
    except Exception as error:
        # A transport's message can quote push tokens, which must stay out of logs.
        logger.error("push_failed", error_type=type(error).__name__, message_count=len(messages))
        return ["failed" for _ in messages]


async def _store_outcome(session: AsyncSession, alert_ids: list[UUID], outcome: AttemptOutcome, now: datetime) -> None:
    statement = update(AlertEventRow).where(AlertEventRow.id.in_(select_ids(alert_ids)))
    if outcome == "delivered":
        statement = statement.values(sent_at=now, acknowledged_at=now)
    elif outcome == "accepted":
        statement = statement.values(sent_at=now)
    else:
        statement = statement.values(failed_send_count=AlertEventRow.failed_send_count + 1)
    await session.execute(statement.execution_options(synchronize_session=False))
