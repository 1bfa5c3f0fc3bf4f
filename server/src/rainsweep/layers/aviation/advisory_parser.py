"""Parses the Aviation Weather Center's `airsigmet`, `isigmet` and `gairmet` GeoJSON."""

import hashlib
import re
from collections.abc import Callable
from datetime import datetime, timedelta
from typing import Any

from pydantic import BaseModel

from rainsweep.geometry import MultiPolygon, build_multi_polygon
from rainsweep.layers.aviation.schemas import AviationAdvisory
from rainsweep.layers.parsing import ParsedFeed, parse_feature_collection, parse_records

UNKNOWN_HAZARD = "UNKNOWN"
AIRMET_SNAPSHOT_INTERVAL = timedelta(hours=3)
# The value of `altitudeHi2` that stands for "above FL450". Some responses say so only in the text.
UNBOUNDED_TOP_FT = 60_000
HIGHEST_STATED_TOP_FT = 45_000
TOP_ABOVE_PATTERN = re.compile(r"\bTOPS?\s+ABV\b")


class AdvisoryFeature(BaseModel):
    properties: dict[str, Any]
    geometry: dict[str, Any]

    def build_polygon(self) -> MultiPolygon:
        coordinates = self.geometry["coordinates"]
        return build_multi_polygon(coordinates if self.geometry["type"] == "MultiPolygon" else [coordinates])

    def build_id(self, *property_names: str) -> str:
        """The feed supplies no id, and several areas can share all other properties."""
        geometry_hash = hashlib.sha256(str(self.geometry["coordinates"]).encode()).hexdigest()[:8]
        return "-".join([*(str(self.properties[name]) for name in property_names), geometry_hash])


def parse_sigmets(body: bytes) -> ParsedFeed[AviationAdvisory]:
    return _parse_advisories(body, _parse_sigmet)


def parse_international_sigmets(body: bytes) -> ParsedFeed[AviationAdvisory]:
    return _parse_advisories(body, _parse_international_sigmet)


def parse_airmets(body: bytes) -> ParsedFeed[AviationAdvisory]:
    return _parse_advisories(body, _parse_airmet)


def _parse_advisories(
    body: bytes, parse_feature: Callable[[AdvisoryFeature], AviationAdvisory | None]
) -> ParsedFeed[AviationAdvisory]:
    features = parse_feature_collection(body).features
    return parse_records(features, lambda feature: parse_feature(AdvisoryFeature.model_validate(feature)))


def _parse_sigmet(feature: AdvisoryFeature) -> AviationAdvisory | None:
    properties = feature.properties
    if properties["airSigmetType"] == "OUTLOOK":
        return None
    bases = [properties[name] for name in ("altitudeLow1", "altitudeLow2") if properties.get(name) is not None]
    tops = [properties[name] for name in ("altitudeHi1", "altitudeHi2") if properties.get(name) is not None]
    is_top_unbounded = properties.get("altitudeHi2") == UNBOUNDED_TOP_FT
    return AviationAdvisory(
        id=feature.build_id("icaoId", "seriesId", "validTimeFrom"),
        type=properties["airSigmetType"],
        series=properties["seriesId"],
        hazard=properties.get("hazard") or UNKNOWN_HAZARD,
        polygon=feature.build_polygon(),
        valid_from=properties["validTimeFrom"],
        valid_to=properties["validTimeTo"],
        alt_low_ft=min(bases, default=None),
        alt_high_ft=HIGHEST_STATED_TOP_FT if is_top_unbounded else max(tops, default=None),
        is_top_above=is_top_unbounded or _has_top_above(properties.get("rawAirSigmet")),
        raw_text=properties.get("rawAirSigmet"),
    )


def _parse_international_sigmet(feature: AdvisoryFeature) -> AviationAdvisory:
    properties = feature.properties
    return AviationAdvisory(
        id=feature.build_id("firId", "seriesId", "validTimeFrom"),
        type="SIGMET",
        series=properties["seriesId"],
        hazard=properties.get("hazard") or UNKNOWN_HAZARD,
        qualifier=properties.get("qualifier"),
        region=properties.get("firName"),
        polygon=feature.build_polygon(),
        valid_from=properties["validTimeFrom"],
        valid_to=properties["validTimeTo"],
        alt_low_ft=properties.get("base"),
        alt_high_ft=properties.get("top"),
        is_top_above=_has_top_above(properties.get("rawSigmet")),
        raw_text=properties.get("rawSigmet"),
    )


def _parse_airmet(feature: AdvisoryFeature) -> AviationAdvisory | None:
    properties = feature.properties
    # A freezing level is a contour, not a hazard area.
    if properties["hazard"] == "FZLVL":
        return None
    snapshot_time = datetime.fromisoformat(properties["validTime"])
    is_base_freezing_level = properties.get("base") == "FZL"
    return AviationAdvisory(
        id=feature.build_id("product", "tag", "hazard", "validTime"),
        type="AIRMET",
        series=properties["product"],
        hazard=properties["hazard"] or UNKNOWN_HAZARD,
        qualifier=properties.get("severity"),
        polygon=feature.build_polygon(),
        valid_from=snapshot_time,
        valid_to=snapshot_time + AIRMET_SNAPSHOT_INTERVAL,
        alt_low_ft=_parse_airmet_altitude(properties.get("fzlbase" if is_base_freezing_level else "base")),
        alt_high_ft=_parse_airmet_altitude(properties.get("top")),
        is_base_freezing_level=is_base_freezing_level,
        raw_text=properties.get("dueTo"),
    )


def _parse_airmet_altitude(hundreds_of_feet: str | None) -> int | None:
    if not hundreds_of_feet:
        return None
    return 0 if hundreds_of_feet == "SFC" else int(hundreds_of_feet) * 100


def _has_top_above(raw_text: str | None) -> bool:
    return TOP_ABOVE_PATTERN.search(raw_text or "") is not None
