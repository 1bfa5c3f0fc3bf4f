import re
from math import nan
from uuid import uuid4

import pytest

from rainsweep.push.gateway import get_push_gateway
from tests.support.alerts import list_pushed_alerts, list_pushed_titles, move_device, run_job_chain, update_prefs
from tests.support.push import collect_alerts
from tests.support.radar import build_rain_band, store_radar_frames
from tests.support.rain import stub_minute_forecast

TOPEKA = (39.05, -95.68)
DENVER = (39.74, -104.99)


@pytest.fixture
def check_rain(runtime, clock, device, monkeypatch):
    async def advance_and_check(after_minutes=0, outcome="delivered", **weather):
        clock.advance_time(minutes=after_minutes)
        get_push_gateway(runtime).outcome = outcome
        stub_minute_forecast(monkeypatch, **weather)
        await run_job_chain(runtime, "match_rain_alerts")
        await run_job_chain(runtime, "send_alerts")

    return advance_and_check


async def upload_alert_place(client, device, lat, lon):
    place = {"id": str(uuid4()), "name": "Home", "lat": lat, "lon": lon, "createdAt": "2026-07-28T11:00:00Z"}
    body = {"places": [place], "useSavedPlaceId": place["id"]}
    (await client.put("/places", json=body, headers=device.headers)).raise_for_status()


async def test_approaching_band_on_radar_alerts(runtime, device):
    await store_radar_frames(runtime, *TOPEKA, build_rain_band(arrival_minutes=15, duration_minutes=30))

    await run_job_chain(runtime, "match_rain_alerts")

    [title] = list_pushed_titles(runtime)
    assert int(re.fullmatch(r"\w+ rain in (\d+) min", title)[1]) == pytest.approx(15, abs=5)


async def test_missing_radar_does_not_alert(runtime, device):
    await run_job_chain(runtime, "match_rain_alerts")

    assert list_pushed_titles(runtime) == []


async def test_job_runs_without_devices(runtime):
    await run_job_chain(runtime, "match_rain_alerts")

    assert list_pushed_titles(runtime) == []


@pytest.mark.parametrize(("fix_age_minutes", "expected_count"), [(180, 1), (181, 0)])
async def test_fix_older_than_3_h_is_skipped(runtime, check_rain, fix_age_minutes, expected_count):
    await check_rain(after_minutes=fix_age_minutes)

    assert len(list_pushed_titles(runtime)) == expected_count


async def test_chosen_place_never_gets_too_old(runtime, check_rain, choose_place):
    await choose_place("Home", *TOPEKA)

    await check_rain(after_minutes=10_000)

    assert len(list_pushed_titles(runtime)) == 1


@pytest.mark.parametrize(
    "change", [{"enabled": False}, {"rain": False}, {"rainLeadMin": 15}, {"rainMinIntensity": "heavy"}]
)
async def test_preference_prevents_the_alert(client, runtime, device, check_rain, change):
    await update_prefs(client, device, **change)

    await check_rain()

    assert list_pushed_titles(runtime) == []


async def test_second_alert_waits_for_a_dry_spell_after_the_cooldown(runtime, check_rain):
    await check_rain()
    await check_rain(after_minutes=100, observed_mm_per_hr=[3, 0, 0, 0], minutes=(20, 30))
    await check_rain(after_minutes=10, minutes=(10, 20))

    assert list_pushed_titles(runtime) == ["Moderate rain in 25 min", "Moderate rain in 10 min"]


async def test_cooldown_counts_from_the_successful_send(runtime, check_rain):
    await check_rain(outcome="refused")
    await check_rain(after_minutes=10, minutes=(15, 30))
    await check_rain(after_minutes=85)

    assert list_pushed_titles(runtime) == ["Moderate rain in 15 min"]


async def test_alert_that_expired_without_reaching_the_phone_starts_no_cooldown(runtime, check_rain):
    await check_rain(outcome="accepted")
    await check_rain(after_minutes=30)

    assert len(list_pushed_titles(runtime)) == 2


async def test_acknowledgement_after_the_expiry_starts_the_cooldown(client, runtime, device, check_rain):
    await check_rain(outcome="accepted")
    await check_rain(after_minutes=30, probability=0)
    [alert] = list_pushed_alerts(runtime)

    await client.post("/push/acknowledgements", json={"alertIds": [str(alert.id)]}, headers=device.headers)
    await check_rain(after_minutes=5)

    assert list_pushed_alerts(runtime) == [alert]


