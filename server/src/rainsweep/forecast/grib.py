"""Parsers for GFS index files and GRIB2 messages. Both raise ValueError for an unusable body."""

import itertools

import numpy as np

from rainsweep.forecast.source import Grid
from rainsweep.forecast.variables import Variable, compute_bucket_start


def parse_index(body: bytes) -> dict[str, str]:
    """Map each "parameter:level:step" description to the value of the Range header that selects its message."""
    entries = [line.split(":", maxsplit=3) for line in body.decode().splitlines()]
    if not entries or any(len(entry) != 4 for entry in entries):
        raise ValueError("index lines must have the form number:offset:d=cycle:parameter:level:step:")
    offsets = [int(entry[1]) for entry in entries]
    ranges = [*(f"bytes={start}-{end - 1}" for start, end in itertools.pairwise(offsets)), f"bytes={offsets[-1]}-"]
    return {entry[3].rstrip(":"): byte_range for entry, byte_range in zip(entries, ranges, strict=True)}


def describe_message(variable: Variable, step_hours: int) -> str:
    """The step text separates a bucket from the run total, and an average from an instantaneous value."""
    if variable.statistic is None:
        step_text = f"{step_hours} hour fcst"
    else:
        step_text = f"{compute_bucket_start(step_hours)}-{step_hours} hour {variable.statistic} fcst"
    return f"{variable.parameter}:{variable.level}:{step_text}"


def decode_message(body: bytes) -> Grid:
    """Decode one message on a regular latitude-longitude grid. Cells outside a regional grid are NaN."""
    # Loading ecCodes is slow, and only the worker needs it.
    import eccodes

    # ecCodes reports neither an HTML body nor a truncated message as such. Bytes 8 to 15 hold the total length.
    if not (body.startswith(b"GRIB") and body.endswith(b"7777") and int.from_bytes(body[8:16]) == len(body)):
        raise ValueError(f"body must be one complete GRIB2 message, got {len(body)} bytes starting with {body[:4]!r}")
    try:
        message = next(eccodes.MemoryReader(body))
        values = message.data.reshape(message["Nj"], message["Ni"])
        spacing = message["iDirectionIncrementInDegrees"]
    except (eccodes.CodesInternalError, KeyError, StopIteration) as error:
        raise ValueError(f"ecCodes cannot decode the message: {error!r}") from error

    grid = np.full((round(180 / spacing) + 1, round(360 / spacing)), np.nan, dtype=np.float32)
    latitudes = message["latitudeOfFirstGridPointInDegrees"], message["latitudeOfLastGridPointInDegrees"]
    rows = np.rint((90 - np.linspace(*latitudes, num=message["Nj"])) / spacing).astype(int)
    grid[rows, : message["Ni"]] = values
    return np.roll(grid, round(message["longitudeOfFirstGridPointInDegrees"] / spacing), axis=1)
