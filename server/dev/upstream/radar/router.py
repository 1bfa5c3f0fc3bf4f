"""The stand-in radar provider, with RainViewer's URLs and limits."""

import itertools
import threading
from collections.abc import Callable, Hashable, Iterator
from functools import lru_cache
from typing import Annotated

from cachetools import TTLCache
from fastapi import APIRouter, Depends, HTTPException, Request, Response

from dev.scenario import Scenario
from dev.upstream.radar.frames import FRAME_COUNT, list_frames
from dev.upstream.radar.generated import GeneratedRadar
from dev.upstream.radar.recorded import RecordedRadar
from dev.upstream.radar.rendering import TileAddress, render_coverage_tile, render_radar_tile, render_zoom_error_tile

INDEX_PATH = "/public/weather-maps.json"
MAX_ZOOM = 7
REQUESTS_PER_MINUTE = 100


async def parse_tile_address(size: int, zoom: int, x: int, y: int) -> TileAddress:
    if size not in (256, 512) or not (0 <= zoom <= 22 and 0 <= x < 2**zoom and 0 <= y < 2**zoom):
        raise HTTPException(404, f"no tile has size={size}, zoom={zoom}, x={x}, y={y}")
    return TileAddress(size, zoom, x, y)


RequestedTile = Annotated[TileAddress, Depends(parse_tile_address)]


def create_router(scenario: Scenario) -> APIRouter:
    samples_directory = scenario.samples_directory
    source = RecordedRadar(samples_directory, scenario.start_time) if samples_directory else GeneratedRadar(scenario)
    counter_by_client: TTLCache[Hashable, Iterator[int]] = TTLCache(1000, 60, lambda: scenario.get_time().timestamp())
    # Tiles of one frame share its textures and recordings, which concurrent requests would each load.
    render_lock = threading.Lock()

    async def limit_request_rate(request: Request) -> None:
        # The User-Agent gives the server and each browser test its own budget, although they share an address.
        client_key = (request.client and request.client.host, request.headers.get("user-agent"))
        if next(counter_by_client.setdefault(client_key, itertools.count(1))) > REQUESTS_PER_MINUTE:
            raise HTTPException(429, "Too Many Requests")

    @lru_cache(maxsize=4096)
    def render_png(render_tile: Callable[..., bytes], tile: TileAddress, *options: Hashable) -> bytes:
        with render_lock:
            return render_zoom_error_tile(tile.size) if tile.zoom > MAX_ZOOM else render_tile(source, tile, *options)

    router = APIRouter(prefix="/radar", dependencies=[Depends(limit_request_rate)])

    @router.get(INDEX_PATH)
    async def get_radar_index(request: Request) -> dict[str, object]:
        now = scenario.get_time()
        frames = [
            {"time": int(time.timestamp()), "path": f"/v2/radar/{frame_id}"}
            for frame_id, time in list_frames(now).items()
        ]
        return {
            "version": "2.0",
            "generated": int(now.timestamp()),
            "host": str(request.url.replace(query="")).removesuffix(INDEX_PATH),
            "radar": {"past": frames, "nowcast": []},
            "satellite": {"infrared": []},
        }

    @router.get("/v2/radar/{frame_id}/{size}/{zoom}/{x}/{y}/{color_scheme}/{smooth}_{snow}.png")
    def get_radar_tile(frame_id: str, tile: RequestedTile, smooth: bool, snow: bool) -> Response:
        # A client can still hold the previous index.
        time = list_frames(scenario.get_time(), FRAME_COUNT + 1).get(frame_id)
        if time is None:
            raise HTTPException(410, f"frame_id {frame_id!r} is not in the index")
        return Response(render_png(render_radar_tile, tile, time, smooth, snow), media_type="image/png")

    @router.get("/v2/coverage/0/{size}/{zoom}/{x}/{y}/0/0_0.png")
    def get_coverage_tile(tile: RequestedTile) -> Response:
        return Response(render_png(render_coverage_tile, tile), media_type="image/png")

    return router
