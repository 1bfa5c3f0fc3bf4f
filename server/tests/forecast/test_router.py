import pytest

from rainsweep.forecast.jobs import INGEST_MODEL_CYCLE
from tests.support.model_cycles import store_model_cycle

TOPEKA = {"lat": 39.05, "lon": -95.68}


async def test_forecast_is_unavailable_without_a_url_template(client):
    response = await client.get("/forecast", params=TOPEKA)

    assert response.status_code == 503
    assert response.json() == {"code": "forecast_unavailable", "message": "FORECAST__URL_TEMPLATE is not set."}


def test_ingestion_is_disabled_without_a_url_template(settings):
    assert not INGEST_MODEL_CYCLE.is_enabled(settings)


async def test_hours_carry_the_offset_of_the_location(client, runtime):
    store_model_cycle(runtime)

    forecast = (await client.get("/forecast", params=TOPEKA)).json()

    assert (forecast["timeZone"], forecast["hours"][0]["time"]) == ("America/Chicago", "2026-07-28T06:00:00-05:00")


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(31, 200), (32, 503)])
async def test_cycle_is_served_for_36_hours(client, runtime, clock, elapsed_hours, expected_status):
    store_model_cycle(runtime)
    clock.advance_time(hours=elapsed_hours)

    assert (await client.get("/forecast", params=TOPEKA)).status_code == expected_status


@pytest.mark.parametrize("query", ["lat=91&lon=0", "lat=0&lon=181", "lat=nan&lon=0", "lat=north&lon=0", "lat=1"])
async def test_invalid_coordinates_are_refused(client, query):
    assert (await client.get(f"/forecast?{query}")).status_code == 422
