import json
from pathlib import Path

import pytest

from benchmarks.nowcast import scoring
from benchmarks.nowcast.events import list_events
from rainsweep.nowcast.forecast import compute_point_forecasts

pytestmark = pytest.mark.recorded

BASELINES = json.loads(Path(scoring.__file__).with_name("baseline_scores.json").read_text())
HELD_OUT_EVENT_NAMES = ["finland-20160928", "netherlands-20100826", "switzerland-20150515"]


def score_packaged_network(samples_directory, event_name):
    event = next(event for event in list_events(samples_directory / "radar-events") if event.name == event_name)
    return scoring.pool_ratios(scoring.score_event(event, compute_point_forecasts))


@pytest.mark.parametrize("event_name", HELD_OUT_EVENT_NAMES)
def test_the_probability_is_calibrated_where_alerts_are_decided(samples_directory, event_name):
    metrics = score_packaged_network(samples_directory, event_name)

    assert metrics["marginal_frequency_30"] == pytest.approx(metrics["marginal_probability_30"], abs=0.05)


@pytest.mark.parametrize("event_name", HELD_OUT_EVENT_NAMES)
def test_the_packaged_network_matches_sprog_on_weather_outside_its_fit(samples_directory, event_name):
    metrics = score_packaged_network(samples_directory, event_name)

    assert metrics["csi_0.5_30"] >= BASELINES["forecast_sprog"][event_name]["csi_0.5_30"] - 0.01
