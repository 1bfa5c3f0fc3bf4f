import gzip
import json
from collections import Counter
from datetime import datetime

import pytest
import shapely
from shapely.geometry import shape

from rainsweep.push.gateway import get_push_gateway
from tests.support.alerts import ingest_warnings, list_pushed_titles, register_recipient

pytestmark = pytest.mark.recorded


def load_features(path):
    return json.loads(gzip.decompress(path.read_bytes()))["features"]


def get_sent_time(feature):
    return datetime.fromisoformat(feature["properties"]["sent"])


def count_warnings_at(features, point):
    """Counts from the raw messages, independently of the product's parser."""
    vtec_fields = [
        feature["properties"]["parameters"]["VTEC"][0].split(".")
        for feature in features
        if shape(feature["geometry"]).contains(point)
    ]
    return len({tuple(fields[2:6]) for fields in vtec_fields if fields[1] not in ("CAN", "EXP")})


async def test_tornado_history_alerts_each_device_once_per_warning(client, runtime, clock, samples_directory):
    features = load_features(samples_directory / "feeds/warnings/nws-tornado-history-2026-10-02.json.gz")
    points = [shapely.Point(-99.09, 38.41), *(shape(feature["geometry"]).centroid for feature in features)]
    expected_counts = Counter()
    for point in points:
        device = await register_recipient(client, point.y, point.x)
        expected_counts[f"fake-{device.id}"] = count_warnings_at(features, point)

    for time in sorted({get_sent_time(feature) for feature in features}):
        clock.time = time
        await ingest_warnings(runtime, *(feature for feature in features if get_sent_time(feature) <= time))

    assert len(features) == 119
    assert Counter(message.token for message in get_push_gateway(runtime).sent_messages) == expected_counts


async def test_zone_only_warning_reaches_a_device_in_the_real_zone(client, runtime, upstream, clock, samples_directory):
    zone = json.loads((samples_directory / "feeds/warnings/nws-zone.json").read_text())
    features = [
        feature
        for feature in load_features(samples_directory / "feeds/warnings/nws-active-2026-11-11.json.gz")
        if zone["id"] in feature["properties"]["affectedZones"]
    ]
    upstream.set_response("https://alerts.test/zones/forecast/PZZ150", json=zone)
    point = shape(zone["geometry"]).representative_point()
    await register_recipient(client, point.y, point.x)
    clock.time = max(map(get_sent_time, features))

    await ingest_warnings(runtime, *features)

    assert list_pushed_titles(runtime) == ["Gale Warning"]
