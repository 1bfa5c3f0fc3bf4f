"""Stands in for the Aviation Weather Center."""

from typing import Any

from fastapi import APIRouter, Response

from dev.scenario import Scenario
from dev.upstream.aviation.advisories import build_airmets, build_convective_sigmet, build_international_sigmets
from dev.upstream.aviation.metars import build_metar_file

FEED_PATHS = {
    "awc_sigmets": "/aviation/airsigmet",
    "awc_international_sigmets": "/aviation/isigmet",
    "awc_airmets": "/aviation/gairmet",
    "awc_metars": "/aviation/metars.cache.csv.gz",
}


def create_router(scenario: Scenario) -> APIRouter:
    router = APIRouter(prefix="/aviation")

    @router.get("/airsigmet")
    def get_sigmets() -> dict[str, Any]:
        return {"type": "FeatureCollection", "features": [build_convective_sigmet(scenario)]}

    @router.get("/isigmet")
    def get_international_sigmets() -> dict[str, Any]:
        return {"type": "FeatureCollection", "features": build_international_sigmets(scenario.get_time())}

    @router.get("/gairmet")
    def get_airmets() -> dict[str, Any]:
        return {"type": "FeatureCollection", "features": build_airmets(scenario.get_time())}

    @router.get("/metars.cache.csv.gz")
    def get_metars() -> Response:
        return Response(build_metar_file(scenario), media_type="application/octet-stream")

    return router
