from fastapi import APIRouter

from dev.scenario import Scenario

FEED_PATHS: dict[str, str] = {}


def create_router(scenario: Scenario) -> APIRouter:
    return APIRouter(prefix="/storms")
