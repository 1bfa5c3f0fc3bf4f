import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import event

from rainsweep.api.tokens import create_token
from rainsweep.push import connection, hub, outbox
from rainsweep.push.outbox import CloseCode
from tests.support.alerts import create_events, ingest_quakes, insert_recipients, load_events, run_job_chain
from tests.support.polling import wait_until


async def send_alert(runtime, *devices, **fields):
    await create_events(runtime, *devices, **fields)
    await run_job_chain(runtime, "send_alerts")


async def are_all_acknowledged(runtime):
    return all(event.acknowledged_at for event in await load_events(runtime))


async def test_connected_device_receives_its_alert(runtime, device, socket):
    await send_alert(runtime, device, title="new")

    assert [alert["title"] for alert in await socket.receive_alerts()] == ["new"]


async def test_alert_sent_while_offline_arrives_on_connect(runtime, device, open_socket):
    await send_alert(runtime, device, title="waiting")

    assert [alert["title"] for alert in await open_socket(device).receive_alerts()] == ["waiting"]


async def test_acknowledged_alert_is_not_repeated(runtime, device, socket, open_socket):
    await send_alert(runtime, device)
    [alert] = await socket.receive_alerts()

    socket.send_message({"alertIds": [alert["id"]]})
    await wait_until(lambda: are_all_acknowledged(runtime))

    assert (await open_socket(device).receive_message())["alerts"] == []


async def test_alert_whose_notification_was_lost_arrives_with_the_next_resend(
    runtime, device, open_socket, monkeypatch
):
    monkeypatch.setattr(hub, "RESEND_INTERVAL_SECONDS", 0.05)
    socket = open_socket(device)
    await socket.receive_message()

    await create_events(runtime, device)

    assert len(await socket.receive_alerts()) == 1


async def test_layer_change_is_forwarded(runtime, socket):
    await ingest_quakes(runtime)

    assert await socket.receive_message() == {"type": "layer_changed", "layerId": "quakes"}


async def test_closing_a_replaced_socket_keeps_its_replacement(runtime, device, socket, open_socket):
    replacement = open_socket(device)
    await replacement.receive_message()
    assert await socket.receive_close_code() == CloseCode.REPLACED

    await send_alert(runtime, device)

    assert len(await replacement.receive_alerts()) == 1


async def test_stalled_client_does_not_block_another(runtime, device, socket, open_socket):
    [other_device] = await insert_recipients(runtime, 1)
    other_socket = open_socket(other_device)
    socket.is_stalled = True
    await send_alert(runtime, device)

    await send_alert(runtime, other_device)

    assert len(await other_socket.receive_alerts()) == 1


async def test_stalled_client_is_disconnected(runtime, device, socket, monkeypatch):
    monkeypatch.setattr(outbox, "WRITE_TIMEOUT_SECONDS", 0.01)
    socket.is_stalled = True

    await send_alert(runtime, device)

    assert await socket.receive_close_code() == CloseCode.TIMEOUT


async def test_2000_connections_alerts_and_acknowledgements_share_a_few_queries(runtime, open_socket):
    devices = await insert_recipients(runtime, 2000)
    statements = []
    event.listen(runtime.engine.sync_engine, "before_cursor_execute", lambda *arguments: statements.append(arguments))

    sockets = [open_socket(device) for device in devices]
    await asyncio.gather(*(socket.receive_message() for socket in sockets))
    await send_alert(runtime, *devices)
    received = await asyncio.gather(*(socket.receive_alerts() for socket in sockets))
    for socket, [alert] in zip(sockets, received, strict=True):
        socket.send_message({"alertIds": [alert["id"]]})
    await wait_until(lambda: are_all_acknowledged(runtime))

    assert len(statements) < 200


async def test_operator_token_is_refused(settings, open_socket):
    socket = open_socket()

    socket.send_message({"token": create_token(settings, "operator", "operator")})

    assert await socket.receive_close_code() == CloseCode.UNAUTHORIZED


async def test_token_of_a_deleted_device_is_refused(client, device, open_socket):
    await client.delete("/devices/me", headers=device.headers)

    assert await open_socket(device).receive_close_code() == CloseCode.UNAUTHORIZED


async def test_socket_without_credentials_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(connection, "CREDENTIALS_TIMEOUT_SECONDS", 0.01)

    assert await open_socket().receive_close_code() == CloseCode.TIMEOUT


@pytest.mark.parametrize("frame", [{"text": "{"}, {"text": '{"alertIds": [1]}'}, {"bytes": b"\x00"}])
async def test_malformed_message_closes_the_socket(socket, frame):
    socket.send_frame(**frame)

    assert await socket.receive_close_code() == CloseCode.INVALID_MESSAGE


async def test_messages_past_the_rate_limit_close_the_socket(socket):
    for _ in range(121):
        socket.send_message({"alertIds": [str(uuid4())]})

    assert await socket.receive_close_code() == CloseCode.RATE_LIMITED
