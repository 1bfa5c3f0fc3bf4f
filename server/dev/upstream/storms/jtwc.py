"""Writes storms in the Joint Typhoon Warning Center's formats."""

import textwrap
from collections.abc import Sequence
from datetime import timedelta

from dev.upstream.storms.atcf import format_latitude, format_longitude
from rainsweep.layers.storms.schemas import Storm, StormMovement


def get_product_prefix(storm: Storm) -> str:
    return storm.id[:4] + storm.id[-2:]


def build_rss(storms: Sequence[Storm], products_url: str) -> str:
    html = "".join(
        f"<p><b>Typhoon ({storm.name}) Warning #14<b><ul>"
        f"<li><a href='{products_url}/{get_product_prefix(storm)}prog.txt'>Prognostic Reasoning</a>"
        f"<li><a href='{products_url}/{get_product_prefix(storm)}.tcw'>JMV 3.0 Data</a></ul>"
        for storm in storms
    )
    return f'<rss version="2.0"><channel><item><description><![CDATA[{html}]]></description></item></channel></rss>'


def build_warning(storm: Storm) -> str:
    number = storm.id[2:4]
    designation = number + storm.basin[0]
    movement = storm.movement or StormMovement(direction_degrees=0, speed_kt=0)
    lines = [
        f"WTPN51 PGTW {storm.updated_at:%d%H%M}",
        f"WARNING    ATCG MIL {designation} NWP {storm.updated_at:%y%m%d%H%M%S}",
        f"{storm.updated_at:%Y%m%d%H} {designation} {storm.name.upper():10} 014  01 "
        f"{movement.direction_degrees:03} {movement.speed_kt:02} SATL 030",
        *(
            f"T{(point.time - storm.updated_at) // timedelta(hours=1):03} {format_latitude(point.lat):0>4} "
            f"{format_longitude(point.lon):0>5} {point.wind_kt:03}"
            for point in [storm.track[-1], *storm.forecast_points]
        ),
        "AMP",
        "    120HR EXTRATROPICAL",
        "REMARKS:",
        f"MINIMUM CENTRAL PRESSURE AT {storm.updated_at:%d%H%M}Z IS {storm.pressure_mb} MB.//",
        *(
            f"{number}{point.time:%y%m%d%H} {format_latitude(point.lat):>4}{format_longitude(point.lon):>5} "
            f"{point.wind_kt:3}"
            for point in storm.track
        ),
        "NNNN",
    ]
    return "\r\n".join(lines)


def build_reasoning(storm: Storm) -> str:
    discussion = textwrap.fill(f"FORECAST DISCUSSION: {storm.synopsis}", 69)
    return f"SUBJ/PROGNOSTIC REASONING//\nRMKS/\n{discussion}\n\nMODEL DISCUSSION: THE MODELS AGREE.//\nNNNN"
