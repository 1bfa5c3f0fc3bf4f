"""Keeps the requests of all workers under the provider's limit, in any 60 seconds."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import delete, select

from rainsweep.radar.models import RadarRequestBatchRow
from rainsweep.runtime import Runtime
from rainsweep.upstream.client import UpstreamError

BUDGET_WINDOW = timedelta(minutes=1)
# A batch expires a few seconds after the scheduled run that follows a minute later, which would otherwise be lost.
MAX_BUDGET_WAIT = timedelta(seconds=10)
REQUEST_TIMEOUT_SECONDS = 10
MAX_RESPONSE_BYTES = 2_000_000


class BudgetedClient:
    """Callers check `remaining_count` before each request."""

    def __init__(self, runtime: Runtime, recent_batches: list[RadarRequestBatchRow]) -> None:
        self._runtime = runtime
        self._limit = runtime.settings.radar.requests_per_minute
        self._recent_batches = sorted(recent_batches, key=lambda batch: batch.finished_at)
        self.request_count = 0

    @property
    def remaining_count(self) -> int:
        return self._limit - self.request_count - sum(batch.request_count for batch in self._recent_batches)

    async def wait_for_budget(self, request_count: int) -> None:
        """Wait for earlier batches to expire until `request_count` requests fit, for at most MAX_BUDGET_WAIT."""
        deadline = self._runtime.get_time() + MAX_BUDGET_WAIT
        while self.remaining_count < request_count and self._recent_batches:
            expires_at = self._recent_batches[0].finished_at + BUDGET_WINDOW
            if expires_at > deadline:
                return
            await asyncio.sleep((expires_at - self._runtime.get_time()).total_seconds())
            del self._recent_batches[0]

    async def fetch_body(self, url: str) -> bytes:
        """Make one attempt, so that the count is exact. The next run is the retry."""
        self.request_count += 1
        try:
            response = await self._runtime.upstream.fetch_response(
                url, max_bytes=MAX_RESPONSE_BYTES, timeout_seconds=REQUEST_TIMEOUT_SECONDS, attempt_count=1
            )
        except UpstreamError as error:
            if error.status_code == HTTPStatus.TOO_MANY_REQUESTS:
                # Charging the whole budget stops all requests for BUDGET_WINDOW.
                self.request_count = self._limit
            raise
        return response.body


@asynccontextmanager
async def open_budgeted_client(runtime: Runtime) -> AsyncIterator[BudgetedClient]:
    """Uses its own transactions, because the requests of a failed run count too."""
    cutoff = runtime.get_time() - BUDGET_WINDOW
    async with runtime.create_session.begin() as session:
        await session.execute(delete(RadarRequestBatchRow).where(RadarRequestBatchRow.finished_at <= cutoff))
        client = BudgetedClient(runtime, list(await session.scalars(select(RadarRequestBatchRow))))
    try:
        yield client
    finally:
        if client.request_count:
            async with runtime.create_session.begin() as session:
                session.add(RadarRequestBatchRow(finished_at=runtime.get_time(), request_count=client.request_count))
