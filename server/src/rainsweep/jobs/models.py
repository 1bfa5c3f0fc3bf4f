from datetime import datetime

from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rainsweep.database.base import Base


class JobRunRow(Base):
    __tablename__ = "job_run"
    __table_args__ = (Index(None, "job_name", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    job_name: Mapped[str]
    # floor(epoch / interval) at the start of a scheduled run. NULL for a run that new data or a request started.
    interval_number: Mapped[int | None] = mapped_column(BigInteger)
    started_at: Mapped[datetime]
    duration_ms: Mapped[int]
    counts: Mapped[dict[str, int]] = mapped_column(JSONB)
    error: Mapped[str | None]
    is_mailed: Mapped[bool] = mapped_column(server_default="false")
