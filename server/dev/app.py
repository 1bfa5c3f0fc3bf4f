"""The development server: the product's API and worker in one process, with the stand-ins and controls beside them."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.controls import create_controls_router
from dev.faults import Fault, FaultMiddleware
from dev.scenario import Scenario
from dev.services import create_live_services, create_stand_in_services
from dev.upstream.routes import include_upstream_routes
from rainsweep.app import create_app
from rainsweep.jobs.scheduler import schedule_jobs
from rainsweep.settings import Settings
from rainsweep.worker import JOBS


def create_development_app(settings: Settings, scenario: Scenario, *, is_live: bool) -> FastAPI:
    @asynccontextmanager
    async def run_api_and_jobs(app: FastAPI) -> AsyncIterator[None]:
        async with api.router.lifespan_context(api), schedule_jobs(api.state.runtime, JOBS):
            yield

    app = FastAPI(lifespan=run_api_and_jobs, openapi_url=None)
    api = create_app(settings, create_live_services() if is_live else create_stand_in_services(scenario, app))

    fault_by_path_prefix: dict[str, Fault] = {}
    app.add_middleware(FaultMiddleware, fault_by_path_prefix=fault_by_path_prefix)
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
    app.include_router(create_controls_router(api, fault_by_path_prefix))
    include_upstream_routes(app, scenario)
    app.mount("/", api)
    return app
