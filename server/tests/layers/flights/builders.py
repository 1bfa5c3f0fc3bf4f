import json

from rainsweep.layers.flights.aircraft_parser import parse_aircraft

NOW_SECONDS = 1_785_236_400


def build_report(**values):
    """A value of None omits its key, as readsb does."""
    defaults = {"hex": "a1b2c3", "flight": "UAL90   ", "lat": 39, "lon": -95, "alt_baro": 37000, "gs": 480, "track": 85}
    return {key: value for key, value in (defaults | values).items() if value is not None}


def encode_reports(*reports):
    return json.dumps({"ac": reports, "now": NOW_SECONDS * 1000}).encode()


def build_aircraft(**values):
    return parse_aircraft(encode_reports(build_report(**values))).records[0]


def build_trace_row(age_seconds, lon, altitude=37000, flags=0):
    return [-age_seconds, 39, lon, altitude, 480, 85, flags, 0, None]


def encode_trace(*rows):
    return json.dumps({"icao": "a1b2c3", "timestamp": NOW_SECONDS, "trace": rows}).encode()
