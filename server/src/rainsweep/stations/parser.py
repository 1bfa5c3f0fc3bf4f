from rainsweep.layers.parsing import FeedParser

STATION_PARSERS: dict[str, FeedParser] = {}
