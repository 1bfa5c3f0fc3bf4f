import pytest

from rainsweep.jobs.runner import run_job
from rainsweep.layers.warnings.feed import INGEST_WARNINGS
from tests.support.hazards import ALERTS_URL, encode_features


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"feeds": {"nws_alerts": ALERTS_URL}})


@pytest.fixture
def ingest_features(runtime, upstream):
    async def ingest_features(*features):
        upstream.set_response(ALERTS_URL, content=encode_features(*features))
        assert await run_job(runtime, INGEST_WARNINGS)

    return ingest_features
