from collections.abc import Callable
from datetime import timedelta

from pydantic import TypeAdapter

from rainsweep.layers.aviation.advisory_parser import parse_airmets, parse_international_sigmets, parse_sigmets
from rainsweep.layers.aviation.metar_parser import parse_metars
from rainsweep.layers.aviation.schemas import AdvisorySource, Airport, AviationAdvisory
from rainsweep.layers.feed import Feed
from rainsweep.layers.parsing import ParsedFeed
from rainsweep.layers.staleness import AgeLimit, limit_record_age

LAYER_ID = "aviation"
POLL_INTERVAL = timedelta(minutes=5)

# The publisher removes expired advisories, so a quiet feed is empty and a stale one has only expired ones.
DOMESTIC_AGE_LIMIT: AgeLimit[AviationAdvisory] = limit_record_age(
    timedelta(minutes=30), lambda advisory: advisory.valid_to
)
# Several are issued every hour. Some last 6 h, so waiting for all to expire would take too long.
INTERNATIONAL_AGE_LIMIT: AgeLimit[AviationAdvisory] = limit_record_age(
    timedelta(hours=3), lambda advisory: advisory.valid_from
)


def _build_advisory_feed(
    name: str, parse_body: Callable[[bytes], ParsedFeed[AviationAdvisory]], age_limit: AgeLimit[AviationAdvisory]
) -> Feed[AviationAdvisory]:
    return Feed(
        name,
        LAYER_ID,
        POLL_INTERVAL,
        TypeAdapter(list[AviationAdvisory]),
        # The publisher's `json` format has other names and types, and answers 204 when it has no records.
        lambda runtime, session, url: runtime.upstream.fetch_parsed(url, parse_body, query={"format": "geojson"}),
        age_limit,
    )


ADVISORY_FEEDS: dict[AdvisorySource, Feed[AviationAdvisory]] = {
    "sigmets": _build_advisory_feed("awc_sigmets", parse_sigmets, DOMESTIC_AGE_LIMIT),
    "international_sigmets": _build_advisory_feed(
        "awc_international_sigmets", parse_international_sigmets, INTERNATIONAL_AGE_LIMIT
    ),
    "airmets": _build_advisory_feed("awc_airmets", parse_airmets, DOMESTIC_AGE_LIMIT),
}

METAR_FEED: Feed[Airport] = Feed(
    "awc_metars",
    LAYER_ID,
    POLL_INTERVAL,
    TypeAdapter(list[Airport]),
    lambda runtime, session, url: runtime.upstream.fetch_parsed(url, parse_metars),
    # Some station reports every minute.
    limit_record_age(timedelta(hours=1), lambda airport: airport.observed_at),
)
