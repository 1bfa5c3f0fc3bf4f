"""A volume is one pass of a radar through its scan pattern. Each cut of the pattern is one turn of the antenna."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime

import numpy as np
from numpy.typing import NDArray

from rainsweep.stations.schemas import Product, RadarSite, RadarStation

# Gate values without a measurement. A range-folded gate has an echo whose distance is ambiguous.
NO_ECHO = np.nan
RANGE_FOLDED = np.inf


@dataclass(frozen=True)
class Sweep:
    """One product of one cut."""

    product: Product
    time: datetime
    lat: float
    lon: float
    tilt: float
    # Of each radial's centre: ascending, clockwise from north.
    azimuths_degrees: NDArray[np.float64]
    # Along the beam, to the centre of the gate.
    first_gate_km: float
    gate_spacing_km: float
    # [radial, gate]. Half precision is finer than the radar's own quantization.
    values: NDArray[np.float16]

    @property
    def range_km(self) -> float:
        return self.first_gate_km + (len(self.values[0]) - 0.5) * self.gate_spacing_km


@dataclass(frozen=True)
class Cut:
    index: int
    # The target elevation angle, to 0.1 degree. Measured angles of one tilt differ between cuts.
    tilt: float
    products: tuple[Product, ...]


@dataclass(frozen=True)
class VolumeSummary:
    station_id: str
    # Counts from 1 to 999, then wraps.
    volume_number: int
    start_time: datetime
    lat: float
    lon: float
    # In scan order. A tilt can occur several times.
    cuts: list[Cut]

    def find_nearest_tilt(self, tilt: float) -> float:
        return min((cut.tilt for cut in self.cuts), key=lambda scanned_tilt: abs(scanned_tilt - tilt))

    def describe_station(self, site: RadarSite | None) -> RadarStation:
        return RadarStation(
            id=self.station_id,
            name=site.name if site else self.station_id,
            lat=round(self.lat, 5),
            lon=round(self.lon, 5),
            tilts=sorted({cut.tilt for cut in self.cuts}),
            last_scan_at=self.start_time,
        )


@dataclass(frozen=True)
class Volume:
    summary: VolumeSummary
    # Raises ValueError if the cut's data is unusable.
    load_sweep: Callable[[Cut, Product], Awaitable[Sweep]]
