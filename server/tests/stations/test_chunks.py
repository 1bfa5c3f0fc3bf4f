from datetime import timedelta

import pytest

from rainsweep.stations.bucket import parse_keys
from rainsweep.stations.chunks import select_newest_chunks
from rainsweep.stations.nexrad_source import NexradStationSource
from tests.support.level2 import BUCKET_URL, START_TIME, CutSpec, build_volume_parts

CUTS = [CutSpec(0.48), CutSpec(1.8)]
NEXT_TIME = START_TIME + timedelta(minutes=5)


@pytest.fixture(autouse=True)
def complete_volume(settings, bucket):
    """Its number is 999, so the next is 1."""
    settings.stations.chunk_bucket_url = BUCKET_URL
    bucket.put_volume(START_TIME, CUTS)


def put_chunks(bucket, chunk_count, time=NEXT_TIME):
    return [
        bucket.put_key(f"KDMX/1/{time:%Y%m%d-%H%M%S}-{number:03}-{'S' if number == 1 else 'I'}", part)
        for number, part in enumerate(build_volume_parts(CUTS, time)[:chunk_count], start=1)
    ]


async def get_scan(client, **params):
    return (await client.get("/stations/KDMX/scan", params={"frameCount": 2, **params})).json()


async def list_frame_times(client, **params):
    return [frame["time"][11:19] for frame in (await get_scan(client, **params))["frames"]]


async def test_complete_cut_of_the_current_volume_is_the_newest_frame(premium_client, bucket):
    put_chunks(bucket, 4)

    assert await list_frame_times(premium_client) == ["10:50:00", "10:55:00"]


async def test_cut_that_is_being_scanned_is_not_a_frame(premium_client, bucket):
    put_chunks(bucket, 6)

    assert await list_frame_times(premium_client, tilt=1.8) == ["10:50:20"]


async def test_tilts_are_those_of_the_last_complete_volume(premium_client, bucket):
    put_chunks(bucket, 4)

    assert (await get_scan(premium_client))["station"]["tilts"] == [0.5, 1.8]


async def test_older_volume_with_the_same_number_is_ignored(premium_client, bucket):
    put_chunks(bucket, 7, START_TIME - timedelta(hours=1))

    assert await list_frame_times(premium_client) == ["10:50:00"]


async def test_chunks_of_two_volumes_with_one_number_are_not_mixed(premium_client, bucket):
    put_chunks(bucket, 7, START_TIME - timedelta(hours=1))
    put_chunks(bucket, 4)

    assert await list_frame_times(premium_client, tilt=1.8) == ["10:50:20"]


@pytest.mark.parametrize("chunk_index", [0, 3])
@pytest.mark.parametrize("status_code", [200, 500])
async def test_unusable_chunk_leaves_the_complete_volume(premium_client, bucket, upstream, status_code, chunk_index):
    upstream.set_response(put_chunks(bucket, 4)[chunk_index], status_code, text="<html>Maintenance</html>")

    assert await list_frame_times(premium_client) == ["10:50:00"]


async def test_frame_that_was_requested_too_early_is_served_once_it_is_scanned(premium_client, bucket):
    path = f"/stations/KDMX/frames/{int(NEXT_TIME.timestamp())}-1-reflectivity-1/tiles/0/0/0.png"
    put_chunks(bucket, 4)
    early_response = await premium_client.get(path)
    put_chunks(bucket, 7)

    assert (early_response.status_code, (await premium_client.get(path)).status_code) == (404, 200)


@pytest.mark.recorded
def test_recorded_listing_with_three_volumes_gives_the_newest(samples_directory):
    keys = parse_keys((samples_directory / "nexrad/listings/PABC_42.xml").read_bytes())

    assert [key[:23] for key in select_newest_chunks(keys).values()] == ["PABC/42/20260917-024219"] * 33


@pytest.mark.recorded
async def test_recorded_chunks_give_their_complete_cuts(runtime, bucket, samples_directory):
    for path in sorted((samples_directory / "nexrad/chunks/KLOT/230").iterdir())[:22]:
        bucket.put_key(f"KLOT/230/{path.name}", path.read_bytes())

    volume = await NexradStationSource(runtime).load_partial_volume("KLOT", 230)
    sweep = await volume.load_sweep(volume.summary.cuts[-1], "reflectivity")

    assert (sweep.tilt, f"{sweep.time:%H:%M:%S}") == (0.9, "12:39:27")
