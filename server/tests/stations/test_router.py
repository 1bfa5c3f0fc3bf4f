from datetime import timedelta

import pytest

from tests.support.level2 import BUCKET_URL, START_TIME

FRAME_PATH = f"/stations/KDMX/frames/{int(START_TIME.timestamp())}-0-reflectivity"


async def get_status_by_station(client):
    return {station["id"]: station["status"] for station in (await client.get("/stations")).json()}


@pytest.mark.parametrize(("age_minutes", "expected"), [(30, "online"), (31, "offline"), (180, "offline")])
async def test_status_depends_on_the_age_of_the_newest_volume(premium_client, bucket, clock, age_minutes, expected):
    bucket.put_object(clock.time - timedelta(minutes=age_minutes), b"")

    assert (await get_status_by_station(premium_client))["KDMX"] == expected


async def test_all_stations_are_listed_as_unknown_while_the_bucket_fails(premium_client, upstream):
    upstream.set_response(f"{BUCKET_URL}/", 403)

    assert list((await get_status_by_station(premium_client)).values()) == ["unknown"] * 156


@pytest.mark.parametrize("path", ["/stations", "/stations/KDMX/scan"])
async def test_stations_are_unavailable_without_a_bucket_url(settings, premium_client, path):
    settings.stations.bucket_url = None

    response = await premium_client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "stations_not_configured")


async def test_frame_template_gives_png_tiles(premium_client, bucket):
    bucket.put_volume()
    [frame] = (await premium_client.get("/stations/kdmx/scan")).json()["frames"]

    response = await premium_client.get(frame["tileUrlTemplate"].format(z=7, x=30, y=47))

    assert response.content.startswith(b"\x89PNG")


async def test_gate_reading_has_the_value_above_a_point(premium_client, bucket):
    bucket.put_volume()

    response = await premium_client.get(f"{FRAME_PATH}/gate", params={"lat": 41.6861, "lon": -93.7229})

    expected = {"status": "measured", "value": 40, "distanceKm": 5, "azimuthDegrees": 180, "beamHeightKm": 0.045}
    assert response.json() == expected


@pytest.mark.parametrize(
    "path", ["/stations", "/stations/KDMX/scan", f"{FRAME_PATH}/tiles/0/0/0.png", f"{FRAME_PATH}/gate?lat=0&lon=0"]
)
async def test_no_cache_may_store_a_response(premium_client, bucket, path):
    bucket.put_volume()

    response = await premium_client.get(path)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "private, no-store")


async def test_cached_tile_is_refused_to_a_free_device(premium_client, bucket, device):
    bucket.put_volume()
    (await premium_client.get(f"{FRAME_PATH}/tiles/0/0/0.png")).raise_for_status()

    assert (await premium_client.get(f"{FRAME_PATH}/tiles/0/0/0.png", headers=device.headers)).status_code == 403


async def test_old_frame_is_not_downloaded(premium_client, upstream):
    response = await premium_client.get("/stations/KDMX/frames/1646522604-0-reflectivity/tiles/0/0/0.png")

    assert (response.status_code, upstream.requests) == (404, [])


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/stations/KXXX/scan", "station_not_found"),
        ("/stations/KDMX/scan?product=hail", "invalid_request"),
        ("/stations/KDMX/scan?tilt=nan", "invalid_request"),
        ("/stations/KDMX/scan?frameCount=9", "invalid_request"),
        ("/stations/KDMX/frames/latest/tiles/0/0/0.png", "invalid_request"),
        (f"{FRAME_PATH}/tiles/13/0/0.png", "invalid_request"),
        (f"{FRAME_PATH}/tiles/1/2/0.png", "tile_not_found"),
        (f"{FRAME_PATH.replace('-0-', '-7-')}/tiles/0/0/0.png", "frame_not_found"),
    ],
)
async def test_invalid_request_gets_a_specific_error(premium_client, bucket, path, expected):
    bucket.put_volume()

    assert (await premium_client.get(path)).json()["code"] == expected
