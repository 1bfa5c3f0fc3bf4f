"""Writes tracks in the ATCF notation."""

from rainsweep.layers.storms.schemas import Storm


def format_latitude(lat: float) -> str:
    return f"{round(abs(lat) * 10)}{'N' if lat >= 0 else 'S'}"


def format_longitude(lon: float) -> str:
    return f"{round(abs(lon) * 10)}{'E' if lon >= 0 else 'W'}"


def build_best_track(storm: Storm) -> str:
    return "".join(
        f"{storm.basin}, {storm.id[2:4]}, {point.time:%Y%m%d%H},   , BEST,   0, {format_latitude(point.lat):>4}, "
        f"{format_longitude(point.lon):>5}, {point.wind_kt:3}, {point.pressure_mb or 0:4}, "
        f"{get_type_code(point.category)},\n"
        for point in storm.track
    )


def get_type_code(category: str) -> str:
    return "HU" if category.startswith("H") else category
