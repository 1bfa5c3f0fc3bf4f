"""The network's inputs: four-channel images at several scales, sampled along each point's trajectory."""

from dataclasses import dataclass
from enum import IntEnum
from itertools import pairwise

import cv2
import numpy as np

from rainsweep.nowcast.grids import (
    CELL_KM,
    blur_image,
    build_positions,
    build_pyramid,
    downsample_image,
    merge_channels,
    sample_image,
)
from rainsweep.nowcast.motion import MOTION_LEVEL, SYSTEM_LEVEL, MotionField
from rainsweep.nowcast.reflectivity import FloatArray
from rainsweep.nowcast.sequence import GridFrame, RadarSequence

LEVEL_COUNT = 6
CONTEXT_LEVEL = 1
STATE_LEVELS = (0, 1, 2, 4)
# Samples before and beyond the upstream position show how much an error in speed would matter.
ALONG_TRACK_FACTORS = (0.55, 1.45)
ALONG_TRACK_LEVEL = 2
TREND_LEVELS = (2, 5)
LOCAL_LEVEL = 3
CORE_INTENSITY = 18
MAX_ECHO_DISTANCE_KM = 80
# In cells per minute. Slower motion has no reliable direction.
CALM_SPEED = 0.02


class ContextChannel(IntEnum):
    ECHO_DISTANCE_KM = 0
    # Mean rain fraction around the raining cells nearby: near 1 in widespread rain, near 0 in small showers.
    CONTIGUITY = 1
    COVERAGE = 2
    SPEED = 3


@dataclass(frozen=True)
class FeatureImages:
    """`state` and `trend` are indexed by pyramid level.

    state: intensity, rain fraction, core intensity, latest change along the motion.
    trend: mean change along the motion, magnitude of the latest change, gradient along the motion, coverage.
    local: what stays in one location, such as orographic rain: intensity, its mean and minimum, mean growth.
    kinematics: how uniform and steady the motion is. Propagation is a system's velocity relative to its cells.
    """

    context: FloatArray
    state: list[FloatArray]
    trend: dict[int, FloatArray]
    local: FloatArray
    kinematics: FloatArray

    def sample_context(self, positions_xy: FloatArray) -> FloatArray:
        return sample_image(self.context, positions_xy, CONTEXT_LEVEL)

    def sample_features(self, target_xy: FloatArray, upstream_xy: FloatArray, system_xy: FloatArray) -> FloatArray:
        """Return [N, feature] from three arrays of positions [1, N, 2]."""
        offset_xy = upstream_xy - target_xy
        along_track_xy = [target_xy + factor * offset_xy for factor in ALONG_TRACK_FACTORS]
        samples = [
            self.sample_context(upstream_xy),
            *(sample_image(self.state[level], upstream_xy, level) for level in STATE_LEVELS),
            *(sample_image(self.state[ALONG_TRACK_LEVEL], xy, ALONG_TRACK_LEVEL) for xy in along_track_xy),
            *(sample_image(image, upstream_xy, level) for level, image in self.trend.items()),
            sample_image(self.state[SYSTEM_LEVEL], system_xy, SYSTEM_LEVEL),
            sample_image(self.local, target_xy, LOCAL_LEVEL),
            sample_image(self.kinematics, upstream_xy, MOTION_LEVEL),
        ]
        # Copying the four channels as one 16-byte element is several times faster.
        return np.hstack([sample[0].view(np.complex128) for sample in samples]).view(np.float32)


def build_feature_images(sequence: RadarSequence, motion: MotionField) -> FeatureImages:
    frames, newest = sequence.frames, sequence.frames[-1]
    intensities = np.stack([frame.intensity[1] for frame in frames])
    velocity = sample_image(motion.echo_velocity, build_positions(intensities[-1].shape, 1), MOTION_LEVEL)
    step_changes = _compute_changes(list(pairwise(frames)), velocity)
    total_changes = _compute_changes([(frame, newest) for frame in frames[:-1]], velocity)
    gradient_y, gradient_x = np.gradient(intensities[-1])
    coverage = _compute_tracked_coverage(frames)
    trend = merge_channels(
        total_changes.mean(axis=0),
        np.abs(step_changes[-1]),
        gradient_x * velocity[..., 0] + gradient_y * velocity[..., 1],
        coverage,
    )
    local = merge_channels(
        intensities[-1], intensities.mean(axis=0), intensities.min(axis=0), step_changes.mean(axis=0)
    )
    return FeatureImages(
        context=merge_channels(
            _compute_echo_distance(intensities[-1]),
            _compute_contiguity(sequence.rain_fraction),
            coverage,
            _compute_speed(velocity),
        ),
        state=_build_state_pyramid(sequence, step_changes[-1]),
        trend=_select_levels(trend, TREND_LEVELS),
        local=downsample_image(local, LOCAL_LEVEL - 1),
        kinematics=_compute_kinematics(motion),
    )


