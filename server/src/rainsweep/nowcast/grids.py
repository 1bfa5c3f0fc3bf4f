"""Typed OpenCV image operations on the working grid and its Gaussian pyramid.

Positions are (x, y) in cells of pyramid level 0. Cell i of level n is centred on position i * 2**n.
"""

import cv2
import numpy as np

from rainsweep.nowcast.reflectivity import FloatArray

CELL_KM = 2.0


def build_positions(shape: tuple[int, ...], level: int = 0) -> FloatArray:
    """Return the positions [H, W, 2] of the cells of an image at pyramid `level`."""
    rows, columns = np.indices(shape[:2], dtype=np.float32) * 2**level
    return merge_channels(columns, rows)


def merge_channels(*images: FloatArray) -> FloatArray:
    return np.asarray(cv2.merge(images))


def sample_image(image: FloatArray, positions_xy: FloatArray, level: int = 0) -> FloatArray:
    """Interpolate bilinearly at `positions_xy` [A, B, 2], repeating the edge. A and B must be below 32,767."""
    cells_xy = positions_xy * np.float32(0.5**level)
    return np.asarray(cv2.remap(image, cells_xy, None, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE))


def blur_image(image: FloatArray, sigma_cells: float) -> FloatArray:
    return np.asarray(cv2.GaussianBlur(image, (0, 0), sigma_cells))


def build_pyramid(image: FloatArray, level_count: int) -> list[FloatArray]:
    pyramid = [image]
    for _ in range(level_count - 1):
        pyramid.append(np.asarray(cv2.pyrDown(pyramid[-1])))
    return pyramid


def downsample_image(image: FloatArray, step_count: int) -> FloatArray:
    return build_pyramid(image, step_count + 1)[-1]


def build_interpolation_weights(knots: FloatArray, values: FloatArray) -> FloatArray:
    """Return the matrix [knot, value] that interpolates linearly from `knots` to `values`."""
    fractional_indices = np.interp(values, knots, np.arange(len(knots)))
    distances = np.abs(fractional_indices - np.arange(len(knots))[:, np.newaxis])
    return np.asarray(np.maximum(1 - distances, 0), dtype=np.float32)
