from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from rainsweep.database.base import Base
from rainsweep.devices.models import DeviceReference


class PlaceRow(Base):
    __tablename__ = "place"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The id that the API exposes. The phone chooses it, so it is unique only within one device.
    client_id: Mapped[UUID] = mapped_column(default=uuid4)
    device_id: Mapped[DeviceReference] = mapped_column(index=True)
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    created_at: Mapped[datetime]
