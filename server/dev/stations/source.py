"""Station radar without a provider. Two stations near the home location always show a fault."""

import asyncio
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from pathlib import Path

from dev.scenario import Scenario
from dev.stations.generated_sweeps import generate_sweep
from rainsweep.runtime import Runtime
from rainsweep.stations.level2.decoder_pool import DecoderPool
from rainsweep.stations.schemas import Product
from rainsweep.stations.sites import SITE_BY_ID
from rainsweep.stations.source import StationSource
from rainsweep.stations.volume import Cut, Sweep, Volume, VolumeSummary

OFFLINE_STATION_ID = "KUEX"
TRUNCATED_STATION_ID = "KICT"
RECORDED_STATION_ID = "KDMX"
RECORDING_PATH = "nexrad/level2/KDMX20220305_232324_V06"

VOLUME_INTERVAL = timedelta(minutes=3)
TRUNCATED_VOLUME_DELAY = timedelta(minutes=2)
CUT_DURATION = timedelta(seconds=12)
TILTS = [0.5, 0.9, 1.3, 1.8, 2.4, 3.1, 4.0, 5.1, 6.4, 8.0, 10.0, 12.5, 15.6, 19.5]
CUTS = [Cut(index, tilt, ("reflectivity", "velocity", "correlation")) for index, tilt in enumerate(TILTS)]


@dataclass(frozen=True)
class StandInStationSource:
    runtime: Runtime
    scenario: Scenario

    async def list_volume_times(self, station_id: str, start_time: datetime, end_time: datetime) -> list[datetime]:
        if station_id == OFFLINE_STATION_ID:
            return []
        newest_time = self._compute_newest_volume_time()
        if self._find_recording(station_id):
            # The recorded volume lasts longer than a generated one, and must not end in the future.
            return [newest_time - timedelta(minutes=4)]
        volume_count = (newest_time - start_time) // VOLUME_INTERVAL
        times = [newest_time - index * VOLUME_INTERVAL for index in range(volume_count)]
        return [newest_time + TRUNCATED_VOLUME_DELAY, *times] if station_id == TRUNCATED_STATION_ID else times

    async def load_volume(self, station_id: str, volume_time: datetime) -> Volume:
        if station_id == TRUNCATED_STATION_ID and volume_time > self._compute_newest_volume_time():
            raise ValueError("volume is truncated")
        if path := self._find_recording(station_id):
            return await self._replay_recording(path, volume_time)
        site = SITE_BY_ID[station_id]

        async def load_sweep(cut: Cut, product: Product) -> Sweep:
            time = volume_time + cut.index * CUT_DURATION
            return await asyncio.to_thread(generate_sweep, self.scenario, site, time, cut.tilt, product)

        return Volume(VolumeSummary(station_id, 1, volume_time, site.lat, site.lon, CUTS), load_sweep)

    async def load_partial_volume(self, station_id: str, volume_number: int) -> Volume | None:
        return None

    def _compute_newest_volume_time(self) -> datetime:
        start_time = self.scenario.start_time.replace(microsecond=0)
        return start_time + ((self.scenario.get_time() - start_time) // VOLUME_INTERVAL - 1) * VOLUME_INTERVAL

    def _find_recording(self, station_id: str) -> Path | None:
        samples_directory = self.scenario.samples_directory
        return samples_directory / RECORDING_PATH if samples_directory and station_id == RECORDED_STATION_ID else None

    async def _replay_recording(self, path: Path, volume_time: datetime) -> Volume:
        """Decode a real volume, with its times moved to `volume_time`."""
        volume = await self.runtime.get_component(DecoderPool).open_volume(await asyncio.to_thread(path.read_bytes))

        async def load_sweep(cut: Cut, product: Product) -> Sweep:
            sweep = await volume.load_sweep(cut, product)
            return replace(sweep, time=volume_time + (sweep.time - volume.summary.start_time))

        return Volume(replace(volume.summary, start_time=volume_time), load_sweep)


def create_stand_in_station_source(runtime: Runtime, scenario: Scenario) -> StationSource:
    return StandInStationSource(runtime, scenario)
