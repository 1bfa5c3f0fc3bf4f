import json

import pytest
from pydantic import ValidationError

from rainsweep.radar.grid import Tile
from rainsweep.radar.provider import parse_radar_index
from rainsweep.radar.settings import RadarSettings
from rainsweep.upstream.client import UpstreamError

NOW_TIMESTAMP = 6000


def parse_times(*times, host="https://tiles.test"):
    past = [{"time": time, "path": "/v2/radar/bc627c4306d1"} for time in times]
    return parse_radar_index(json.dumps({"host": host, "radar": {"past": past}}).encode(), NOW_TIMESTAMP)


@pytest.mark.parametrize("host", ["https://tiles.test", "https://tiles.test/"])
def test_tile_url_has_the_opaque_path_and_no_smoothing(host):
    index = parse_times(6000, host=host)

    url = index.build_frame_url(index.frames[0], Tile(14, 24), RadarSettings())

    assert url == "https://tiles.test/v2/radar/bc627c4306d1/512/6/14/24/2/0_1.png"


@pytest.mark.parametrize(
    ("times", "expected"),
    [
        ([3600, 4200, 4800, 5400, 6000], [4200, 4800, 5400, 6000]),
        ([3000, 3600, 4200, 5400, 6000], [3600, 4200, 5400, 6000]),
        ([600, 1200, 5400, 6000], [5400, 6000]),
        ([6000, 5400, 6000], [5400, 6000]),
        ([5400, 6000, 6_000_000], [5400, 6000]),
    ],
    ids=["regular", "missing frame", "long gap", "unsorted duplicate", "future frame"],
)
def test_index_keeps_the_frames_for_a_nowcast(times, expected):
    assert [frame.time for frame in parse_times(*times).frames] == expected


def test_index_without_frames_is_an_error():
    with pytest.raises(UpstreamError, match="no past frame"):
        parse_times()


def test_zoom_above_the_provider_limit_is_refused():
    with pytest.raises(ValidationError, match="zoom"):
        RadarSettings(zoom=8)


@pytest.mark.recorded
@pytest.mark.parametrize("name", ["2026-02-18_numeric_paths", "2026-10-11_missing_frame", "2026-11-16_hash_paths"])
def test_recorded_index_gives_its_four_newest_frames(samples_directory, name):
    body = (samples_directory / f"rainviewer/index/{name}.json").read_bytes()
    document = json.loads(body)

    index = parse_radar_index(body, document["generated"])

    assert [frame.model_dump() for frame in index.frames] == document["radar"]["past"][-4:]
