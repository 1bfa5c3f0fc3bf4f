from rainsweep.layers.fronts.feed import FRONTS_FEED
from rainsweep.layers.fronts.parser import parse_surface_bulletin
from rainsweep.layers.fronts.router import router
from rainsweep.layers.layer import Layer

FRONTS_LAYER = Layer(router, [FRONTS_FEED.build_job()], {"wpc-fronts": parse_surface_bulletin})
