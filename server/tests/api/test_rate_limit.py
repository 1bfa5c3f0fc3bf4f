import httpx
import pytest

from rainsweep.api import rate_limit


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"requests_per_minute": 1})


async def request_from(app, address):
    transport = httpx.ASGITransport(app, client=(address, 50_000))
    async with httpx.AsyncClient(transport=transport, base_url="http://api.test") as client:
        return await client.get("/health")


async def test_request_past_the_limit_is_told_when_to_retry(client):
    await client.get("/health")

    response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


async def test_request_for_an_unknown_path_is_counted(client):
    await client.get("/unknown")

    assert (await client.get("/health")).status_code == 429


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
async def test_limit_is_per_ipv4_address_or_ipv6_network(app, first_address, second_address, expected_status):
    await request_from(app, first_address)

    assert (await request_from(app, second_address)).status_code == expected_status


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(59, 2), (60, 1)])
def test_count_restarts_when_the_window_ends(runtime, monkeypatch, elapsed_seconds, expected_count):
    now_seconds = 0
    monkeypatch.setattr(rate_limit, "monotonic", lambda: now_seconds)
    limiter = rate_limit.RateLimiter(runtime)
    limiter.count_request(("client",), window_seconds=60)

    now_seconds += elapsed_seconds

    assert limiter.count_request(("client",), window_seconds=60).request_count == expected_count
