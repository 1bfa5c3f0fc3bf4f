import numpy as np

from rainsweep.nowcast.forecast import build_region_nowcast


def test_rain_arrives_when_the_cell_reaches_the_point():
    rows, columns = np.indices((256, 256))
    frames = [np.maximum(45 - np.hypot(rows - 128, columns - 100 - 0.6 * minute), -32) for minute in (-10, 0)]

    rate, _ = build_region_nowcast(frames, (-10, 0), 1).forecast_points([(128, 145)], np.arange(61))

    assert 24 <= np.argmax(rate[0] >= 0.5) <= 36
