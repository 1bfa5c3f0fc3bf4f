"""The stand-in for every upstream provider. It answers in their formats, so the real parsers run in development."""

from fastapi import FastAPI

from dev.scenario import Scenario
from dev.upstream import aviation, fires, flights, fronts, quakes, radar, storms, warnings

UPSTREAM_PATH = "/upstream"
# The server reaches the stand-in through an in-process transport, so this host is never resolved.
UPSTREAM_URL = f"http://stand-in.invalid{UPSTREAM_PATH}"
RADAR_INDEX_URL = f"{UPSTREAM_URL}/radar/public/weather-maps.json"

FEED_MODULES = [aviation, fires, flights, fronts, quakes, storms, warnings]
FEED_URLS = {name: UPSTREAM_URL + path for module in FEED_MODULES for name, path in module.FEED_PATHS.items()}


def include_upstream_routes(app: FastAPI, scenario: Scenario) -> None:
    for module in [radar, *FEED_MODULES]:
        app.include_router(module.create_router(scenario), prefix=UPSTREAM_PATH)


def create_upstream_app(scenario: Scenario) -> FastAPI:
    app = FastAPI(openapi_url=None)
    include_upstream_routes(app, scenario)
    return app
