"""Schemathesis on every operation, over loopback. FUZZ_EXAMPLE_COUNT and FUZZ_SEED widen the search."""

import asyncio
from datetime import UTC, datetime

import pytest
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.known_parameters import fetch_known_parameters
from dev.scenario import Scenario
from dev.simulation import open_simulation
from rainsweep.api.rate_limit import RateLimiter
from rainsweep.app import build_api
from tests.support.fuzzing import configure_fuzzing
from tests.support.loopback import serve_on_loopback

SCHEMA = schemathesis.openapi.from_dict(build_api().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
# Radar that the worker has not downloaded yet, and a station that has published nothing.
ALLOWED_503_CODES = {"radar_pending", "station_offline"}


@pytest.fixture(scope="module")
async def simulation():
    start_time = datetime.now(UTC)
    async with open_simulation(Scenario(start_time, lambda: start_time)) as simulation:
        await simulation.register_device()
        await simulation.run_all_jobs()
        yield simulation


@pytest.fixture(scope="module")
async def device_headers(simulation):
    return await simulation.register_device()


@pytest.fixture(scope="module")
async def known_parameters(simulation, device_headers):
    return await fetch_known_parameters(simulation, device_headers)


@pytest.fixture
async def headers(simulation, device_headers, operation):
    if operation.path.startswith("/operator/"):
        return await simulation.sign_in_operator()
    return await simulation.register_device() if operation.label == "DELETE /devices/me" else device_headers


@pytest.fixture(scope="module")
async def base_url(simulation):
    async with serve_on_loopback(simulation.app) as address:
        yield f"http://{address}"


def substitute_known_parameters(case, known_parameters, data):
    for parameters in (case.path_parameters, case.query):
        for name in sorted(known_parameters.keys() & (parameters or {})):
            if not data.draw(st.booleans(), label=f"keep generated {name}"):
                parameters[name] = known_parameters[name]


def assert_no_unexpected_server_error(response):
    if response.status_code == 503:
        assert response.json()["code"] in ALLOWED_503_CODES, response.request.url
    else:
        assert response.status_code < 500, (response.request.url, response.request.body)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_requests_get_documented_responses(simulation, base_url, known_parameters, headers, operation):
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode)

    @configure_fuzzing(default_example_count=25)
    @given(case=cases, data=st.data())
    def check_response(case, data):
        # A 429 would hide the route.
        simulation.runtime.get_component(RateLimiter).clear_counts()
        substitute_known_parameters(case, known_parameters, data)

        response = case.call(base_url=base_url, headers=headers)

        assert_no_unexpected_server_error(response)
        case.validate_response(response, checks=[status_code_conformance, response_schema_conformance])

    await asyncio.to_thread(check_response)
