from rainsweep.runtime import Runtime


class WebSocketPushGateway:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
