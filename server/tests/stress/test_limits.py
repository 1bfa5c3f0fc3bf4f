"""The limits in docs/limits.md that no domain's own tests cover, and the references in that table."""

import re
from pathlib import Path
from uuid import uuid4

import pytest
import websockets

from rainsweep.cli import MAX_WEBSOCKET_MESSAGE_BYTES
from rainsweep.forecast.gfs_source import MAX_MESSAGE_BYTES, GfsModelSource
from rainsweep.forecast.grib import describe_message
from rainsweep.forecast.settings import ForecastSettings
from rainsweep.forecast.source import ModelStep
from rainsweep.forecast.variables import TEMPERATURE
from rainsweep.layers.flights import feed_client
from rainsweep.layers.storms.products import MAX_PRODUCT_BYTES, ProductDownloader
from rainsweep.push.schemas import MAX_ALERTS_PER_MESSAGE
from rainsweep.radar import budget
from rainsweep.stations.bucket import MAX_OBJECT_BYTES, Bucket
from rainsweep.stations.router import MAX_FRAME_COUNT
from rainsweep.stations.tiles import MAX_TILE_ZOOM
from rainsweep.upstream.client import UpstreamError
from rainsweep.watch.schemas import MAX_TILE_SIZE
from tests.support.loopback import serve_on_loopback
from tests.support.model_cycles import CYCLE_TIME
from tests.support.premium import register_premium_device

TESTS_DIRECTORY = Path(__file__).parents[1]
LIMITS_DOCUMENT = (TESTS_DIRECTORY.parents[1] / "docs/limits.md").read_text()
UPSTREAM_URL = "https://upstream.test/data"


@pytest.mark.parametrize(("file_name", "test_name"), re.findall(r"`([\w/]+\.py)::(\w+)`", LIMITS_DOCUMENT))
def test_documented_test_exists(file_name, test_name):
    assert f"def {test_name}(" in (TESTS_DIRECTORY / file_name).read_text()


@pytest.mark.parametrize(
    ("path", "parameter_name"),
    [
        (f"/flights?ident={'UA90':->33}", "query.ident"),
        (f"/watch/radar.png?lat=0&lon=0&width={MAX_TILE_SIZE + 1}&height={MAX_TILE_SIZE}", "query.width"),
        (f"/stations/KTWX/scan?frameCount={MAX_FRAME_COUNT + 1}", "query.frameCount"),
        (f"/stations/KTWX/frames/1785236400-0-velocity/tiles/{MAX_TILE_ZOOM + 1}/0/0.png", "path.z"),
    ],
)
async def test_parameter_past_its_limit_is_refused(client, runtime, path, parameter_name):
    response = await client.get(path, headers=(await register_premium_device(client, runtime)).headers)

    assert response.status_code == 422
    assert response.json()["message"].startswith(parameter_name)


async def test_acknowledgement_of_too_many_alerts_is_refused(client, device):
    body = {"alertIds": [str(uuid4()) for _ in range(MAX_ALERTS_PER_MESSAGE + 1)]}

    response = await client.post("/push/acknowledgements", json=body, headers=device.headers)

    assert f"at most {MAX_ALERTS_PER_MESSAGE} items" in response.json()["message"]


async def test_oversized_socket_message_closes_the_socket(app):
    async with (
        serve_on_loopback(app) as address,
        websockets.connect(f"ws://{address}/push/socket", proxy=None) as socket,
    ):
        await socket.send("x" * (MAX_WEBSOCKET_MESSAGE_BYTES + 1))
        await socket.wait_closed()

    assert socket.close_code == websockets.CloseCode.MESSAGE_TOO_BIG


async def test_oversized_flight_response_is_refused(runtime, upstream):
    runtime.settings.feeds = {"readsb_trace": UPSTREAM_URL}
    upstream.set_response(UPSTREAM_URL, content=bytes(feed_client.MAX_RESPONSE_BYTES + 1))

    with pytest.raises(UpstreamError, match="max_bytes"):
        await feed_client.FlightFeedClient(runtime).fetch_parsed("readsb_trace", len)


async def test_oversized_radar_response_is_refused(runtime, upstream):
    upstream.set_response(UPSTREAM_URL, content=bytes(budget.MAX_RESPONSE_BYTES + 1))

    with pytest.raises(UpstreamError, match="max_bytes"):
        await budget.BudgetedClient(runtime, []).fetch_body(UPSTREAM_URL)


async def test_oversized_storm_product_is_skipped(runtime, upstream):
    upstream.set_response(UPSTREAM_URL, content=bytes(MAX_PRODUCT_BYTES + 1))

    assert await ProductDownloader(runtime.upstream, UPSTREAM_URL).fetch_url(UPSTREAM_URL, len) is None


async def test_oversized_model_message_is_refused(runtime, upstream):
    runtime.settings.forecast = ForecastSettings(
        url_template="https://upstream.test/{cycle:%Y%m%d%H}/{step}", request_interval_seconds=0
    )
    file_url = f"https://upstream.test/{CYCLE_TIME:%Y%m%d%H}/3"
    upstream.set_response(f"{file_url}.idx", text=f"1:0:d=0:{describe_message(TEMPERATURE, 3)}:")
    upstream.set_response(file_url, content=bytes(MAX_MESSAGE_BYTES + 1))

    with pytest.raises(UpstreamError, match="max_bytes"):
        await GfsModelSource(runtime).fetch_grid(ModelStep(CYCLE_TIME, 3), TEMPERATURE)


async def test_oversized_station_volume_is_refused(runtime, upstream):
    upstream.set_response(f"{UPSTREAM_URL}/volume", content=bytes(MAX_OBJECT_BYTES + 1))

    with pytest.raises(UpstreamError, match="max_bytes"):
        await Bucket(runtime.upstream, UPSTREAM_URL).fetch_object("volume")
