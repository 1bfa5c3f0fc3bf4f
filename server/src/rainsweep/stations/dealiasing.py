"""Region-based velocity dealiasing, the method of Py-ART (Helmus and Collis, 2016), with a heap for speed.

A radar measures velocity modulo twice its Nyquist velocity, so strong outbound wind reads as inbound. Gates are
grouped into connected regions of similar velocity. Neighbouring regions are then merged, longest boundary first, each
time shifting one by the whole number of Nyquist intervals (folds) that best closes the jump between them.
"""

import heapq
from collections import defaultdict
from typing import NamedTuple

import cv2
import numpy as np
from numpy.typing import NDArray

BAND_COUNT = 3
# Gates count as neighbours across a gap without echo of up to this many gates or radials.
MAX_GAP = 100
# Windows are (gates, radials). This one is larger than a tornado, whose few gates are not smooth either.
NOISE_WINDOW = (17, 11)
MEAN_WIND_WINDOW = (81, 41)
MAX_SMOOTH_STEP_M_PER_S = 5.0
MIN_SMOOTH_FRACTION = 0.4


class Boundary(NamedTuple):
    gate_count: int
    # This region's velocity less its neighbour's, in folds, summed along the boundary.
    jump_sum: float


Boundaries = dict[int, dict[int, Boundary]]


def dealias_velocity(velocity: NDArray[np.float32], nyquist_by_radial: NDArray[np.float64]) -> NDArray[np.float32]:
    """`velocity` is [radial, gate] over a full circle in azimuth order, and NaN where nothing was measured."""
    if nyquist_by_radial.min() <= 0:
        raise ValueError(f"nyquist_by_radial must be positive, got {nyquist_by_radial.min()}")
    intervals = 2 * nyquist_by_radial.astype(np.float32)[:, None]
    labels = _label_regions(velocity / intervals)
    # Sectors of a cut can have different Nyquist velocities. Rounding a jump to whole folds tolerates that.
    boundaries = _measure_boundaries(labels, velocity / np.median(intervals))
    folds = _merge_regions(boundaries, region_sizes=np.bincount(labels.ravel()))
    return _refold_noise(velocity + folds[labels] * intervals, intervals)


def _refold_noise(velocity: NDArray[np.float32], intervals: NDArray[np.float32]) -> NDArray[np.float32]:
    """Chains of gates in clutter or patchy echo unfold to false extremes. They take the fold nearest the mean wind."""
    is_smooth = np.abs(np.diff(velocity, append=velocity[:, -1:])) < MAX_SMOOTH_STEP_M_PER_S
    is_noise = cv2.blur(is_smooth.astype(np.float32), NOISE_WINDOW) < MIN_SMOOTH_FRACTION
    coverage = np.maximum(cv2.blur(np.isfinite(velocity).astype(np.float32), MEAN_WIND_WINDOW), 1e-6)
    mean_wind = cv2.blur(np.nan_to_num(velocity), MEAN_WIND_WINDOW) / coverage
    return np.asarray(velocity - is_noise * np.rint((velocity - mean_wind) / intervals) * intervals, np.float32)


def _label_regions(phase: NDArray[np.float32]) -> NDArray[np.int32]:
    """`phase` is velocity in folds, from -0.5 to 0.5. Label 0 is no measurement."""
    bands = np.floor((phase + 0.5) * BAND_COUNT).clip(0, BAND_COUNT - 1)
    labels = np.zeros(phase.shape, np.int32)
    for band in range(BAND_COUNT):
        is_in_band = bands == band
        _, band_labels = cv2.connectedComponents(is_in_band.astype(np.uint8), connectivity=4)
        labels[is_in_band] = band_labels[is_in_band] + labels.max()
    return labels


def _measure_boundaries(labels: NDArray[np.int32], phase: NDArray[np.float32]) -> Boundaries:
    # The first radial is repeated after the last, which closes the circle.
    circle = np.arange(len(labels) + 1) % len(labels)
    pairs = [_pair_gates_in_rows(labels, phase), _pair_gates_in_rows(labels[circle].T, phase[circle].T)]
    first, second, jumps = map(np.concatenate, zip(*pairs, strict=True))

    label_count = int(labels.max()) + 1
    pair_ids = np.concatenate([first * label_count + second, second * label_count + first])
    unique_ids, id_indices, gate_counts = np.unique(pair_ids, return_inverse=True, return_counts=True)
    jump_sums = np.bincount(id_indices, np.concatenate([jumps, -jumps]))

    boundaries: Boundaries = defaultdict(dict)
    for pair_id, gate_count, jump_sum in zip(
        unique_ids.tolist(), gate_counts.tolist(), jump_sums.tolist(), strict=True
    ):
        region, neighbor = divmod(pair_id, label_count)
        boundaries[region][neighbor] = Boundary(gate_count, jump_sum)
    return boundaries


def _pair_gates_in_rows(
    labels: NDArray[np.int32], phase: NDArray[np.float32]
) -> tuple[NDArray[np.int64], NDArray[np.int64], NDArray[np.float32]]:
    """Return both labels and the jump wherever consecutive measured gates of a row are in different regions."""
    rows, columns = np.nonzero(labels)
    gate_labels = labels[rows, columns].astype(np.int64)
    is_pair = (np.diff(rows) == 0) & (np.diff(columns) <= MAX_GAP + 1) & (np.diff(gate_labels) != 0)
    return gate_labels[:-1][is_pair], gate_labels[1:][is_pair], -np.diff(phase[rows, columns])[is_pair]


def _merge_regions(boundaries: Boundaries, region_sizes: NDArray[np.intp]) -> NDArray[np.float32]:
    """Return the folds to add to each region. Empties `boundaries`."""
    heap = [
        (-boundary.gate_count, region, neighbor)
        for region, boundary_by_neighbor in boundaries.items()
        for neighbor, boundary in boundary_by_neighbor.items()
        if region < neighbor
    ]
    heapq.heapify(heap)
    merges = []
    while heap:
        _, parent, child = heapq.heappop(heap)
        if child not in boundaries.get(parent, ()):
            continue
        # Moving the shorter list of neighbours keeps the total work near linear.
        if len(boundaries[child]) > len(boundaries[parent]):
            parent, child = child, parent
        shared = boundaries[parent].pop(child)
        fold = round(shared.jump_sum / shared.gate_count)
        merges.append((parent, child, fold))

        del boundaries[child][parent]
        for neighbor, moved in boundaries.pop(child).items():
            del boundaries[neighbor][child]
            gate_count, jump_sum = boundaries[parent].get(neighbor, (0, 0.0))
            gate_count += moved.gate_count
            jump_sum += moved.jump_sum + fold * moved.gate_count
            boundaries[parent][neighbor] = Boundary(gate_count, jump_sum)
            boundaries[neighbor][parent] = Boundary(gate_count, -jump_sum)
            heapq.heappush(heap, (-gate_count, parent, neighbor))

    folds, roots = np.zeros(len(region_sizes), np.float32), np.arange(len(region_sizes))
    for parent, child, fold in reversed(merges):
        folds[child], roots[child] = folds[parent] + fold, roots[parent]
    # Folds are so far relative to an arbitrary region. Most gates of an echo are not aliased.
    mean_folds = np.bincount(roots, folds * region_sizes) / np.maximum(np.bincount(roots, region_sizes), 1)
    return np.asarray(folds - np.round(mean_folds)[roots], np.float32)
