"""Invented bulletins in the layout of NWS products, which are hard-wrapped."""

import textwrap
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Literal

ProductName = Literal["tornado", "severe_thunderstorm", "flash_flood", "flood_watch", "heat_advisory"]

LINE_WIDTH = 68


@dataclass(frozen=True)
class Product:
    event: str
    # The VTEC phenomenon and significance.
    code: str
    paragraphs: list[str]
    instruction: str


PRODUCTS: dict[ProductName, Product] = {
    "tornado": Product(
        "Tornado Warning",
        "TO.W",
        [
            "A severe thunderstorm capable of producing a tornado was located within a line of storms, "
            "moving east at 35 mph.",
            "HAZARD...Tornado and quarter size hail.",
            "SOURCE...Radar indicated rotation.",
            "IMPACT...Debris will endanger anyone outdoors. Expect damage to mobile homes, roofs and trees.",
        ],
        "TAKE COVER NOW! Go to a basement or a windowless room on the lowest floor, and protect your head.",
    ),
    "severe_thunderstorm": Product(
        "Severe Thunderstorm Warning",
        "SV.W",
        [
            "Severe thunderstorms were located along a line across the warned area, moving east at 35 mph.",
            "HAZARD...60 mph wind gusts and quarter size hail.",
            "SOURCE...Radar indicated.",
            "IMPACT...Hail may dent vehicles. Wind may damage roofs, siding and trees.",
        ],
        "Move indoors and stay away from windows until the storms have passed.",
    ),
    "flash_flood": Product(
        "Flash Flood Warning",
        "FF.W",
        [
            "Thunderstorms have dropped 2 to 3 inches of rain across the warned area, and more is expected.",
            "HAZARD...Flash flooding caused by thunderstorms.",
            "SOURCE...Radar and rain gauges.",
            "IMPACT...Creeks, streets and underpasses will flood quickly.",
        ],
        "Move to higher ground. Never drive into water that covers the road.",
    ),
    "flood_watch": Product(
        "Flood Watch",
        "FA.A",
        [
            "* WHAT...Heavy rain may cause flooding.",
            "* WHERE...Parts of northeast Kansas, along the Nebraska border.",
            "* IMPACTS...Runoff may flood rivers, creeks and low water crossings.",
        ],
        "Follow later forecasts, and be ready to act if a warning is issued.",
    ),
    "heat_advisory": Product(
        "Heat Advisory",
        "HT.Y",
        [
            "* WHAT...Heat index values up to 106.",
            "* WHERE...Parts of southeast Kansas.",
            "* IMPACTS...Heat and humidity may cause heat illness.",
        ],
        "Drink water, stay out of the sun, and check on relatives and neighbors.",
    ),
}


@dataclass(frozen=True)
class Bulletin:
    product_name: ProductName
    event_number: int
    area_description: str
    start_time: datetime
    end_time: datetime
    ring: list[tuple[float, float]] | None = None
    zone_ids: tuple[str, ...] = ()
    is_emergency: bool = False


def build_polygon(ring: list[tuple[float, float]]) -> dict[str, Any]:
    return {"type": "Polygon", "coordinates": [[*ring, ring[0]]]}


def build_alert_feature(bulletin: Bulletin, zone_urls: list[str]) -> dict[str, Any]:
    product = PRODUCTS[bulletin.product_name]
    event = f"KTOP.{product.code}.{bulletin.event_number:04d}"
    parameters = {"VTEC": [f"/O.NEW.{event}.{bulletin.start_time:%y%m%dT%H%MZ}-{bulletin.end_time:%y%m%dT%H%MZ}/"]}
    if bulletin.is_emergency:
        threat_name = "tornadoDamageThreat" if bulletin.product_name == "tornado" else "flashFloodDamageThreat"
        parameters[threat_name] = ["CATASTROPHIC"]
    return {
        "type": "Feature",
        "geometry": build_polygon(bulletin.ring) if bulletin.ring else None,
        "properties": {
            "id": f"urn:oid:2.49.0.1.840.0.{event}.{bulletin.start_time:%y%m%d%H%M%S}",
            "status": "Actual",
            "messageType": "Alert",
            "event": product.event,
            "headline": f"{product.event} issued by NWS Topeka KS",
            "description": "\n\n".join(textwrap.fill(paragraph, LINE_WIDTH) for paragraph in product.paragraphs),
            "instruction": textwrap.fill(product.instruction, LINE_WIDTH),
            "areaDesc": bulletin.area_description,
            "senderName": "NWS Topeka KS",
            **dict.fromkeys(["sent", "effective", "onset"], bulletin.start_time),
            **dict.fromkeys(["expires", "ends"], bulletin.end_time),
            "affectedZones": zone_urls,
            "references": [],
            "parameters": parameters,
        },
    }
