import re

import httpx
from PIL import Image

from rainsweep.radar.grid import RadarGrid, Tile
from rainsweep.radar.images import build_palette_image, encode_png
from tests.support.radar import DRY, draw_weather_tile

TILE_PATH_PATTERN = re.compile(r"/v2/(?:radar/id(\w+)|coverage/0)/(\d+)/(\d+)/(\d+)/(\d+)/\d/\d_\d\.png")


class FakeRadarProvider(httpx.MockTransport):
    """Serves `compute_dbz` around `origin`, with a new frame every 10 minutes of `clock`."""

    def __init__(self, clock, origin):
        super().__init__(self._dispatch_request)
        self._clock = clock
        self._start_timestamp = clock.time.timestamp()
        self._origin = origin
        self.compute_dbz = DRY
        self.is_covered = True
        # The arguments of the httpx.Response for every path that contains the key.
        self.response_by_path_fragment = {}
        self.requested_paths = []

    def get_frame_path(self, minutes):
        return f"/v2/radar/id{int(self._clock.time.timestamp() // 600 * 600 + minutes * 60):x}"

    def count_requests(self, path_fragment=""):
        return sum(path_fragment in path for path in self.requested_paths)

    def _dispatch_request(self, request):
        path = request.url.path
        self.requested_paths.append(path)
        for fragment, response_arguments in self.response_by_path_fragment.items():
            if fragment in path:
                return httpx.Response(**{"status_code": 200, **response_arguments})
        if path == "/public/weather-maps.json":
            return httpx.Response(200, json=self.build_index())
        frame_id, *numbers = TILE_PATH_PATTERN.fullmatch(path).groups()
        size, zoom, x, y = map(int, numbers)
        if frame_id is None:
            image = Image.new("RGBA", (size, size), "#ffffff00" if self.is_covered else "#000000ff")
        else:
            minutes = (int(frame_id, 16) - self._start_timestamp) / 60
            codes = draw_weather_tile(RadarGrid(size, zoom), Tile(x, y), *self._origin, self.compute_dbz, minutes)
            image = build_palette_image(codes)
        return httpx.Response(200, content=encode_png(image))

    def build_index(self, frame_minutes=range(-120, 1, 10)):
        newest_timestamp = int(self._clock.time.timestamp() // 600 * 600)
        past = [
            {"time": newest_timestamp + minutes * 60, "path": self.get_frame_path(minutes)} for minutes in frame_minutes
        ]
        return {"host": "https://tiles.test", "radar": {"past": past}}
