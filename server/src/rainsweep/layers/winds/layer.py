from rainsweep.layers.layer import Layer
from rainsweep.layers.winds.router import router

# The forecast's job ingests the winds with the rest of the model cycle.
WINDS_LAYER = Layer(router)
