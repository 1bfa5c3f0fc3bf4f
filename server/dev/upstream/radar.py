from fastapi import APIRouter

from dev.scenario import Scenario


def create_router(scenario: Scenario) -> APIRouter:
    return APIRouter(prefix="/radar")
