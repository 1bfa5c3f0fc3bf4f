"""Reads pending alerts as they are to be shown now, and records their acknowledgement."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, case, func, or_, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.events import IS_PENDING
from rainsweep.alerts.models import AlertEventRow, AlertKind, AlertPrefsRow
from rainsweep.alerts.preferences import is_within_quiet_hours
from rainsweep.alerts.recipients import apply_default, select_recipients
from rainsweep.alerts.wording import format_title
from rainsweep.database.id_sets import select_ids, unnest_ids
from rainsweep.devices.models import DeviceRow
from rainsweep.push.schemas import MAX_ALERTS_PER_MESSAGE, PendingAlerts, PushedAlert

KINDS_EXEMPT_FROM_QUIET_HOURS = ("severe", "test")

# A switch can be turned off after the match. The test alert has none.
IS_KIND_ENABLED = case(
    {
        "severe": apply_default(AlertPrefsRow.severe),
        "rain": apply_default(AlertPrefsRow.rain),
        "quake": apply_default(AlertPrefsRow.quake),
        "tropical": or_(
            apply_default(AlertPrefsRow.tropical_formed),
            apply_default(AlertPrefsRow.tropical_upgraded),
            apply_default(AlertPrefsRow.tropical_downgraded),
        ),
    },
    value=AlertEventRow.kind,
    else_=True,
)


class PendingEvent(NamedTuple):
    id: UUID
    device_id: UUID
    kind: AlertKind
    title: str
    body: str
    starts_at: datetime | None
    push_token: str
    time_zone: str
    quiet_hours: bool
    quiet_start_min: int
    quiet_end_min: int

    def build_alert(self, now: datetime) -> PushedAlert:
        is_silent = (
            self.quiet_hours
            and self.kind not in KINDS_EXEMPT_FROM_QUIET_HOURS
            and is_within_quiet_hours(now, self.time_zone, self.quiet_start_min, self.quiet_end_min)
        )
        title = format_title(self.kind, self.title, self.starts_at, now)
        return PushedAlert(id=self.id, kind=self.kind, title=title, body=self.body, is_silent=is_silent)


def select_pending_events(now: datetime) -> Select[*tuple[Any, ...]]:
    """Severe warnings come first. The columns are the fields of PendingEvent."""
    return (
        select_recipients(
            AlertEventRow.id,
            AlertEventRow.device_id,
            AlertEventRow.kind,
            AlertEventRow.title,
            AlertEventRow.body,
            AlertEventRow.starts_at,
            DeviceRow.push_token,
            DeviceRow.time_zone,
            apply_default(AlertPrefsRow.quiet_hours),
            apply_default(AlertPrefsRow.quiet_start_min),
            apply_default(AlertPrefsRow.quiet_end_min),
        )
        .join(AlertEventRow, AlertEventRow.device_id == DeviceRow.id)
        .where(IS_PENDING, AlertEventRow.expires_at > now, IS_KIND_ENABLED)
        .order_by(AlertEventRow.kind != "severe", AlertEventRow.sequence_number)
    )


async def load_pending_alerts(
    session: AsyncSession, device_ids: Collection[UUID], now: datetime
) -> dict[UUID, PendingAlerts]:
    """The result has an entry for each of `device_ids` that still exists."""
    is_requested = DeviceRow.id.in_(select_ids(device_ids))
    alerts_by_device_id = defaultdict(list)
    for event in map(PendingEvent._make, await session.execute(select_pending_events(now).where(is_requested))):
        alerts_by_device_id[event.device_id].append(event.build_alert(now))
    return {
        device_id: PendingAlerts(alerts=alerts_by_device_id[device_id][:MAX_ALERTS_PER_MESSAGE])
        for device_id in await session.scalars(select(DeviceRow.id).where(is_requested))
    }


async def store_acknowledgements(
    session: AsyncSession, acknowledgements: Collection[tuple[UUID, UUID]], now: datetime
) -> None:
    """Each item is (device id, alert id), so a device cannot acknowledge another device's alert."""
    device_ids = [device_id for device_id, _ in acknowledgements]
    alert_ids = [alert_id for _, alert_id in acknowledgements]
    acknowledged_pairs = select(unnest_ids(device_ids), unnest_ids(alert_ids))
    await session.execute(
        update(AlertEventRow)
        .where(tuple_(AlertEventRow.device_id, AlertEventRow.id).in_(acknowledged_pairs))
        .where(AlertEventRow.acknowledged_at.is_(None))
        .values(acknowledged_at=now, sent_at=func.coalesce(AlertEventRow.sent_at, now))
        .execution_options(synchronize_session=False)
    )
