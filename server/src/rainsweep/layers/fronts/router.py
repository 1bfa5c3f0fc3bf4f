from fastapi import APIRouter, Request, Response

from rainsweep.layers.fronts.feed import FRONTS_FEED
from rainsweep.layers.fronts.schemas import Front, FrontsResponse, PressureCenter
from rainsweep.layers.responses import require_snapshot, serve_layer
from rainsweep.runtime import Runtime

router = APIRouter(tags=["layers"])


async def build_fronts_response(runtime: Runtime) -> FrontsResponse:
    snapshot = await require_snapshot(runtime, FRONTS_FEED)
    return FrontsResponse(
        updated_at=snapshot.updated_at,
        valid_at=snapshot.records[0].valid_at,
        fronts=[record for record in snapshot.records if isinstance(record, Front)],
        pressure_centers=[record for record in snapshot.records if isinstance(record, PressureCenter)],
    )


@router.get("/layers/fronts", response_model=FrontsResponse)
async def get_fronts(request: Request) -> Response:
    """The latest surface analysis of North America: fronts, troughs, highs and lows."""
    return await serve_layer(request, FRONTS_FEED.layer_id, build_fronts_response)
