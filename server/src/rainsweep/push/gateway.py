from typing import Protocol


class PushGateway(Protocol):
    pass
