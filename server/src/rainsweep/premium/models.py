from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from rainsweep.database.base import Base
from rainsweep.devices.models import DeviceReference


class EntitlementRow(Base):
    __tablename__ = "entitlement"

    device_id: Mapped[DeviceReference] = mapped_column(primary_key=True)
    premium: Mapped[bool]
    # Not unique: a store account restores one purchase on each of its phones.
    purchase_ref: Mapped[str]
    removes_ads: Mapped[bool]
    granted_at: Mapped[datetime]
    restored_at: Mapped[datetime | None]
