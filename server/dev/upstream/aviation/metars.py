"""Reports of real airports, with weather that depends on their position relative to the squall line."""

import csv
import functools
import gzip
import io
import math
from dataclasses import dataclass

import airportsdata

from dev.scenario import HOME_LAT, HOME_LON, KM_PER_DEGREE, Scenario
from dev.upstream.aviation.advisories import SIGMET_HALF_LENGTH_KM

STATION_IDS = """
    KTOP KFOE KLWC KMHK KEMP KMCI KMKC KIXD KLXT KSTJ KFNB KMYZ KUKL KCNU KSLN KICT KHUT KCNK KRSL KHYS KDDC KGCK KGLD
    KBIE KLNK KOMA KGRI KLBF KDSM KCOU KDMO KJLN KSGF KSTL KTUL KPNC KOKC KDEN KDFW KIAH KORD KMSP KATL KMIA KIAD KJFK
    KBOS KPHX KSLC KLAX KSFO KSEA PANC PHNL CYYZ MMMX EGLL LFPG EDDF RJTT YSSY NZAA NFFN SBGR FAOR
"""
COLUMNS = (
    "raw_text,station_id,observation_time,latitude,longitude,temp_c,dewpoint_c,wind_dir_degrees,wind_speed_kt,"
    "wind_gust_kt,visibility_statute_mi,altim_in_hg,sky_cover,cloud_base_ft_agl,sky_cover,cloud_base_ft_agl,"
    "flight_category"
)
ALTIMETER_IN_HG = 29.78


@dataclass(frozen=True)
class Conditions:
    category: str
    wind_from_deg: int
    wind_kt: int
    gust_kt: int | None
    visibility_mi: str
    visibility_and_weather_text: str
    sky_cover: str
    cloud_base_ft: int
    temperature_c: int
    dewpoint_c: int


FAIR_CONDITIONS = Conditions("VFR", 190, 11, None, "10+", "10SM", "FEW", 5500, 27, 18)
# By the greatest distance east of the line's leading edge at which they apply, in km.
CONDITIONS_BY_DISTANCE_KM = {
    -260: Conditions("VFR", 310, 14, 21, "10+", "10SM", "SCT", 6000, 19, 9),
    -110: Conditions("MVFR", 300, 15, None, "6", "6SM -RA", "OVC", 2200, 18, 15),
    -60: Conditions("IFR", 290, 18, 26, "2", "2SM RA BR", "OVC", 800, 18, 17),
    0: Conditions("LIFR", 280, 32, 51, "0.5", "1/2SM +TSRA", "OVC", 400, 19, 18),
    45: Conditions("MVFR", 170, 16, 25, "7", "7SM VCTS", "BKN", 2800, 26, 21),
}


@functools.cache
def load_stations() -> list[airportsdata.Airport]:
    airports = airportsdata.load()
    return [airports[station_id] for station_id in STATION_IDS.split()]


def build_metar_file(scenario: Scenario) -> bytes:
    text = io.StringIO()
    csv.writer(text).writerows([COLUMNS.split(","), *(_build_row(scenario, station) for station in load_stations())])
    return gzip.compress(text.getvalue().encode())


def _select_conditions(scenario: Scenario, lat: float, lon: float) -> Conditions:
    north_km = (lat - HOME_LAT) * KM_PER_DEGREE
    if abs(north_km) > SIGMET_HALF_LENGTH_KM:
        return FAIR_CONDITIONS
    east_km = (lon - HOME_LON) * KM_PER_DEGREE * math.cos(math.radians(HOME_LAT))
    distance_km = east_km - scenario.compute_squall_east_km(scenario.get_time(), north_km)
    matches = (conditions for limit_km, conditions in CONDITIONS_BY_DISTANCE_KM.items() if distance_km <= limit_km)
    return next(matches, FAIR_CONDITIONS)


def _build_row(scenario: Scenario, station: airportsdata.Airport) -> list[object]:
    observed_at = scenario.get_time().replace(second=0, microsecond=0)
    weather = _select_conditions(scenario, station["lat"], station["lon"])
    gust_text = f"G{weather.gust_kt}" if weather.gust_kt else ""
    raw_text = (
        f"METAR {station['icao']} {observed_at:%d%H%M}Z {weather.wind_from_deg:03}{weather.wind_kt:02}{gust_text}KT "
        f"{weather.visibility_and_weather_text} {weather.sky_cover}{weather.cloud_base_ft // 100:03} "
        f"{weather.temperature_c:02}/{weather.dewpoint_c:02} A{ALTIMETER_IN_HG * 100:.0f}"
    )
    return [
        *(raw_text, station["icao"], observed_at.isoformat(), station["lat"], station["lon"]),
        *(weather.temperature_c, weather.dewpoint_c, weather.wind_from_deg, weather.wind_kt, weather.gust_kt),
        *(weather.visibility_mi, ALTIMETER_IN_HG, weather.sky_cover, weather.cloud_base_ft, "", "", weather.category),
    ]
