from fastapi import APIRouter, WebSocket

from rainsweep.alerts.severe.on_request import CurrentWarningIndex, match_device_warnings
from rainsweep.api.dependencies import CurrentRuntime, RequestSession
from rainsweep.devices.auth import CurrentDevice
from rainsweep.push.connection import serve_socket
from rainsweep.push.gateway import get_push_gateway
from rainsweep.push.pending import load_pending_alerts, store_acknowledgements
from rainsweep.push.schemas import Acknowledgement, PendingAlerts, PushRegistration

router = APIRouter(prefix="/push", tags=["push"])


@router.put("/registration")
async def register_push_token(device: CurrentDevice, runtime: CurrentRuntime) -> PushRegistration:
    device.push_token = await get_push_gateway(runtime).register(device.id)
    return PushRegistration(push_token=device.push_token)


@router.post("/collections")
async def collect_pending_alerts(
    warning_index: CurrentWarningIndex, device: CurrentDevice, session: RequestSession, runtime: CurrentRuntime
) -> PendingAlerts:
    """For an app that the system woke in the background. Alerts repeat until they are acknowledged or expire."""
    if warning_index:
        await match_device_warnings(session, warning_index, device.id, runtime.get_time())
    alerts_by_device_id = await load_pending_alerts(session, [device.id], runtime.get_time())
    return alerts_by_device_id.get(device.id, PendingAlerts(alerts=[]))


@router.post("/acknowledgements", status_code=204)
async def acknowledge_alerts(
    acknowledgement: Acknowledgement, device: CurrentDevice, session: RequestSession, runtime: CurrentRuntime
) -> None:
    acknowledgements = [(device.id, alert_id) for alert_id in acknowledgement.alert_ids]
    await store_acknowledgements(session, acknowledgements, runtime.get_time())


@router.websocket("/socket")
async def open_push_socket(websocket: WebSocket, runtime: CurrentRuntime) -> None:
    await serve_socket(runtime, websocket)
