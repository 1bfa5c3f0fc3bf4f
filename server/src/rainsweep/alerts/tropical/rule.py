"""Decides which storms have formed or changed category."""

from collections.abc import Mapping, Sequence, Set
from datetime import datetime
from typing import Literal, NamedTuple

from rainsweep.layers.staleness import is_misdated
from rainsweep.layers.storms.classification import CATEGORIES, Category
from rainsweep.layers.storms.schemas import Agency, Storm

ChangeType = Literal["formed", "upgraded", "downgraded"]


class StormState(NamedTuple):
    agency: Agency
    advisory_time: datetime
    # The last category as a tropical or subtropical cyclone. None until the system has formed.
    category: Category | None


class StormChange(NamedTuple):
    type: ChangeType
    storm: Storm


class StormDecision(NamedTuple):
    changes: list[StormChange]
    state_by_storm_id: dict[str, StormState]


def find_storm_changes(
    storms: Sequence[Storm], state_by_storm_id: Mapping[str, StormState], matched_agencies: Set[Agency], now: datetime
) -> StormDecision:
    """The storms of an agency outside `matched_agencies` come from its first ingestion, and are only recorded."""
    decision = StormDecision([], {})
    for storm in storms:
        previous = state_by_storm_id.get(storm.id) or state_by_storm_id.get(storm.former_id or "")
        if previous and _is_superseded(storm, previous, now):
            continue
        category = previous.category if previous else None
        if storm.agency not in matched_agencies:
            category = None if storm.classification == "potential" else storm.category
        elif storm.classification in ("tropical", "subtropical"):
            if storm.category != category:
                decision.changes.append(StormChange(_classify_change(category, storm.category), storm))
            category = storm.category
        decision.state_by_storm_id[storm.id] = StormState(storm.agency, storm.updated_at, category)
    return decision


def _is_superseded(storm: Storm, previous: StormState, now: datetime) -> bool:
    """An agency can correct its own advisory, but another agency's estimate for the same time is not a change."""
    # A misdated advisory would supersede every real one until its date.
    if is_misdated(previous.advisory_time, now):
        return False
    if storm.agency == previous.agency:
        return storm.updated_at < previous.advisory_time
    return storm.updated_at <= previous.advisory_time


def _classify_change(previous: Category | None, current: Category) -> ChangeType:
    if previous is None:
        return "formed"
    return "upgraded" if CATEGORIES.index(current) > CATEGORIES.index(previous) else "downgraded"
