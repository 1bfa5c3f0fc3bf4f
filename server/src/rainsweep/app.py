"""The API process: every route."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Lifespan

from rainsweep.alerts.router import router as alerts_router
from rainsweep.api.access_log import AccessLogMiddleware
from rainsweep.api.errors import ErrorBody, register_error_handlers
from rainsweep.api.no_store import NoStoreMiddleware
from rainsweep.api.rate_limit import RateLimitMiddleware
from rainsweep.devices.router import router as devices_router
from rainsweep.forecast.router import router as forecast_router
from rainsweep.geocoding.router import router as geocoding_router
from rainsweep.health.router import router as health_router
from rainsweep.layers.middleware import RepeatedLayerRequestMiddleware
from rainsweep.layers.registry import LAYERS
from rainsweep.operator.router import router as operator_router
from rainsweep.places.router import router as places_router
from rainsweep.premium.router import router as premium_router
from rainsweep.push.router import router as push_router
from rainsweep.radar.router import router as radar_router
from rainsweep.runtime import open_runtime
from rainsweep.services import Services
from rainsweep.settings import Settings
from rainsweep.stations.router import router as stations_router
from rainsweep.watch.router import router as watch_router

MAX_REQUEST_BODY_BYTES = 65_536

# A request is matched against these in order, so the layers, which every open map polls, come first.
ROUTERS = [
    *(layer.router for layer in LAYERS),
    health_router,
    devices_router,
    places_router,
    geocoding_router,
    radar_router,
    forecast_router,
    alerts_router,
    push_router,
    premium_router,
    stations_router,
    watch_router,
    operator_router,
]


def build_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Without `lifespan` the result cannot serve requests, but it can produce the OpenAPI document."""
    app = FastAPI(
        title="Rainsweep",
        version=version("rainsweep"),
        lifespan=lifespan,
        responses={"4XX": {"model": ErrorBody}, 503: {"model": ErrorBody}},
        # The operation id becomes the function name in the app's generated client.
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        # Its spans would record query strings, which hold coordinates.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    register_error_handlers(app)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_REQUEST_BODY_BYTES)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RepeatedLayerRequestMiddleware)
    app.add_middleware(RateLimitMiddleware)
    app.add_middleware(AccessLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def attach_runtime(app: FastAPI) -> AsyncIterator[None]:
        async with open_runtime(settings, services) as runtime:
            app.state.runtime = runtime
            yield

    return build_api(attach_runtime)
