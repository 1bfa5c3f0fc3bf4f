"""RainViewer's index and tile URLs."""

from pydantic import AliasPath, BaseModel, Field, PositiveInt, ValidationError

from rainsweep.radar.grid import Tile
from rainsweep.radar.history import select_history
from rainsweep.radar.settings import RadarSettings
from rainsweep.upstream.client import UpstreamError

MAX_CLOCK_SKEW_SECONDS = 300


class IndexFrame(BaseModel):
    time: PositiveInt
    # Opaque: a path built from the time is refused.
    path: str = Field(pattern="^/")


class RadarIndex(BaseModel):
    host: str = Field(pattern="^https?://")
    frames: list[IndexFrame] = Field(validation_alias=AliasPath("radar", "past"))

    def build_frame_url(self, frame: IndexFrame, tile: Tile, settings: RadarSettings) -> str:
        """Smoothing is off, because it alters the values."""
        return self._build_url(frame.path, tile, settings, f"2/0_{settings.detect_snow:d}")

    def build_coverage_url(self, tile: Tile, settings: RadarSettings) -> str:
        return self._build_url("/v2/coverage/0", tile, settings, "0/0_0")

    def _build_url(self, path: str, tile: Tile, settings: RadarSettings, options: str) -> str:
        return f"{self.host.rstrip('/')}{path}/{settings.tile_size}/{settings.zoom}/{tile.x}/{tile.y}/{options}.png"


def parse_radar_index(body: bytes, now_timestamp: float) -> RadarIndex:
    """Return the index with only the frames that a nowcast needs, oldest first."""
    try:
        index = RadarIndex.model_validate_json(body)
    except ValidationError as error:
        problem = error.errors()[0]
        raise UpstreamError(f"radar index is invalid at {list(problem['loc'])}: {problem['msg']}") from error
    # A frame dated in the future would stay the newest and hide all that follow.
    frame_by_time = {
        frame.time: frame for frame in index.frames if frame.time <= now_timestamp + MAX_CLOCK_SKEW_SECONDS
    }
    if not frame_by_time:
        raise UpstreamError("radar index has no past frame")
    index.frames = [frame_by_time[time] for time in select_history(sorted(frame_by_time, reverse=True))]
    return index
