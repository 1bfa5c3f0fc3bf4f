"""Upstream positions of points, and the network's inputs for those that rain can reach."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from rainsweep.nowcast.features import ContextChannel, FeatureImages
from rainsweep.nowcast.grids import sample_image
from rainsweep.nowcast.motion import MOTION_LEVEL
from rainsweep.nowcast.reflectivity import FloatArray

# Batches of this size fit the CPU cache and, over all leads, the 32,767 positions that OpenCV samples in one row.
MAX_POINT_COUNT = 2048
# Rain is so rare farther from an echo than this radius that the network is not evaluated there.
ECHO_RADIUS_KM = 2
ECHO_RADIUS_KM_PER_MINUTE = 0.4


@dataclass(frozen=True)
class TrajectorySamples:
    """The masks are [lead, point]. The other arrays have a row for each true element of `is_near_echo`."""

    is_covered: NDArray[np.bool_]
    is_near_echo: NDArray[np.bool_]
    lead_indices: NDArray[np.intp]
    upstream_xy: FloatArray
    features: FloatArray


def sample_trajectories(
    images: FeatureImages, displacements: FloatArray, lead_minutes: FloatArray, positions_xy: FloatArray
) -> TrajectorySamples:
    """`positions_xy` is [1 to MAX_POINT_COUNT, 2] and `displacements` has one image per lead."""
    targets = positions_xy[np.newaxis]
    offset_pairs = np.concatenate([sample_image(image, targets, MOTION_LEVEL) for image in displacements])
    upstream, system = (offsets + targets for offsets in _split_offsets(offset_pairs))
    context = images.sample_context(upstream)
    radius_km = ECHO_RADIUS_KM + ECHO_RADIUS_KM_PER_MINUTE * lead_minutes[:, np.newaxis]
    is_near_echo = context[..., ContextChannel.ECHO_DISTANCE_KM] < radius_km
    is_near_echo |= images.sample_context(targets)[..., ContextChannel.ECHO_DISTANCE_KM] < radius_km / 2
    indices = np.flatnonzero(is_near_echo)
    lead_indices, point_indices = np.divmod(indices, len(positions_xy))
    upstream, system = (positions.reshape(1, -1, 2).take(indices, axis=1) for positions in (upstream, system))
    features = np.empty((0, 0), dtype=np.float32)
    if len(indices):
        features = images.sample_features(targets.take(point_indices, axis=1), upstream, system)
    is_covered = context[..., ContextChannel.COVERAGE] >= 0.5
    return TrajectorySamples(is_covered, is_near_echo, lead_indices, upstream[0], features)


def _split_offsets(offset_pairs: FloatArray) -> list[FloatArray]:
    """Split [..., 4] into two contiguous [..., 2]. Copying each pair as one element is several times faster."""
    pairs = offset_pairs.view(np.complex64)
    return [pairs[..., index : index + 1].copy().view(np.float32) for index in range(2)]
