"""A frame is a sweep as the API names it. Its id has all that any API process needs to load it."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Self, cast, get_args

from rainsweep.stations.schemas import Product, StationFrame
from rainsweep.stations.volume import Sweep, VolumeSummary

FRAME_ID_PATTERN = rf"^[0-9]{{10}}-[0-9]{{1,2}}-({'|'.join(get_args(Product))})(-[0-9]{{1,3}})?$"


@dataclass(frozen=True)
class FrameKey:
    station_id: str
    volume_time: datetime
    cut_index: int
    product: Product
    # Set for a volume that is still being scanned.
    partial_volume_number: int | None = None

    @classmethod
    def parse_frame_id(cls, station_id: str, frame_id: str) -> Self:
        """`frame_id` must match FRAME_ID_PATTERN."""
        timestamp, cut_index, product, *volume_number = frame_id.split("-")
        volume_time = datetime.fromtimestamp(int(timestamp), UTC)
        return cls(station_id, volume_time, int(cut_index), cast(Product, product), *map(int, volume_number))

    @property
    def frame_id(self) -> str:
        parts = [int(self.volume_time.timestamp()), self.cut_index, self.product, self.partial_volume_number]
        return "-".join(str(part) for part in parts if part is not None)

    def describe_frame(self, sweep: Sweep) -> StationFrame:
        return StationFrame(
            id=self.frame_id,
            station_id=self.station_id,
            time=sweep.time,
            tilt=sweep.tilt,
            product=sweep.product,
            tile_url_template=f"/stations/{self.station_id}/frames/{self.frame_id}/tiles/{{z}}/{{x}}/{{y}}.png",
            range_km=sweep.range_km,
        )


def list_frame_keys(
    station_id: str, summary: VolumeSummary, product: Product, tilt: float, partial_volume_number: int | None = None
) -> list[FrameKey]:
    """Newest first. In severe weather a volume repeats its low tilts, and each repetition is a frame."""
    cuts = [cut for cut in reversed(summary.cuts) if cut.tilt == tilt and product in cut.products]
    return [FrameKey(station_id, summary.start_time, cut.index, product, partial_volume_number) for cut in cuts]
