from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from fastapi import APIRouter

from rainsweep.jobs.job import Job
from rainsweep.layers.parsing import FeedParser

# Published when a layer's records changed. The payload is the layer id that the app uses.
LAYER_CHANGED_TOPIC = "layer_changed"


@dataclass(frozen=True)
class Layer:
    """What one directory under `layers/` contributes to the API, the worker and `rainsweep parse-feed`."""

    router: APIRouter
    jobs: Sequence[Job] = ()
    parsers: Mapping[str, FeedParser] = field(default_factory=dict)
