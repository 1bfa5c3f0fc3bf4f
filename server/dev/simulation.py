"""The API and the stand-ins in one process without a scheduler, for tests and benchmarks that run the jobs."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from fastapi import FastAPI
from starlette.types import ASGIApp

from dev.databases import open_temporary_database
from dev.operator_login import TEST_OPERATOR_PASSWORD
from dev.purchase_verifier import VALID_PREFIX
from dev.scenario import HOME_LAT, HOME_LON, Scenario
from dev.services import create_stand_in_services
from dev.settings import build_stand_in_settings
from dev.upstream.routes import create_upstream_app
from rainsweep.app import create_app
from rainsweep.jobs.job import Job
from rainsweep.jobs.runner import run_job
from rainsweep.runtime import Runtime
from rainsweep.worker import JOBS


@dataclass(frozen=True)
class Simulation:
    app: FastAPI
    runtime: Runtime
    client: httpx.AsyncClient

    def list_jobs(self) -> list[Job]:
        """Ingestion comes before the alert jobs that read its data."""
        return [job for job in JOBS if job.is_enabled(self.runtime.settings)]

    async def run_job(self, job: Job) -> None:
        if await run_job(self.runtime, job) is None:
            raise RuntimeError(f"the job {job.name} failed")

    async def run_all_jobs(self) -> None:
        for job in self.list_jobs():
            await self.run_job(job)

    async def register_device(self) -> dict[str, str]:
        """Return the request headers of a new premium device that receives alerts at the home location."""
        headers = build_token_headers(await self.client.post("/devices", json={"platform": "ios"}))
        body_by_path = {
            "/devices/me/location": {"lat": HOME_LAT, "lon": HOME_LON},
            "/push/registration": None,
            "/entitlement": {"purchaseRef": VALID_PREFIX},
        }
        for path, body in body_by_path.items():
            (await self.client.put(path, json=body, headers=headers)).raise_for_status()
        return headers

    async def sign_in_operator(self) -> dict[str, str]:
        """Return the request headers. The token's expiry is checked against the real time."""
        response = await self.client.post("/operator/sessions", json={"password": TEST_OPERATOR_PASSWORD})
        return build_token_headers(response)


def build_token_headers(response: httpx.Response) -> dict[str, str]:
    return {"Authorization": f"Bearer {response.raise_for_status().json()['token']}"}


@asynccontextmanager
async def open_api_client(app: FastAPI) -> AsyncIterator[httpx.AsyncClient]:
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api.invalid")
    async with app.router.lifespan_context(app), client:
        yield client


@asynccontextmanager
async def open_simulation(scenario: Scenario, upstream_app: ASGIApp | None = None) -> AsyncIterator[Simulation]:
    with open_temporary_database() as database_url, TemporaryDirectory(prefix="rainsweep-") as data_directory:
        settings = build_stand_in_settings(database_url, Path(data_directory))
        # No worker would answer a request that waits for radar.
        settings.radar.wait_timeout_seconds = 0
        app = create_app(settings, create_stand_in_services(scenario, upstream_app or create_upstream_app(scenario)))
        async with open_api_client(app) as client:
            yield Simulation(app, app.state.runtime, client)
