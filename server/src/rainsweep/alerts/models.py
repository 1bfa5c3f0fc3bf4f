from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Integer, Text, UniqueConstraint, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from rainsweep.alerts.preferences import RainLeadMinutes
from rainsweep.database.base import Base
from rainsweep.devices.models import DeviceReference
from rainsweep.layers.storms.classification import Basin, Category
from rainsweep.layers.storms.schemas import Agency
from rainsweep.radar.intensity import RainIntensity

AlertKind = Literal["severe", "rain", "tropical", "quake", "test"]

PENDING_CONDITION = "acknowledged_at IS NULL AND NOT is_expired"


class AlertPrefsRow(Base):
    """A device without a row has DEFAULT_ALERT_PREFS."""

    __tablename__ = "alert_prefs"

    device_id: Mapped[DeviceReference] = mapped_column(primary_key=True)
    enabled: Mapped[bool]
    severe: Mapped[bool]
    watches: Mapped[bool]
    rain: Mapped[bool]
    rain_lead_min: Mapped[RainLeadMinutes] = mapped_column(Integer)
    rain_min_intensity: Mapped[RainIntensity] = mapped_column(Text)
    tropical_formed: Mapped[bool]
    tropical_upgraded: Mapped[bool]
    tropical_downgraded: Mapped[bool]
    tropical_basins: Mapped[list[Basin]] = mapped_column(ARRAY(Text))
    quake: Mapped[bool]
    quake_min_mag: Mapped[float]
    quake_radius_km: Mapped[float]
    quiet_hours: Mapped[bool]
    quiet_start_min: Mapped[int]
    quiet_end_min: Mapped[int]


class BulletinRow(Base):
    """An official text, stored once for all the events that quote it."""

    __tablename__ = "bulletin"

    digest: Mapped[str] = mapped_column(primary_key=True)
    text: Mapped[str]
    created_at: Mapped[datetime]


class AlertEventRow(Base):
    """Pending until the phone acknowledges it or it expires. `sent_at` only says that the gateway accepted it."""

    __tablename__ = "alert_event"
    __table_args__ = (
        UniqueConstraint("kind", "source_id", "device_id"),
        Index(None, "device_id", "sequence_number"),
        Index("ix_alert_event_pending", "expires_at", postgresql_where=text(PENDING_CONDITION)),
        Index(
            "uq_alert_event_pending_rain",
            "device_id",
            unique=True,
            postgresql_where=text(f"kind = 'rain' AND {PENDING_CONDITION}"),
        ),
        # With room in the page and no index on `sent_at`, marking an event as sent writes no index entry.
        {"postgresql_with": {"fillfactor": 45}},
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), index=True)
    device_id: Mapped[DeviceReference]
    kind: Mapped[AlertKind] = mapped_column(Text)
    source_id: Mapped[str]
    title: Mapped[str]
    body: Mapped[str]
    bulletin_digest: Mapped[str | None]
    # The position of the warning, storm or quake. Never the device's, of which only the latest fix is stored.
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    starts_at: Mapped[datetime | None]
    ends_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    acknowledged_at: Mapped[datetime | None]
    is_expired: Mapped[bool] = mapped_column(server_default="false")
    failed_send_count: Mapped[int] = mapped_column(server_default="0")
    read: Mapped[bool] = mapped_column(server_default="false")


class RainSuppressionRow(Base):
    """Exists from a rain alert until its cooldown and the dry spell that follows are both over."""

    __tablename__ = "rain_suppression"

    device_id: Mapped[DeviceReference] = mapped_column(primary_key=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("alert_event.id", ondelete="CASCADE"), index=True)
    dry_since: Mapped[datetime | None]
    observed_at: Mapped[datetime]


class StormStateRow(Base):
    """The last advisory of a storm that the tropical matcher has seen."""

    __tablename__ = "storm_state"

    storm_id: Mapped[str] = mapped_column(primary_key=True)
    agency: Mapped[Agency] = mapped_column(Text)
    advisory_time: Mapped[datetime]
    category: Mapped[Category | None] = mapped_column(Text)


class MatchedAgencyRow(Base):
    """An agency whose first list of storms, which alerts nobody, has been seen."""

    __tablename__ = "matched_agency"

    agency: Mapped[Agency] = mapped_column(Text, primary_key=True)
