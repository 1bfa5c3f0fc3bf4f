from typing import Literal
from uuid import UUID

from pydantic import Field

from rainsweep.alerts.models import AlertKind
from rainsweep.api.schemas import ApiModel

MAX_ALERTS_PER_MESSAGE = 100


class PushRegistration(ApiModel):
    push_token: str


class PushedAlert(ApiModel):
    """What a notification shows. It can arrive repeatedly, so the app shows each `id` once."""

    id: UUID
    kind: AlertKind
    title: str
    body: str
    is_silent: bool = Field(description="True during the device's quiet hours.")


class PendingAlerts(ApiModel):
    type: Literal["alerts"] = "alerts"
    alerts: list[PushedAlert]


class LayerChange(ApiModel):
    type: Literal["layer_changed"] = "layer_changed"
    layer_id: str


class SocketCredentials(ApiModel):
    token: str


class Acknowledgement(ApiModel):
    alert_ids: list[UUID] = Field(max_length=MAX_ALERTS_PER_MESSAGE)
