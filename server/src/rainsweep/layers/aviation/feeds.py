from collections.abc import Callable
from datetime import timedelta

from pydantic import TypeAdapter

from rainsweep.layers.aviation.advisory_parser import parse_airmets, parse_international_sigmets, parse_sigmets
from rainsweep.layers.aviation.metar_parser import parse_metars
from rainsweep.layers.aviation.schemas import AdvisorySource, Airport, AviationAdvisory
from rainsweep.layers.feed import Feed
from rainsweep.layers.parsing import ParsedFeed

LAYER_ID = "aviation"
POLL_INTERVAL = timedelta(minutes=5)


def _build_advisory_feed(
    name: str, parse_body: Callable[[bytes], ParsedFeed[AviationAdvisory]]
) -> Feed[AviationAdvisory]:
    return Feed(
        name,
        LAYER_ID,
        POLL_INTERVAL,
        TypeAdapter(list[AviationAdvisory]),
        # The publisher's `json` format has other names and types, and answers 204 when it has no records.
        lambda runtime, session, url: runtime.upstream.fetch_parsed(url, parse_body, query={"format": "geojson"}),
    )


ADVISORY_FEEDS: dict[AdvisorySource, Feed[AviationAdvisory]] = {
    "sigmets": _build_advisory_feed("awc_sigmets", parse_sigmets),
    "international_sigmets": _build_advisory_feed("awc_international_sigmets", parse_international_sigmets),
    "airmets": _build_advisory_feed("awc_airmets", parse_airmets),
}

METAR_FEED = Feed(
    "awc_metars",
    LAYER_ID,
    POLL_INTERVAL,
    TypeAdapter(list[Airport]),
    lambda runtime, session, url: runtime.upstream.fetch_parsed(url, parse_metars),
)
