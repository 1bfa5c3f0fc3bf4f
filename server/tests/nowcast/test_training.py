from pathlib import Path

import numpy as np
import pytest

from benchmarks.nowcast import training
from benchmarks.nowcast.events import RadarEvent
from benchmarks.nowcast.training_data import TrainingCase
from rainsweep.nowcast.network import MODEL_LEAD_MINUTES, build_network, convert_logits_to_probability


def build_bounds(west):
    return {"west": west, "south": 30, "east": west + 6, "north": 36}


def test_the_fitted_network_returns_the_observed_frequencies(monkeypatch):
    monkeypatch.setattr(training, "STEP_COUNT", 400)
    generator = np.random.default_rng(0)
    frequencies = generator.choice([0.2, 0.7], 60_000)
    features = (100 * frequencies[:, np.newaxis]).astype(np.float32)
    observed_dbz = np.where(generator.random(60_000) < frequencies, 25, 0)
    case = TrainingCase({}, 0, 0, generator.integers(len(MODEL_LEAD_MINUTES), size=60_000), features, observed_dbz)

    network = build_network(training.fit_coefficients([case], generator))

    logits = network.compute_logits(np.float32([[20], [70]]), np.array([2, 6]))
    assert convert_logits_to_probability(logits[0]) == pytest.approx([0.2, 0.7], abs=0.03)


@pytest.mark.parametrize(
    ("west", "first_minute", "expected"),
    [(0, 1000, True), (6.5, 1000, True), (7.5, 1000, False), (0, 1300, True), (0, 1301, False), (0, 759, False)],
)
def test_weather_near_a_scored_event_counts_as_overlapping(west, first_minute, expected):
    event = RadarEvent("storm", True, "NOAA", build_bounds(0), {1000: Path(), 1180: Path()})
    case = TrainingCase(build_bounds(west), first_minute, first_minute + 120, np.empty(0), np.empty(0), np.empty(0))

    assert case.overlaps_event(event) is expected
