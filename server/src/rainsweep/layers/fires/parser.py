"""Parses one page of the WFIGS incident locations, an ArcGIS feature service."""

import re
from dataclasses import dataclass
from typing import Any

from rainsweep.layers.fires.schemas import Fire
from rainsweep.layers.parsing import ParsedFeed, parse_epoch_milliseconds, parse_feature_collection, parse_records

# A wildfire and a complex of wildfires. The remaining category is RX, a prescribed burn.
WILDFIRE_CATEGORIES = {"WF", "CX"}


@dataclass(frozen=True)
class FirePage:
    feed: ParsedFeed[Fire]
    # Includes the features that `feed` leaves out, so it is the distance to the next page's offset.
    feature_count: int
    has_next_page: bool


def parse_fire_page(body: bytes) -> FirePage:
    collection = parse_feature_collection(body)
    return FirePage(
        feed=parse_records(collection.features, _parse_fire),
        feature_count=len(collection.features),
        has_next_page=bool((collection.properties or {}).get("exceededTransferLimit")),
    )


def parse_fire_feed(body: bytes) -> ParsedFeed[Fire]:
    return parse_fire_page(body).feed


def _parse_fire(feature: dict[str, Any]) -> Fire | None:
    properties = feature["properties"]
    if properties["IncidentTypeCategory"] not in WILDFIRE_CATEGORIES:
        return None
    lon, lat = feature["geometry"]["coordinates"]
    discovery_time = properties.get("FireDiscoveryDateTime")
    return Fire(
        id=properties["IrwinID"].strip("{}").lower(),
        name=_normalize_name(properties["IncidentName"] or ""),
        acres=properties.get("IncidentSize", properties.get("DailyAcres")),
        contained_pct=properties.get("PercentContained"),
        lat=round(lat, 4),
        lon=round(lon, 4),
        updated_at=parse_epoch_milliseconds(properties["ModifiedOnDateTime_dt"]),
        discovered_at=parse_epoch_milliseconds(discovery_time) if discovery_time else None,
        county=properties.get("POOCounty"),
        state=(properties.get("POOState") or "").removeprefix("US-") or None,
        cause=properties.get("FireCause"),
        personnel_count=properties.get("TotalIncidentPersonnel"),
    )


def _normalize_name(name: str) -> str:
    """Dispatchers type many names in upper case."""
    name = " ".join(name.split()) or "Unnamed"
    return re.sub(r"[\w']+", lambda word: word[0].capitalize(), name) if name.isupper() else name
