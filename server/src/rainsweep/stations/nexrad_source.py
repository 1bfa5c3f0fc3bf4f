"""NEXRAD Level II volumes from an S3-style bucket."""

import re
from datetime import UTC, datetime

from defusedxml import ElementTree

from rainsweep.api.errors import UnavailableError
from rainsweep.runtime import Runtime
from rainsweep.stations.level2.decoder_pool import DecoderPool
from rainsweep.stations.volume import Volume

KEY_SUFFIX = "_V06"
# The end anchor excludes the `_V06_MDM` and `.tar` objects that are stored beside the volumes.
VOLUME_KEY_PATTERN = re.compile(rf"(\d{{8}}_\d{{6}}){KEY_SUFFIX}$")
MAX_VOLUME_BYTES = 64_000_000


def build_key_prefix(station_id: str, time: datetime) -> str:
    return f"{time:%Y/%m/%d}/{station_id}/"


def build_volume_key(station_id: str, time: datetime) -> str:
    return f"{build_key_prefix(station_id, time)}{station_id}{time:%Y%m%d_%H%M%S}{KEY_SUFFIX}"


def parse_volume_times(listing: bytes) -> list[datetime]:
    try:
        root = ElementTree.fromstring(listing)
    except ElementTree.ParseError as error:
        raise ValueError(f"listing is not XML: {error}") from error
    if not root.tag.endswith("ListBucketResult"):
        raise ValueError(f"listing must be a ListBucketResult, got <{root.tag}>")
    matches = [VOLUME_KEY_PATTERN.search(key.text or "") for key in root.iterfind("{*}Contents/{*}Key")]
    return [datetime.strptime(match[1], "%Y%m%d_%H%M%S").replace(tzinfo=UTC) for match in matches if match]


class NexradStationSource:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime

    async def list_volume_times(self, station_id: str, start_time: datetime, end_time: datetime) -> list[datetime]:
        """The interval must be shorter than a day. A station has fewer keys a day than the 1,000 of one page."""
        times = []
        for prefix in {build_key_prefix(station_id, start_time), build_key_prefix(station_id, end_time)}:
            query = {"list-type": "2", "prefix": prefix, "start-after": build_volume_key(station_id, start_time)}
            times += await self._runtime.upstream.fetch_parsed(self._build_url(""), parse_volume_times, query=query)
        return sorted(times, reverse=True)

    async def load_volume(self, station_id: str, volume_time: datetime) -> Volume:
        url = self._build_url(build_volume_key(station_id, volume_time))
        response = await self._runtime.upstream.fetch_response(url, max_bytes=MAX_VOLUME_BYTES)
        return await self._runtime.get_component(DecoderPool).open_volume(response.body)

    def _build_url(self, key: str) -> str:
        bucket_url = self._runtime.settings.stations.bucket_url
        if bucket_url is None:
            raise UnavailableError("stations_not_configured", "STATIONS__BUCKET_URL is not set.")
        return f"{bucket_url.rstrip('/')}/{key}"
