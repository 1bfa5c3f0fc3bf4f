from datetime import UTC, datetime

import pytest

from dev.upstream.storms.nhc import build_kmz
from rainsweep.layers.storms.documents import MAX_KML_BYTES
from rainsweep.layers.storms.nhc.kmz_parser import parse_cone, parse_forecast_points


def build_point_placemark(heading="12 hr Forecast", zone="HST", lon=-170.0, style="s_point"):
    return (
        f"<Placemark><description>{heading} Valid at: 2:00 PM {zone} July 28, 2026 Maximum Wind: 40 knots</description>"
        f"<styleUrl>#{style}</styleUrl><Point><coordinates> {lon},10.0,0 </coordinates></Point></Placemark>"
    )


def parse_point(**placemark_arguments):
    [point] = parse_forecast_points(build_kmz(build_point_placemark(**placemark_arguments)))
    return point


def test_cone_with_longitudes_beyond_180_is_cut_at_the_antimeridian():
    ring = "<outerBoundaryIs><coordinates>177,10,0 192,10,0 192,12,0 177,12,0 177,10,0</coordinates></outerBoundaryIs>"

    cone = parse_cone(build_kmz(ring)).to_shapely()

    assert sorted(part.bounds for part in cone.geoms) == [(-180, 10, -168, 12), (177, 10, 180, 12)]


def test_archive_without_a_polygon_is_rejected():
    with pytest.raises(ValueError, match="enclose an area"):
        parse_cone(build_kmz(""))


def test_oversized_archive_is_rejected():
    with pytest.raises(ValueError, match="must expand to at most"):
        parse_cone(build_kmz(" " * MAX_KML_BYTES))


def test_forecast_time_is_converted_from_the_local_zone():
    assert parse_point(zone="HST").time == datetime(2026, 7, 29, 0, tzinfo=UTC)


def test_forecast_in_an_unknown_zone_is_rejected():
    with pytest.raises(ValueError, match="XYZ"):
        parse_point(zone="XYZ")


def test_forecast_longitude_beyond_180_is_wrapped():
    assert parse_point(lon=-181.6).lon == 178.4


def test_post_tropical_icon_marks_the_point():
    assert parse_point(style="xs_point").is_tropical is False


def test_initial_position_is_not_a_forecast_point():
    assert parse_forecast_points(build_kmz(build_point_placemark(heading="Advisory Information"))) == []
