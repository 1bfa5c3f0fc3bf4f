"""The scenario's own warnings, which are reissued as the squall line moves."""

from datetime import timedelta

from dev.scenario import Scenario, convert_offset_to_lon_lat
from dev.upstream.warnings.products import Bulletin, ProductName

REISSUE_INTERVAL = timedelta(minutes=15)
WARNING_DURATION = timedelta(minutes=45)
ZONE_PRODUCT_DURATION = timedelta(hours=8)

# West, south, east, north.
ZONE_BOUNDS = {
    "KSZ009": (-97.37, 39.57, -96.81, 40.0),
    "KSZ010": (-96.81, 39.57, -96.24, 40.0),
    "KSZ011": (-96.24, 39.57, -95.79, 40.0),
    "KSZ012": (-95.79, 39.65, -95.34, 40.0),
    "KSZ072": (-95.52, 37.73, -95.08, 38.04),
    "KSZ095": (-95.96, 37.38, -95.52, 37.73),
    "KSZ096": (-95.52, 37.38, -95.08, 37.73),
}
ZONE_PRODUCTS: list[tuple[ProductName, str, tuple[str, ...]]] = [
    ("flood_watch", "Washington; Marshall; Nemaha; Brown", ("KSZ009", "KSZ010", "KSZ011", "KSZ012")),
    ("heat_advisory", "Allen; Wilson; Neosho", ("KSZ072", "KSZ095", "KSZ096")),
]
# Vertices are (km ahead of the line's leading edge, km north of home).
STORM_PRODUCTS: list[tuple[ProductName, str, list[tuple[float, float]]]] = [
    ("severe_thunderstorm", "Pottawatomie, KS; Wabaunsee, KS", [(-32, 36), (16, 42), (19, 8), (17, -24), (-26, -22)]),
    ("tornado", "Lyon, KS; Morris, KS", [(-36, -44), (18, -29), (28, -54), (-28, -66)]),
]


def build_scenario_bulletins(scenario: Scenario) -> list[Bulletin]:
    start_time = scenario.start_time.replace(second=0, microsecond=0)
    elapsed = scenario.get_time() - start_time
    bulletins = []

    issue_time = start_time + elapsed // REISSUE_INTERVAL * REISSUE_INTERVAL
    for name, counties, vertices in STORM_PRODUCTS:
        ring = [
            convert_offset_to_lon_lat(scenario.compute_squall_east_km(issue_time, north_km) + ahead_km, north_km)
            for ahead_km, north_km in vertices
        ]
        number = 1 + elapsed // REISSUE_INTERVAL
        bulletins.append(Bulletin(name, number, counties, issue_time, issue_time + WARNING_DURATION, ring))

    period_index = elapsed // ZONE_PRODUCT_DURATION
    period_start = start_time + period_index * ZONE_PRODUCT_DURATION
    period_end = period_start + ZONE_PRODUCT_DURATION
    for name, counties, zone_ids in ZONE_PRODUCTS:
        bulletins.append(Bulletin(name, 1 + period_index, counties, period_start, period_end, zone_ids=zone_ids))
    return bulletins
