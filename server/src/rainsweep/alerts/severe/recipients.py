import asyncio
import math
from collections.abc import Sequence

import shapely
from sqlalchemy import ColumnElement, Integer, cast, func, literal, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.models import AlertPrefsRow
from rainsweep.alerts.recipients import ALERT_LAT, ALERT_LON, apply_default, select_recipients
from rainsweep.alerts.severe.rule import WarningRecipient
from rainsweep.devices.models import DeviceRow
from rainsweep.layers.warnings.service import ActiveWarning
from rainsweep.places.models import PlaceRow


async def load_recipients(session: AsyncSession, condition: ColumnElement[bool]) -> list[WarningRecipient]:
    statement = select_recipients(
        DeviceRow.id,
        ALERT_LAT,
        ALERT_LON,
        apply_default(AlertPrefsRow.watches),
        PlaceRow.name,
        DeviceRow.time_zone,
        DeviceRow.uses_24_hour_clock,
    ).where(apply_default(AlertPrefsRow.severe), ALERT_LAT.is_not(None), condition)
    return [WarningRecipient(*row) for row in await session.execute(statement)]


async def load_nearby_recipients(session: AsyncSession, warnings: Sequence[ActiveWarning]) -> list[WarningRecipient]:
    """Filters by 1° cell, which PostgreSQL can hash, where a join on bounding boxes would compare every pair."""
    cells = await asyncio.to_thread(_list_covered_cells, warnings)
    covered_cells = select(
        func.unnest(literal([lat for lat, _ in cells], ARRAY(Integer))),
        func.unnest(literal([lon for _, lon in cells], ARRAY(Integer))),
    )
    device_cell = tuple_(cast(func.floor(ALERT_LAT), Integer), cast(func.floor(ALERT_LON), Integer))
    return await load_recipients(session, device_cell.in_(covered_cells))


def _list_covered_cells(warnings: Sequence[ActiveWarning]) -> list[tuple[int, int]]:
    """Return the south-west corner (lat, lon) of each cell that a polygon's bounding box touches."""
    polygons = shapely.get_parts(shapely.get_parts([warning.area for warning in warnings]))
    return sorted(
        {
            (lat, lon)
            for west, south, east, north in shapely.bounds(polygons)
            for lat in range(math.floor(south), math.floor(north) + 1)
            for lon in range(math.floor(west), math.floor(east) + 1)
        }
    )
