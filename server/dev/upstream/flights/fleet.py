"""One flight for each state of the Flight search screen."""

from dataclasses import replace
from typing import Any

from dev.upstream.flights.airborne_flight import AirborneFlight

FLIGHT_OVER_KANSAS = AirborneFlight(
    callsign="UAL90",
    icao_address="a44f10",
    registration="N37590",
    aircraft_type="B39M",
    altitude_ft=37_000,
    speed_kt=480,
    waypoints={
        "KDEN": (-104.673, 39.862),
        "GLD": (-101.692, 39.388),
        "SLN": (-97.621, 38.925),
        "MCI": (-94.737, 39.285),
        "SPI": (-89.678, 39.84),
        "VHP": (-86.368, 39.815),
        "APE": (-82.588, 40.151),
        "KIAD": (-77.46, 38.947),
    },
    start_progress=0.335,
)

FLIGHT_ACROSS_ANTIMERIDIAN = AirborneFlight(
    callsign="ANA7",
    icao_address="86e7a0",
    registration="JA790A",
    aircraft_type="B77W",
    altitude_ft=34_000,
    speed_kt=465,
    waypoints={
        "KSFO": (-122.375, 37.619),
        "45N140W": (-140, 45),
        "49N160W": (-160, 49),
        "49N170W": (-170, 49),
        "47N170E": (170, 47),
        "44N160E": (160, 44),
        "RJAA": (140.386, 35.765),
    },
    start_progress=0.62,
)

FLIGHT_WITHOUT_ROUTE = AirborneFlight(
    callsign="N172RS",
    icao_address="a12345",
    registration="N172RS",
    aircraft_type="C172",
    altitude_ft=5_500,
    speed_kt=112,
    waypoints={"KLWC": (-95.217, 39.011), "BUM": (-94.488, 38.272), "KSGF": (-93.389, 37.246)},
    start_progress=0.4,
    has_filed_route=False,
)

PRIVATE_FLIGHT = replace(
    FLIGHT_WITHOUT_ROUTE, callsign="N1PV", registration="N1PV", icao_address="a00150", database_flags=8
)

AIRBORNE_FLIGHTS = [FLIGHT_OVER_KANSAS, FLIGHT_ACROSS_ANTIMERIDIAN, FLIGHT_WITHOUT_ROUTE, PRIVATE_FLIGHT]

# Taxiing at Kansas City.
GROUND_REPORT: dict[str, Any] = {
    "hex": "a3b6c2",
    "flight": "DAL1422 ",
    "r": "N338DN",
    "t": "A321",
    "alt_baro": "ground",
    "gs": 12,
    "true_heading": 193,
    "lat": 39.3005,
    "lon": -94.7225,
    "seen_pos": 2,
}
