import json
from uuid import uuid4

import pytest

from rainsweep.places.schemas import MAX_PLACE_COUNT
from tests.support.devices import register_device


def build_place(name="Home"):
    return {"id": str(uuid4()), "name": name, "lat": 39.0, "lon": -95.5, "createdAt": "2026-07-28T11:00:00Z"}


async def put_places(client, device, places, alert_place_id=None):
    body = json.dumps({"places": places, "useSavedPlaceId": alert_place_id})
    return await client.put("/places", content=body, headers=device.headers | {"Content-Type": "application/json"})


async def get_places(client, device):
    return (await client.get("/places", headers=device.headers)).json()


async def test_places_and_alert_location_are_read_back(client, device):
    place = build_place()

    await put_places(client, device, [place], place["id"])

    assert await get_places(client, device) == {"places": [place], "useSavedPlaceId": place["id"]}


async def test_repeated_upload_keeps_the_alert_location(client, device):
    place = build_place()

    for _ in range(2):
        await put_places(client, device, [place], place["id"])

    assert await get_places(client, device) == {"places": [place], "useSavedPlaceId": place["id"]}


async def test_deleting_the_alert_location_falls_back_to_the_fix(client, device):
    place = build_place()
    await put_places(client, device, [place], place["id"])

    await put_places(client, device, [])

    assert (await client.get("/devices/me", headers=device.headers)).json()["useSavedPlaceId"] is None


async def test_device_cannot_read_places_of_another(client, device):
    await put_places(client, device, [build_place()])

    assert (await get_places(client, await register_device(client)))["places"] == []


async def test_device_cannot_overwrite_a_place_of_another(client, device):
    place = build_place()
    await put_places(client, device, [place])

    await put_places(client, await register_device(client), [place | {"name": "Changed"}])

    assert (await get_places(client, device))["places"] == [place]


async def test_device_cannot_use_a_place_of_another_as_alert_location(client, device):
    place = build_place()
    await put_places(client, device, [place])

    assert (await put_places(client, await register_device(client), [], place["id"])).status_code == 422


@pytest.mark.parametrize("name", ['Mum\'s "cabin"', "100% %s", "'; DROP TABLE place; --", "🏠" * 40, "東京", "بيت"])
async def test_name_is_stored_as_text(client, device, name):
    await put_places(client, device, [build_place(name)])

    assert (await get_places(client, device))["places"][0]["name"] == name


async def test_name_is_trimmed_and_composed(client, device):
    await put_places(client, device, [build_place("  Sa\u0303o   Paulo\n")])

    assert (await get_places(client, device))["places"][0]["name"] == "S\u00e3o Paulo"


@pytest.mark.parametrize(
    ("name", "expected_reason"),
    [(" ", "at least 1"), ("x" * 41, "at most 40"), ("a\0b", "control characters"), ("\ud800", "unicode")],
)
async def test_invalid_name_is_refused_with_its_reason(client, device, name, expected_reason):
    response = await put_places(client, device, [build_place(name)])

    assert expected_reason in response.json()["message"]


async def test_upload_past_the_place_limit_keeps_the_stored_places(client, device):
    place = build_place()
    await put_places(client, device, [place])

    response = await put_places(client, device, [build_place() for _ in range(MAX_PLACE_COUNT + 1)])

    assert response.status_code == 422
    assert (await get_places(client, device))["places"] == [place]
