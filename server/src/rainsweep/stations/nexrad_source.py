"""NEXRAD Level II from a bucket of complete volumes and, optionally, a bucket of real-time chunks."""

import re
from datetime import UTC, datetime

from rainsweep.api.errors import UnavailableError
from rainsweep.runtime import Runtime
from rainsweep.stations.bucket import Bucket
from rainsweep.stations.chunks import open_chunked_volume
from rainsweep.stations.level2.decoder_pool import DecoderPool
from rainsweep.stations.volume import Volume

KEY_SUFFIX = "_V06"
KEY_TIME_FORMAT = "%Y%m%d_%H%M%S"
# The end anchor excludes the `_V06_MDM` and `.tar` objects that are stored beside the volumes.
VOLUME_KEY_PATTERN = re.compile(rf"(\d{{8}}_\d{{6}}){KEY_SUFFIX}$")


def build_key_prefix(station_id: str, time: datetime) -> str:
    return f"{time:%Y/%m/%d}/{station_id}/"


def build_volume_key(station_id: str, time: datetime) -> str:
    return f"{build_key_prefix(station_id, time)}{station_id}{time:{KEY_TIME_FORMAT}}{KEY_SUFFIX}"


class NexradStationSource:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._settings = runtime.settings.stations

    async def list_volume_times(self, station_id: str, start_time: datetime, end_time: datetime) -> list[datetime]:
        """The interval must be shorter than a day."""
        keys = []
        for prefix in {build_key_prefix(station_id, start_time), build_key_prefix(station_id, end_time)}:
            keys += await self._require_bucket().list_keys(prefix, build_volume_key(station_id, start_time))
        matches = filter(None, map(VOLUME_KEY_PATTERN.search, sorted(keys, reverse=True)))
        return [datetime.strptime(match[1], KEY_TIME_FORMAT).replace(tzinfo=UTC) for match in matches]

    async def load_volume(self, station_id: str, volume_time: datetime) -> Volume:
        body = await self._require_bucket().fetch_object(build_volume_key(station_id, volume_time))
        return await self._runtime.get_component(DecoderPool).open_volume(body)

    async def load_partial_volume(self, station_id: str, volume_number: int) -> Volume | None:
        if self._settings.chunk_bucket_url is None:
            return None
        bucket = Bucket(self._runtime.upstream, self._settings.chunk_bucket_url)
        return await open_chunked_volume(bucket, self._runtime.get_component(DecoderPool), station_id, volume_number)

    def _require_bucket(self) -> Bucket:
        if self._settings.bucket_url is None:
            raise UnavailableError("stations_not_configured", "STATIONS__BUCKET_URL is not set.")
        return Bucket(self._runtime.upstream, self._settings.bucket_url)
