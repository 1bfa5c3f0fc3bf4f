"""Rain rate and probability at points of one radar region."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import ArrayLike

from rainsweep.nowcast.reflectivity import NO_ECHO_DBZ, RAIN_MM_PER_HR, FloatArray, convert_dbz_to_rate

MAX_LEAD_MINUTES = 90
REGION_MARGIN_KM = 120


@dataclass(frozen=True)
class RegionNowcast:
    newest_dbz: FloatArray
    velocity_xy: FloatArray
    smoothed_fields: FloatArray

    def forecast_points(self, points_yx: ArrayLike, lead_minutes: ArrayLike) -> tuple[FloatArray, FloatArray]:
        """Return (mm_per_hr, probability), both [N, len(lead_minutes)] and NaN without coverage."""
        points_xy = np.asarray(points_yx, dtype=np.float32)[:, np.newaxis, ::-1]
        leads = np.asarray(lead_minutes, dtype=np.float32)[:, np.newaxis]
        samples = _sample_field(self.smoothed_fields, points_xy - leads * _sample_field(self.velocity_xy, points_xy))
        samples[np.isnan(_sample_field(self.newest_dbz, points_xy))[:, 0]] = np.nan
        return samples[..., 0], samples[..., 1].clip(0, 1) * (1 - leads[:, 0] / 400)

    def extrapolate_frame(self, lead_minutes: float) -> FloatArray:
        """Return the dBZ image [H, W] at `lead_minutes`."""
        grid_xy = np.indices(self.newest_dbz.shape, dtype=np.float32)[::-1].transpose(1, 2, 0)
        return _sample_field(self.newest_dbz, grid_xy - lead_minutes * self.velocity_xy)


def build_region_nowcast(frames_dbz: ArrayLike, frame_minutes: ArrayLike, km_per_pixel: float) -> RegionNowcast:
    frames = np.asarray(frames_dbz, dtype=np.float32)
    previous, newest = (np.nan_to_num(frames[-2:], nan=NO_ECHO_DBZ).clip(5, 55) * 5 - 25).astype(np.uint8)
    flow = cv2.DISOpticalFlow.create(cv2.DISOPTICAL_FLOW_PRESET_ULTRAFAST).calc(newest, previous, np.empty(0))
    echo_flow = flow[newest > 0]
    mean_velocity = -echo_flow.sum(axis=0) / max(len(echo_flow), 1) / np.diff(np.asarray(frame_minutes))[-1]
    rate = convert_dbz_to_rate(frames[-1])
    fields = cv2.GaussianBlur(np.dstack([rate, rate >= RAIN_MM_PER_HR]), (0, 0), 2 / km_per_pixel)
    return RegionNowcast(frames[-1], np.full(flow.shape, mean_velocity, np.float32), np.asarray(fields, np.float32))


def compute_point_forecasts(frames_dbz: ArrayLike, points_yx: ArrayLike) -> tuple[FloatArray, FloatArray]:
    """Forecast minutes 1 to 60 from four frames of 1 km pixels, 10 minutes apart."""
    rate, probability = build_region_nowcast(frames_dbz, (-30, -20, -10, 0), 1).forecast_points(points_yx, range(1, 61))
    return np.nan_to_num(rate), np.nan_to_num(probability)


def _sample_field(field: FloatArray, positions_xy: FloatArray) -> FloatArray:
    columns, rows = np.moveaxis(np.rint(np.nan_to_num(positions_xy, nan=-1)).astype(np.intp), -1, 0)
    height, width = field.shape[:2]
    samples: FloatArray = field[rows.clip(0, height - 1), columns.clip(0, width - 1)]
    samples[(rows < 0) | (rows >= height) | (columns < 0) | (columns >= width)] = np.nan
    return samples
