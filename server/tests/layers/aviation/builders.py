import gzip
import json

SQUARE = [[-97, 38], [-95, 38], [-95, 40], [-97, 40], [-97, 38]]
VALIDITY = {"validTimeFrom": "2026-07-28T10:55:00.000Z", "validTimeTo": "2026-07-28T12:55:00.000Z"}

METAR_VALUES = {
    "raw_text": "METAR KTOP 281053Z 18012KT 10SM CLR 24/18 A2992",
    "station_id": "KTOP",
    "observation_time": "2026-07-28T10:53:00.000Z",
    "latitude": "39.07",
    "longitude": "-95.62",
    "temp_c": "24",
    "dewpoint_c": "18",
    "wind_dir_degrees": "180",
    "wind_speed_kt": "12",
    "wind_gust_kt": "",
    "visibility_statute_mi": "10+",
    "altim_in_hg": "29.92",
    "flight_category": "VFR",
}
METAR_HEADER = ",".join([*METAR_VALUES, *["sky_cover", "cloud_base_ft_agl"] * 3])


def build_feature(properties, ring):
    return {"type": "Feature", "properties": properties, "geometry": {"type": "Polygon", "coordinates": [ring]}}


def build_sigmet(ring=SQUARE, **properties):
    defaults = {"icaoId": "KKCI", "airSigmetType": "SIGMET", "seriesId": "7C", "hazard": "CONVECTIVE", **VALIDITY}
    return build_feature(defaults | properties, ring)


def build_international_sigmet(ring=SQUARE, **properties):
    return build_feature({"firId": "NZZO", "seriesId": "3", "hazard": "TURB", **VALIDITY} | properties, ring)


def build_airmet(ring=SQUARE, **properties):
    defaults = {"product": "ZULU", "tag": "1C", "hazard": "ICE", "validTime": "2026-07-28T12:00:00.000Z"}
    return build_feature(defaults | properties, ring)


def encode_features(*features):
    return json.dumps({"type": "FeatureCollection", "features": features}).encode()


def build_metar_row(clouds=",,,,,", **values):
    return ",".join([*(METAR_VALUES | values).values(), clouds])


def encode_metars(*rows):
    return "\n".join([METAR_HEADER, *rows]).encode()


def compress_metars(*rows):
    return gzip.compress(encode_metars(*rows))
