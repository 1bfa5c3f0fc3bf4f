from rainsweep.runtime import Runtime


class GfsModelSource:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
