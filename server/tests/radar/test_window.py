from datetime import timedelta

import numpy as np
import pytest

from rainsweep.api.errors import UnavailableError
from rainsweep.radar.window import read_radar_window
from tests.support.radar import TOPEKA, store_radar_frames


async def test_window_is_centered_on_the_location(runtime):
    await store_radar_frames(runtime, *TOPEKA, lambda east, north, minutes: np.where((east > 0) & (north > 0), 40, -32))

    window = await read_radar_window(runtime, *TOPEKA, width=4, height=2)

    assert window.dbz.tolist() == [[-32, -32, 40, 40], [-32, -32, -32, -32]]


async def test_largest_window_is_complete_at_the_edge_of_a_region(runtime):
    await store_radar_frames(runtime, 38.83, -92.82)

    assert (await read_radar_window(runtime, 38.83, -92.82, width=512, height=512)).is_covered.all()


async def test_delayed_frame_is_returned_with_its_time(runtime, clock):
    await store_radar_frames(runtime, *TOPEKA, frame_minutes=[-50])

    assert (await read_radar_window(runtime, *TOPEKA, 8, 8)).time == clock.time - timedelta(minutes=50)


async def test_missing_radar_is_an_error(runtime):
    with pytest.raises(UnavailableError):
        await read_radar_window(runtime, *TOPEKA, 8, 8)
