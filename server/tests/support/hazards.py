"""Builders of NWS, USGS and WFIGS responses. Default times suit FakeClock; warnings and quakes are in Topeka."""

import json
from datetime import UTC, datetime, timedelta

ALERTS_URL = "https://alerts.test/alerts/active?status=actual"
QUAKES_URL = "https://quakes.test/all_month.geojson"
ISSUE_TIME = datetime(2026, 7, 28, 10, 55, tzinfo=UTC)


def encode_features(*features, **members):
    return json.dumps({"type": "FeatureCollection", "features": features, **members}).encode()


def build_square(lat=39.05, lon=-95.68, radius_degrees=0.2):
    corners = [(-1, -1), (1, -1), (1, 1), (-1, 1), (-1, -1)]
    ring = [[lon + east * radius_degrees, lat + north * radius_degrees] for east, north in corners]
    return {"type": "Polygon", "coordinates": [ring]}


def build_zone_url(zone_id):
    return f"https://alerts.test/zones/county/{zone_id}"


def build_warning_feature(
    message_id="message-1",
    *,
    vtec="O.NEW.KTOP.TO.W.0012",
    has_polygon=True,
    geometry=None,
    zone_ids=("KSC177",),
    references=(),
    sent=ISSUE_TIME,
    parameters=None,
    **properties,
):
    """`references` are earlier features. `properties` override the feed's own, by their camelCase names."""
    end_time = (sent + timedelta(minutes=45)).isoformat()
    vtec_parameters = {"VTEC": [f"/{vtec}.000000T0000Z-000000T0000Z/"]} if vtec else {}
    return {
        "type": "Feature",
        "geometry": (geometry or build_square()) if has_polygon else None,
        "properties": {
            "id": message_id,
            "status": "Actual",
            "messageType": "Update" if references else "Alert",
            "event": "Tornado Warning",
            "headline": "Tornado Warning issued by NWS Topeka KS",
            "description": "A tornado was located near Dover.",
            "instruction": "Take cover now.",
            "areaDesc": "Shawnee, KS",
            "senderName": "NWS Topeka KS",
            "sent": sent.isoformat(),
            "effective": sent.isoformat(),
            "onset": sent.isoformat(),
            "expires": end_time,
            "ends": end_time,
            "affectedZones": [build_zone_url(zone_id) for zone_id in zone_ids],
            "references": [
                {"identifier": feature["properties"]["id"], "sent": feature["properties"]["sent"]}
                for feature in references
            ],
            "parameters": {**vtec_parameters, **(parameters or {})},
            **properties,
        },
    }


def build_quake_feature(quake_id="us1", *, lat=39.05, lon=-95.68, depth_km=10, time=ISSUE_TIME, **properties):
    return {
        "type": "Feature",
        "id": quake_id,
        "geometry": {"type": "Point", "coordinates": [lon, lat, depth_km]},
        "properties": {
            "mag": 5.2,
            "place": "3 km W of Topeka, Kansas",
            "time": round(time.timestamp() * 1000),
            "ids": f",{quake_id},",
            "status": "reviewed",
            "type": "earthquake",
            **properties,
        },
    }


def build_fire_feature(fire_id="A1", **properties):
    return {
        "type": "Feature",
        "geometry": {"type": "Point", "coordinates": [-121.18, 39.92]},
        "properties": {
            "IrwinID": f"{{{fire_id}}}",
            "IncidentName": "Granite Ridge",
            "IncidentTypeCategory": "WF",
            "IncidentSize": 1200.5,
            "PercentContained": 35,
            "POOCounty": "Plumas",
            "POOState": "US-CA",
            "ModifiedOnDateTime_dt": round(ISSUE_TIME.timestamp() * 1000),
            **properties,
        },
    }
