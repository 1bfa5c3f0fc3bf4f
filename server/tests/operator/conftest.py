from datetime import UTC, datetime

import pytest

from dev.operator_login import TEST_OPERATOR_PASSWORD, TEST_OPERATOR_SETTINGS


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"operator": TEST_OPERATOR_SETTINGS})


@pytest.fixture
def clock(clock):
    """python-jose compares a token's expiry with the real time."""
    clock.time = datetime.now(UTC)
    return clock


@pytest.fixture
async def operator_headers(client):
    session = (await client.post("/operator/sessions", json={"password": TEST_OPERATOR_PASSWORD})).json()
    return {"Authorization": f"Bearer {session['token']}"}
