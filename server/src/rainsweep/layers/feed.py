"""Polls one upstream feed and stores its last good records."""

import asyncio
import hashlib
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Generic, TypeVar

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.database.notifications import publish_notification
from rainsweep.jobs.job import Job, JobResult
from rainsweep.layers.layer import LAYER_CHANGED_TOPIC
from rainsweep.layers.models import FeedSnapshotRow
from rainsweep.layers.parsing import ParsedFeed
from rainsweep.layers.staleness import AgeLimit
from rainsweep.runtime import Runtime
from rainsweep.upstream.client import UpstreamError

RecordT = TypeVar("RecordT", bound=BaseModel)


@dataclass(frozen=True)
class Snapshot(Generic[RecordT]):
    records: list[RecordT]
    # The last successful download, whether or not the records changed. For a stale feed, the publisher's time.
    updated_at: datetime


@dataclass(frozen=True)
class Feed(Generic[RecordT]):
    # The key in `Settings.feeds`: "usgs_quakes" is read from FEEDS__USGS_QUAKES.
    name: str
    layer_id: str
    interval: timedelta
    records_adapter: TypeAdapter[list[RecordT]]
    # Takes the configured URL. If it raises, the previous snapshot stays.
    download_records: Callable[[Runtime, AsyncSession, str], Awaitable[ParsedFeed[RecordT]]]
    age_limit: AgeLimit[RecordT] | None = None

    def build_job(self) -> Job:
        return Job(
            f"ingest_{self.name}",
            self.interval,
            self._ingest_records,
            is_enabled=lambda settings: self.name in settings.feeds,
        )

    async def load_snapshot(self, session: AsyncSession) -> Snapshot[RecordT] | None:
        row = await session.get(FeedSnapshotRow, self.name)
        if row is None:
            return None
        return Snapshot(await asyncio.to_thread(self.records_adapter.validate_json, row.records_json), row.updated_at)

    async def store_snapshot(self, session: AsyncSession, snapshot: Snapshot[RecordT]) -> bool:
        """Return whether the records differ from the stored ones."""
        records_json = await asyncio.to_thread(self.records_adapter.dump_json, snapshot.records)
        digest = hashlib.sha256(records_json).hexdigest()
        is_unchanged = await session.scalar(
            update(FeedSnapshotRow)
            .where(FeedSnapshotRow.feed_name == self.name, FeedSnapshotRow.digest == digest)
            .values(updated_at=snapshot.updated_at)
            .returning(FeedSnapshotRow.feed_name)
        )
        if is_unchanged:
            return False
        await session.merge(
            FeedSnapshotRow(
                feed_name=self.name, updated_at=snapshot.updated_at, digest=digest, records_json=records_json
            )
        )
        await publish_notification(session, LAYER_CHANGED_TOPIC, self.layer_id)
        return True

    async def _ingest_records(self, runtime: Runtime, session: AsyncSession) -> JobResult:
        feed = await self.download_records(runtime, session, runtime.settings.feeds[self.name])
        now = runtime.get_time()
        stale_time = self.age_limit.find_stale_time(feed, now) if self.age_limit else None
        has_changed = await self.store_snapshot(session, Snapshot(list(feed.records), stale_time or now))
        # A run with changed records succeeds, so that a wrong publisher time never delays an alert.
        if stale_time and not has_changed:
            # The failure would roll back `updated_at`, from which the app shows the age.
            await session.commit()
            raise UpstreamError(f"the publisher has not updated {self.name} since {stale_time.isoformat()}")
        return JobResult({"record_count": len(feed.records), "skipped_count": feed.skipped_count}, has_changed)
