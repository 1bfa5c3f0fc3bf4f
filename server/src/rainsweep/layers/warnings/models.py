from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from rainsweep.database.base import Base


class WarningZoneRow(Base):
    """The boundary of a county or forecast zone."""

    __tablename__ = "warning_zone"

    path: Mapped[str] = mapped_column(primary_key=True)
    # Null until a download succeeds.
    area_wkb: Mapped[bytes | None]
    next_download_at: Mapped[datetime]
