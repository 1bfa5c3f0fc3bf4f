import pytest

from tests.support.alerts import create_events, list_alerts, list_pushed_titles, load_events, run_job_chain
from tests.support.devices import register_device


async def create_titled_events(runtime, device, *titles):
    for title in titles:
        await create_events(runtime, device, title=title)
    return await load_events(runtime)


def list_titles(page):
    return [alert["title"] for alert in page["alerts"]]


async def test_new_device_has_no_alerts(client, device):
    assert await list_alerts(client, device) == {"alerts": [], "nextCursor": None, "unreadCount": 0}


async def test_alerts_are_listed_newest_first(client, runtime, device):
    await create_titled_events(runtime, device, "first", "second")

    assert list_titles(await list_alerts(client, device)) == ["second", "first"]


async def test_alert_that_arrives_between_pages_repeats_no_row(client, runtime, device):
    await create_titled_events(runtime, device, "first", "second", "third")
    first_page = await list_alerts(client, device, limit=2)
    await create_titled_events(runtime, device, "fourth")

    last_page = await list_alerts(client, device, limit=2, cursor=first_page["nextCursor"])

    assert (list_titles(last_page), last_page["nextCursor"]) == (["first"], None)


async def test_unread_count_spans_all_pages(client, runtime, device):
    await create_titled_events(runtime, device, "first", "second", "third")

    assert (await list_alerts(client, device, limit=1))["unreadCount"] == 3


@pytest.mark.parametrize(("includes_older", "expected"), [(False, [False, True, False]), (True, [False, True, True])])
async def test_read_mark_never_covers_a_newer_alert(client, runtime, device, includes_older, expected):
    _, second, _ = await create_titled_events(runtime, device, "first", "second", "third")

    await client.put(f"/alerts/{second.id}/read", params={"includesOlder": includes_older}, headers=device.headers)

    assert [alert["read"] for alert in (await list_alerts(client, device))["alerts"]] == expected


async def test_list_omits_alerts_of_other_devices(client, runtime, device):
    await create_events(runtime, await register_device(client))

    assert list_titles(await list_alerts(client, device)) == []


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PUT", "/read")])
async def test_alert_of_another_device_is_not_found(client, runtime, device, method, suffix):
    [event] = await create_titled_events(runtime, await register_device(client), "private")

    response = await client.request(method, f"/alerts/{event.id}{suffix}", headers=device.headers)

    assert (response.status_code, response.json()["code"]) == (404, "unknown_alert")


@pytest.mark.parametrize(("kind", "expected_count"), [("rain", 0), ("severe", 1)])
async def test_missed_alert_is_listed_unless_it_is_about_rain(client, runtime, clock, device, kind, expected_count):
    await create_events(runtime, device, kind=kind)
    clock.advance_time(hours=1)
    await run_job_chain(runtime, "send_alerts")

    assert len((await list_alerts(client, device))["alerts"]) == expected_count


@pytest.mark.parametrize("params", [{"limit": 0}, {"limit": 201}, {"cursor": 2**63}, {"cursor": "x"}])
async def test_invalid_page_is_refused(client, device, params):
    assert (await client.get("/alerts", params=params, headers=device.headers)).status_code == 422


async def test_list_requires_a_device_token(client):
    assert (await client.get("/alerts")).status_code == 401


async def test_test_alert_is_pushed_without_waiting_for_a_job(client, runtime, device):
    await client.post("/alerts/test", headers=device.headers)

    assert list_pushed_titles(runtime) == ["Test alert"]


async def test_fourth_test_alert_in_a_minute_is_refused(client, device):
    responses = [await client.post("/alerts/test", headers=device.headers) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]
