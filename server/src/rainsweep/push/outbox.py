import asyncio
from enum import IntEnum

from fastapi import WebSocket

WRITE_TIMEOUT_SECONDS = 30


class CloseCode(IntEnum):
    """4000 plus the matching HTTP status."""

    INVALID_MESSAGE = 4400
    UNAUTHORIZED = 4401
    TIMEOUT = 4408
    REPLACED = 4409
    RATE_LIMITED = 4429


class Outbox:
    """The unsent messages of one socket. A message replaces the one with its key, so a stalled client costs little."""

    def __init__(self) -> None:
        self._message_by_key: dict[str, str] = {}
        self._close_code: CloseCode | None = None
        self._has_work = asyncio.Event()

    def put_message(self, key: str, message: str) -> None:
        self._message_by_key[key] = message
        self._has_work.set()

    def request_close(self, code: CloseCode) -> None:
        self._close_code = code
        self._has_work.set()

    async def write_messages(self, websocket: WebSocket) -> CloseCode:
        """The socket's own writer. Returns when a close is requested, and raises TimeoutError if the client stalls."""
        while self._close_code is None:
            if self._message_by_key:
                oldest_key = next(iter(self._message_by_key))
                async with asyncio.timeout(WRITE_TIMEOUT_SECONDS):
                    await websocket.send_text(self._message_by_key.pop(oldest_key))
            else:
                self._has_work.clear()
                await self._has_work.wait()
        return self._close_code
