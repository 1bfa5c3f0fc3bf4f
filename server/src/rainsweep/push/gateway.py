"""The server half of the push interface. A store's push transport would implement it."""

from collections.abc import Sequence
from typing import Literal, NamedTuple, Protocol
from uuid import UUID

from rainsweep.push.schemas import PushedAlert
from rainsweep.runtime import Runtime

# "accepted" leaves the alert pending until the app acknowledges it. "delivered" needs no acknowledgement.
SendOutcome = Literal["delivered", "accepted", "refused"]


class PushMessage(NamedTuple):
    token: str
    alert: PushedAlert


class PushGateway(Protocol):
    async def register(self, device_id: UUID) -> str:
        """Return the token that addresses the device in `send`."""

    async def send(self, messages: Sequence[PushMessage]) -> Sequence[SendOutcome]:
        """Return one outcome per message. If it raises, every message is sent again on the next run."""


def get_push_gateway(runtime: Runtime) -> PushGateway:
    return runtime.get_component(runtime.services.create_push_gateway)
