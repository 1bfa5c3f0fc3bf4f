"""Messages between processes over PostgreSQL's LISTEN/NOTIFY. They can be lost, so they only signal stored state."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Callable, Sequence
from contextlib import asynccontextmanager

import psycopg
import structlog
from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "rainsweep"
# PostgreSQL refuses a notification of 8,000 bytes; the remainder is for the topic.
MAX_PAYLOAD_BYTES = 7900
RECONNECT_DELAY_SECONDS = 0.5
FIRST_CONNECTION_TIMEOUT_SECONDS = 30

logger = structlog.get_logger()


async def publish_notification(session: AsyncSession, topic: str, payload: str = "") -> None:
    await publish_notifications(session, topic, [payload])


async def publish_notifications(session: AsyncSession, topic: str, payloads: Sequence[str]) -> None:
    """Deliver each of `payloads` to the subscribers of `topic` in every process when `session` commits."""
    payload_bytes = max((len(payload.encode()) for payload in payloads), default=0)
    if payload_bytes > MAX_PAYLOAD_BYTES:
        raise ValueError(f"payload must be at most {MAX_PAYLOAD_BYTES} bytes, got {payload_bytes}")
    messages = literal([f"{topic}:{payload}" for payload in payloads], ARRAY(Text))
    await session.execute(select(func.pg_notify(CHANNEL, func.unnest(messages))))


class NotificationListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._callbacks_by_topic: defaultdict[str, list[Callable[[str], None]]] = defaultdict(list)
        self._reconnect_callbacks: list[Callable[[], None]] = []
        self._has_connected = asyncio.Event()

    def subscribe_to_topic(self, topic: str, callback: Callable[[str], None]) -> None:
        self._callbacks_by_topic[topic].append(callback)

    def subscribe_to_reconnect(self, callback: Callable[[], None]) -> None:
        """Call `callback` after each reconnection, because notifications sent during the outage are lost."""
        self._reconnect_callbacks.append(callback)

    @asynccontextmanager
    async def open_connection(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._maintain_connection())
        try:
            await asyncio.wait_for(self._has_connected.wait(), FIRST_CONNECTION_TIMEOUT_SECONDS)
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._dispatch_notifications()
            except Exception as error:
                logger.warning("notification_listener_disconnected", error=repr(error))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_notifications(self) -> None:
        # TCP keepalives detect a server that disappeared without closing this otherwise idle connection.
        connection = await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, keepalives_idle=30, keepalives_interval=5
        )
        async with connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._has_connected.set()
            for reconnect_callback in self._reconnect_callbacks:
                reconnect_callback()
            async for notification in connection.notifies():
                topic, _, payload = notification.payload.partition(":")
                for callback in self._callbacks_by_topic[topic]:
                    callback(payload)
