from rainsweep.layers.fires.feed import FIRES_FEED
from rainsweep.layers.fires.parser import parse_fire_feed
from rainsweep.layers.fires.router import router
from rainsweep.layers.layer import Layer

FIRES_LAYER = Layer(router, [FIRES_FEED.build_job()], {"wfigs-fires": parse_fire_feed})
