"""The production gateway. It wakes the API process that holds each device's socket, which then loads the alerts."""

from collections.abc import Sequence
from uuid import UUID

from rainsweep.database.notifications import MAX_PAYLOAD_BYTES, publish_notifications
from rainsweep.push.gateway import PushMessage, SendOutcome
from rainsweep.runtime import Runtime

# The payload is a comma-separated list of device ids.
ALERTS_PENDING_TOPIC = "alerts_pending"
TOKENS_PER_NOTIFICATION = MAX_PAYLOAD_BYTES // len(f"{UUID(int=0).hex},")


class WebSocketPushGateway:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime

    async def register(self, device_id: UUID) -> str:
        return device_id.hex

    async def send(self, messages: Sequence[PushMessage]) -> Sequence[SendOutcome]:
        tokens = [message.token for message in messages]
        payloads = [
            ",".join(tokens[start_index : start_index + TOKENS_PER_NOTIFICATION])
            for start_index in range(0, len(tokens), TOKENS_PER_NOTIFICATION)
        ]
        async with self._runtime.create_session.begin() as session:
            await publish_notifications(session, ALERTS_PENDING_TOPIC, payloads)
        return ["accepted" for _ in messages]
