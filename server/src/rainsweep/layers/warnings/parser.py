"""Parses NWS alerts and zones, both GeoJSON."""

import re
from contextlib import suppress
from dataclasses import replace
from datetime import UTC
from typing import Any
from urllib.parse import urlsplit

from pydantic import AwareDatetime, Field

from rainsweep.api.schemas import ApiModel
from rainsweep.geometry import MultiPolygon, build_multi_polygon
from rainsweep.layers.parsing import ParsedFeed, parse_feature_collection, parse_optional_time, parse_records
from rainsweep.layers.warnings.lifecycle import build_warning_id
from rainsweep.layers.warnings.schemas import Significance, WarningMessage
from rainsweep.layers.warnings.vtec import parse_vtec

ZONE_PATH_PATTERN = re.compile(r"(/[\w-]+)*/zones/[a-z]+/\w+", re.ASCII)
DAMAGE_THREAT_PARAMETERS = ("tornadoDamageThreat", "flashFloodDamageThreat")


class Reference(ApiModel):
    identifier: str
    sent: AwareDatetime


class AlertProperties(ApiModel):
    id: str
    status: str
    message_type: str
    event: str
    headline: str | None = None
    description: str | None = None
    instruction: str | None = None
    area_desc: str | None = None
    sender_name: str | None = None
    sent: AwareDatetime
    effective: AwareDatetime | None = None
    onset: AwareDatetime | None = None
    expires: AwareDatetime | None = None
    ends: AwareDatetime | None = None
    affected_zones: list[str] = Field(default_factory=list)
    references: list[Reference] = Field(default_factory=list)
    parameters: dict[str, list[Any]] = Field(default_factory=dict)


class ZoneFeature(ApiModel):
    geometry: dict[str, Any]


def parse_alert_feed(body: bytes) -> ParsedFeed[WarningMessage]:
    collection = parse_feature_collection(body)
    feed = parse_records(collection.features, _parse_message)
    return replace(feed, published_at=parse_optional_time(collection.updated))


def parse_zone(body: bytes) -> MultiPolygon:
    return _parse_area(ZoneFeature.model_validate_json(body).geometry)


def _parse_message(feature: dict[str, Any]) -> WarningMessage | None:
    alert = AlertProperties.model_validate(feature["properties"])
    vtec = parse_vtec(next(iter(alert.parameters.get("VTEC", [])), ""))
    if alert.status != "Actual" or (vtec and vtec.is_test):
        return None
    # `expires` is only the deadline for the next message.
    end_time = alert.ends or alert.expires
    if end_time is None:
        raise ValueError("ends and expires must not both be null")

    references = [*alert.references, *_parse_expired_references(alert)]
    first_message = min([*references, Reference(identifier=alert.id, sent=alert.sent)], key=lambda item: item.sent)
    event_id = f"{vtec.event}.{first_message.sent.astimezone(UTC).year}" if vtec else first_message.identifier
    is_emergency = any("CATASTROPHIC" in alert.parameters.get(name, []) for name in DAMAGE_THREAT_PARAMETERS)
    polygon, zone_paths = _parse_location(feature, alert)
    return WarningMessage(
        id=build_warning_id(event_id, is_emergency=is_emergency),
        message_id=alert.id,
        event=alert.event,
        title=alert.event.replace("Warning", "Emergency") if is_emergency else alert.event,
        significance=vtec.significance if vtec else _infer_significance(alert.event),
        is_emergency=is_emergency,
        headline=alert.headline,
        description=alert.description or "",
        instruction=alert.instruction,
        area_description=alert.area_desc or "",
        sender_name=alert.sender_name or "National Weather Service",
        issued_at=alert.sent.astimezone(UTC),
        starts_at=(alert.onset or alert.effective or alert.sent).astimezone(UTC),
        ends_at=end_time.astimezone(UTC),
        # A product without VTEC, such as a statement, does end when it expires.
        is_open_ended=vtec is not None and alert.ends is None,
        is_termination=vtec.is_termination if vtec else alert.message_type == "Cancel",
        vtec_event=vtec.event if vtec else None,
        referenced_message_ids=[reference.identifier for reference in references],
        polygon=polygon,
        zone_paths=zone_paths,
    )


def _parse_expired_references(alert: AlertProperties) -> list[Reference]:
    """Older messages move from `references` to this parameter, as space-separated `sender,identifier,sent`."""
    references = []
    for triple in " ".join(alert.parameters.get("expiredReferences", [])).split():
        with suppress(ValueError):
            _, identifier, sent = triple.split(",")
            references.append(Reference.model_validate({"identifier": identifier, "sent": sent}))
    return references


def _infer_significance(event: str) -> Significance:
    if event.endswith("Warning") or event == "Evacuation Immediate":
        return "warning"
    return "watch" if event.endswith("Watch") else "advisory"


def _parse_location(feature: dict[str, Any], alert: AlertProperties) -> tuple[MultiPolygon | None, list[str]]:
    """Only the path of a zone's URL is kept, so that a response cannot direct requests to another host."""
    paths = {urlsplit(url).path for url in alert.affected_zones}
    zone_paths = sorted(path for path in paths if ZONE_PATH_PATTERN.fullmatch(path))
    try:
        return _parse_area(feature.get("geometry")), zone_paths
    except ValueError:
        if not zone_paths:
            raise
        return None, zone_paths


def _parse_area(geometry: dict[str, Any] | None) -> MultiPolygon:
    try:
        return build_multi_polygon(_list_polygons(geometry or {}))
    except (LookupError, TypeError, OverflowError) as error:
        raise ValueError("geometry must be a GeoJSON Polygon, MultiPolygon or GeometryCollection") from error


def _list_polygons(geometry: dict[str, Any]) -> list[Any]:
    match geometry["type"]:
        case "Polygon":
            return [geometry["coordinates"]]
        case "MultiPolygon":
            return list(geometry["coordinates"])
        case "GeometryCollection":
            return [polygon for member in geometry["geometries"] for polygon in _list_polygons(member)]
        case _:
            return []
