import asyncio
from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest

from rainsweep.stations.level2 import decoder_pool
from tests.support.level2 import BUCKET_URL, DOPPLER, START_TIME, SURVEILLANCE, CutSpec, build_volume_parts

LOW_SPLIT_CUT = [CutSpec(0.48, SURVEILLANCE), CutSpec(0.48, DOPPLER)]
REPEATED_LOW_TILT = [*LOW_SPLIT_CUT, CutSpec(1.8), *LOW_SPLIT_CUT]
NEXT_TIME = START_TIME + timedelta(minutes=5)


async def get_scan(client, **params):
    return (await client.get("/stations/KDMX/scan", params=params)).json()


def list_frame_times(scan):
    return [frame["time"][11:19] for frame in scan["frames"]]


async def test_station_reports_the_tilts_of_its_newest_volume(premium_client, bucket):
    bucket.put_volume(START_TIME, [CutSpec(0.48), CutSpec(19.51)])
    bucket.put_volume(NEXT_TIME, [CutSpec(0.48), CutSpec(6.42)])

    station = (await get_scan(premium_client))["station"]

    assert (station["tilts"], station["lastScanAt"]) == ([0.5, 6.4], "2026-07-28T10:55:00Z")


@pytest.mark.parametrize(
    ("product", "expected"), [("reflectivity", "10:51:00"), ("correlation", "10:51:00"), ("velocity", "10:51:20")]
)
async def test_frame_is_the_newest_sweep_with_the_product(premium_client, bucket, product, expected):
    bucket.put_volume(cuts=REPEATED_LOW_TILT)

    assert list_frame_times(await get_scan(premium_client, product=product)) == [expected]


async def test_loop_has_each_repetition_of_a_tilt_oldest_first(premium_client, bucket):
    bucket.put_volume(START_TIME, REPEATED_LOW_TILT)
    bucket.put_volume(NEXT_TIME, REPEATED_LOW_TILT)

    assert list_frame_times(await get_scan(premium_client, frameCount=3)) == ["10:51:00", "10:55:00", "10:56:00"]


async def test_tilt_that_is_not_scanned_gives_the_nearest_one(premium_client, bucket):
    bucket.put_volume(cuts=[CutSpec(0.48), CutSpec(6.42)])

    assert (await get_scan(premium_client, tilt=19.5))["frames"][0]["tilt"] == 6.4


@pytest.mark.parametrize("suffix", ["_V06_MDM", "_V06.tar"])
async def test_objects_that_are_not_volumes_are_skipped(premium_client, bucket, suffix):
    bucket.put_volume()
    bucket.put_object(NEXT_TIME, b"model data", suffix)

    assert (await get_scan(premium_client))["isNewestVolumeUnusable"] is False


async def test_previous_day_is_listed_after_midnight(premium_client, bucket, clock):
    clock.time = datetime(2026, 7, 29, 0, 8, tzinfo=UTC)
    bucket.put_volume(datetime(2026, 7, 28, 23, 56, tzinfo=UTC))
    bucket.put_volume(datetime(2026, 7, 29, 0, 1, tzinfo=UTC))

    assert list_frame_times(await get_scan(premium_client, frameCount=2)) == ["23:56:00", "00:01:00"]


async def test_new_volume_is_served_after_the_listing_expires(premium_client, bucket, clock):
    bucket.put_volume()
    await get_scan(premium_client)
    bucket.put_volume(NEXT_TIME)
    clock.advance_time(seconds=15)

    assert list_frame_times(await get_scan(premium_client)) == ["10:55:00"]


@pytest.mark.parametrize("missing_record_index", [-1, -2])
async def test_truncated_volume_gives_the_previous_scan(premium_client, bucket, missing_record_index):
    bucket.put_volume()
    parts = build_volume_parts([CutSpec(0.48)], NEXT_TIME)
    del parts[missing_record_index]
    bucket.put_object(NEXT_TIME, b"".join(parts))

    scan = await get_scan(premium_client)

    assert (list_frame_times(scan), scan["isNewestVolumeUnusable"]) == (["10:50:00"], True)


async def test_failed_download_gives_the_previous_scan(premium_client, bucket, upstream):
    bucket.put_volume()
    upstream.set_response(bucket.put_volume(NEXT_TIME), 500)

    scan = await get_scan(premium_client)

    assert (list_frame_times(scan), scan["isNewestVolumeUnusable"]) == (["10:50:00"], True)


async def test_failed_download_is_tried_again(premium_client, bucket, upstream):
    upstream.set_response(bucket.put_volume(), 500)
    await get_scan(premium_client)
    bucket.put_volume()

    assert list_frame_times(await get_scan(premium_client)) == ["10:50:00"]


async def test_failed_listing_keeps_the_last_scan(premium_client, bucket, upstream, clock):
    bucket.put_volume()
    await get_scan(premium_client)
    upstream.set_response(f"{BUCKET_URL}/", 500)
    clock.advance_time(minutes=1)

    assert list_frame_times(await get_scan(premium_client)) == ["10:50:00"]


async def test_station_with_only_an_unusable_volume_is_unavailable(premium_client, bucket):
    bucket.put_object(START_TIME, b"AR2V")

    assert (await get_scan(premium_client))["code"] == "station_unavailable"


async def test_station_without_a_recent_volume_is_offline(premium_client, bucket):
    bucket.put_volume(START_TIME - timedelta(hours=3))

    assert (await get_scan(premium_client))["code"] == "station_offline"


@pytest.mark.parametrize("listing", ["<html><body>Maintenance</body></html>", "<ListBucketResult>", ""])
async def test_unusable_listing_is_not_an_offline_station(premium_client, upstream, listing):
    upstream.set_response(f"{BUCKET_URL}/", text=listing)

    assert (await get_scan(premium_client))["code"] == "station_unavailable"


async def test_concurrent_requests_share_one_download_and_one_decode(premium_client, bucket, upstream):
    bucket.put_volume()

    with patch.object(decoder_pool, "decode_sweep", wraps=decoder_pool.decode_sweep) as decode_sweep:
        await asyncio.gather(*(get_scan(premium_client) for _ in range(30)))

    assert (len(upstream.requests), decode_sweep.call_count) == (2, 1)


async def test_work_past_the_global_cap_is_refused(settings, premium_client, bucket):
    settings.stations.max_pending_loads = 1
    bucket.put_volume(cuts=REPEATED_LOW_TILT)

    assert (await get_scan(premium_client, frameCount=2))["code"] == "stations_busy"
