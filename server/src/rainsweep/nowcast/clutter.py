"""Detection of ground clutter: small, weak echoes that neither move nor change."""

import cv2
import numpy as np
from numpy.typing import NDArray

from rainsweep.nowcast.grids import CELL_KM
from rainsweep.nowcast.reflectivity import FloatArray

MAX_CLUTTER_DBZ = 30
# A slow shower can look unchanged over a shorter period.
MIN_CLUTTER_AGE_MINUTES = 20
MAX_CLUTTER_AREA_KM2 = 400
MAX_RELATIVE_CHANGE = 0.35


def find_clutter(intensities: FloatArray, is_strong: NDArray[np.bool_]) -> NDArray[np.bool_]:
    """Return the clutter cells [H, W] of `intensities` [frame, H, W].

    Connected echoes are classified whole, because single cells of widespread rain are often steady too.
    """
    maximum, minimum = intensities.max(axis=0), intensities.min(axis=0)
    has_echo = maximum > 0
    labels = np.asarray(cv2.connectedComponents(has_echo.view(np.uint8))[1])[has_echo]
    maximum_sum, minimum_sum, strong_count = (
        np.bincount(labels, weights=image[has_echo]) for image in (maximum, minimum, is_strong)
    )
    is_steady = minimum_sum > (1 - MAX_RELATIVE_CHANGE) * maximum_sum
    is_small = np.bincount(labels) * CELL_KM**2 <= MAX_CLUTTER_AREA_KM2
    is_clutter = np.zeros(has_echo.shape, dtype=np.bool_)
    is_clutter[has_echo] = (is_steady & is_small & (strong_count == 0))[labels]
    return is_clutter
