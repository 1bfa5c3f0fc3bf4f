"""Writes a storm in the National Hurricane Center's formats."""

import io
import textwrap
import zipfile
from datetime import timedelta, timezone
from email.utils import format_datetime
from itertools import pairwise

import shapely

from dev.upstream.storms.atcf import get_type_code
from rainsweep.layers.storms.schemas import Storm
from rainsweep.units import KM_PER_MILE, KM_PER_NAUTICAL_MILE

ATLANTIC_STANDARD_TIME = timezone(timedelta(hours=-4), "AST")
CONE_START_RADIUS_DEGREES = 0.15
CONE_GROWTH_DEGREES_PER_DAY = 0.68


def build_list_entry(storm: Storm, products_url: str) -> dict[str, object]:
    issuance = storm.updated_at.isoformat()
    movement = storm.movement
    return {
        "id": storm.id,
        "binNumber": "AT3",
        "name": storm.name,
        "classification": get_type_code(storm.category),
        "intensity": str(storm.wind_kt),
        "pressure": str(storm.pressure_mb),
        "latitudeNumeric": storm.lat,
        "longitudeNumeric": storm.lon,
        "movementDir": movement and movement.direction_degrees,
        "movementSpeed": movement and round(movement.speed_kt * KM_PER_NAUTICAL_MILE / KM_PER_MILE),
        "lastUpdate": issuance,
        "trackCone": {"issuance": issuance, "kmzFile": f"{products_url}/CONE.kmz"},
        "forecastTrack": {"issuance": issuance, "kmzFile": f"{products_url}/TRACK.kmz"},
    }


def build_kmz(placemarks: str) -> bytes:
    document = f'<kml xmlns="http://earth.google.com/kml/2.1"><Document>{placemarks}</Document></kml>'
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("advisory.kml", document)
    return buffer.getvalue()


def build_cone_kmz(storm: Storm) -> bytes:
    """The cone is the area swept by a circle that grows along the forecast track."""
    circles = [shapely.Point(storm.lon, storm.lat).buffer(CONE_START_RADIUS_DEGREES)]
    for point in storm.forecast_points:
        lead_days = (point.time - storm.updated_at) / timedelta(days=1)
        radius_degrees = CONE_START_RADIUS_DEGREES + CONE_GROWTH_DEGREES_PER_DAY * lead_days
        circles.append(shapely.Point(point.lon, point.lat).buffer(radius_degrees))
    cone = shapely.union_all([first.union(second).convex_hull for first, second in pairwise(circles)])
    coordinates = " ".join(f"{lon:.4f},{lat:.4f},0" for lon, lat in shapely.get_coordinates(cone))
    return build_kmz(
        "<Placemark><Polygon><outerBoundaryIs><LinearRing>"
        f"<coordinates>{coordinates}</coordinates>"
        "</LinearRing></outerBoundaryIs></Polygon></Placemark>"
    )


def build_forecast_kmz(storm: Storm) -> bytes:
    return build_kmz(
        "".join(
            "<Placemark><description><![CDATA["
            f"<tr><td>{(point.time - storm.track[-1].time) // timedelta(hours=1)} hr Forecast</td></tr>"
            f"<tr><td>Valid at: {point.time.astimezone(ATLANTIC_STANDARD_TIME):%I:%M %p %Z %B %d, %Y}</td></tr>"
            f"<tr><td>Maximum Wind: {point.wind_kt} knots</td></tr>"
            f"]]></description><Point><coordinates>{point.lon},{point.lat},0</coordinates></Point></Placemark>"
            for point in storm.forecast_points
        )
    )


def build_basin_rss(storm: Storm) -> str:
    outlook = "\n \n".join(textwrap.fill(paragraph, 69) for paragraph in (storm.synopsis or "").split("\n\n"))
    return f"""<rss version="2.0"><channel><item>
<title>Hurricane {storm.name} Public Advisory Number 18</title>
<pubDate>{format_datetime(storm.updated_at)}</pubDate>
<description><![CDATA[<pre>
BULLETIN
Hurricane {storm.name} Advisory Number  18    {storm.id.upper()}

DISCUSSION AND OUTLOOK
----------------------
{outlook}

NEXT ADVISORY
-------------
In six hours.

$$</pre>]]></description>
</item></channel></rss>"""
