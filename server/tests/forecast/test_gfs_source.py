import eccodes
import httpx
import numpy as np
import pytest
from pydantic import ValidationError

from rainsweep.forecast.gfs_source import GfsModelSource
from rainsweep.forecast.settings import ForecastSettings
from rainsweep.forecast.source import ModelStep
from rainsweep.forecast.variables import CLOUD_COVER, PRECIPITATION, TEMPERATURE
from rainsweep.upstream.client import UpstreamError
from tests.support.model_cycles import CYCLE_TIME

URL_TEMPLATE = "https://model.test/gfs.{cycle:%Y%m%d}/{cycle:%H}/gfs.f{step:03d}"
FILE_URL = "https://model.test/gfs.20260728/06/gfs.f021"
STEP = ModelStep(CYCLE_TIME, 21)
VALUE_BY_DESCRIPTION = {
    "APCP:surface:18-21 hour acc fcst": 2,
    "APCP:surface:0-21 hour acc fcst": 30,
    "TCDC:entire atmosphere:18-21 hour ave fcst": 80,
    "TCDC:entire atmosphere:21 hour fcst": 40,
}


def encode_message(values, first_lat=90, first_lon=0):
    """Encode a global grid with a spacing of 90°."""
    handle = eccodes.codes_grib_new_from_samples("regular_ll_sfc_grib2")
    keys = {
        "Ni": 4,
        "Nj": 3,
        "iDirectionIncrementInDegrees": 90,
        "jDirectionIncrementInDegrees": 90,
        "jScansPositively": int(first_lat < 0),
        "latitudeOfFirstGridPointInDegrees": first_lat,
        "latitudeOfLastGridPointInDegrees": -first_lat,
        "longitudeOfFirstGridPointInDegrees": first_lon,
        "longitudeOfLastGridPointInDegrees": (first_lon + 270) % 360,
    }
    for key, value in keys.items():
        eccodes.codes_set(handle, key, value)
    eccodes.codes_set_values(handle, np.full(12, values, dtype=float))
    return eccodes.codes_get_message(handle)


@pytest.fixture
def settings(settings):
    forecast_settings = ForecastSettings(url_template=URL_TEMPLATE, request_interval_seconds=0)
    return settings.model_copy(update={"forecast": forecast_settings})


@pytest.fixture
def source(runtime, upstream):
    content, index = b"", ""
    for number, (description, value) in enumerate(VALUE_BY_DESCRIPTION.items(), start=1):
        index += f"{number}:{len(content)}:d=2026072806:{description}:\n"
        content += encode_message(value)

    def serve_range(request):
        first, last = request.headers["Range"].removeprefix("bytes=").split("-")
        return httpx.Response(206, content=content[int(first) : int(last) + 1 if last else None])

    upstream.set_response(f"{FILE_URL}.idx", text=index)
    upstream.set_handler(FILE_URL, serve_range)
    return GfsModelSource(runtime)


async def test_bucket_is_selected_instead_of_the_run_total(source):
    assert (await source.fetch_grid(STEP, PRECIPITATION) == 2).all()


async def test_instantaneous_last_message_is_selected_instead_of_the_average(source):
    assert (await source.fetch_grid(STEP, CLOUD_COVER) == 40).all()


async def test_index_is_downloaded_once_per_step(source, upstream):
    await source.fetch_grid(STEP, PRECIPITATION)
    await source.fetch_grid(STEP, CLOUD_COVER)

    assert [str(request.url) for request in upstream.requests] == [f"{FILE_URL}.idx", FILE_URL, FILE_URL]


async def test_northward_grid_from_180_degrees_is_reordered(source, upstream):
    upstream.set_response(FILE_URL, 206, content=encode_message(np.arange(12), first_lat=-90, first_lon=180))

    assert (await source.fetch_grid(STEP, CLOUD_COVER)).tolist() == [[10, 11, 8, 9], [6, 7, 4, 5], [2, 3, 0, 1]]


async def test_missing_message_is_named_in_the_error(source):
    with pytest.raises(UpstreamError, match="TMP:2 m above ground:21 hour fcst"):
        await source.fetch_grid(STEP, TEMPERATURE)


@pytest.mark.parametrize(
    "build_body",
    [lambda message: b"", lambda message: b"<html></html>", lambda message: message[:-9], lambda message: message * 2],
    ids=["empty", "html", "truncated", "range_ignored"],
)
async def test_unusable_message_is_rejected(source, upstream, build_body):
    upstream.set_response(FILE_URL, content=build_body(encode_message(1)))

    with pytest.raises(UpstreamError, match="one complete GRIB2 message"):
        await source.fetch_grid(STEP, CLOUD_COVER)


@pytest.mark.parametrize("status_code", [403, 404])
async def test_step_without_an_index_is_not_published(source, upstream, status_code):
    upstream.set_response(f"{FILE_URL}.idx", status_code)

    assert not await source.is_step_published(STEP)


@pytest.mark.parametrize(("status_code", "text"), [(500, ""), (429, ""), (204, ""), (200, "<html></html>")])
async def test_failing_index_is_an_error_instead_of_an_unpublished_step(source, upstream, status_code, text):
    upstream.set_response(f"{FILE_URL}.idx", status_code, text=text)

    with pytest.raises(UpstreamError):
        await source.is_step_published(STEP)


@pytest.mark.parametrize(
    "url_template", ["https://model.test/gfs", "model.test/{cycle}/{step}", "https://model.test/{cycle}/{step}/{CC}"]
)
def test_invalid_url_template_is_refused(url_template):
    with pytest.raises(ValidationError, match="url_template"):
        ForecastSettings(url_template=url_template)
