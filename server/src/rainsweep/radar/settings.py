from pydantic import Field, NonNegativeFloat, PositiveInt

from rainsweep.setting_types import SettingsSection, UpstreamUrl


class RadarSettings(SettingsSection):
    index_url: UpstreamUrl = "https://api.rainviewer.com/public/weather-maps.json"
    tile_size: int = Field(default=512, ge=256, le=512, multiple_of=256)
    # Above zoom 7 the provider answers HTTP 200 with an error image.
    zoom: int = Field(default=6, ge=5, le=7)
    detect_snow: bool = True
    # The provider allows 100.
    requests_per_minute: PositiveInt = 90
    # Regions kept up to date for API requests, in addition to those that have rain alerts.
    max_requested_regions: PositiveInt = 100
    # How long a request waits for the first download of its region.
    wait_timeout_seconds: NonNegativeFloat = 8
    # Nowcasts held in memory by each API process.
    region_cache_size: PositiveInt = 48
