"""Parses the USGS summary GeoJSON feed."""

from dataclasses import replace
from typing import Any

from rainsweep.geometry import wrap_longitude
from rainsweep.layers.parsing import (
    ParsedFeed,
    parse_epoch_milliseconds,
    parse_feature_collection,
    parse_optional_time,
    parse_records,
)
from rainsweep.layers.quakes.schemas import QuakeRecord


def parse_quake_feed(body: bytes) -> ParsedFeed[QuakeRecord]:
    collection = parse_feature_collection(body)
    generated = collection.metadata.get("generated") if isinstance(collection.metadata, dict) else None
    return replace(parse_records(collection.features, _parse_quake), published_at=parse_optional_time(generated))


def _parse_quake(feature: dict[str, Any]) -> QuakeRecord | None:
    properties = feature["properties"]
    if properties["mag"] is None or properties.get("status") == "deleted":
        return None
    lon, lat, depth_km = feature["geometry"]["coordinates"]
    aliases = (properties.get("ids") or "").split(",")
    return QuakeRecord(
        id=feature["id"],
        ids=sorted({feature["id"], *aliases} - {""}),
        mag=round(properties["mag"], 2),
        depth_km=round(depth_km, 2),
        lat=round(lat, 4),
        lon=round(wrap_longitude(lon), 4),
        time=parse_epoch_milliseconds(properties["time"]),
        place=properties.get("place") or "Unnamed location",
        type=properties["type"],
    )
