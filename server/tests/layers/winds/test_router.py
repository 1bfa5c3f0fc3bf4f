import base64

import numpy as np
import pytest

from rainsweep.forecast.grib import decode_message
from tests.support.grib_files import read_grib_messages
from tests.support.model_cycles import store_model_cycle

CALM = np.zeros((181, 360))


def store_winds(runtime, level, eastward, northward=CALM):
    store_model_cycle(runtime, **{f"{level}_wind_u": eastward, f"{level}_wind_v": northward})


async def fetch_wind(client, level, lat, lon):
    field = (await client.get("/layers/winds", params={"level": level})).json()
    grids = (np.frombuffer(base64.b64decode(field[name]), np.int8) for name in ("eastward", "northward"))
    return [grid.reshape(181, 360)[90 - lat, lon] * field["mpsPerUnit"] for grid in grids]


async def test_winds_are_unavailable_without_a_cycle(client):
    response = await client.get("/layers/winds")

    assert (response.status_code, response.json()["code"]) == (503, "layer_unavailable")


async def test_unknown_level_is_refused(client):
    assert (await client.get("/layers/winds?level=500mb")).status_code == 422


async def test_finer_model_grid_is_reduced_to_one_degree(client, runtime):
    eastward = np.zeros((361, 720))
    eastward[100, 520] = 60
    store_winds(runtime, "jet", eastward)

    assert await fetch_wind(client, "jet", 40, -100) == [60, 0]


async def test_wind_is_interpolated_to_the_current_hour(client, runtime):
    store_winds(runtime, "surface", lambda hour: CALM + 2 * hour)

    assert await fetch_wind(client, "surface", 0, 0) == [10, 0]


async def test_extreme_wind_keeps_its_sign(client, runtime):
    store_winds(runtime, "surface", CALM + 70, CALM - 70)

    assert await fetch_wind(client, "surface", 0, 0) == pytest.approx([50.8, -50.8])


async def test_incompressible_field_is_under_150_kb(client, runtime):
    store_winds(runtime, "jet", *np.random.default_rng(0).uniform(-127, 127, (2, 181, 360)))

    response = await client.get("/layers/winds?level=jet")

    assert 100_000 < response.num_bytes_downloaded < 150_000


@pytest.mark.recorded
async def test_real_surface_wind_gives_its_reference_value(client, runtime, samples_directory):
    messages = read_grib_messages(samples_directory / "gfs/2026091200_0p25_f003.grib2")
    store_winds(runtime, "surface", *map(decode_message, messages))

    assert await fetch_wind(client, "surface", -34, 151) == pytest.approx([-2.26, -1.29], abs=0.2)
