from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Request, Response

from rainsweep.api.dependencies import CurrentRuntime
from rainsweep.api.errors import NotFoundError
from rainsweep.layers.cache import LayerCache
from rainsweep.layers.responses import build_unavailable_error, serve_layer
from rainsweep.layers.storms.schemas import STORM_ID_PATTERN, Storm, StormsResponse, StormSummary
from rainsweep.layers.storms.service import FEED_BY_AGENCY, ActiveStorms, load_active_storms
from rainsweep.premium.auth import get_premium_device
from rainsweep.runtime import Runtime

# Six failed polls in a row.
MAX_SNAPSHOT_AGE = timedelta(minutes=30)

router = APIRouter(tags=["layers"])


async def require_active_storms(runtime: Runtime) -> ActiveStorms:
    async with runtime.create_session() as session:
        active_storms = await load_active_storms(session, runtime.get_time())
    if not active_storms.updated_at_by_agency:
        raise build_unavailable_error(*(feed.name for feed in FEED_BY_AGENCY.values()))
    return active_storms


async def build_storms_response(runtime: Runtime) -> StormsResponse:
    active_storms = await require_active_storms(runtime)
    available_agencies = {
        agency
        for agency, updated_at in active_storms.updated_at_by_agency.items()
        if runtime.get_time() - updated_at <= MAX_SNAPSHOT_AGE
    }
    return StormsResponse(
        updated_at=max(active_storms.updated_at_by_agency.values()),
        storms=[StormSummary.model_validate(dict(storm)) for storm in active_storms.storms],
        unavailable_agencies=[agency for agency in FEED_BY_AGENCY if agency not in available_agencies],
    )


@router.get("/layers/storms", response_model=StormsResponse)
async def get_storms(request: Request) -> Response:
    """Active tropical cyclones worldwide with their past tracks, strongest first."""
    return await serve_layer(request, "storms", build_storms_response)


@router.get("/layers/storms/{stormId}", dependencies=[Depends(get_premium_device)])
async def get_storm(
    runtime: CurrentRuntime, storm_id: Annotated[str, Path(alias="stormId", pattern=STORM_ID_PATTERN)]
) -> Storm:
    """One storm with its forecast cone, forecast points and synopsis. Requires Premium."""
    active_storms = await runtime.get_component(LayerCache).get_value("storms", require_active_storms)
    for storm in active_storms.storms:
        if storm_id in (storm.id, storm.former_id):
            return storm
    raise NotFoundError("storm_not_found", f"No active storm has the id {storm_id}.")
