from datetime import UTC, datetime

import pytest

from dev.upstream.storms.jtwc import build_reasoning
from rainsweep.layers.storms.jtwc.warning_parser import parse_jtwc_storm, parse_reasoning

WARNING = """WTPN51 PGTW 280900
WARNING    ATCG MIL 08E NEP 260728073000
2026072806 08E HERNAN     041  02 280 14 SATL 060
T000 210N 1785E 070 R064 020 NE QD
T012 215N 1760E 065
T024 228N 1741E 050
AMP
    012HR BECOMING EXTRATROPICAL
    024HR EXTRATROPICAL
REMARKS:
MINIMUM CENTRAL
PRESSURE AT 280600Z IS 981 MB.//
0826072718  98N1788W  80
0826072800 206N1799E  75
0826072800 206N1799E  75
0826072806 210N1785E  70
NNNN
"""


def parse_storm(text=WARNING):
    [storm] = parse_jtwc_storm(text.replace("\n", "\r\n").encode()).records
    return storm


def test_header_identifies_the_storm():
    storm = parse_storm()

    assert (storm.id, storm.name, storm.agency) == ("ep082026", "Hernan", "JTWC")
    assert storm.updated_at == datetime(2026, 7, 28, 6, tzinfo=UTC)


def test_current_state_is_read():
    storm = parse_storm()

    assert (storm.lat, storm.lon, storm.wind_kt, storm.pressure_mb) == (21.0, 178.5, 70, 981)
    assert (storm.movement.direction_degrees, storm.movement.speed_kt) == (280, 14)


def test_pressure_is_optional():
    assert parse_storm(WARNING.replace("MINIMUM CENTRAL", "")).pressure_mb is None


def test_track_has_one_point_per_time():
    assert [point.lon for point in parse_storm().track] == [-178.8, 179.9, 178.5]


def test_forecast_is_tropical_until_the_transition_is_complete():
    assert [point.is_tropical for point in parse_storm().forecast_points] == [True, False]


def test_storm_that_is_already_extratropical_is_post_tropical():
    assert parse_storm(WARNING.replace("024HR", "000HR")).classification == "post_tropical"


def test_southern_id_has_the_year_in_which_the_season_ends():
    assert parse_storm(WARNING.replace("08E", "08P")).id == "sh082027"


def test_formation_alert_is_not_a_storm():
    assert parse_jtwc_storm(b"ALERT      ATCF MIL 97X XXX 260728060000\r\n2026072806\r\nNNNN").records == []


def test_truncated_warning_is_rejected():
    with pytest.raises(ValueError, match="NNNN"):
        parse_storm(WARNING[:-20])


def test_reasoning_is_the_reflowed_forecast_discussion(typhoon):
    assert parse_reasoning(build_reasoning(typhoon).encode()) == typhoon.synopsis
