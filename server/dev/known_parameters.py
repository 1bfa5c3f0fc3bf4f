"""Request parameters that address existing data. Random ids and locations would reach only the error paths."""

import math
from typing import Any

from dev.scenario import HOME_LAT, HOME_LON
from dev.simulation import Simulation
from rainsweep.radar.jobs import INGEST_RADAR
from rainsweep.radar.mercator import convert_lat_to_y, convert_lon_to_x

FUTURE_RADAR_PATH = f"/radar/future?lat={HOME_LAT}&lon={HOME_LON}"
HOME_STATION_ID = "KTWX"
STATION_TILE_ZOOM = 8


async def fetch_known_parameters(simulation: Simulation, device_headers: dict[str, str]) -> dict[str, str]:
    """Return a value for each required path and query parameter of the API, by name. All jobs must have run."""
    client = simulation.client

    async def fetch_json(path: str) -> dict[str, Any]:
        return dict((await client.get(path, headers=device_headers)).raise_for_status().json())

    (await client.post("/alerts/test", headers=device_headers)).raise_for_status()
    # The first request asks the job for the surrounding regions.
    await client.get(FUTURE_RADAR_PATH)
    await simulation.run_job(INGEST_RADAR)
    future_image_path = (await fetch_json(FUTURE_RADAR_PATH))["frames"][0]["path"]
    *_, timestamp, column, row, lead_minutes = future_image_path.removesuffix(".png").split("/")
    parameters = {
        "lat": HOME_LAT,
        "lon": HOME_LON,
        "west": HOME_LON - 5,
        "south": HOME_LAT - 5,
        "east": HOME_LON + 5,
        "north": HOME_LAT + 5,
        "query": "Springfield",
        "ident": "UA90",
        "width": 396,
        "height": 484,
        "timestamp": timestamp,
        "column": column,
        "row": row,
        "lead_minutes": lead_minutes,
        "message_id": (await fetch_json("/layers/warnings"))["warnings"][0]["messageId"],
        "stormId": (await fetch_json("/layers/storms"))["storms"][0]["id"],
        "alert_id": (await fetch_json("/alerts"))["alerts"][0]["id"],
        "stationId": HOME_STATION_ID,
        "frameId": (await fetch_json(f"/stations/{HOME_STATION_ID}/scan"))["frames"][0]["id"],
        "z": STATION_TILE_ZOOM,
        "x": math.floor(convert_lon_to_x(HOME_LON, 2**STATION_TILE_ZOOM)),
        "y": math.floor(convert_lat_to_y(HOME_LAT, 2**STATION_TILE_ZOOM)),
    }
    return {name: str(value) for name, value in parameters.items()}
