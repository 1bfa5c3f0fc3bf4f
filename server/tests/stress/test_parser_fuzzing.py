"""Every parser either accepts a damaged body or raises the one type of error that its caller handles."""

import io
import zipfile
from contextlib import suppress
from functools import partial

import httpx
import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.scenario import Scenario
from dev.upstream.flights.fleet import FLIGHT_OVER_KANSAS
from dev.upstream.routes import UPSTREAM_URL, create_upstream_app
from rainsweep.cli import PARSERS
from rainsweep.forecast.grib import parse_index
from rainsweep.layers.flights.route_parser import parse_filed_route
from rainsweep.layers.flights.trace import parse_trace
from rainsweep.layers.parsing import extract_content
from rainsweep.layers.storms.jtwc.list_parser import parse_jtwc_listings
from rainsweep.layers.storms.jtwc.warning_parser import parse_reasoning
from rainsweep.layers.storms.nhc.kmz_parser import parse_cone, parse_forecast_points
from rainsweep.layers.storms.nhc.synopsis_parser import parse_synopses
from rainsweep.layers.warnings.parser import parse_zone
from rainsweep.radar.provider import parse_radar_index
from rainsweep.stations.bucket import parse_keys
from rainsweep.upstream.client import UpstreamError
from tests.support import level2
from tests.support.clock import FakeClock
from tests.support.corruption import corrupt_body
from tests.support.fuzzing import configure_fuzzing

START_TIME = FakeClock().get_time()

PARSER_BY_FORMAT = {
    **PARSERS,
    "bucket-listing": parse_keys,
    "filed-route": parse_filed_route,
    "gfs-index": parse_index,
    "jtwc-list": parse_jtwc_listings,
    "jtwc-reasoning": parse_reasoning,
    "nhc-cone": parse_cone,
    "nhc-forecast": parse_forecast_points,
    "nhc-synopsis": parse_synopses,
    "nws-zone": parse_zone,
    "radar-index": partial(parse_radar_index, now_timestamp=START_TIME.timestamp()),
    "readsb-trace": parse_trace,
}
STAND_IN_PATH_BY_FORMAT = {
    "atcf-track": "/storms/nhc/bal012026.dat",
    "awc-airmets": "/aviation/gairmet?format=geojson",
    "awc-international-sigmets": "/aviation/isigmet?format=geojson",
    "awc-metars": "/aviation/metars.cache.csv.gz",
    "awc-sigmets": "/aviation/airsigmet?format=geojson",
    "filed-route": f"/flights/routes/{FLIGHT_OVER_KANSAS.callsign}",
    "jtwc-list": "/storms/jtwc/jtwc.rss",
    "jtwc-reasoning": "/storms/jtwc/wp0126prog.txt",
    "jtwc-storm": "/storms/jtwc/wp0126.tcw",
    "nhc-cone": "/storms/nhc/CONE.kmz",
    "nhc-forecast": "/storms/nhc/TRACK.kmz",
    "nhc-storms": "/storms/nhc/CurrentStorms.json",
    "nhc-synopsis": "/storms/nhc/index-at.xml",
    "nws-alerts": "/warnings/alerts/active",
    "radar-index": "/radar/public/weather-maps.json",
    "readsb-aircraft": f"/flights/v2/callsign/{FLIGHT_OVER_KANSAS.callsign}",
    "readsb-trace": f"/flights/traces/00/trace_recent_{FLIGHT_OVER_KANSAS.icao_address}.json",
    "usgs-quakes": "/quakes/all_month.geojson",
    "wfigs-fires": "/fires/query?f=geojson",
    "wpc-fronts": "/fronts/codsus_hr",
}
LITERAL_BODY_BY_FORMAT = {
    "bucket-listing": (
        b'<?xml version="1.0" encoding="UTF-8"?>'
        b"<ListBucketResult><Contents><Key>2026/07/28/KDMX</Key></Contents></ListBucketResult>"
    ),
    "gfs-index": b"1:0:d=2026072806:TMP:2 m above ground:3 hour fcst:\n2:5000:d=2026072806:CAPE:surface:3 hour fcst:\n",
    "nws-zone": b'{"geometry": {"type": "Polygon", "coordinates": [[[-96, 39], [-95, 39], [-95, 40], [-96, 39]]]}}',
}


@pytest.fixture(scope="module")
async def get_valid_body():
    """A function, because Hypothesis would print a dictionary of all bodies with each failure."""
    transport = httpx.ASGITransport(create_upstream_app(Scenario(START_TIME, lambda: START_TIME)))
    body_by_format = {**LITERAL_BODY_BY_FORMAT, "nexrad-level2": level2.build_volume([level2.CutSpec(0.5)])}
    async with httpx.AsyncClient(transport=transport, base_url=UPSTREAM_URL) as client:
        await client.put("/quakes/events", json={"eventCount": 0})
        for format_name, path in STAND_IN_PATH_BY_FORMAT.items():
            body_by_format[format_name] = extract_content((await client.get(path)).raise_for_status().content)
    return lambda format_name: body_by_format[format_name]


def read_kml(kmz):
    archive = zipfile.ZipFile(io.BytesIO(kmz))
    return archive.read(next(name for name in archive.namelist() if name.endswith(".kml")))


def build_kmz(kml):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        archive.writestr("doc.kml", kml)
    return output.getvalue()


@pytest.mark.parametrize("format_name", PARSER_BY_FORMAT)
def test_undamaged_body_is_accepted(get_valid_body, format_name):
    assert PARSER_BY_FORMAT[format_name](get_valid_body(format_name))


@pytest.mark.parametrize("format_name", PARSER_BY_FORMAT)
@configure_fuzzing(default_example_count=100)
@given(data=st.data())
def test_damaged_body_raises_only_the_handled_error(get_valid_body, format_name, data):
    body = data.draw(corrupt_body(get_valid_body(format_name)))

    with suppress(UpstreamError if format_name == "radar-index" else ValueError):
        PARSER_BY_FORMAT[format_name](body)


@pytest.mark.parametrize("format_name", ["nhc-cone", "nhc-forecast"])
@configure_fuzzing(default_example_count=100)
@given(data=st.data())
def test_damaged_kml_in_an_intact_archive_raises_only_value_error(get_valid_body, format_name, data):
    kml = data.draw(corrupt_body(read_kml(get_valid_body(format_name))))

    with suppress(ValueError):
        PARSER_BY_FORMAT[format_name](build_kmz(kml))


@pytest.mark.parametrize("format_name", PARSERS)
@configure_fuzzing(default_example_count=100)
@given(data=st.data())
def test_records_of_a_damaged_body_survive_a_json_round_trip(get_valid_body, format_name, data):
    """A stored snapshot that cannot be loaded would fail every request for its layer."""
    body = data.draw(corrupt_body(get_valid_body(format_name)))
    records = []
    with suppress(ValueError):
        records = PARSERS[format_name](body).records

    assert [record.model_validate_json(record.model_dump_json()) for record in records] == records
