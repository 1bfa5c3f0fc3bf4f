import pytest

from tests.support.alerts import ALERT_FEED_URLS, register_recipient
from tests.support.sockets import InMemorySocket


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"feeds": ALERT_FEED_URLS, "requests_per_minute": 100_000})


@pytest.fixture
async def device(client):
    return await register_recipient(client)


@pytest.fixture
async def open_socket(app):
    sockets = []

    def open_and_authenticate(device=None):
        sockets.append(InMemorySocket(app))
        if device:
            sockets[-1].send_message({"token": device.token})
        return sockets[-1]

    yield open_and_authenticate
    for socket in sockets:
        await socket.drop_connection()


@pytest.fixture
async def socket(open_socket, device):
    """A socket whose first, empty list of alerts has been read."""
    socket = open_socket(device)
    assert await socket.receive_message() == {"type": "alerts", "alerts": []}
    return socket
