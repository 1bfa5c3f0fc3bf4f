from datetime import datetime
from typing import Protocol

from rainsweep.stations.volume import Volume


class StationSource(Protocol):
    """Both methods raise UpstreamError when the provider fails."""

    async def list_volume_times(self, station_id: str, start_time: datetime, end_time: datetime) -> list[datetime]:
        """Return the start times of the station's volumes in the interval, newest first."""

    async def load_volume(self, station_id: str, volume_time: datetime) -> Volume:
        """Raises ValueError for a truncated or corrupt volume."""
