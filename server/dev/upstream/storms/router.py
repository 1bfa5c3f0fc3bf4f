"""An Atlantic hurricane with a cone in NHC's formats, and a West Pacific typhoon without one in JTWC's."""

from datetime import datetime

from fastapi import APIRouter, Request, Response
from fastapi.responses import JSONResponse, PlainTextResponse

from dev.scenario import Scenario
from dev.upstream.storms import jtwc, nhc
from dev.upstream.storms.atcf import build_best_track
from dev.upstream.storms.cyclones import build_hurricane, build_typhoon, estimate_pressure_mb
from rainsweep.api.schemas import ApiModel
from rainsweep.layers.storms.schemas import Storm, WindKt

FEED_PATHS = {
    "nhc_storms": "/storms/nhc/CurrentStorms.json",
    "nhc_track": "/storms/nhc/b{id}.dat",
    "nhc_synopsis": "/storms/nhc/index-{basin}.xml",
    "jtwc_storms": "/storms/jtwc/jtwc.rss",
}


class SpecialAdvisory(ApiModel):
    wind_kt: WindKt


def get_directory_url(request: Request) -> str:
    return str(request.url).rpartition("/")[0]


def create_router(scenario: Scenario) -> APIRouter:
    router = APIRouter(prefix="/storms", default_response_class=PlainTextResponse)
    special_wind_kt_by_time: dict[datetime, int] = {}

    def get_hurricane() -> Storm:
        storm = build_hurricane(scenario.get_time())
        for time, wind_kt in special_wind_kt_by_time.items():
            storm.wind_kt, storm.pressure_mb = wind_kt, estimate_pressure_mb(wind_kt)
            storm.updated_at = max(storm.updated_at, time)
        return storm

    @router.put("/hurricane", status_code=204)
    async def issue_special_advisory(advisory: SpecialAdvisory) -> None:
        """A dev control that upgrades or downgrades the hurricane."""
        special_wind_kt_by_time[scenario.get_time()] = advisory.wind_kt

    @router.get("/nhc/CurrentStorms.json")
    async def get_storm_list(request: Request) -> JSONResponse:
        return JSONResponse({"activeStorms": [nhc.build_list_entry(get_hurricane(), get_directory_url(request))]})

    @router.get("/nhc/b{storm_id}.dat")
    async def get_best_track() -> str:
        return build_best_track(get_hurricane())

    @router.get("/nhc/CONE.kmz")
    async def get_cone() -> Response:
        return Response(nhc.build_cone_kmz(get_hurricane()))

    @router.get("/nhc/TRACK.kmz")
    async def get_forecast_track() -> Response:
        return Response(nhc.build_forecast_kmz(get_hurricane()))

    @router.get("/nhc/index-at.xml")
    async def get_basin_rss() -> str:
        return nhc.build_basin_rss(get_hurricane())

    @router.get("/jtwc/jtwc.rss")
    async def get_warning_list(request: Request) -> str:
        return jtwc.build_rss([build_typhoon(scenario.get_time())], get_directory_url(request))

    @router.get("/jtwc/{product_prefix}.tcw")
    async def get_warning() -> str:
        return jtwc.build_warning(build_typhoon(scenario.get_time()))

    @router.get("/jtwc/{product_prefix}prog.txt")
    async def get_reasoning() -> str:
        return jtwc.build_reasoning(build_typhoon(scenario.get_time()))

    return router
