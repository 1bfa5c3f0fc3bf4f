"""Applies the nowcast to one region's stored frames. Everything here is CPU work: call it in a thread."""

import cv2
import numpy as np
from numpy.typing import ArrayLike, NDArray

from rainsweep.nowcast.forecast import MAX_LEAD_MINUTES, build_region_nowcast
from rainsweep.nowcast.reflectivity import convert_dbz_to_rate
from rainsweep.radar.grid import REGION_SIZE, Region, get_region_bounds
from rainsweep.radar.history import FrameHistory
from rainsweep.radar.images import smooth_reflectivity
from rainsweep.radar.palette import SNOW_FLAG, PixelCodes, convert_codes_to_dbz, convert_dbz_to_codes, find_snow
from rainsweep.radar.point_forecasts import PointForecasts
from rainsweep.radar.quality import remove_clutter
from rainsweep.radar.runs import FORECAST_MINUTES
from rainsweep.radar.store import RadarStore


class RegionForecast:
    def __init__(self, store: RadarStore, region: Region, history: FrameHistory) -> None:
        self.history = history
        self._grid = store.grid
        self._margin = store.grid.get_margin(region)
        self._bounds = get_region_bounds(region, self._margin)
        km_per_pixel = store.grid.get_km_per_pixel(region)

        self._frames = np.stack([store.frames.read_pixels(timestamp, self._bounds) for timestamp in history])
        remove_clutter(self._frames, km_per_pixel)
        self._is_snow = _find_nearest_snow(self._frames[-1], self._margin)
        frame_minutes = (np.array(history) - history[-1]) / 60
        self._nowcast = build_region_nowcast(convert_codes_to_dbz(self._frames), frame_minutes, km_per_pixel)

    def forecast_points(self, lats: ArrayLike, lons: ArrayLike, now_timestamp: float) -> PointForecasts:
        """The points must be inside the region."""
        origin_yx = (self._bounds.top, self._bounds.left)
        points_yx = (self._grid.project_points(lats, lons) - origin_yx) % self._grid.world_size
        rows, columns = points_yx.astype(np.intp).T
        frame_age_minutes = (now_timestamp - self.history[-1]) / 60
        lead_minutes = (frame_age_minutes + np.arange(FORECAST_MINUTES + 1)).clip(0, MAX_LEAD_MINUTES)

        forecasts = PointForecasts.create_unknown(len(points_yx))
        # The nowcast puts pixel centres at whole coordinates.
        forecasts.mm_per_hr[:], forecasts.probability[:] = self._nowcast.forecast_points(points_yx - 0.5, lead_minutes)
        forecasts.is_snow[:] = self._is_snow[rows, columns]
        observed_dbz = convert_codes_to_dbz(self._frames[:, rows, columns].T)
        forecasts.observed_mm_per_hr[:, -len(self.history) :] = convert_dbz_to_rate(observed_dbz)
        forecasts.observed_timestamps[:, -len(self.history) :] = self.history
        return forecasts

    def draw_frame(self, lead_minutes: int) -> PixelCodes:
        """Return the region without its margin, smoothed for display."""
        dbz = smooth_reflectivity(self._nowcast.extrapolate_frame(lead_minutes))
        interior = slice(self._margin, self._margin + REGION_SIZE)
        return convert_dbz_to_codes(dbz[interior, interior], self._is_snow[interior, interior])


def _find_nearest_snow(codes: PixelCodes, max_distance_pixels: int) -> NDArray[np.bool_]:
    """Return True where the nearest echo is snow. The provider gives a type only where there is an echo."""
    is_snow = find_snow(codes)
    if not is_snow.any():
        return is_snow
    is_rain = (codes > 0) & (codes < SNOW_FLAG)
    snow_distance, rain_distance = (
        cv2.distanceTransform((~mask).view(np.uint8), cv2.DIST_L2, 3) for mask in (is_snow, is_rain)
    )
    return np.asarray(snow_distance < np.minimum(rain_distance, max_distance_pixels))
