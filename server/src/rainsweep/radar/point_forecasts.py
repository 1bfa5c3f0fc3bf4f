from dataclasses import dataclass
from typing import Self

import numpy as np
from numpy.typing import NDArray

from rainsweep.nowcast.reflectivity import FloatArray
from rainsweep.radar.history import MAX_HISTORY_FRAME_COUNT
from rainsweep.radar.runs import FORECAST_MINUTES


@dataclass(frozen=True)
class PointForecasts:
    """One row per point. NaN is unknown, never dry."""

    # [N, 61]: column m is m minutes from now.
    mm_per_hr: FloatArray
    probability: FloatArray
    is_snow: NDArray[np.bool_]
    # [N, MAX_HISTORY_FRAME_COUNT]: the last column is the newest frame. Timestamps are Unix seconds.
    observed_mm_per_hr: FloatArray
    observed_timestamps: NDArray[np.float64]

    @classmethod
    def create_unknown(cls, point_count: int) -> Self:
        return cls(
            mm_per_hr=np.full((point_count, FORECAST_MINUTES + 1), np.nan, np.float32),
            probability=np.full((point_count, FORECAST_MINUTES + 1), np.nan, np.float32),
            is_snow=np.zeros(point_count, np.bool_),
            observed_mm_per_hr=np.full((point_count, MAX_HISTORY_FRAME_COUNT), np.nan, np.float32),
            observed_timestamps=np.full((point_count, MAX_HISTORY_FRAME_COUNT), np.nan),
        )

    def set_rows(self, indices: NDArray[np.intp], rows: Self) -> None:
        self.mm_per_hr[indices] = rows.mm_per_hr
        self.probability[indices] = rows.probability
        self.is_snow[indices] = rows.is_snow
        self.observed_mm_per_hr[indices] = rows.observed_mm_per_hr
        self.observed_timestamps[indices] = rows.observed_timestamps
