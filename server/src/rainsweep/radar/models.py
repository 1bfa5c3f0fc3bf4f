from datetime import datetime

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from rainsweep.database.base import Base


class RadarDemandRow(Base):
    """A region that an API request needed."""

    __tablename__ = "radar_demand"

    region_column: Mapped[int] = mapped_column(primary_key=True)
    region_row: Mapped[int] = mapped_column(primary_key=True)
    requested_at: Mapped[datetime]


class RadarRequestBatchRow(Base):
    """The provider requests of one ingestion run."""

    __tablename__ = "radar_request_batch"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    finished_at: Mapped[datetime]
    request_count: Mapped[int]
