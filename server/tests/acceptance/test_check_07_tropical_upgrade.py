import pytest

from tests.support.alerts import (
    ALERT_FEED_URLS,
    add_fake_gateway,
    ingest_storms,
    list_alerts,
    list_pushed_titles,
    register_recipient,
    update_prefs,
)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"feeds": ALERT_FEED_URLS})


@pytest.fixture
def services(services):
    return add_fake_gateway(services)


async def test_upgrade_from_tropical_storm_to_hurricane_is_logged_and_pushed(client, runtime, clock):
    device = await register_recipient(client)
    await update_prefs(client, device, tropicalUpgraded=True)
    await ingest_storms(runtime, {"classification": "TS", "intensity": "55"})
    clock.advance_time(hours=6)

    await ingest_storms(runtime, {"classification": "HU", "intensity": "70"})

    assert [alert["kind"] for alert in (await list_alerts(client, device))["alerts"]] == ["tropical"]
    assert list_pushed_titles(runtime) == ["Milton upgraded to a Category 1 hurricane"]
