import numpy as np
import pytest

from rainsweep.nowcast.grids import CELL_KM, sample_image
from rainsweep.nowcast.motion import MOTION_LEVEL, estimate_motion_field
from rainsweep.nowcast.sequence import prepare_sequence
from tests.nowcast.weather import FRAME_MINUTES, STORM, create_storm, render_frames


def estimate_velocity_yx(frames, point_yx):
    motion = estimate_motion_field(prepare_sequence(frames, FRAME_MINUTES, 1).frames)
    position = np.array([[point_yx[::-1]]], dtype=np.float32) / CELL_KM
    return sample_image(motion.echo_velocity, position, MOTION_LEVEL)[0, 0, ::-1] * CELL_KM


@pytest.mark.parametrize("velocity_yx", [(0, 0), (0, 0.2), (-0.5, 0.5), (1.2, -1.2)])
@pytest.mark.parametrize("radius_km", [3, 30])
def test_recovers_a_known_velocity(velocity_yx, radius_km):
    frames = render_frames([create_storm((160, 160), radius_km)], velocity_yx)

    assert estimate_velocity_yx(frames, (160, 160)) == pytest.approx(velocity_yx, abs=0.07)


def test_dry_areas_take_the_motion_of_distant_rain():
    assert estimate_velocity_yx(render_frames([STORM]), (40, 290)) == pytest.approx((0, 0.6), abs=0.07)


def test_two_storms_keep_their_own_directions():
    frames = np.maximum(
        render_frames([create_storm((70, 160), 20)], (0, 0.5)), render_frames([create_storm((250, 160), 20)], (0, -0.5))
    )

    speeds = [estimate_velocity_yx(frames, (row, 160))[1] for row in (70, 250)]

    assert speeds == pytest.approx([0.5, -0.5], abs=0.07)
