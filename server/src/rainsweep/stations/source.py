from datetime import datetime
from typing import Protocol

from rainsweep.stations.volume import Volume


class StationSource(Protocol):
    """Each method raises UpstreamError when the provider fails."""

    async def list_volume_times(self, station_id: str, start_time: datetime, end_time: datetime) -> list[datetime]:
        """Return the start times of the station's volumes in the interval, newest first."""

    async def load_volume(self, station_id: str, volume_time: datetime) -> Volume:
        """Raises ValueError for a truncated or corrupt volume."""

    async def load_partial_volume(self, station_id: str, volume_number: int) -> Volume | None:
        """Return the complete cuts of the newest volume with this number, which may still be being scanned."""
