from rainsweep.layers.layer import Layer
from rainsweep.layers.quakes.feed import QUAKES_FEED
from rainsweep.layers.quakes.parser import parse_quake_feed
from rainsweep.layers.quakes.router import router

QUAKES_LAYER = Layer(router, [QUAKES_FEED.build_job()], {"usgs-quakes": parse_quake_feed})
