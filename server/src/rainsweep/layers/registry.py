from rainsweep.layers.aviation.layer import AVIATION_LAYER
from rainsweep.layers.fires.layer import FIRES_LAYER
from rainsweep.layers.flights.layer import FLIGHTS_LAYER
from rainsweep.layers.fronts.layer import FRONTS_LAYER
from rainsweep.layers.quakes.layer import QUAKES_LAYER
from rainsweep.layers.storms.layer import STORMS_LAYER
from rainsweep.layers.warnings.layer import WARNINGS_LAYER
from rainsweep.layers.winds.layer import WINDS_LAYER

LAYERS = [
    WARNINGS_LAYER,
    WINDS_LAYER,
    FRONTS_LAYER,
    QUAKES_LAYER,
    STORMS_LAYER,
    AVIATION_LAYER,
    FLIGHTS_LAYER,
    FIRES_LAYER,
]