def _select_levels(level_1_image: FloatArray, levels: tuple[int, ...]) -> dict[int, FloatArray]:
    pyramid = build_pyramid(level_1_image, max(levels))
    return {level: pyramid[level - 1] for level in levels}


def _compute_changes(frame_pairs: list[tuple[GridFrame, GridFrame]], velocity: FloatArray) -> FloatArray:
    """Return each pair's intensity change along the motion at level 1, scaled like a random walk to 10 minutes."""
    positions = build_positions(velocity.shape, 1)
    changes = []
    for earlier, later in frame_pairs:
        interval_minutes = later.minute - earlier.minute
        upstream = positions - interval_minutes * velocity
        change = later.intensity[1] - sample_image(earlier.intensity[1], upstream, 1)
        coverage = later.coverage[1] * sample_image(earlier.coverage[1], upstream, 1)
        changes.append(change * coverage * (10 / interval_minutes) ** 0.5)
    return np.stack(changes)


def _compute_tracked_coverage(frames: list[GridFrame]) -> FloatArray:
    """Return the coverage at level 1 of both the newest frame and a frame pair, without which motion is unknown."""
    pair_coverage = [np.minimum(earlier.coverage[1], later.coverage[1]) for earlier, later in pairwise(frames)]
    coverage: FloatArray = np.minimum(frames[-1].coverage[1], np.max(pair_coverage, axis=0))
    # Sampling repeats the edge, so this marks every position outside the image as uncovered.
    coverage[[0, -1]] = coverage[:, [0, -1]] = 0
    return coverage


def _compute_kinematics(motion: MotionField) -> FloatArray:
    velocity = motion.echo_velocity
    divergence = cv2.Sobel(velocity[..., 0], -1, 1, 0, ksize=1) + cv2.Sobel(velocity[..., 1], -1, 0, 1, ksize=1)
    propagation = motion.system_velocity - velocity
    forward_propagation = np.vecdot(propagation, velocity) / (_compute_speed(velocity) + np.float32(CALM_SPEED))
    velocity_change = blur_image(_compute_speed(motion.latest_echo_velocity - velocity), sigma_cells=2)
    return merge_channels(np.asarray(divergence), _compute_speed(propagation), forward_propagation, velocity_change)


def _compute_speed(velocity: FloatArray) -> FloatArray:
    return np.asarray(np.sqrt(velocity[..., 0] ** 2 + velocity[..., 1] ** 2))


def _compute_echo_distance(intensity: FloatArray) -> FloatArray:
    distance_cells = cv2.distanceTransform((intensity < 1).view(np.uint8), cv2.DIST_L2, 3)
    cell_km = CELL_KM * 2**CONTEXT_LEVEL
    return np.asarray(distance_cells.clip(0, MAX_ECHO_DISTANCE_KM / cell_km) * cell_km)


def _compute_contiguity(rain_fraction: FloatArray) -> FloatArray:
    _, fine, smoothed = build_pyramid(rain_fraction, 3)
    contiguity = downsample_image(smoothed**2, 2) / (downsample_image(smoothed, 2) + np.float32(1e-9))
    return sample_image(contiguity, build_positions(fine.shape, CONTEXT_LEVEL), 4)


def _build_state_pyramid(sequence: RadarSequence, latest_change: FloatArray) -> list[FloatArray]:
    """Uncovered cells take the values of the next coarser level, so that they do not count as dry."""
    newest = sequence.frames[-1]
    intensity = newest.intensity[0]
    core_intensity = (intensity - CORE_INTENSITY).clip(0, np.inf)
    state = merge_channels(intensity, sequence.rain_fraction, core_intensity, _upsample_image(latest_change, intensity))
    pyramid = build_pyramid(state, LEVEL_COUNT)
    coverage = build_pyramid(newest.coverage[0], LEVEL_COUNT)
    pyramid[-1] /= np.maximum(coverage[-1], 0.01)[..., np.newaxis]
    for level in reversed(range(LEVEL_COUNT - 1)):
        if coverage[level].min() < 1:
            missing_fraction = merge_channels(*[1 - coverage[level]] * 4)
            pyramid[level] += missing_fraction * _upsample_image(pyramid[level + 1], pyramid[level])
    return pyramid


def _upsample_image(image: FloatArray, finer_image: FloatArray) -> FloatArray:
    return np.asarray(cv2.pyrUp(image, dstsize=finer_image.shape[1::-1]))
