from datetime import timedelta

import pytest

from tests.support.alerts import ingest_quakes, list_pushed_alerts, list_pushed_titles, update_prefs
from tests.support.devices import register_device
from tests.support.hazards import build_quake_feature


async def test_alert_uses_the_units_and_time_zone_of_the_device(runtime, update_device):
    await update_device(speed_unit="mph", time_zone="America/Chicago")

    await ingest_quakes(runtime, build_quake_feature(lat=40.05, place="Falls City, Nebraska"))

    [alert] = list_pushed_alerts(runtime)
    assert (alert.title, alert.body) == ("Magnitude 5.2 earthquake", "69 mi away at 5:55 AM. Falls City, Nebraska")


async def test_body_omits_the_distance_in_the_feed(runtime, device):
    await ingest_quakes(runtime, build_quake_feature(place="6 km NNE of Topeka, Kansas"))

    [alert] = list_pushed_alerts(runtime)
    assert alert.body.endswith(". Near Topeka, Kansas")


@pytest.mark.parametrize(("magnitude", "expected_count"), [(4.99, 0), (5.0, 1)])
async def test_minimum_magnitude_is_inclusive(runtime, device, magnitude, expected_count):
    await ingest_quakes(runtime, build_quake_feature(mag=magnitude))

    assert len(list_pushed_alerts(runtime)) == expected_count


@pytest.mark.parametrize(("radius_km", "expected_count"), [(111.19, 0), (111.2, 1)])
async def test_one_degree_of_latitude_is_111_195_m(client, runtime, device, radius_km, expected_count):
    await update_prefs(client, device, quakeRadiusKm=radius_km)

    await ingest_quakes(runtime, build_quake_feature(lat=40.05))

    assert len(list_pushed_alerts(runtime)) == expected_count


async def test_radius_reaches_across_the_antimeridian(runtime, update_device):
    await update_device(last_lat=-17, last_lon=179.9)

    await ingest_quakes(runtime, build_quake_feature(lat=-17, lon=-179.9))

    assert len(list_pushed_alerts(runtime)) == 1


async def test_quake_that_changes_its_id_alerts_once(runtime, device):
    await ingest_quakes(runtime, build_quake_feature("nc1"))
    await ingest_quakes(runtime, build_quake_feature("us1", ids=",nc1,us1,"))

    assert len(list_pushed_alerts(runtime)) == 1


async def test_quake_revised_above_the_minimum_alerts(runtime, device):
    await ingest_quakes(runtime, build_quake_feature(mag=4.8))
    await ingest_quakes(runtime, build_quake_feature(mag=5.1))

    assert list_pushed_titles(runtime) == ["Magnitude 5.1 earthquake"]


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(60, 1), (61, 0)])
async def test_quake_alerts_for_one_hour(runtime, clock, device, age_minutes, expected_count):
    await ingest_quakes(runtime, build_quake_feature(time=clock.time - timedelta(minutes=age_minutes)))

    assert len(list_pushed_alerts(runtime)) == expected_count


async def test_explosion_does_not_alert(runtime, device):
    await ingest_quakes(runtime, build_quake_feature(type="explosion"))

    assert list_pushed_alerts(runtime) == []


async def test_switch_turns_quake_alerts_off(client, runtime, device):
    await update_prefs(client, device, quake=False)

    await ingest_quakes(runtime, build_quake_feature())

    assert list_pushed_alerts(runtime) == []


async def test_device_without_a_location_does_not_stop_the_job(client, runtime, device):
    await register_device(client)

    await ingest_quakes(runtime, build_quake_feature())

    assert len(list_pushed_alerts(runtime)) == 1
