from tests.support.level2 import START_TIME

TILE_PATH = f"/stations/KDMX/frames/{int(START_TIME.timestamp())}-0-reflectivity/tiles/0/0/0.png"


async def test_tile_past_the_pending_limit_is_refused(settings, premium_client, bucket):
    settings.stations.max_pending_tiles = 0
    bucket.put_volume()

    assert (await premium_client.get(TILE_PATH)).json()["code"] == "stations_busy"