async def test_undelivered_alert_follows_the_newest_forecast_under_its_id(client, device, check_rain):
    await check_rain(outcome="accepted")
    [original] = await collect_alerts(client, device)

    await check_rain(after_minutes=10, outcome="accepted", minutes=(8, 30), mm_per_hr=9)

    expected = {"title": "Heavy rain in 8 min", "body": "Lasting 23 min, from 11:18 AM."}
    assert await collect_alerts(client, device) == [original | expected]


async def test_undelivered_alert_is_withdrawn_when_its_rain_dissipates(client, device, check_rain):
    await check_rain(outcome="accepted")

    await check_rain(after_minutes=10, probability=0)

    assert await collect_alerts(client, device) == []


async def test_withdrawn_alert_does_not_block_the_next_one(runtime, check_rain):
    await check_rain(outcome="refused")
    await check_rain(after_minutes=5, probability=0)

    await check_rain(after_minutes=5, minutes=(12, 20))

    assert list_pushed_titles(runtime) == ["Moderate rain in 12 min"]


async def test_undelivered_alert_stays_while_the_forecast_is_unavailable(client, device, check_rain):
    await check_rain(outcome="accepted")

    await check_rain(after_minutes=10, mm_per_hr=nan)

    assert [alert["title"] for alert in await collect_alerts(client, device)] == ["Moderate rain in 15 min"]


@pytest.mark.parametrize(("lat", "expected_count"), [(39.076, 1), (39.078, 0)], ids=["2.9 km", "3.1 km"])
async def test_move_beyond_3_km_withdraws_the_undelivered_alert(client, device, check_rain, lat, expected_count):
    await check_rain(outcome="accepted")

    await move_device(client, device, lat=lat)

    assert len(await collect_alerts(client, device)) == expected_count


async def test_alert_withdrawn_by_a_move_does_not_block_the_next_one(client, runtime, device, check_rain):
    await check_rain(outcome="accepted")
    await move_device(client, device, *DENVER)

    await check_rain(after_minutes=5, minutes=(12, 20))

    assert list_pushed_titles(runtime) == ["Moderate rain in 25 min", "Moderate rain in 12 min"]


async def test_move_keeps_the_cooldown_of_a_delivered_alert(client, runtime, device, check_rain):
    await check_rain()
    await move_device(client, device, *DENVER)

    await check_rain(after_minutes=5)

    assert len(list_pushed_titles(runtime)) == 1


async def test_move_keeps_the_alert_for_a_chosen_place(client, device, check_rain):
    await upload_alert_place(client, device, *TOPEKA)
    await check_rain(outcome="accepted")

    await move_device(client, device, *DENVER)

    assert len(await collect_alerts(client, device)) == 1


@pytest.mark.parametrize(("position", "expected_count"), [(TOPEKA, 1), (DENVER, 0)], ids=["same", "distant"])
async def test_choosing_a_distant_place_withdraws_the_alert(client, device, check_rain, position, expected_count):
    await upload_alert_place(client, device, *TOPEKA)
    await check_rain(outcome="accepted")

    await upload_alert_place(client, device, *position)

    assert len(await collect_alerts(client, device)) == expected_count


async def test_deleting_the_only_alert_location_withdraws_the_alert(client, device, check_rain, update_device):
    await update_device(last_lat=None, last_lon=None, last_fix_at=None)
    await upload_alert_place(client, device, *TOPEKA)
    await check_rain(outcome="accepted")

    await client.put("/places", json={"places": [], "useSavedPlaceId": None}, headers=device.headers)

    assert await collect_alerts(client, device) == []


@pytest.mark.parametrize(("start_minute", "expected"), [(30, ["Moderate rain in 30 min"]), (31, [])])
async def test_undelivered_alert_is_withdrawn_beyond_the_lead_time(client, device, check_rain, start_minute, expected):
    await check_rain(outcome="accepted")

    await check_rain(after_minutes=5, outcome="accepted", minutes=(start_minute, 60))

    assert [alert["title"] for alert in await collect_alerts(client, device)] == expected
