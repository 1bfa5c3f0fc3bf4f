from typing import Protocol


class ModelSource(Protocol):
    pass
