from rainsweep.layers.parsing import FeedParser, ParsedFeed
from rainsweep.stations.level2.index import index_volume
from rainsweep.stations.level2.records import split_records
from rainsweep.stations.schemas import RadarStation
from rainsweep.stations.sites import SITE_BY_ID


def parse_level2_volume(body: bytes) -> ParsedFeed[RadarStation]:
    summary = index_volume(split_records(body)).summary
    return ParsedFeed([summary.describe_station(SITE_BY_ID.get(summary.station_id))])


STATION_PARSERS: dict[str, FeedParser] = {"nexrad-level2": parse_level2_volume}
