"""Walks the OpenAPI document, so that an endpoint added later is checked too."""

import asyncio
import json
import re
from collections import defaultdict

import pytest

from rainsweep.app import build_api
from rainsweep.geometry import build_multi_polygon
from rainsweep.layers.feed import Snapshot
from rainsweep.layers.storms.nhc.feed import NHC_STORMS_FEED
from tests.support.premium import register_premium_device
from tests.support.storms import build_storm

DOCUMENT = build_api().openapi()
OPERATIONS = [(method, path, item) for path, items in DOCUMENT["paths"].items() for method, item in items.items()]
PREMIUM_FIELD_PATTERN = re.compile(r'"(cone|synopsis|forecastPoints|tilts|colorStops|beamHeightKm)":')
STORM = build_storm(synopsis="Official synopsis", cone=build_multi_polygon([[[(-84, 12), (-86, 15), (-82, 15)]]]))
VALUE_BY_PARAMETER = defaultdict(lambda: "1", stormId=STORM.id, stationId="KDMX", lat=STORM.lat, lon=STORM.lon)


def expand_references(schema):
    """Return the JSON of `schema` followed by that of every schema that it refers to."""
    text, expanded_names = json.dumps(schema), set()
    while names := set(re.findall(r'#/components/schemas/([^"]+)', text)) - expanded_names:
        text += json.dumps([DOCUMENT["components"]["schemas"][name] for name in names])
        expanded_names |= names
    return text


PREMIUM_OPERATIONS = [
    (method, path)
    for method, path, operation in OPERATIONS
    if path.startswith("/stations") or PREMIUM_FIELD_PATTERN.search(expand_references(operation["responses"]))
]


@pytest.fixture
async def stored_storm(runtime):
    async with runtime.create_session.begin() as session:
        await NHC_STORMS_FEED.store_snapshot(session, Snapshot([STORM], runtime.get_time()))


async def list_paths_with_premium_data(client, device):
    async def has_premium_data(path, operation):
        names = [item["name"] for item in operation.get("parameters", []) if item["in"] == "query" and item["required"]]
        params = {name: VALUE_BY_PARAMETER[name] for name in names}
        response = await client.get(path.format_map(VALUE_BY_PARAMETER), params=params, headers=device.headers)
        return STORM.synopsis in response.text or PREMIUM_FIELD_PATTERN.search(response.text)

    operation_by_path = {path: operation for method, path, operation in OPERATIONS if method == "get"}
    results = await asyncio.gather(*(has_premium_data(*item) for item in operation_by_path.items()))
    return [path for path, result in zip(operation_by_path, results, strict=True) if result]


@pytest.mark.parametrize(("method", "path"), PREMIUM_OPERATIONS)
async def test_operation_that_declares_premium_data_refuses_a_free_token(client, device, method, path):
    response = await client.request(method, path.format_map(VALUE_BY_PARAMETER), headers=device.headers)

    assert (response.status_code, response.json()["code"]) == (403, "premium_required")


@pytest.mark.parametrize(("method", "path"), PREMIUM_OPERATIONS)
async def test_operation_that_declares_premium_data_requires_a_token(client, method, path):
    assert (await client.request(method, path.format_map(VALUE_BY_PARAMETER))).status_code == 401


async def test_free_token_gets_no_premium_data_from_any_endpoint(client, device, stored_storm):
    assert await list_paths_with_premium_data(client, device) == []


async def test_premium_token_gets_premium_data_from_the_same_requests(client, runtime, stored_storm):
    device = await register_premium_device(client, runtime)

    assert await list_paths_with_premium_data(client, device) == ["/layers/storms/{stormId}"]
