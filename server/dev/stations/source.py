from dev.scenario import Scenario
from rainsweep.runtime import Runtime
from rainsweep.stations.source import StationSource


def create_stand_in_station_source(runtime: Runtime, scenario: Scenario) -> StationSource:
    return object()
