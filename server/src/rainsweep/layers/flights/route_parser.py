"""Parses a filed route: a GeoJSON LineString, alone or in a Feature."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, TypeAdapter

from rainsweep.geometry import build_multi_line_string
from rainsweep.layers.flights.schemas import FlightPlan


class RouteLine(BaseModel):
    type: Literal["LineString"]
    coordinates: list[list[float]]


class RouteProperties(BaseModel):
    origin: str | None = None
    destination: str | None = None
    route: str | None = None


class RouteFeature(BaseModel):
    geometry: RouteLine
    properties: RouteProperties | None = None


ROUTE_ADAPTER: TypeAdapter[RouteLine | RouteFeature] = TypeAdapter(
    RouteLine | RouteFeature, config=ConfigDict(hide_input_in_errors=True)
)


def parse_filed_route(body: bytes) -> FlightPlan:
    route = ROUTE_ADAPTER.validate_json(body)
    feature = RouteFeature(geometry=route) if isinstance(route, RouteLine) else route
    properties = feature.properties or RouteProperties()
    return FlightPlan(
        route_status="filed",
        route=build_multi_line_string(feature.geometry.coordinates),
        route_text=properties.route,
        origin=properties.origin,
        destination=properties.destination,
    )
