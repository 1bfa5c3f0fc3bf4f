import pytest


async def test_search_returns_name_region_and_position(client):
    response = await client.get("/geocoding/search", params={"query": "topeka"})

    assert response.json()[0] == {"name": "Topeka", "region": "Kansas, United States", "lat": 39.0483, "lon": -95.678}


async def test_search_ranks_by_nearness_to_the_given_position(client):
    response = await client.get("/geocoding/search", params={"query": "portland", "lat": 42.36, "lon": -71.06})

    assert response.json()[0]["region"] == "Maine, United States"


@pytest.mark.parametrize(
    "params", [{}, {"query": "a" * 121}, {"query": "a", "lat": 1}, {"query": "a", "lat": "nan", "lon": 0}]
)
async def test_invalid_search_is_refused(client, params):
    response = await client.get("/geocoding/search", params=params)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_reverse_geocoding_names_the_point_and_keeps_its_position(client):
    response = await client.get("/geocoding/reverse", params={"lat": 39.03, "lon": -95.7})

    assert response.json() == {"name": "Topeka", "region": "Kansas, United States", "lat": 39.03, "lon": -95.7}
