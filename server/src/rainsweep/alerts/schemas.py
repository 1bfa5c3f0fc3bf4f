from uuid import UUID

from pydantic import AwareDatetime, Field

from rainsweep.alerts.models import AlertKind
from rainsweep.api.schemas import ApiModel, Coordinates


class AlertEvent(ApiModel):
    id: UUID
    device_id: UUID
    kind: AlertKind
    title: str
    body: str
    official_text: str | None
    lat: float | None = Field(description="The position of the warning, storm or quake.")
    lon: float | None
    starts_at: AwareDatetime | None
    ends_at: AwareDatetime | None
    source_id: str
    sent_at: AwareDatetime
    read: bool


class AlertPage(ApiModel):
    alerts: list[AlertEvent]
    next_cursor: int | None
    unread_count: int = Field(description="Across all pages.")


class AlertLocation(Coordinates):
    place_name: str | None = Field(description="Null for the device's own fix.")
    is_outdated: bool = Field(description="True for a fix that is too old for rain alerts.")


class AlertStatus(ApiModel):
    location: AlertLocation | None
    has_radar: bool = Field(description="Recent radar covers the location.")
    is_checking_rain: bool
    is_checking_warnings: bool
