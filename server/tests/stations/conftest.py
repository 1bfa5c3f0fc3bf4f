from concurrent.futures import ThreadPoolExecutor

import pytest

from rainsweep.stations.level2 import decoder_pool
from rainsweep.stations.settings import StationSettings
from tests.support.level2 import BUCKET_URL, FakeBucket
from tests.support.premium import register_premium_device


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"stations": StationSettings(bucket_url=BUCKET_URL)})


@pytest.fixture
def bucket(upstream, monkeypatch):
    # A process pool per test would import Py-ART each time. test_decoder_pool.py uses the real one.
    monkeypatch.setattr(decoder_pool, "create_executor", ThreadPoolExecutor)
    return FakeBucket(upstream)


@pytest.fixture
async def premium_client(client, runtime):
    client.headers.update((await register_premium_device(client, runtime)).headers)
    return client
