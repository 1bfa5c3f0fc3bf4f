import json
from pathlib import Path

import pytest

from benchmarks.nowcast import scoring
from benchmarks.nowcast.events import list_events
from rainsweep.nowcast.forecast import compute_point_forecasts

pytestmark = pytest.mark.recorded

BASELINES = json.loads(Path(scoring.__file__).with_name("baseline_scores.json").read_text())


@pytest.mark.parametrize("event_name", ["finland-20160928", "netherlands-20100826", "switzerland-20150515"])
def test_the_packaged_network_matches_sprog_on_weather_outside_its_fit(samples_directory, event_name):
    event = next(event for event in list_events(samples_directory / "radar-events") if event.name == event_name)

    metrics = scoring.pool_ratios(scoring.score_event(event, compute_point_forecasts))

    assert metrics["csi_0.5_30"] >= BASELINES["forecast_sprog"][event_name]["csi_0.5_30"] - 0.01
