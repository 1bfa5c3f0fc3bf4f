"""Fills the gaps of a download from the previous record of the same storm."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from rainsweep.geometry import compute_distance_km
from rainsweep.layers.storms.schemas import Storm
from rainsweep.layers.storms.track import attach_track

# Two advisory cycles. An older forecast would mislead more than a missing one.
MAX_PRODUCT_LAG = timedelta(hours=12)
# Unnamed depressions of different basins share names such as "Five", so a renumbered storm must also be near.
MAX_RENUMBERING_DISTANCE_KM = 500


def complete_storm(storm: Storm, previous_storms: Sequence[Storm]) -> Storm:
    previous = _find_previous_record(storm, previous_storms)
    if previous is None:
        return storm

    def is_recent(issued_at: datetime | None) -> bool:
        return issued_at is not None and storm.updated_at - issued_at <= MAX_PRODUCT_LAG

    past_points = storm.track[:-1]
    later_points = [point for point in previous.track if not past_points or point.time > past_points[-1].time]
    result = attach_track(storm, [*past_points, *later_points])
    result.former_id = previous.former_id if previous.id == storm.id else previous.id
    if storm.classification == "unknown":
        result.name = previous.name
    if not storm.cone and is_recent(previous.cone_issued_at):
        result.cone, result.cone_issued_at = previous.cone, previous.cone_issued_at
    if not storm.forecast_issued_at and is_recent(previous.forecast_issued_at):
        result.forecast_points = [point for point in previous.forecast_points if point.time > storm.updated_at]
        result.forecast_issued_at = previous.forecast_issued_at
    if not storm.synopsis and is_recent(previous.synopsis_issued_at):
        result.synopsis, result.synopsis_issued_at = previous.synopsis, previous.synopsis_issued_at
    return result


def _find_previous_record(storm: Storm, previous_storms: Sequence[Storm]) -> Storm | None:
    same_id = [other for other in previous_storms if other.id == storm.id]
    renumbered = [
        other
        for other in previous_storms
        if other.name == storm.name
        and other.updated_at < storm.updated_at
        and compute_distance_km(other.lat, other.lon, storm.lat, storm.lon) <= MAX_RENUMBERING_DISTANCE_KM
    ]
    return next(iter(same_id or renumbered), None)
