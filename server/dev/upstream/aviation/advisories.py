from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

from dev.scenario import Scenario, convert_offset_to_lon_lat

Feature = dict[str, Any]
Ring = Sequence[tuple[float, float]]

SIGMET_HALF_LENGTH_KM = 260
SIGMET_TRAILING_WIDTH_KM = 110
SIGMET_LEADING_WIDTH_KM = 10
# Real convective SIGMETs are hourly. A shorter interval keeps this one on the squall line.
SIGMET_INTERVAL_MINUTES = 15

# (FIR id, FIR name, qualifier, hazard, base ft, top ft, ring)
INTERNATIONAL_SIGMETS: list[tuple[str, str, str, str, int, int, Ring]] = [
    ("KZAK", "OAKLAND OCEANIC", "SEV", "TURB", 30_000, 38_000, [(172, 44), (188, 46), (190, 41), (174, 39)]),
    ("MMFR", "MEXICO", "POPOCATEPETL", "VA", 0, 22_000, [(-98.7, 19.1), (-97, 19.8), (-96.8, 18.9), (-98.6, 18.9)]),
    ("EGGX", "SHANWICK OCEANIC", "SEV", "ICE", 8_000, 18_000, [(-26, 58), (-16, 59), (-15, 54), (-24, 52)]),
]

AIRMETS: list[tuple[dict[str, str], Ring]] = [
    (
        {"product": "SIERRA", "hazard": "IFR", "dueTo": "CIG BLW 010 VIS BLW 3SM PCPN BR"},
        [(-100.6, 41.9), (-96.9, 43.4), (-95.9, 41.6), (-97.6, 39.6), (-100.2, 39.7)],
    ),
    (
        {"product": "SIERRA", "hazard": "MT_OBSC", "dueTo": "MTNS OBSC BY CLDS PCPN"},
        [(-108.4, 41.2), (-105.4, 41.1), (-104.9, 37.6), (-107.9, 37.2)],
    ),
    (
        {"product": "TANGO", "hazard": "TURB-HI", "severity": "MOD", "base": "240", "top": "390"},
        [(-106.5, 35.8), (-101.2, 38.6), (-98.4, 37.4), (-99.6, 34.2), (-105, 32.6)],
    ),
    (
        {"product": "ZULU", "hazard": "ICE", "severity": "MOD", "base": "FZL", "fzlbase": "090", "top": "220"},
        [(-97.8, 46.4), (-90.6, 46.2), (-89.8, 43.1), (-93.9, 41.9), (-96.8, 43.9)],
    ),
]


def build_convective_sigmet(scenario: Scenario) -> Feature:
    now = scenario.get_time()
    start = now.replace(minute=now.minute - now.minute % SIGMET_INTERVAL_MINUTES, second=0, microsecond=0)
    end = start + timedelta(hours=2)
    ring = [
        convert_offset_to_lon_lat(scenario.compute_squall_east_km(start, north_km) + east_km, north_km)
        for east_km, north_km in [
            (-SIGMET_TRAILING_WIDTH_KM, SIGMET_HALF_LENGTH_KM),
            (SIGMET_LEADING_WIDTH_KM, SIGMET_HALF_LENGTH_KM),
            (SIGMET_LEADING_WIDTH_KM, -SIGMET_HALF_LENGTH_KM),
            (-SIGMET_TRAILING_WIDTH_KM, -SIGMET_HALF_LENGTH_KM),
        ]
    ]
    properties = {
        "icaoId": "KKCI",
        "airSigmetType": "SIGMET",
        "hazard": "CONVECTIVE",
        "seriesId": "42C",
        "validTimeFrom": start,
        "validTimeTo": end,
        "altitudeLow1": None,
        "altitudeLow2": None,
        "altitudeHi1": 45_000,
        "altitudeHi2": 60_000,
        "rawAirSigmet": (
            f"WSUS32 KKCI {start:%d%H%M}\nCONVECTIVE SIGMET 42C\nVALID UNTIL {end:%H%M}Z\nMO IA KS NE OK\n"
            "FROM 20W OVR-40E OVR-20E PER-20NE END-20W OVR\n"
            "AREA SEV TS MOV FROM 27030KT. TOPS ABV FL450.\nHAIL TO 1.5 IN...WIND GUSTS TO 60KT POSS.\n"
        ),
    }
    return _build_feature(properties, ring)


def build_international_sigmets(now: datetime) -> list[Feature]:
    start = now.replace(minute=0, second=0, microsecond=0)
    end = start + timedelta(hours=4)
    return [
        _build_feature(
            {
                "firId": fir_id,
                "firName": f"{fir_id} {fir_name}",
                "seriesId": "2",
                "hazard": hazard,
                "qualifier": qualifier,
                "validTimeFrom": start,
                "validTimeTo": end,
                "base": base_ft,
                "top": top_ft,
                "rawSigmet": (
                    f"{fir_id} SIGMET 2 VALID {start:%d%H%M}/{end:%d%H%M}\n"
                    f"{fir_id} {fir_name} FIR {qualifier} {hazard} FCST "
                    f"FL{base_ft // 100:03}/{top_ft // 100:03} MOV E 15KT NC="
                ),
            },
            ring,
        )
        for fir_id, fir_name, qualifier, hazard, base_ft, top_ft, ring in INTERNATIONAL_SIGMETS
    ]


def build_airmets(now: datetime) -> list[Feature]:
    snapshot_time = now.replace(hour=now.hour - now.hour % 3, minute=0, second=0, microsecond=0)
    return [_build_feature({**hazard, "tag": "1C", "validTime": snapshot_time}, ring) for hazard, ring in AIRMETS]


def _build_feature(properties: dict[str, Any], ring: Ring) -> Feature:
    geometry = {"type": "Polygon", "coordinates": [[*ring, ring[0]]]}
    return {"type": "Feature", "properties": properties, "geometry": geometry}
