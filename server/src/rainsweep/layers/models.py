from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from rainsweep.database.base import Base


class FeedSnapshotRow(Base):
    """The last good download of one feed."""

    __tablename__ = "feed_snapshot"

    feed_name: Mapped[str] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]
    digest: Mapped[str]
    records_json: Mapped[bytes]
