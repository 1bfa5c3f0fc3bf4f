from typing import Protocol


class StationSource(Protocol):
    pass
