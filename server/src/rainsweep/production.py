"""The services of the production API and worker."""

from datetime import UTC, datetime

import httpx

from rainsweep.forecast.gfs_source import GfsModelSource
from rainsweep.premium.verifier import UnconfiguredPurchaseVerifier
from rainsweep.push.websocket_gateway import WebSocketPushGateway
from rainsweep.services import Services
from rainsweep.stations.nexrad_source import NexradStationSource


def create_production_services() -> Services:
    return Services(
        get_time=lambda: datetime.now(UTC),
        upstream_transport=httpx.AsyncHTTPTransport(),
        purchase_verifier=UnconfiguredPurchaseVerifier(),
        create_push_gateway=WebSocketPushGateway,
        create_model_source=GfsModelSource,
        create_station_source=NexradStationSource,
    )
