from dev.scenario import Scenario


class GeneratedModelSource:
    def __init__(self, scenario: Scenario) -> None:
        self._scenario = scenario
