import asyncio

import httpx
import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from structlog.testing import capture_logs

from rainsweep.app import MAX_REQUEST_BODY_BYTES
from tests.support.database import terminate_connections

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("latitude_json", ["NaN", "1e999", '"\\ud800"'])
async def test_unserializable_input_is_a_validation_error(client, device, latitude_json):
    body = f'{{"lat": {latitude_json}, "lon": 0}}'

    response = await client.put("/devices/me/location", content=body, headers=device.headers | JSON_HEADERS)

    assert response.status_code == 422
    assert "lat" in response.json()["message"]


async def test_failed_commit_is_not_reported_as_success(client, runtime):
    @event.listens_for(runtime.engine.sync_engine, "commit")
    def fail_commit(connection):
        raise OperationalError("COMMIT", None, ConnectionError())

    assert (await client.post("/devices", json={"platform": "ios"})).status_code == 503


async def test_unhandled_exception_gives_an_error_body_without_its_text(app):
    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("lat=39.048")

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="http://api.test") as client:
        response = await client.get("/failure")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "The server failed to handle the request."}


async def test_more_concurrent_requests_than_pooled_connections_succeed(client, device):
    responses = await asyncio.gather(*(client.get("/devices/me", headers=device.headers) for _ in range(200)))

    assert {response.status_code for response in responses} == {200}


async def test_request_succeeds_after_database_restart(client, database_url):
    await client.get("/health")
    terminate_connections(database_url)

    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_oversized_body_is_refused(client):
    response = await client.post("/devices", content=b" " * (MAX_REQUEST_BODY_BYTES + 1), headers=JSON_HEADERS)

    assert response.status_code == 413


async def test_oversized_body_without_a_content_length_is_refused(client):
    async def generate_chunks():
        yield b" " * MAX_REQUEST_BODY_BYTES
        yield b'{"platform": "ios"}'

    assert (await client.post("/devices", content=generate_chunks(), headers=JSON_HEADERS)).status_code == 413


async def test_access_log_omits_the_query(client):
    with capture_logs() as entries:
        await client.get("/health?lat=39.048")

    assert entries[0]["route"] == "get_health"
    assert "39.048" not in str(entries)
