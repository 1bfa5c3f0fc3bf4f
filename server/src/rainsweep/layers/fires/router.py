from fastapi import APIRouter, Request, Response

from rainsweep.layers.fires.feed import FIRES_FEED
from rainsweep.layers.fires.schemas import FiresResponse
from rainsweep.layers.responses import require_snapshot, serve_layer
from rainsweep.runtime import Runtime

router = APIRouter(tags=["layers"])


async def build_fires_response(runtime: Runtime) -> FiresResponse:
    snapshot = await require_snapshot(runtime, FIRES_FEED)
    return FiresResponse(updated_at=snapshot.updated_at, fires=snapshot.records)


@router.get("/layers/fires", response_model=FiresResponse)
async def get_fires(request: Request) -> Response:
    """Current wildfires in the United States, without prescribed burns."""
    return await serve_layer(request, FIRES_FEED.layer_id, build_fires_response)
