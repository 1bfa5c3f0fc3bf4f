"""Interpolation from the leads at which the network is evaluated (the knots) to the requested leads."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike

from rainsweep.nowcast.grids import build_interpolation_weights
from rainsweep.nowcast.network import MODEL_LEAD_MINUTES
from rainsweep.nowcast.reflectivity import FloatArray

# Lead 0 is the observation.
KNOT_MINUTES = np.insert(MODEL_LEAD_MINUTES, 0, 0)
# Earlier knots adjoin the observation's probability of exactly 0 or 1, which would make a parabola overshoot.
# Between the wide steps of later knots, a parabola adds false alarms and warns of no more onsets.
CURVED_KNOT_INDICES = np.flatnonzero((KNOT_MINUTES >= 5) & (KNOT_MINUTES < 30))


@dataclass(frozen=True)
class LeadWeights:
    """Both are [knot, lead], without the knots that follow the last one needed."""

    linear: FloatArray
    cubic: FloatArray

    def interpolate_probability(self, knot_probability: FloatArray) -> FloatArray:
        """Return [N, lead] from [N, knot].

        Linear weights would cut off the peak of a shower that passes between two knots. The arcsine transform follows
        the S-curve of a passing rain edge and keeps 0 and 1.
        """
        angles = np.arcsin(np.sqrt(knot_probability)) @ self.cubic
        return np.asarray(np.sin(angles.clip(0, np.pi / 2, out=angles), out=angles) ** 2)


def build_lead_weights(lead_minutes: ArrayLike) -> LeadWeights:
    leads = np.asarray(lead_minutes, dtype=np.float32)
    if leads.ndim != 1 or not ((leads >= 0) & (leads <= KNOT_MINUTES[-1])).all():
        raise ValueError(f"lead_minutes must be a sequence of values from 0 to {KNOT_MINUTES[-1]:g}, got {leads}")
    linear = build_interpolation_weights(KNOT_MINUTES, leads)
    # A Catmull-Rom spline: between knots a and b, a parabola is curvature * (lead - a) * (b - lead) below its chord.
    distance_products = (linear * (KNOT_MINUTES[:, np.newaxis] - leads) ** 2).sum(axis=0)
    cubic = linear - _build_curvature_weights() @ linear[CURVED_KNOT_INDICES] * distance_products
    knot_count = np.flatnonzero(cubic.any(axis=1)).max(initial=1) + 1
    return LeadWeights(linear[:knot_count], cubic[:knot_count])


def _build_curvature_weights() -> FloatArray:
    """Return [knot, curved knot]: the weights of the second divided difference at each of CURVED_KNOT_INDICES."""
    slopes = np.diff(np.eye(len(KNOT_MINUTES), dtype=np.float32)) / np.diff(KNOT_MINUTES)
    interior_curvatures: FloatArray = np.diff(slopes) / (KNOT_MINUTES[2:] - KNOT_MINUTES[:-2])
    return interior_curvatures[:, CURVED_KNOT_INDICES - 1]
