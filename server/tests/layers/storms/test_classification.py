import pytest

from rainsweep.layers.storms.classification import classify_wind, locate_basin


@pytest.mark.parametrize(
    ("category", "min_wind_kt", "max_wind_kt"),
    [
        ("TD", 0, 33),
        ("TS", 34, 63),
        ("H1", 64, 82),
        ("H2", 83, 95),
        ("H3", 96, 112),
        ("H4", 113, 136),
        ("H5", 137, 185),
    ],
)
def test_category_spans_its_wind_range(category, min_wind_kt, max_wind_kt):
    assert classify_wind(min_wind_kt) == classify_wind(max_wind_kt) == category


@pytest.mark.parametrize(
    ("origin_basin", "lat", "lon", "expected_basin"),
    [
        ("AL", 22, -95, "AL"),
        ("EP", 14, -95, "EP"),
        ("EP", 17, -145, "CP"),
        ("EP", 27, 152, "WP"),
        ("WP", 10, 95, "IO"),
        ("SH", -17, -175, "SH"),
    ],
)
def test_current_basin_follows_the_position(origin_basin, lat, lon, expected_basin):
    assert locate_basin(origin_basin, lat, lon) == expected_basin
