from dataclasses import replace

import httpx
from starlette.types import ASGIApp

from dev.forecast.source import GeneratedModelSource
from dev.purchase_verifier import FakePurchaseVerifier
from dev.scenario import Scenario
from dev.stations.source import create_stand_in_station_source
from rainsweep.production import create_production_services
from rainsweep.services import Services


def create_live_services() -> Services:
    return replace(create_production_services(), purchase_verifier=FakePurchaseVerifier())


def create_stand_in_services(scenario: Scenario, upstream_app: ASGIApp) -> Services:
    return replace(
        create_live_services(),
        get_time=scenario.get_time,
        upstream_transport=httpx.ASGITransport(upstream_app),
        create_model_source=lambda runtime: GeneratedModelSource(scenario),
        create_station_source=lambda runtime: create_stand_in_station_source(runtime, scenario),
    )
