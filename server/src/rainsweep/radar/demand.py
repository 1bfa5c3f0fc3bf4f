"""The regions that the worker keeps up to date."""

import asyncio
from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.recipients import select_rain_alert_locations
from rainsweep.database.notifications import publish_notification
from rainsweep.radar.grid import RadarGrid, Region
from rainsweep.radar.models import RadarDemandRow
from rainsweep.runtime import Runtime

DEMAND_TOPIC = "radar_demand"
DEMAND_LIFETIME = timedelta(minutes=30)


async def record_demand(runtime: Runtime, regions: Collection[Region]) -> None:
    """Ask the worker to download `regions` now and for DEMAND_LIFETIME."""
    now = runtime.get_time()
    # A fixed row order prevents a deadlock between overlapping requests.
    rows = [{"region_column": column, "region_row": row, "requested_at": now} for column, row in sorted(regions)]
    statement = insert(RadarDemandRow).values(rows)
    async with runtime.create_session.begin() as session:
        await session.execute(statement.on_conflict_do_update("pk_radar_demand", set_={"requested_at": now}))
        await publish_notification(session, DEMAND_TOPIC)


async def list_requested_regions(runtime: Runtime) -> list[Region]:
    """Delete expired demand and return the rest, most recent first."""
    statement = select(RadarDemandRow.region_column, RadarDemandRow.region_row).order_by(
        RadarDemandRow.requested_at.desc()
    )
    cutoff = runtime.get_time() - DEMAND_LIFETIME
    # In the job's own transaction the deletion would block API requests until the run ends.
    async with runtime.create_session.begin() as session:
        await session.execute(delete(RadarDemandRow).where(RadarDemandRow.requested_at < cutoff))
        return [Region(*row) for row in await session.execute(statement)]


async def list_alert_regions(session: AsyncSession, grid: RadarGrid, now: datetime) -> list[Region]:
    """Return the regions with devices that need rain alerts, the most populous first."""
    locations = select_rain_alert_locations(now).subquery()
    lats, lons = (await session.execute(select(func.array_agg(locations.c.lat), func.array_agg(locations.c.lon)))).one()
    indices_by_region = await asyncio.to_thread(grid.group_by_region, lats or [], lons or [])
    return sorted(indices_by_region, key=lambda region: -len(indices_by_region[region]))
