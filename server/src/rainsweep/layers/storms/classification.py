"""Storm categories and ocean basins."""

from bisect import bisect_right
from typing import Literal, get_args

Category = Literal["TD", "TS", "H1", "H2", "H3", "H4", "H5"]
# A potential cyclone has advisories but has not formed yet.
Classification = Literal["tropical", "subtropical", "potential", "post_tropical", "unknown"]
# Atlantic, East, Central and West Pacific, North Indian Ocean, Southern Hemisphere.
Basin = Literal["AL", "EP", "CP", "WP", "IO", "SH"]

# Weakest first, so an index is a rank.
CATEGORIES: tuple[Category, ...] = get_args(Category)
# The 1-minute sustained wind at which TS and H1 to H5 start.
CATEGORY_THRESHOLDS_KT = (34, 64, 83, 96, 113, 137)

WEST_PACIFIC_WEST_LON = 100
CENTRAL_PACIFIC_EAST_LON = -140


def classify_wind(wind_kt: int) -> Category:
    return CATEGORIES[bisect_right(CATEGORY_THRESHOLDS_KT, wind_kt)]


def locate_basin(origin_basin: Basin, lat: float, lon: float) -> Basin:
    # No meridian separates the Atlantic from the Pacific, but a storm that crosses Central America is renumbered.
    if origin_basin == "AL":
        return "AL"
    if lat < 0:
        return "SH"
    if lon > 0:
        return "WP" if lon >= WEST_PACIFIC_WEST_LON else "IO"
    return "CP" if lon <= CENTRAL_PACIFIC_EAST_LON else "EP"
