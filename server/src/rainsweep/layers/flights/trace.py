"""Builds the flown path from readsb's trace files, which hold an aircraft's positions of the last day."""

from collections.abc import Iterable
from itertools import pairwise
from typing import Any

from pydantic import BaseModel, ConfigDict

from rainsweep.api.schemas import Coordinates
from rainsweep.geometry import MultiLineString, build_multi_line_string
from rainsweep.layers.flights.schemas import Aircraft
from rainsweep.layers.parsing import ParsedFeed, extract_content, parse_records

# Across a longer gap, such as an ocean without receivers, a straight line would be a guess.
MAX_GAP_SECONDS = 600
NEW_LEG_FLAG = 2


class TraceFile(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    timestamp: float
    trace: list[Any]


class TracePoint(Coordinates):
    epoch_seconds: float
    # On the ground, or where readsb detected a landing and take-off outside its coverage.
    is_leg_boundary: bool = False


def parse_trace(body: bytes) -> ParsedFeed[TracePoint]:
    trace_file = TraceFile.model_validate_json(extract_content(body))

    def parse_row(row: list[Any]) -> TracePoint:
        offset_seconds, lat, lon, altitude, _speed, _track, flags, *_ = row
        return TracePoint(
            lat=lat,
            lon=lon,
            epoch_seconds=trace_file.timestamp + offset_seconds,
            is_leg_boundary=altitude == "ground" or bool(flags & NEW_LEG_FLAG),
        )

    return parse_records(trace_file.trace, parse_row)


def build_flown_path(trace_points: Iterable[TracePoint], aircraft: Aircraft) -> MultiLineString | None:
    """Return the current leg, up to the position of `aircraft`. `trace_points` may repeat and be in any order."""
    last_point = TracePoint(lat=aircraft.lat, lon=aircraft.lon, epoch_seconds=aircraft.updated_at.timestamp())
    earlier_points = [point for point in trace_points if point.epoch_seconds < last_point.epoch_seconds]
    leg_start = max((point.epoch_seconds for point in earlier_points if point.is_leg_boundary), default=0)
    point_by_second = {round(point.epoch_seconds): point for point in earlier_points}
    leg = [point for second, point in sorted(point_by_second.items()) if second >= round(leg_start)] + [last_point]

    segments = [[(leg[0].lon, leg[0].lat)]]
    for previous, point in pairwise(leg):
        if point.epoch_seconds - previous.epoch_seconds > MAX_GAP_SECONDS:
            segments.append([])
        segments[-1].append((point.lon, point.lat))
    lines = [
        line for segment in segments if len(set(segment)) > 1 for line in build_multi_line_string(segment).coordinates
    ]
    return MultiLineString(type="MultiLineString", coordinates=lines) if lines else None
