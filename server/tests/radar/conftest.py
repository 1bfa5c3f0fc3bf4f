import pytest

from rainsweep.radar.settings import RadarSettings


@pytest.fixture
def radar_overrides():
    return {}


@pytest.fixture
def settings(settings, radar_overrides):
    values = {"index_url": "https://radar.test/public/weather-maps.json", "wait_timeout_seconds": 0, **radar_overrides}
    return settings.model_copy(update={"radar": RadarSettings(**values)})
