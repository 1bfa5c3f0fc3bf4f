"""The life of one socket: credentials first, then alerts out and acknowledgements in."""

import asyncio
from contextlib import suppress
from typing import NoReturn
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from limits import RateLimitItemPerMinute
from pydantic import ValidationError

from rainsweep.api.errors import RateLimitError, UnauthorizedError
from rainsweep.api.rate_limit import enforce_rate_limit
from rainsweep.api.tokens import verify_token
from rainsweep.push.hub import SocketHub
from rainsweep.push.outbox import CloseCode
from rainsweep.push.schemas import Acknowledgement, SocketCredentials
from rainsweep.runtime import Runtime

CREDENTIALS_TIMEOUT_SECONDS = 10
MESSAGE_LIMIT = RateLimitItemPerMinute(120)


async def serve_socket(runtime: Runtime, websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await _exchange_messages(runtime, websocket, await _receive_device_id(runtime, websocket))
        except ValidationError:
            close_code = CloseCode.INVALID_MESSAGE
        except UnauthorizedError:
            close_code = CloseCode.UNAUTHORIZED
        except RateLimitError:
            close_code = CloseCode.RATE_LIMITED
        except TimeoutError:
            close_code = CloseCode.TIMEOUT
        await websocket.close(close_code, close_code.name.lower())


async def _receive_device_id(runtime: Runtime, websocket: WebSocket) -> UUID:
    """The token is the first message because proxies log URLs. The hub checks in a batch that the device exists."""
    async with asyncio.timeout(CREDENTIALS_TIMEOUT_SECONDS):
        credentials = SocketCredentials.model_validate_json(await _receive_text(websocket))
    return UUID(verify_token(runtime.settings, "device", credentials.token))


async def _exchange_messages(runtime: Runtime, websocket: WebSocket, device_id: UUID) -> CloseCode:
    with runtime.get_component(SocketHub).open_outbox(device_id) as outbox:
        reader: asyncio.Task[CloseCode] = asyncio.create_task(_read_acknowledgements(runtime, websocket, device_id))
        writer = asyncio.create_task(outbox.write_messages(websocket))
        try:
            await asyncio.wait([reader, writer], return_when=asyncio.FIRST_COMPLETED)
            return (reader if reader.done() else writer).result()
        finally:
            reader.cancel()
            writer.cancel()


async def _read_acknowledgements(runtime: Runtime, websocket: WebSocket, device_id: UUID) -> NoReturn:
    while True:
        acknowledgement = Acknowledgement.model_validate_json(await _receive_text(websocket))
        enforce_rate_limit(runtime, MESSAGE_LIMIT, "socket_message", device_id.hex)
        runtime.get_component(SocketHub).acknowledge_alerts(device_id, acknowledgement.alert_ids)


async def _receive_text(websocket: WebSocket) -> str:
    """A binary message reads as empty text, which fails validation. `receive_text` would raise KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
