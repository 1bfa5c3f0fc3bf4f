"""Rain rate and probability at points of one radar region, and its future frames."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import ArrayLike, NDArray

from rainsweep.nowcast.features import FeatureImages, build_feature_images
from rainsweep.nowcast.grids import build_positions, sample_image
from rainsweep.nowcast.interpolation import LeadWeights, build_lead_weights
from rainsweep.nowcast.motion import MOTION_LEVEL, estimate_motion_field, trace_displacements
from rainsweep.nowcast.network import MODEL_LEAD_MINUTES, Network, convert_logits_to_probability, load_network
from rainsweep.nowcast.rates import compute_rates, estimate_cutoffs
from rainsweep.nowcast.reflectivity import RAIN_MM_PER_HR, FloatArray, convert_dbz_to_rate
from rainsweep.nowcast.sequence import CEILING_DBZ, convert_pixels_to_positions, prepare_sequence
from rainsweep.nowcast.trajectories import MAX_POINT_COUNT, sample_trajectories

MAX_LEAD_MINUTES = 90
# The distance that rain at 80 km/h travels in MAX_LEAD_MINUTES.
REGION_MARGIN_KM = 120


@dataclass(frozen=True)
class RegionNowcast:
    """What is computed once per region and radar frame. It is never modified, so threads can share it."""

    newest_dbz: FloatArray
    cells_per_pixel_xy: FloatArray
    images: FeatureImages
    displacements: FloatArray
    network: Network
    cutoffs: FloatArray

    def forecast_points(
        self, points_yx: ArrayLike, lead_minutes: ArrayLike, *, mask_unknown: bool = True
    ) -> tuple[FloatArray, FloatArray]:
        """Return (mm_per_hr, probability of at least RAIN_MM_PER_HR), both [N, len(lead_minutes)].

        With `mask_unknown`, both are NaN for a point without coverage, and at leads that would be dry but whose
        upstream position has no coverage. Otherwise these values are estimated from the covered surroundings.
        """
        points = self._validate_points(points_yx)
        weights = build_lead_weights(lead_minutes)
        rate, probability = (np.empty((len(points), weights.linear.shape[1]), dtype=np.float32) for _ in range(2))
        for indices in _split_batches(points):
            rate[indices], probability[indices] = self._forecast_batch(
                points.take(indices, axis=0), weights, mask_unknown
            )
        return rate, probability

    def extrapolate_frame(self, lead_minutes: float) -> FloatArray:
        """Return the newest frame [H, W] moved along the motion, in dBZ. NaN where the source has no coverage."""
        weights = build_lead_weights([lead_minutes]).linear[1:, 0]
        displacement = np.tensordot(weights, self.displacements[: len(weights)], axes=1)[..., :2]
        pixels_xy = build_positions(self.newest_dbz.shape)
        positions_xy = convert_pixels_to_positions(pixels_xy, self.cells_per_pixel_xy)
        sources_xy = pixels_xy + sample_image(displacement / self.cells_per_pixel_xy, positions_xy, MOTION_LEVEL)
        return np.asarray(cv2.remap(self.newest_dbz, sources_xy, None, cv2.INTER_NEAREST, borderValue=(np.nan,)))

    def _forecast_batch(
        self, points_yx: FloatArray, weights: LeadWeights, mask_unknown: bool
    ) -> tuple[FloatArray, FloatArray]:
        positions_xy = convert_pixels_to_positions(points_yx[:, ::-1], self.cells_per_pixel_xy)
        knot_rate, knot_probability, knot_unknown = self._forecast_knots(positions_xy, len(weights.linear)).mT
        observed_rate = self._get_observed_rate(points_yx)
        knot_rate[:, 0] = np.fmax(observed_rate, 0)
        knot_probability[:, 0] = observed_rate >= RAIN_MM_PER_HR
        rate, probability = knot_rate @ weights.linear, weights.interpolate_probability(knot_probability)
        if mask_unknown:
            is_unknown = (knot_unknown @ weights.linear > 0) | np.isnan(observed_rate)[:, np.newaxis]
            rate[is_unknown] = probability[is_unknown] = np.nan
        return rate, probability

    def _forecast_knots(self, positions_xy: FloatArray, knot_count: int) -> FloatArray:
        """Return [3, knot_count, N]: mm/h, probability, and 1 where the forecast is unknown. Knot 0 is left at 0."""
        leads = slice(knot_count - 1)
        samples = sample_trajectories(self.images, self.displacements[leads], MODEL_LEAD_MINUTES[leads], positions_xy)
        knots = np.zeros((3, knot_count, len(positions_xy)), dtype=np.float32)
        rate, probability, unknown = knots[:, 1:]
        if len(samples.features):
            logits = self.network.compute_logits(samples.features, samples.lead_indices)
            rate[samples.is_near_echo] = compute_rates(logits, samples, self.cutoffs)
            probability[samples.is_near_echo] = convert_logits_to_probability(logits[0])
        unknown[:] = ~samples.is_covered & (rate < RAIN_MM_PER_HR)
        return knots

    def _get_observed_rate(self, points_yx: FloatArray) -> FloatArray:
        rows, columns = np.rint(points_yx).astype(np.intp).T
        dbz = self.newest_dbz.take(np.ravel_multi_index((rows, columns), self.newest_dbz.shape, mode="clip"))
        return convert_dbz_to_rate(np.minimum(dbz, CEILING_DBZ))

    def _validate_points(self, points_yx: ArrayLike) -> FloatArray:
        points = np.ascontiguousarray(points_yx, dtype=np.float32)
        if points.ndim != 2 or points.shape[1] != 2:
            raise ValueError(f"points_yx must have shape [N, 2], got {points.shape}")
        if not ((points >= -0.5) & (points <= self.newest_dbz.shape)).all():
            raise ValueError(f"points_yx must be inside the frame of shape {self.newest_dbz.shape}")
        return points


def build_region_nowcast(
    frames_dbz: ArrayLike, frame_minutes: ArrayLike, km_per_pixel: float, network: Network | None = None
) -> RegionNowcast:
    """`frames_dbz` is [2 to 4, H, W], oldest first, with NO_ECHO_DBZ for no echo and NaN for no coverage.

    `frame_minutes` are relative to the newest frame and may be uneven. `network` defaults to the packaged one.
    """
    network = network or load_network()
    sequence = prepare_sequence(frames_dbz, frame_minutes, km_per_pixel)
    motion = estimate_motion_field(sequence.frames)
    images = build_feature_images(sequence, motion)
    displacements = trace_displacements(motion, MODEL_LEAD_MINUTES)
    cutoffs = estimate_cutoffs(images, displacements, network)
    return RegionNowcast(sequence.newest_dbz, sequence.cells_per_pixel_xy, images, displacements, network, cutoffs)


def compute_point_forecasts(
    frames_dbz: ArrayLike, points_yx: ArrayLike, network: Network | None = None
) -> tuple[FloatArray, FloatArray]:
    """The scorer's interface: finite forecasts for minutes 1 to 60, from four 1 km frames 10 minutes apart."""
    nowcast = build_region_nowcast(frames_dbz, (-30, -20, -10, 0), 1, network)
    return nowcast.forecast_points(points_yx, np.arange(1, 61), mask_unknown=False)


def _split_batches(points_yx: FloatArray) -> list[NDArray[np.intp]]:
    """Return batches of point indices in row order, in which sampling the images stays within the CPU cache."""
    indices = np.lexsort(points_yx.T[::-1].astype(np.int16))
    return [indices[start : start + MAX_POINT_COUNT] for start in range(0, len(indices), MAX_POINT_COUNT)]
