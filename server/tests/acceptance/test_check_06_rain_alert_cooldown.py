import pytest

from tests.support.alerts import add_fake_gateway, list_pushed_titles, register_recipient, run_job_chain
from tests.support.rain import stub_minute_forecast


@pytest.fixture
def services(services):
    return add_fake_gateway(services)


async def test_same_forecast_within_90_min_sends_no_second_push(client, runtime, clock, monkeypatch):
    await register_recipient(client)
    stub_minute_forecast(monkeypatch, mm_per_hr=4, minutes=(25, 40))

    for _ in range(0, 90, 5):
        await run_job_chain(runtime, "match_rain_alerts")
        clock.advance_time(minutes=5)

    assert list_pushed_titles(runtime) == ["Moderate rain in 25 min"]
