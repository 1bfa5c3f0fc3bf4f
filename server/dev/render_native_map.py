"""Renders still images with MapLibre Native for `npm run test:native-map`. Reads a JSON list of requests on stdin."""

import sys
from pathlib import Path

import mapli
from pydantic import TypeAdapter

from rainsweep.api.schemas import ApiModel, Coordinates


class RenderRequest(ApiModel):
    style_json: str
    center: Coordinates
    zoom: float
    width: int
    height: int
    output_path: Path


pool = mapli.RenderPool()
for index, request in enumerate(TypeAdapter(list[RenderRequest]).validate_json(sys.stdin.read())):
    pool.register_style(str(index), json=request.style_json)
    image = pool.render(
        str(index),
        lon=request.center.lon,
        lat=request.center.lat,
        zoom=request.zoom,
        width=request.width,
        height=request.height,
    )
    request.output_path.write_bytes(image)
