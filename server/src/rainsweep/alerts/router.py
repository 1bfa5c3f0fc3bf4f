from datetime import timedelta
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, BackgroundTasks, Query
from limits import RateLimitItemPerMinute

from rainsweep.alerts.events import AlertDraft, insert_events
from rainsweep.alerts.history import load_alert, load_alert_page, store_read_mark
from rainsweep.alerts.models import AlertPrefsRow
from rainsweep.alerts.preferences import DEFAULT_ALERT_PREFS, AlertPrefs
from rainsweep.alerts.schemas import AlertEvent, AlertPage, AlertStatus
from rainsweep.alerts.status import build_alert_status
from rainsweep.api.dependencies import CurrentRuntime, RequestSession
from rainsweep.api.paging import RequestedPage
from rainsweep.api.rate_limit import enforce_rate_limit
from rainsweep.devices.auth import CurrentDevice
from rainsweep.push.sender import send_device_alerts

TEST_ALERT_LIMIT = RateLimitItemPerMinute(3)
TEST_ALERT_LIFETIME = timedelta(minutes=10)

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.get("")
async def list_alerts(device: CurrentDevice, session: RequestSession, page: RequestedPage) -> AlertPage:
    """Newest first."""
    return await load_alert_page(session, device.id, page)


@router.get("/status")
async def get_alert_status(device: CurrentDevice, session: RequestSession, runtime: CurrentRuntime) -> AlertStatus:
    return await build_alert_status(runtime, session, device)


@router.get("/prefs")
async def get_alert_prefs(device: CurrentDevice, session: RequestSession) -> AlertPrefs:
    return AlertPrefs.model_validate(await session.get(AlertPrefsRow, device.id) or DEFAULT_ALERT_PREFS)


@router.put("/prefs", status_code=204)
async def replace_alert_prefs(prefs: AlertPrefs, device: CurrentDevice, session: RequestSession) -> None:
    await session.merge(AlertPrefsRow(device_id=device.id, **dict(prefs)))


@router.post("/test", status_code=204)
async def send_test_alert(
    device: CurrentDevice, session: RequestSession, runtime: CurrentRuntime, background_tasks: BackgroundTasks
) -> None:
    """Send an alert through the gateway that real alerts take."""
    enforce_rate_limit(runtime, TEST_ALERT_LIMIT, "test_alert", str(device.id))
    now = runtime.get_time()
    draft = AlertDraft(
        device_ids=[device.id],
        kind="test",
        source_id=str(uuid4()),
        title="Test alert",
        body="Alerts are reaching this phone. This is only a test.",
        expires_at=now + TEST_ALERT_LIFETIME,
    )
    await insert_events(session, [draft], now)
    # The gateway may only announce an event that is committed.
    background_tasks.add_task(send_device_alerts, runtime, device.id)


@router.get("/{alert_id}")
async def get_alert(alert_id: UUID, device: CurrentDevice, session: RequestSession) -> AlertEvent:
    return await load_alert(session, device.id, alert_id)


@router.put("/{alert_id}/read", status_code=204)
async def mark_alert_read(
    alert_id: UUID,
    device: CurrentDevice,
    session: RequestSession,
    includes_older: Annotated[bool, Query(alias="includesOlder")] = False,
) -> None:
    await store_read_mark(session, device.id, alert_id, includes_older=includes_older)
