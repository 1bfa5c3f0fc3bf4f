from collections.abc import Sequence
from uuid import UUID

from rainsweep.push.gateway import PushMessage, SendOutcome


class FakePushGateway:
    """Records successful sends. Set `outcome` or `error` to make the following sends end differently."""

    def __init__(self) -> None:
        self.sent_messages: list[PushMessage] = []
        self.outcome: SendOutcome = "delivered"
        self.error: Exception | None = None

    async def register(self, device_id: UUID) -> str:
        return f"fake-{device_id}"

    async def send(self, messages: Sequence[PushMessage]) -> Sequence[SendOutcome]:
        if self.error:
            raise self.error
        if self.outcome != "refused":
            self.sent_messages += messages
        return [self.outcome] * len(messages)
