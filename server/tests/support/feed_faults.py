"""The upstream faults that every feed must survive."""

import gzip
from functools import cache

import httpx
import pytest

from rainsweep.jobs.runner import run_job
from rainsweep.layers.parsing import MAX_DECOMPRESSED_BYTES


def raise_timeout(good_body):
    raise httpx.ReadTimeout("timed out")


@cache
def build_oversized_archive(good_body):
    """The padding is whitespace, so only the size limit can reject the content."""
    return gzip.compress(good_body + b" " * MAX_DECOMPRESSED_BYTES, compresslevel=1)


# Each value takes the feed's valid body and returns the faulty response.
FEED_FAULTS = {
    "timeout": raise_timeout,
    "http_429": lambda good_body: httpx.Response(429, headers={"Retry-After": "60"}),
    "http_500": lambda good_body: httpx.Response(500),
    "http_204": lambda good_body: httpx.Response(204),
    "html": lambda good_body: httpx.Response(200, html="<html><body>Down for maintenance</body></html>"),
    "truncated_body": lambda good_body: httpx.Response(200, content=good_body[: len(good_body) // 2]),
    "oversized_archive": lambda good_body: httpx.Response(200, content=build_oversized_archive(good_body)),
}

parametrize_feed_faults = pytest.mark.parametrize("fault", FEED_FAULTS.values(), ids=FEED_FAULTS)


async def load_snapshot(runtime, feed):
    async with runtime.create_session() as session:
        return await feed.load_snapshot(session)


async def assert_feed_survives_fault(runtime, upstream, clock, feed, good_body, fault):
    """Ingest `good_body`, then assert that a run with `fault` fails and changes neither the records nor their age."""
    url = runtime.settings.feeds[feed.name]
    upstream.set_response(url, content=good_body)
    await run_job(runtime, feed.build_job())
    good_snapshot = await load_snapshot(runtime, feed)
    assert good_snapshot, "good_body must be ingested"
    assert good_snapshot.records, "good_body must hold a record"

    clock.advance_time(minutes=1)
    upstream.set_handler(url, lambda request: fault(good_body))

    assert await run_job(runtime, feed.build_job()) is None, "the run must fail"
    assert await load_snapshot(runtime, feed) == good_snapshot, "the snapshot must not change"
