from rainsweep.layers.layer import Layer
from rainsweep.layers.warnings.feed import INGEST_WARNINGS
from rainsweep.layers.warnings.parser import parse_alert_feed
from rainsweep.layers.warnings.router import router
from rainsweep.layers.warnings.zones import INGEST_ZONES

WARNINGS_LAYER = Layer(router, [INGEST_WARNINGS, INGEST_ZONES], {"nws-alerts": parse_alert_feed})
