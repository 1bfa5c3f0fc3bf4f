import pytest

from rainsweep.radar.settings import RadarSettings
from tests.support.hazards import ALERTS_URL


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={"radar": RadarSettings(wait_timeout_seconds=0), "feeds": {"nws_alerts": ALERTS_URL}}
    )
