from rainsweep.layers.aviation.advisory_parser import parse_airmets, parse_international_sigmets, parse_sigmets
from rainsweep.layers.aviation.feeds import ADVISORY_FEEDS, METAR_FEED
from rainsweep.layers.aviation.metar_parser import parse_metars
from rainsweep.layers.aviation.router import router
from rainsweep.layers.layer import Layer

AVIATION_LAYER = Layer(
    router,
    jobs=[*(feed.build_job() for feed in ADVISORY_FEEDS.values()), METAR_FEED.build_job()],
    parsers={
        "awc-sigmets": parse_sigmets,
        "awc-international-sigmets": parse_international_sigmets,
        "awc-airmets": parse_airmets,
        "awc-metars": parse_metars,
    },
)
