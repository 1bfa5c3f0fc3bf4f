"""The warnings in effect, with their exact areas."""

import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime

import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray
from shapely.geometry.base import BaseGeometry
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.layers.warnings.feed import WARNINGS_FEED
from rainsweep.layers.warnings.lifecycle import select_snapshot_messages
from rainsweep.layers.warnings.models import WarningZoneRow
from rainsweep.layers.warnings.schemas import WarningMessage
from rainsweep.layers.warnings.zones import list_required_zones


@dataclass(frozen=True)
class ActiveWarning:
    message: WarningMessage
    # The polygon, or a GeometryCollection of the zones that are known.
    area: BaseGeometry

    def contains_points(self, lats: ArrayLike, lons: ArrayLike) -> NDArray[np.bool_]:
        """A point on the boundary is inside."""
        masks = [
            shapely.intersects_xy(part, np.asarray(lons), np.asarray(lats)) for part in shapely.get_parts(self.area)
        ]
        return np.asarray(np.any(masks, axis=0))


@dataclass(frozen=True)
class ActiveWarnings:
    updated_at: datetime
    # Most urgent first. Several can share `message.id`.
    warnings: list[ActiveWarning]
    # Messages with a zone whose boundary is not known yet.
    incomplete_count: int


async def load_active_warnings(session: AsyncSession, time: datetime) -> ActiveWarnings | None:
    """Return None if the feed has never been ingested."""
    snapshot = await WARNINGS_FEED.load_snapshot(session)
    if snapshot is None:
        return None
    messages = select_snapshot_messages(snapshot, time)
    zones = await session.scalars(select(WarningZoneRow).where(WarningZoneRow.path.in_(list_required_zones(messages))))
    wkb_by_path = {zone.path: zone.area_wkb for zone in zones if zone.area_wkb}
    return ActiveWarnings(
        snapshot.updated_at,
        await asyncio.to_thread(_attach_areas, messages, wkb_by_path),
        sum(not message.polygon and not wkb_by_path.keys() >= set(message.zone_paths) for message in messages),
    )


def _attach_areas(messages: Sequence[WarningMessage], wkb_by_path: Mapping[str, bytes]) -> list[ActiveWarning]:
    zone_by_path = {path: shapely.from_wkb(wkb) for path, wkb in wkb_by_path.items()}
    warnings = []
    for message in messages:
        if message.polygon:
            warnings.append(ActiveWarning(message, message.polygon.to_shapely()))
        elif zones := [zone_by_path[path] for path in message.zone_paths if path in zone_by_path]:
            warnings.append(ActiveWarning(message, shapely.GeometryCollection(zones)))
    return warnings
