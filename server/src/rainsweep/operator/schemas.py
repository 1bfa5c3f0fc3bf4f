from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from rainsweep.alerts.models import AlertKind
from rainsweep.api.schemas import ApiModel
from rainsweep.operator.passwords import MAX_PASSWORD_LENGTH

DeliveryState = Literal["unsent", "sent", "delivered", "expired"]


class OperatorLogin(ApiModel):
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class OperatorSession(ApiModel):
    token: str
    expires_at: AwareDatetime


class AlertLogEntry(ApiModel):
    """Omits the body and the position, from which a device's location could be estimated."""

    id: UUID
    device_id: UUID
    kind: AlertKind
    source_id: str
    title: str
    state: DeliveryState
    failed_send_count: int
    created_at: AwareDatetime
    sent_at: AwareDatetime | None
    acknowledged_at: AwareDatetime | None


class AlertLog(ApiModel):
    entries: list[AlertLogEntry]
    next_cursor: int | None


class JobLogEntry(ApiModel):
    job_name: str
    started_at: AwareDatetime
    duration_ms: int
    counts: dict[str, int]
    error: str | None


class JobLog(ApiModel):
    entries: list[JobLogEntry]
    next_cursor: int | None
