import pytest

from tests.support.alerts import add_fake_gateway, list_pushed_alerts, register_recipient, run_job_chain, update_prefs
from tests.support.rain import stub_minute_forecast


@pytest.fixture
def services(services):
    return add_fake_gateway(services)


async def test_one_push_says_moderate_rain_in_25_min_lasting_16_min(client, runtime, monkeypatch):
    await update_prefs(client, await register_recipient(client), rainLeadMin=30, rainMinIntensity="light")
    stub_minute_forecast(monkeypatch, mm_per_hr=4, minutes=(25, 40))

    await run_job_chain(runtime, "match_rain_alerts")

    [alert] = list_pushed_alerts(runtime)
    assert (alert.title, alert.body) == ("Moderate rain in 25 min", "Lasting 16 min, from 11:25 AM.")
