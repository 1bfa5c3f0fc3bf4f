"""Storm records, and the agencies' responses for them."""

import json
from datetime import UTC, datetime

from dev.upstream.storms import jtwc, nhc
from dev.upstream.storms.atcf import build_best_track
from rainsweep.jobs.runner import run_job
from rainsweep.layers.storms.schemas import Storm
from rainsweep.layers.storms.track import attach_track
from tests.support.feed_faults import load_snapshot

ADVISORY_TIME = datetime(2026, 7, 28, 9, tzinfo=UTC)

NHC_URL = "https://nhc.test"
JTWC_URL = "https://jtwc.test"
CONE_URL = f"{NHC_URL}/CONE.kmz"
FORECAST_URL = f"{NHC_URL}/TRACK.kmz"
TRACK_URL = "https://tracks.test/bal132026.dat"
SYNOPSIS_URL = f"{NHC_URL}/index-at.xml"
STORM_FEED_URLS = {
    "nhc_storms": f"{NHC_URL}/CurrentStorms.json",
    "nhc_track": "https://tracks.test/b{id}.dat",
    "nhc_synopsis": NHC_URL + "/index-{basin}.xml",
    "jtwc_storms": f"{JTWC_URL}/jtwc.rss",
}


def build_storm(**overrides):
    fields = {
        "id": "al132026",
        "name": "Marlow",
        "basin": "AL",
        "agency": "NHC",
        "classification": "tropical",
        "lat": 12.0,
        "lon": -84.0,
        "wind_kt": 70,
        "updated_at": ADVISORY_TIME,
    }
    storm = Storm(**fields | overrides)
    return attach_track(storm, storm.track)


def encode_nhc_list(*entries):
    return json.dumps({"activeStorms": entries}).encode()


def build_nhc_bodies(storm, **entry_overrides):
    """Return the body of each NHC product by URL."""
    return {
        STORM_FEED_URLS["nhc_storms"]: encode_nhc_list(nhc.build_list_entry(storm, NHC_URL) | entry_overrides),
        CONE_URL: nhc.build_cone_kmz(storm),
        FORECAST_URL: nhc.build_forecast_kmz(storm),
        TRACK_URL: build_best_track(storm).encode(),
        SYNOPSIS_URL: nhc.build_basin_rss(storm).encode(),
    }


def build_jtwc_bodies(*storms):
    """Return the body of each JTWC product by URL."""
    body_by_url = {STORM_FEED_URLS["jtwc_storms"]: jtwc.build_rss(storms, JTWC_URL).encode()}
    for storm in storms:
        url_prefix = f"{JTWC_URL}/{jtwc.get_product_prefix(storm)}"
        body_by_url[f"{url_prefix}.tcw"] = jtwc.build_warning(storm).encode()
        body_by_url[f"{url_prefix}prog.txt"] = jtwc.build_reasoning(storm).encode()
    return body_by_url


def serve_bodies(upstream, body_by_url):
    for url, body in body_by_url.items():
        upstream.set_response(url, content=body)


async def ingest_storms(runtime, feed):
    assert await run_job(runtime, feed.build_job()), "the run must succeed"
    return (await load_snapshot(runtime, feed)).records
