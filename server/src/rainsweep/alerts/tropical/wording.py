from rainsweep.alerts.tropical.rule import StormChange
from rainsweep.layers.storms.classification import Basin
from rainsweep.layers.storms.schemas import Storm
from rainsweep.units import KM_PER_MILE, KM_PER_NAUTICAL_MILE, SpeedUnit

NAME_BY_BASIN: dict[Basin, str] = {
    "AL": "Atlantic",
    "EP": "East Pacific",
    "CP": "Central Pacific",
    "WP": "West Pacific",
    "IO": "North Indian Ocean",
    "SH": "Southern Hemisphere",
}
REGIONAL_TERM_BY_BASIN: dict[Basin, str] = {"WP": "typhoon", "IO": "cyclone", "SH": "cyclone"}


def format_storm_title(change: StormChange) -> str:
    storm = change.storm
    if change.type == "formed":
        return f"{_get_storm_type(storm).title()} {storm.name} has formed"
    category = f"Category {storm.category[1]} " if storm.category.startswith("H") else ""
    return f"{storm.name} {change.type} to a {category}{_get_storm_type(storm)}"


def format_storm_body(storm: Storm, speed_unit: SpeedUnit) -> str:
    speed_kmh = storm.wind_kt * KM_PER_NAUTICAL_MILE
    speed, unit_label = (speed_kmh / KM_PER_MILE, "mph") if speed_unit == "mph" else (speed_kmh, "km/h")
    # Official advisories round to 5, and users compare the two.
    return f"Sustained winds of {5 * round(speed / 5)} {unit_label}, in the {NAME_BY_BASIN[storm.current_basin]}."


def _get_storm_type(storm: Storm) -> str:
    if storm.category == "TD":
        return f"{storm.classification} depression"
    if storm.category == "TS":
        return f"{storm.classification} storm"
    return REGIONAL_TERM_BY_BASIN.get(storm.current_basin, "hurricane")
