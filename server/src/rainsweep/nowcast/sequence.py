"""Radar frames, validated and resampled to the working grid."""

from dataclasses import dataclass
from typing import Any

import cv2
import numpy as np
from numpy.typing import ArrayLike, NDArray

from rainsweep.nowcast.grids import CELL_KM, build_pyramid
from rainsweep.nowcast.reflectivity import RAIN_MM_PER_HR, FloatArray, convert_rate_to_dbz

# Radar networks differ in the weakest echo that they report. Intensity is dB above this floor.
FLOOR_DBZ = 10.0
# About 100 mm/h. Stronger echoes are hail, for which the rain rate relation does not hold.
CEILING_DBZ = 55.0
MIN_FRAME_PIXELS = 64
LEVEL_COUNT = 4


@dataclass(frozen=True)
class GridFrame:
    """`intensity` and `coverage` (0 to 1) are indexed by pyramid level."""

    minute: float
    intensity: list[FloatArray]
    coverage: list[FloatArray]


@dataclass(frozen=True)
class RadarSequence:
    """`newest_dbz` has the input's resolution. `rain_fraction` is that of the newest frame, at level 0."""

    frames: list[GridFrame]
    newest_dbz: FloatArray
    rain_fraction: FloatArray
    cells_per_pixel_xy: FloatArray


def prepare_sequence(frames_dbz: ArrayLike, frame_minutes: ArrayLike, km_per_pixel: float) -> RadarSequence:
    frames = np.asarray(frames_dbz, dtype=np.float32)
    minutes = np.asarray(frame_minutes, dtype=np.float64)
    _validate_frames(frames, minutes, km_per_pixel)
    height, width = frames.shape[1:]
    size = (round(width * km_per_pixel / CELL_KM), round(height * km_per_pixel / CELL_KM))
    newest_dbz = frames[-1].copy()
    return RadarSequence(
        frames=[
            GridFrame(
                minute=float(minute),
                intensity=build_pyramid(_resample_intensity(frame, size), LEVEL_COUNT),
                coverage=build_pyramid(_resample_mask(~np.isnan(frame), size), LEVEL_COUNT),
            )
            for minute, frame in zip(minutes, frames, strict=True)
        ],
        newest_dbz=newest_dbz,
        rain_fraction=_resample_mask(newest_dbz >= convert_rate_to_dbz(RAIN_MM_PER_HR), size),
        cells_per_pixel_xy=np.divide(size, (width, height), dtype=np.float32),
    )


def convert_pixels_to_positions(pixels_xy: FloatArray, cells_per_pixel_xy: FloatArray) -> FloatArray:
    return (pixels_xy + np.float32(0.5)) * cells_per_pixel_xy - np.float32(0.5)


def _resample_intensity(frame_dbz: FloatArray, size: tuple[int, int]) -> FloatArray:
    intensity = frame_dbz - np.float32(FLOOR_DBZ)
    intensity.clip(0, CEILING_DBZ - FLOOR_DBZ, out=intensity)
    intensity[np.isnan(intensity)] = 0
    return _average_cells(intensity, size)


def _resample_mask(mask: NDArray[np.bool_], size: tuple[int, int]) -> FloatArray:
    resampled = _average_cells(mask.view(np.uint8) * np.uint8(255), size)
    return np.asarray(resampled / np.float32(255))


def _average_cells(image: NDArray[Any], size: tuple[int, int]) -> NDArray[Any]:
    """Average 2 x 2 interpolated samples per cell, because INTER_AREA is slow at a fractional factor."""
    samples = cv2.resize(image, (2 * size[0], 2 * size[1]), interpolation=cv2.INTER_LINEAR)
    return np.asarray(cv2.resize(samples, size, interpolation=cv2.INTER_AREA))


def _validate_frames(frames: FloatArray, minutes: NDArray[np.float64], km_per_pixel: float) -> None:
    if frames.ndim != 3 or not 2 <= len(frames) <= 4 or min(frames.shape[1:]) < MIN_FRAME_PIXELS:
        raise ValueError(f"frames_dbz must be 2 to 4 frames of at least {MIN_FRAME_PIXELS} px, got {frames.shape}")
    if minutes.shape != (len(frames),) or minutes[-1] != 0 or not (np.diff(minutes) > 0).all():
        raise ValueError(f"frame_minutes must be {len(frames)} increasing values that end at 0, got {minutes}")
    if not 0.05 <= km_per_pixel <= 5:
        raise ValueError(f"km_per_pixel must be between 0.05 and 5, got {km_per_pixel}")
