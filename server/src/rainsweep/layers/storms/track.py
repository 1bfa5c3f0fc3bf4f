from collections.abc import Sequence

from rainsweep.layers.storms.schemas import Storm, TrackPoint


def deduplicate_track(points: Sequence[TrackPoint]) -> list[TrackPoint]:
    """Return the last point of each time, oldest first. Track formats repeat a time for each wind radius."""
    return sorted({point.time: point for point in points}.values(), key=lambda point: point.time)


def attach_track(storm: Storm, points: Sequence[TrackPoint]) -> Storm:
    """Return `storm` with a track of the `points` before its advisory, followed by the advisory's position."""
    current_point = TrackPoint(
        time=storm.updated_at,
        lat=storm.lat,
        lon=storm.lon,
        wind_kt=storm.wind_kt,
        pressure_mb=storm.pressure_mb,
        is_tropical=storm.classification not in ("potential", "post_tropical"),
    )
    past_points = [point for point in deduplicate_track(points) if point.time < storm.updated_at]
    return storm.model_copy(update={"track": [*past_points, current_point]})
