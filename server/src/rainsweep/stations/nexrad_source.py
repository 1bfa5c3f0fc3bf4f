from rainsweep.runtime import Runtime


class NexradStationSource:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
