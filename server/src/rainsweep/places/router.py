from fastapi import APIRouter
from sqlalchemy import delete, select

from rainsweep.alerts.rain.relocation import withdraw_rain_alert_on_move
from rainsweep.api.dependencies import CurrentRuntime, RequestSession
from rainsweep.devices.auth import CurrentDevice
from rainsweep.places.models import PlaceRow
from rainsweep.places.schemas import Place, SavedPlaces

router = APIRouter(prefix="/places", tags=["places"])


@router.get("")
async def get_saved_places(device: CurrentDevice, session: RequestSession) -> SavedPlaces:
    statement = select(PlaceRow).where(PlaceRow.device_id == device.id).order_by(PlaceRow.created_at)
    rows = (await session.scalars(statement)).all()
    return SavedPlaces(
        places=[
            Place(id=row.client_id, name=row.name, lat=row.lat, lon=row.lon, created_at=row.created_at) for row in rows
        ],
        use_saved_place_id=next((row.client_id for row in rows if row.id == device.use_saved_place_id), None),
    )


@router.put("", status_code=204)
async def replace_saved_places(
    saved_places: SavedPlaces, device: CurrentDevice, session: RequestSession, runtime: CurrentRuntime
) -> None:
    """Replace all of the device's places. The phone edits its own copy, also offline, and can repeat this request."""
    row_by_client_id = {
        place.id: PlaceRow(
            client_id=place.id,
            device_id=device.id,
            name=place.name,
            lat=place.lat,
            lon=place.lon,
            created_at=place.created_at,
        )
        for place in saved_places.places
    }
    async with withdraw_rain_alert_on_move(session, device.id, runtime.get_time()):
        await session.execute(delete(PlaceRow).where(PlaceRow.device_id == device.id))
        session.add_all(row_by_client_id.values())
        await session.flush()
        alert_place_id = saved_places.use_saved_place_id
        device.use_saved_place_id = row_by_client_id[alert_place_id].id if alert_place_id else None
