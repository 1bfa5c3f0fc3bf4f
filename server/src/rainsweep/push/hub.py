"""Routes alerts and layer changes to the sockets that one API process holds."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from rainsweep.layers.layer import LAYER_CHANGED_TOPIC
from rainsweep.push.batching import Batcher
from rainsweep.push.outbox import CloseCode, Outbox
from rainsweep.push.pending import load_pending_alerts, store_acknowledgements
from rainsweep.push.schemas import LayerChange
from rainsweep.push.websocket_gateway import ALERTS_PENDING_TOPIC
from rainsweep.runtime import Runtime

# The message is sent even when it is empty, which lets the app detect a dead connection.
RESEND_INTERVAL_SECONDS = 30


class SocketHub:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._outbox_by_device_id: dict[UUID, Outbox] = {}
        self._deliveries = Batcher(self._deliver_pending_alerts)
        self._acknowledgements = Batcher(self._store_acknowledgements)
        self._tasks = [
            asyncio.create_task(self._deliveries.process_batches()),
            asyncio.create_task(self._acknowledgements.process_batches()),
            asyncio.create_task(self._resend_alerts_periodically()),
        ]
        runtime.exit_stack.push_async_callback(self._cancel_tasks)
        runtime.notifications.subscribe_to_topic(ALERTS_PENDING_TOPIC, self._queue_notified_devices)
        runtime.notifications.subscribe_to_topic(LAYER_CHANGED_TOPIC, self._broadcast_layer_change)
        runtime.notifications.subscribe_to_reconnect(self.resend_alerts)

    @contextmanager
    def open_outbox(self, device_id: UUID) -> Iterator[Outbox]:
        """A device has one socket: a new one closes its predecessor."""
        if previous_outbox := self._outbox_by_device_id.get(device_id):
            previous_outbox.request_close(CloseCode.REPLACED)
        outbox = self._outbox_by_device_id[device_id] = Outbox()
        self._deliveries.add_items([device_id])
        try:
            yield outbox
        finally:
            if self._outbox_by_device_id.get(device_id) is outbox:
                del self._outbox_by_device_id[device_id]

    def acknowledge_alerts(self, device_id: UUID, alert_ids: Iterable[UUID]) -> None:
        self._acknowledgements.add_items((device_id, alert_id) for alert_id in alert_ids)

    def resend_alerts(self) -> None:
        self._deliveries.add_items(self._outbox_by_device_id)

    def _queue_notified_devices(self, payload: str) -> None:
        device_ids = map(UUID, payload.split(","))
        self._deliveries.add_items(device_id for device_id in device_ids if device_id in self._outbox_by_device_id)

    def _broadcast_layer_change(self, layer_id: str) -> None:
        message = LayerChange(layer_id=layer_id).model_dump_json()
        for outbox in self._outbox_by_device_id.values():
            outbox.put_message(f"layer:{layer_id}", message)

    async def _deliver_pending_alerts(self, device_ids: set[UUID]) -> None:
        async with self._runtime.create_session() as session:
            message_by_device_id = await load_pending_alerts(session, device_ids, self._runtime.get_time())
        for device_id in self._outbox_by_device_id.keys() & device_ids:
            outbox = self._outbox_by_device_id[device_id]
            if device_id in message_by_device_id:
                outbox.put_message("alerts", message_by_device_id[device_id].model_dump_json())
            else:
                outbox.request_close(CloseCode.UNAUTHORIZED)

    async def _store_acknowledgements(self, acknowledgements: set[tuple[UUID, UUID]]) -> None:
        async with self._runtime.create_session.begin() as session:
            await store_acknowledgements(session, acknowledgements, self._runtime.get_time())

    async def _resend_alerts_periodically(self) -> None:
        while True:
            await asyncio.sleep(RESEND_INTERVAL_SECONDS)
            self.resend_alerts()

    async def _cancel_tasks(self) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.wait(self._tasks)
