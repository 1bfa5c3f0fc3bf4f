"""Matches one device on request. A phone that has just entered a warning sleeps again before the job's next run."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

import shapely
from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.events import insert_events
from rainsweep.alerts.models import AlertEventRow
from rainsweep.alerts.severe.recipients import load_recipients
from rainsweep.alerts.severe.revisions import load_event_versions, revise_events
from rainsweep.alerts.severe.rule import match_warnings
from rainsweep.alerts.severe.source_ids import collect_source_ids
from rainsweep.api.dependencies import CurrentRuntime
from rainsweep.api.errors import UnavailableError
from rainsweep.devices.models import DeviceRow
from rainsweep.layers.warnings.point_lookup import WarningIndex, get_warning_index


async def find_warning_index(runtime: CurrentRuntime) -> WarningIndex | None:
    try:
        return await get_warning_index(runtime)
    except UnavailableError:
        return None


# Declare it before the session: building the index takes a connection, which a burst of requests would all be holding.
CurrentWarningIndex = Annotated[WarningIndex | None, Depends(find_warning_index)]


async def match_device_warnings(session: AsyncSession, index: WarningIndex, device_id: UUID, now: datetime) -> None:
    for recipient in await load_recipients(session, DeviceRow.id == device_id):
        nearby_indices = sorted(index.tree.query(shapely.Point(recipient.lon, recipient.lat)))
        warnings = [index.active.warnings[warning_index] for warning_index in nearby_indices]
        if not warnings:
            return
        source_ids = collect_source_ids(warning.message for warning in warnings)
        version_by_key = await load_event_versions(session, source_ids, AlertEventRow.device_id == device_id)
        decision = match_warnings(warnings, [recipient], version_by_key, now)
        await insert_events(session, decision.drafts, now)
        await revise_events(session, decision.revisions, now)
