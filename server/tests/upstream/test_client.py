import asyncio
import json

import httpx
import pytest

from rainsweep.upstream.client import UpstreamClient, UpstreamError

URL = "https://feed.test/data"


@pytest.fixture
def upstream_client(upstream):
    return UpstreamClient(upstream, "Rainsweep test")


async def test_query_is_merged_into_the_configured_query(upstream_client, upstream):
    upstream.set_response(URL)

    await upstream_client.fetch_response(f"{URL}?f=geojson&offset=0", query={"offset": "2000"})

    assert dict(upstream.requests[0].url.params) == {"f": "geojson", "offset": "2000"}


async def test_redirect_is_followed(upstream_client, upstream):
    upstream.set_response(URL, 302, headers={"Location": "https://feed.test/moved"})
    upstream.set_response("https://feed.test/moved", content=b"body")

    assert (await upstream_client.fetch_response(URL)).body == b"body"


async def test_server_error_is_retried(upstream_client, upstream):
    status_codes = iter([500, 503, 200])
    upstream.set_handler(URL, lambda request: httpx.Response(next(status_codes)))

    assert (await upstream_client.fetch_response(URL)).status_code == 200


async def test_rate_limit_response_is_not_retried(upstream_client, upstream):
    upstream.set_response(URL, 429)

    with pytest.raises(UpstreamError, match="429"):
        await upstream_client.fetch_response(URL)
    assert len(upstream.requests) == 1


async def test_timeout_covers_a_slowly_streamed_body(upstream_client, upstream):
    async def stream_chunks():
        while True:
            yield b"x"
            await asyncio.sleep(0.01)

    upstream.set_handler(URL, lambda request: httpx.Response(200, content=stream_chunks()))

    with pytest.raises(UpstreamError, match="TimeoutError"):
        await upstream_client.fetch_response(URL, timeout_seconds=0.05)


async def test_oversized_body_is_refused(upstream_client, upstream):
    upstream.set_response(URL, content=b"x" * 11)

    with pytest.raises(UpstreamError, match="max_bytes=10"):
        await upstream_client.fetch_response(URL, max_bytes=10)


async def test_not_modified_returns_the_previous_result(upstream_client, upstream):
    upstream.set_response(URL, json=[1], headers={"ETag": '"first"'})
    await upstream_client.fetch_parsed(URL, json.loads)
    upstream.set_response(URL, 304)

    assert await upstream_client.fetch_parsed(URL, json.loads) == [1]
    assert upstream.requests[-1].headers["If-None-Match"] == '"first"'


async def test_validator_of_a_truncated_body_is_not_sent(upstream_client, upstream):
    upstream.set_response(URL, content=b"[1", headers={"ETag": '"truncated"'})

    for _ in range(2):
        with pytest.raises(UpstreamError, match="unusable body"):
            await upstream_client.fetch_parsed(URL, json.loads)

    assert "If-None-Match" not in upstream.requests[-1].headers
