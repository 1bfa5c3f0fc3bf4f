from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.events import AlertDraft, insert_events
from rainsweep.alerts.models import AlertPrefsRow, MatchedAgencyRow, StormStateRow
from rainsweep.alerts.recipients import apply_default, select_recipients
from rainsweep.alerts.tropical.rule import StormChange, StormState, find_storm_changes
from rainsweep.alerts.tropical.wording import format_storm_body, format_storm_title
from rainsweep.devices.models import DeviceRow
from rainsweep.jobs.job import Job, JobResult
from rainsweep.layers.storms.service import FEED_BY_AGENCY, load_active_storms
from rainsweep.runtime import Runtime

# The regular interval between advisories.
ALERT_LIFETIME = timedelta(hours=6)

PREFERENCE_BY_CHANGE_TYPE = {
    "formed": AlertPrefsRow.tropical_formed,
    "upgraded": AlertPrefsRow.tropical_upgraded,
    "downgraded": AlertPrefsRow.tropical_downgraded,
}


async def match_tropical_alerts(runtime: Runtime, session: AsyncSession) -> JobResult:
    now = runtime.get_time()
    active = await load_active_storms(session, now)
    matched_agencies = set(await session.scalars(select(MatchedAgencyRow.agency)))
    state_by_storm_id = {
        row.storm_id: StormState(row.agency, row.advisory_time, row.category)
        for row in await session.scalars(select(StormStateRow))
    }

    decision = find_storm_changes(active.storms, state_by_storm_id, matched_agencies, now)

    session.add_all(MatchedAgencyRow(agency=agency) for agency in active.updated_at_by_agency.keys() - matched_agencies)
    for storm_id, state in decision.state_by_storm_id.items():
        await session.merge(StormStateRow(storm_id=storm_id, **state._asdict()))
    drafts = [draft for change in decision.changes for draft in await _build_drafts(session, change, now)]
    alert_count = await insert_events(session, drafts, now)
    return JobResult({"change_count": len(decision.changes), "alert_count": alert_count}, has_new_data=alert_count > 0)


async def _build_drafts(session: AsyncSession, change: StormChange, now: datetime) -> list[AlertDraft]:
    storm = change.storm
    device_ids_by_speed_unit = await session.execute(
        select_recipients(DeviceRow.speed_unit, func.array_agg(DeviceRow.id))
        .where(apply_default(PREFERENCE_BY_CHANGE_TYPE[change.type]))
        .where(apply_default(AlertPrefsRow.tropical_basins).contains([storm.current_basin]))
        .group_by(DeviceRow.speed_unit)
    )
    return [
        AlertDraft(
            device_ids=device_ids,
            kind="tropical",
            # A storm can reach a category more than once, so the advisory time is part of the identity.
            source_id=f"{storm.id}:{storm.updated_at:%Y%m%d%H%M}:{storm.category}",
            title=format_storm_title(change),
            body=format_storm_body(storm, speed_unit),
            lat=storm.lat,
            lon=storm.lon,
            starts_at=storm.updated_at,
            expires_at=now + ALERT_LIFETIME,
        )
        for speed_unit, device_ids in device_ids_by_speed_unit
    ]


MATCH_TROPICAL_ALERTS = Job(
    "match_tropical_alerts",
    timedelta(minutes=5),
    match_tropical_alerts,
    runs_after=tuple(feed.build_job().name for feed in FEED_BY_AGENCY.values()),
)
