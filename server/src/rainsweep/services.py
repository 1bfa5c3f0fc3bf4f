"""The replaceable dependencies that an entry point passes to the API and the worker."""

from __future__ import annotations

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import TYPE_CHECKING

import httpx

if TYPE_CHECKING:
    from rainsweep.forecast.source import ModelSource
    from rainsweep.premium.verifier import PurchaseVerifier
    from rainsweep.push.gateway import PushGateway
    from rainsweep.runtime import Runtime
    from rainsweep.stations.source import StationSource


@dataclass(frozen=True)
class Services:
    get_time: Callable[[], datetime]
    upstream_transport: httpx.AsyncBaseTransport
    purchase_verifier: PurchaseVerifier
    create_push_gateway: Callable[[Runtime], PushGateway]
    create_model_source: Callable[[Runtime], ModelSource]
    create_station_source: Callable[[Runtime], StationSource]
