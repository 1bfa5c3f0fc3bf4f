import asyncio
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from rainsweep.api.caching import build_private_response, encode_json_body
from rainsweep.api.dependencies import CurrentRuntime
from rainsweep.api.errors import InvalidRequestError
from rainsweep.api.rate_limit import get_client_address
from rainsweep.layers.flights.callsigns import list_callsigns
from rainsweep.layers.flights.schemas import Flight
from rainsweep.layers.flights.service import FlightFinder

router = APIRouter(tags=["flights"])

TypedIdent = Annotated[str, Query(max_length=32, description="A flight number or callsign: UA90, ual 90, UAL0090.")]


@router.get("/flights", response_model=Flight)
async def find_flight(request: Request, runtime: CurrentRuntime, ident: TypedIdent) -> Response:
    """The position, flown path and filed route of a flight that is being received now."""
    try:
        callsigns = list_callsigns(ident)
    except ValueError as error:
        raise InvalidRequestError("invalid_ident", str(error)) from error
    flight = await runtime.get_component(FlightFinder).find_flight(callsigns, get_client_address(request))
    return build_private_response(request, await asyncio.to_thread(encode_json_body, flight))
