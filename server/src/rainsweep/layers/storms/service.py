"""Combines the agencies' snapshots into one record per storm."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.layers.feed import Feed
from rainsweep.layers.storms.jtwc.feed import JTWC_STORMS_FEED
from rainsweep.layers.storms.nhc.feed import NHC_STORMS_FEED
from rainsweep.layers.storms.schemas import Agency, Storm

FEED_BY_AGENCY: dict[Agency, Feed[Storm]] = {"NHC": NHC_STORMS_FEED, "JTWC": JTWC_STORMS_FEED}

# JTWC repeats NHC's Pacific advisories without the cone, so its record wins only after NHC has missed a cycle.
NHC_PREFERENCE = timedelta(hours=6)
# The longest regular gap between advisories is 12 h, in the Southern Hemisphere.
MAX_ADVISORY_AGE = timedelta(hours=24)


@dataclass(frozen=True)
class ActiveStorms:
    storms: list[Storm]
    # The last successful download. An agency that has never been ingested is absent.
    updated_at_by_agency: Mapping[Agency, datetime]


async def load_active_storms(session: AsyncSession, now: datetime) -> ActiveStorms:
    storms = []
    updated_at_by_agency = {}
    for agency, feed in FEED_BY_AGENCY.items():
        if snapshot := await feed.load_snapshot(session):
            storms += [storm for storm in snapshot.records if now - storm.updated_at <= MAX_ADVISORY_AGE]
            updated_at_by_agency[agency] = snapshot.updated_at
    return ActiveStorms(merge_storms(storms), updated_at_by_agency)


def merge_storms(storms: Sequence[Storm]) -> list[Storm]:
    """Return one record per storm, strongest first."""
    former_ids = {storm.former_id for storm in storms}
    storm_by_id = {storm.id: storm for storm in sorted(storms, key=_get_priority) if storm.id not in former_ids}
    return sorted(storm_by_id.values(), key=lambda storm: (-storm.wind_kt, storm.id))


def _get_priority(storm: Storm) -> datetime:
    return storm.updated_at + NHC_PREFERENCE if storm.agency == "NHC" else storm.updated_at
