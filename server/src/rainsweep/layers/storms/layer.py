from rainsweep.layers.layer import Layer
from rainsweep.layers.storms.atcf import parse_atcf_track
from rainsweep.layers.storms.jtwc.warning_parser import parse_jtwc_storm
from rainsweep.layers.storms.nhc.list_parser import parse_nhc_storms
from rainsweep.layers.storms.router import router
from rainsweep.layers.storms.service import FEED_BY_AGENCY

STORMS_LAYER = Layer(
    router,
    [feed.build_job() for feed in FEED_BY_AGENCY.values()],
    {"nhc-storms": parse_nhc_storms, "atcf-track": parse_atcf_track, "jtwc-storm": parse_jtwc_storm},
)
