"""A device's list of alerts and its read marks."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.events import IS_MISSED
from rainsweep.alerts.models import AlertEventRow, BulletinRow
from rainsweep.alerts.schemas import AlertEvent, AlertPage
from rainsweep.alerts.wording import format_title
from rainsweep.api.errors import NotFoundError
from rainsweep.api.paging import PageRequest, load_page

SELECT_EVENTS = select(AlertEventRow, BulletinRow.text).outerjoin(
    BulletinRow, BulletinRow.digest == AlertEventRow.bulletin_digest
)


async def load_alert_page(session: AsyncSession, device_id: UUID, page: PageRequest) -> AlertPage:
    is_listed = _build_listed_condition(device_id)
    rows, next_cursor = await load_page(session, SELECT_EVENTS.where(is_listed), AlertEventRow.sequence_number, page)
    unread_count = await session.scalar(select(func.count()).where(is_listed, ~AlertEventRow.read))
    return AlertPage(
        alerts=[_build_alert(row.AlertEventRow, row.text) for row in rows],
        next_cursor=next_cursor,
        unread_count=unread_count,
    )


async def load_alert(session: AsyncSession, device_id: UUID, alert_id: UUID) -> AlertEvent:
    row = (await session.execute(SELECT_EVENTS.where(_build_identity_condition(device_id, alert_id)))).one_or_none()
    if row is None:
        raise NotFoundError("unknown_alert", f"This device has no alert {alert_id}.")
    return _build_alert(*row)


async def store_read_mark(session: AsyncSession, device_id: UUID, alert_id: UUID, *, includes_older: bool) -> None:
    sequence_number = await session.scalar(
        select(AlertEventRow.sequence_number).where(_build_identity_condition(device_id, alert_id))
    )
    if sequence_number is None:
        raise NotFoundError("unknown_alert", f"This device has no alert {alert_id}.")
    is_marked = AlertEventRow.sequence_number.between(0 if includes_older else sequence_number, sequence_number)
    await session.execute(
        update(AlertEventRow)
        .where(AlertEventRow.device_id == device_id, is_marked, ~AlertEventRow.read)
        .values(read=True)
    )


def _build_identity_condition(device_id: UUID, alert_id: UUID) -> ColumnElement[bool]:
    return and_(AlertEventRow.device_id == device_id, AlertEventRow.id == alert_id)


def _build_listed_condition(device_id: UUID) -> ColumnElement[bool]:
    """A missed warning is still worth reading about; a rain alert that never arrived is not."""
    return and_(AlertEventRow.device_id == device_id, or_(AlertEventRow.kind != "rain", ~IS_MISSED))


def _build_alert(event: AlertEventRow, official_text: str | None) -> AlertEvent:
    sent_at = event.sent_at or event.created_at
    title = format_title(event.kind, event.title, event.starts_at, sent_at)
    return AlertEvent.model_validate(vars(event) | {"title": title, "sent_at": sent_at, "official_text": official_text})
