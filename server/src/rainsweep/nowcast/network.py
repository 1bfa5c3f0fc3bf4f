"""A small multilayer perceptron that gives the log-odds of reaching each rain rate threshold."""

from dataclasses import dataclass
from functools import cache
from itertools import pairwise
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from rainsweep.nowcast.reflectivity import RAIN_MM_PER_HR, FloatArray

COEFFICIENTS_PATH = Path(__file__).with_name("coefficients.npz")
THRESHOLDS_MM_PER_HR = (RAIN_MM_PER_HR, 2.5, 7.6, 25.0)
# The steps lengthen with lead time because the forecast becomes smoother.
MODEL_LEAD_MINUTES = np.array([2, 5, 10, 16, 23, 30, 40, 50, 60, 70, 80, 90], dtype=np.float32)
# [lead, term]: every weight is a quadratic polynomial in the logarithm of the lead time.
LEAD_BASIS = np.vander(np.log((MODEL_LEAD_MINUTES + 2) / 25) * 0.7, 3, increasing=True).astype(np.float32)


@dataclass(frozen=True)
class Network:
    """Each layer is [lead, input + 1, output]; its last input row is the bias."""

    layers: list[FloatArray]

    def compute_logits(self, features: FloatArray, lead_indices: NDArray[np.intp]) -> FloatArray:
        """Return [threshold, N] for `features` [N, feature]. `lead_indices` [N] must be sorted."""
        logits = np.empty((len(THRESHOLDS_MM_PER_HR), len(features)), dtype=np.float32)
        boundaries = np.searchsorted(lead_indices, np.arange(len(MODEL_LEAD_MINUTES) + 1))
        for lead_index, (start, end) in enumerate(pairwise(boundaries)):
            if start == end:
                continue
            values = features[start:end].T
            for depth, layer in enumerate(self.layers):
                if depth:
                    values.clip(0, np.inf, out=values)
                values = layer[lead_index, :-1].T @ values
                values += layer[lead_index, -1:].T
            logits[:, start:end] = values
        return logits


def build_network(coefficients: list[FloatArray]) -> Network:
    """Evaluate each layer's polynomial `coefficients` [term, input + 1, output] at MODEL_LEAD_MINUTES."""
    return Network([np.tensordot(LEAD_BASIS, layer, axes=1) for layer in coefficients])


@cache
def load_network(path: Path = COEFFICIENTS_PATH) -> Network:
    with np.load(path) as archive:
        return build_network(list(archive.values()))


def convert_logits_to_probability(logits: FloatArray) -> FloatArray:
    # The logistic function in a form that cannot overflow.
    return np.asarray(0.5 + 0.5 * np.tanh(logits / 2))
