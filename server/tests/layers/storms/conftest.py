import pytest

from dev.upstream.storms.cyclones import build_hurricane, build_typhoon
from tests.support.storms import STORM_FEED_URLS


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"feeds": dict(STORM_FEED_URLS)})


@pytest.fixture
def hurricane(clock):
    return build_hurricane(clock.get_time())


@pytest.fixture
def typhoon(clock):
    return build_typhoon(clock.get_time())
