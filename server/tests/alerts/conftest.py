import pytest
from sqlalchemy import update

from rainsweep.devices.models import DeviceRow
from rainsweep.places.models import PlaceRow
from tests.support.alerts import ALERT_FEED_URLS, add_fake_gateway, register_recipient


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"feeds": ALERT_FEED_URLS})


@pytest.fixture
def services(services):
    return add_fake_gateway(services)


@pytest.fixture
async def device(client):
    return await register_recipient(client)


@pytest.fixture
def update_device(runtime, device):
    async def update_columns(**values):
        async with runtime.create_session.begin() as session:
            await session.execute(update(DeviceRow).where(DeviceRow.id == device.id).values(values))

    return update_columns


@pytest.fixture
def choose_place(runtime, device, update_device):
    async def add_and_choose_place(name, lat, lon):
        place = PlaceRow(device_id=device.id, name=name, lat=lat, lon=lon, created_at=runtime.get_time())
        async with runtime.create_session.begin() as session:
            session.add(place)
        await update_device(use_saved_place_id=place.id)

    return add_and_choose_place
