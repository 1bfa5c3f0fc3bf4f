"""HTTP controls for developers and browser tests."""

from fastapi import APIRouter, FastAPI, HTTPException

from dev.faults import Fault
from rainsweep.jobs.runner import run_job_and_dependents
from rainsweep.worker import JOBS


def create_controls_router(api: FastAPI, fault_by_path_prefix: dict[str, Fault]) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.put("/faults", status_code=204)
    async def replace_faults(faults: dict[str, Fault]) -> None:
        """`faults` maps a path prefix, such as /upstream/quakes, to its fault. An empty object clears all."""
        fault_by_path_prefix.clear()
        fault_by_path_prefix.update(faults)

    @router.post("/jobs/{job_name}", status_code=204)
    async def run_job_now(job_name: str) -> None:
        job_by_name = {job.name: job for job in JOBS}
        if job_name not in job_by_name:
            raise HTTPException(404, f"job_name must be one of {', '.join(job_by_name)}, got {job_name!r}")
        await run_job_and_dependents(api.state.runtime, job_by_name[job_name], JOBS)

    return router
