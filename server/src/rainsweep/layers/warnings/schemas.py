from typing import Literal

from pydantic import AwareDatetime, Field

from rainsweep.api.schemas import ApiModel
from rainsweep.geometry import MultiPolygon

Significance = Literal["warning", "watch", "advisory"]


class WarningSummary(ApiModel):
    """One official message. A warning can have several at once, for different zones, and each update is a new one."""

    # The same in every message of a warning, until it is upgraded to an emergency.
    id: str
    message_id: str
    # The agency's product name, such as "Tornado Warning".
    event: str
    # `event`, or "Tornado Emergency" when `is_emergency`.
    title: str
    significance: Significance
    is_emergency: bool
    starts_at: AwareDatetime
    ends_at: AwareDatetime
    is_open_ended: bool = Field(
        default=False, description="In effect until further notice. `endsAt` then only limits how long it may be shown."
    )


class WeatherWarning(WarningSummary):
    headline: str | None
    description: str
    instruction: str | None
    area_description: str
    sender_name: str
    issued_at: AwareDatetime


class WarningMessage(WeatherWarning):
    # A cancellation, an expiry or an upgrade to another product. It ends the warning only in `zone_paths`.
    is_termination: bool
    vtec_event: str | None
    referenced_message_ids: list[str]
    polygon: MultiPolygon | None
    zone_paths: list[str]


class WarningOutline(WarningSummary):
    # Zones are simplified for drawing. A warning's own polygon is exact.
    area: MultiPolygon


class WarningsResponse(ApiModel):
    updated_at: AwareDatetime
    # Most urgent first.
    warnings: list[WarningOutline]
    # Warnings that are missing from `warnings`, wholly or in part, because a zone's boundary is not yet known.
    incomplete_count: int


class PointWarningsResponse(ApiModel):
    updated_at: AwareDatetime
    # Most urgent first.
    warnings: list[WeatherWarning]
