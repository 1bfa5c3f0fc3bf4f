from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from rainsweep.database.base import Base
from rainsweep.devices.schemas import Platform
from rainsweep.units import PrecipitationUnit, SpeedUnit, TemperatureUnit

# Every table with personal data declares its owner with this type, so that deleting the device deletes its rows.
DeviceReference = Annotated[UUID, mapped_column(ForeignKey("device.id", ondelete="CASCADE"))]


class DeviceRow(Base):
    __tablename__ = "device"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    platform: Mapped[Platform] = mapped_column(Text)
    push_token: Mapped[str | None]
    created_at: Mapped[datetime]
    # A date, so that it costs one write a day.
    last_active_on: Mapped[date] = mapped_column(server_default=func.current_date())
    last_lat: Mapped[float | None]
    last_lon: Mapped[float | None]
    last_fix_at: Mapped[datetime | None]
    use_saved_place_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("place.id", ondelete="SET NULL", use_alter=True), index=True
    )
    time_zone: Mapped[str] = mapped_column(server_default="UTC")
    temperature_unit: Mapped[TemperatureUnit] = mapped_column(Text, server_default="celsius")
    speed_unit: Mapped[SpeedUnit] = mapped_column(Text, server_default="kmh")
    precipitation_unit: Mapped[PrecipitationUnit] = mapped_column(Text, server_default="mm")
    uses_24_hour_clock: Mapped[bool] = mapped_column(server_default="false")
