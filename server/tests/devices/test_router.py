from jose import jwt

from rainsweep.api.tokens import create_token

LOCALE = {
    "timeZone": "America/Chicago",
    "temperatureUnit": "fahrenheit",
    "speedUnit": "mph",
    "precipitationUnit": "in",
    "uses24HourClock": False,
}


async def get_device_body(client, device):
    return (await client.get("/devices/me", headers=device.headers)).json()


async def test_token_identifies_the_registered_device(client, device):
    assert (await get_device_body(client, device))["id"] == str(device.id)


async def test_stored_time_keeps_its_utc_offset(client, device):
    assert (await get_device_body(client, device))["createdAt"] == "2026-07-28T11:00:00Z"


async def test_personal_response_is_not_cacheable(client, device):
    response = await client.get("/devices/me", headers=device.headers)

    assert response.headers["Cache-Control"] == "private, no-store"


async def test_request_without_token_is_refused(client):
    assert (await client.get("/devices/me")).status_code == 401


async def test_token_without_audience_is_refused(client, device, settings):
    token = jwt.encode({"sub": str(device.id)}, settings.signing_key.get_secret_value())

    response = await client.get("/devices/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["code"] == "invalid_token"


async def test_operator_token_is_not_a_device_token(client, device, settings):
    token = create_token(settings, "operator", str(device.id))

    response = await client.get("/devices/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["code"] == "invalid_token"


async def test_token_of_deleted_device_is_refused(client, device):
    await client.delete("/devices/me", headers=device.headers)

    assert (await get_device_body(client, device))["code"] == "unknown_device"


async def test_fix_time_is_derived_from_its_age(client, device):
    await client.put("/devices/me/location", json={"lat": 39, "lon": -95, "ageSeconds": 600}, headers=device.headers)

    assert (await get_device_body(client, device))["lastFixAt"] == "2026-07-28T10:50:00Z"


async def test_older_fix_does_not_replace_newer_fix(client, device):
    await client.put("/devices/me/location", json={"lat": 39, "lon": -95}, headers=device.headers)
    await client.put("/devices/me/location", json={"lat": 10, "lon": 10, "ageSeconds": 60}, headers=device.headers)

    assert (await get_device_body(client, device))["lastLat"] == 39


async def test_locale_with_known_time_zone_is_accepted(client, device):
    assert (await client.put("/devices/me/locale", json=LOCALE, headers=device.headers)).status_code == 204


async def test_unknown_time_zone_is_refused_by_name(client, device):
    response = await client.put("/devices/me/locale", json={**LOCALE, "timeZone": "Kansas"}, headers=device.headers)

    assert "timeZone" in response.json()["message"]


async def test_registrations_past_the_hourly_limit_are_refused(client, settings):
    settings.registrations_per_hour = 1

    responses = [await client.post("/devices", json={"platform": "android"}) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 429]
