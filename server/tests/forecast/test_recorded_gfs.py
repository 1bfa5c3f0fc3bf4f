import csv

import numpy as np
import pytest

from rainsweep.forecast import variables
from rainsweep.forecast.grib import decode_message, describe_message, parse_index
from rainsweep.forecast.precipitation import convert_buckets_to_rates
from tests.support.grib_files import read_grib_messages
from tests.support.model_cycles import store_model_cycle

pytestmark = pytest.mark.recorded

LOCATION_BY_COLUMN = {
    "value_41n_74w": (41, -74),
    "value_51n_0e": (51, 0),
    "value_34s_151e": (-34, 151),
    "value_1n_104e": (1, 104),
}
MESSAGE_NUMBER_BY_VARIABLE_NAME = {
    "temperature": 6,
    "humidity": 7,
    "max_temperature": 8,
    "min_temperature": 9,
    "surface_wind_u": 10,
    "surface_wind_v": 11,
    "precipitation": 14,
    "snow": 20,
    "freezing_rain": 22,
    "cape": 24,
    "cloud_cover": 25,
}


@pytest.fixture
def gfs_directory(samples_directory):
    return samples_directory / "gfs"


def get_grid_value(grid, lat, lon):
    cells_per_degree = grid.shape[1] // 360
    return grid[(90 - lat) * cells_per_degree, lon * cells_per_degree]


def test_every_global_message_gives_its_reference_values(gfs_directory):
    references = list(csv.DictReader((gfs_directory / "reference_values.csv").read_text().splitlines()))
    assert len(references) == 48

    for reference in references:
        messages = read_grib_messages(gfs_directory / reference["file"])
        grid = decode_message(messages[int(reference["message_number"]) - 1])
        actual = {"minimum": grid.min(), "maximum": grid.max(), "mean": grid.mean(dtype=float)}
        actual |= {column: get_grid_value(grid, *location) for column, location in LOCATION_BY_COLUMN.items()}
        assert actual == pytest.approx({column: float(reference[column]) for column in actual}, rel=1e-5)


def test_northward_crop_across_the_prime_meridian_gives_its_reference_values(gfs_directory):
    messages = read_grib_messages(gfs_directory / "2020090506_0p25_f000-f240_british_isles.grib2")

    winds_mps = [get_grid_value(decode_message(message), 51, 0) for message in messages[:2] + messages[-2:]]

    assert winds_mps == pytest.approx([2.12, -1.01, 2.94, 0.54], abs=0.005)


def test_index_gives_the_reference_byte_range(gfs_directory):
    index = parse_index((gfs_directory / "idx/2023110400_0p25_f021.idx").read_bytes())

    assert index[describe_message(variables.SURFACE_WIND_U, 21)] == "bytes=428651621-429621582"


def test_index_lists_every_variable(gfs_directory):
    index = parse_index((gfs_directory / "idx/2023110400_0p25_f021.idx").read_bytes())

    assert {describe_message(variable, 21) for variable in variables.VARIABLES} <= index.keys()


def test_bucket_rates_add_up_to_the_run_total(gfs_directory):
    first_bucket, _ = map(decode_message, read_grib_messages(gfs_directory / "2026103000_0p25_f006.grib2"))
    second_bucket, run_total = map(decode_message, read_grib_messages(gfs_directory / "2026103000_0p25_f009.grib2"))

    rates = convert_buckets_to_rates(np.dstack([first_bucket, second_bucket]), np.array([6.0, 9.0]))

    assert np.abs(rates @ [6, 3] - run_total).max() == pytest.approx(0, abs=0.126)


async def test_real_fields_give_their_reference_values_through_the_api(gfs_directory, runtime, client):
    messages = read_grib_messages(gfs_directory / "2022110700_1p00_f024.grib2")
    grids = {name: decode_message(messages[number - 1]) for name, number in MESSAGE_NUMBER_BY_VARIABLE_NAME.items()}
    store_model_cycle(runtime, **grids)

    forecast = (await client.get("/forecast", params={"lat": 41, "lon": -74})).json()

    expected = {"temperatureC": 16.1, "humidityPct": 31, "windSpeedKmh": 16.5, "windDirectionDeg": 327}
    assert forecast["current"].items() >= {**expected, "condition": "clear"}.items()
    assert forecast["days"][5].items() >= {"highC": 22.4, "lowC": 16.1}.items()
