"""Parses a JTWC warning (`.tcw`) and its prognostic reasoning (`prog.txt`)."""

import re
from datetime import datetime, timedelta

from rainsweep.layers.parsing import ParsedFeed, extract_content, parse_records
from rainsweep.layers.storms.atcf import parse_atcf_coordinate, parse_atcf_time
from rainsweep.layers.storms.bulletin_text import reflow_paragraphs
from rainsweep.layers.storms.classification import Basin, Classification
from rainsweep.layers.storms.schemas import Storm, StormMovement, TrackPoint
from rainsweep.layers.storms.track import attach_track

# 2026100812 15E NOLO       072  02 290 13 SATL 060
HEADER_PATTERN = re.compile(
    r"^(?P<time>\d{10}) (?P<number>\d\d)(?P<region>[LECWABSP]) (?P<name>\S.*?) +\d{3}\w? +\d+"
    r" +(?P<direction>\d+) +(?P<speed>\d+)",
    re.MULTILINE,
)
# T012 284N 1502E 055 R050 ...
POSITION_PATTERN = re.compile(r"^T(\d{3}) +(\d+[NS]) +(\d+[EW]) +(\d+)", re.MULTILINE)
# 1526100806 272N1541E  55
TRACK_ROW_PATTERN = re.compile(r"^\d\d(\d{8}) +(\d+[NS]) *(\d+[EW]) +(\d+)", re.MULTILINE)
# 096HR EXTRATROPICAL
TRANSITION_PATTERN = re.compile(r"^(?:AMP)? +(\d{3})HR (EXTRATROPICAL|SUBTROPICAL|DISSIPATED)", re.MULTILINE)
PRESSURE_PATTERN = re.compile(r"MINIMUM\s+CENTRAL\s+PRESSURE\s+AT\s+\d+Z\s+IS\s+(\d+)\s+MB")
DISCUSSION_PATTERN = re.compile(r"FORECAST DISCUSSION:(.+?)MODEL DISCUSSION:", re.DOTALL)

BASIN_BY_REGION: dict[str, Basin] = {
    "L": "AL",
    "E": "EP",
    "C": "CP",
    "W": "WP",
    "A": "IO",
    "B": "IO",
    "S": "SH",
    "P": "SH",
}
SOUTHERN_SEASON_START_MONTH = 7


def parse_jtwc_storm(body: bytes) -> ParsedFeed[Storm]:
    """Return one storm, or none for a formation alert."""
    text = extract_content(body).decode(errors="replace")
    if "NNNN" not in text:
        raise ValueError("warning must end with NNNN")
    if text.lstrip().startswith("ALERT"):
        return ParsedFeed([])
    header = HEADER_PATTERN.search(text)
    if header is None:
        raise ValueError("warning must have a header line with the time, number, name and movement")

    time = parse_atcf_time(header["time"])
    current, *forecast_points = _parse_positions(text, time)
    track = parse_records(TRACK_ROW_PATTERN.findall(text), _parse_track_row)
    basin = BASIN_BY_REGION[header["region"]]
    pressure = PRESSURE_PATTERN.search(text)
    storm = Storm(
        id=f"{basin.lower()}{header['number']}{_get_season(basin, track.records[0].time if track.records else time)}",
        name=header["name"].capitalize(),
        basin=basin,
        agency="JTWC",
        classification=_classify_system(text, lead_hours=0),
        lat=current.lat,
        lon=current.lon,
        wind_kt=current.wind_kt,
        pressure_mb=int(pressure[1]) if pressure else None,
        movement=StormMovement(direction_degrees=int(header["direction"]), speed_kt=int(header["speed"])),
        updated_at=time,
        forecast_points=forecast_points,
        forecast_issued_at=time,
    )
    return ParsedFeed([attach_track(storm, track.records)], track.skipped_count)


def parse_reasoning(body: bytes) -> str:
    """Return the forecast discussion. The other sections are technical analysis."""
    discussion = DISCUSSION_PATTERN.search(body.decode(errors="replace"))
    if discussion is None:
        raise ValueError("prognostic reasoning must have a complete FORECAST DISCUSSION section")
    return reflow_paragraphs(discussion[1])


def _parse_positions(text: str, time: datetime) -> list[TrackPoint]:
    points = [
        TrackPoint(
            time=time + timedelta(hours=int(lead_hours)),
            lat=parse_atcf_coordinate(lat),
            lon=parse_atcf_coordinate(lon),
            wind_kt=int(wind_kt),
            is_tropical=_classify_system(text, int(lead_hours)) != "post_tropical",
        )
        for lead_hours, lat, lon, wind_kt in POSITION_PATTERN.findall(text)
    ]
    if not points or points[0].time != time:
        raise ValueError("warning must have a T000 position")
    return points


def _parse_track_row(row: tuple[str, str, str, str]) -> TrackPoint:
    time, lat, lon, wind_kt = row
    return TrackPoint(
        time=parse_atcf_time(f"20{time}"),
        lat=parse_atcf_coordinate(lat),
        lon=parse_atcf_coordinate(lon),
        wind_kt=int(wind_kt),
    )


def _classify_system(text: str, lead_hours: int) -> Classification:
    states = [state for hours, state in TRANSITION_PATTERN.findall(text) if int(hours) <= lead_hours]
    if not states:
        return "tropical"
    return "subtropical" if states[-1] == "SUBTROPICAL" else "post_tropical"


def _get_season(basin: Basin, start_time: datetime) -> int:
    """A southern season runs from July to June and is numbered by the year in which it ends."""
    is_next_season = basin == "SH" and start_time.month >= SOUTHERN_SEASON_START_MONTH
    return start_time.year + 1 if is_next_season else start_time.year
