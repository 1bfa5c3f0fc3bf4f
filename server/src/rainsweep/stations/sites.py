"""The operational NEXRAD sites.

sites.csv has the positions of Py-ART's NEXRAD_LOCATIONS (NOAA's station history), because importing Py-ART takes
seconds, and names each site after a town of the gazetteer. Some of those positions are kilometres off, so a sweep is
georeferenced from the position in its volume.
"""

import csv
from pathlib import Path

from rainsweep.stations.schemas import RadarSite

SITE_BY_ID = {
    row["id"]: RadarSite.model_validate(row)
    for row in csv.DictReader(Path(__file__).with_suffix(".csv").read_text(encoding="utf-8").splitlines())
}
