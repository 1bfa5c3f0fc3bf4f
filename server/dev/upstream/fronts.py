"""A coded surface bulletin whose cold front follows the scenario's squall line."""

import textwrap
from collections.abc import Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from fastapi import APIRouter
from fastapi.responses import PlainTextResponse

from dev.scenario import Scenario, convert_offset_to_lon_lat

FEED_PATHS = {"wpc_fronts": "/fronts/codsus_hr"}

COLD_FRONT_LAG_KM = 55
BULLETIN_WIDTH = 79

# The rest of the continent, which does not move.
BACKGROUND_RECORDS = [
    "HIGHS 1026 4451105 1023 5351020 1024 3500790 1028 3401360 1022 5200720 1021 6401180",
    "LOWS 992 5401390 1008 3351145 1004 4650560",
    "OCFNT 5401390 5451355 5321322 5101308",
    "WARM 5101308 4951280 4751262 4551255",
    "COLD 5101308 4751325 4401365 4151420 4051480",
    "WARM 4650560 4620520 4480480 4300455",
    "COLD 4650560 4300585 4000635 3850690",
    "TROF 4001220 3701195 3501165 3351145 3001130 2651105",
    "TROF 3350835 3100845 2850870",
    "TROF 4901040 4601035 4301045",
]


def encode_positions(positions: Sequence[tuple[float, float]]) -> str:
    return " ".join(f"{round(lat * 10):03}{round(-lon * 10):04}" for lon, lat in positions)


def build_cyclone_records(scenario: Scenario, time: datetime) -> list[str]:
    """An occluded low over the northern Plains, with its cold front just behind the squall line."""
    front_east_km = scenario.compute_squall_east_km(time) - COLD_FRONT_LAG_KM

    def encode_offsets(*offsets_km: tuple[float, float]) -> str:
        """Offsets are (east, north) from the point of the cold front that is due west of the home location."""
        return encode_positions([convert_offset_to_lon_lat(front_east_km + east, north) for east, north in offsets_km])

    low, triple_point, warm_front_end, cold_front_end = (-120, 900), (160, 520), (1050, 170), (-620, -760)
    return [
        f"LOWS 996 {encode_offsets(low)} 1007 {encode_offsets(cold_front_end)}",
        f"OCFNT {encode_offsets(low, (40, 850), (140, 700), triple_point)}",
        f"WARM {encode_offsets(triple_point, (450, 470), (760, 330), warm_front_end)}",
        f"COLD {encode_offsets(triple_point, (100, 250), (0, 0), (-110, -260), (-310, -550), cold_front_end)}",
        f"STNRY 3850690 3830735 3900775 {encode_offsets(warm_front_end)}",
        f"STNRY {encode_offsets(cold_front_end, (-830, -690), (-960, -450), (-1040, -180))}",
    ]


def build_bulletin(scenario: Scenario) -> str:
    now = scenario.get_time()
    records = [*build_cyclone_records(scenario, now), *BACKGROUND_RECORDS]
    lines = [
        "CODED SURFACE FRONTAL POSITIONS",
        f"{now.astimezone(ZoneInfo('America/New_York')):%I%M %p %Z %a %b %d %Y}".upper(),
        " ",
        f"VALID {now:%m%d%H}Z",
        *(textwrap.fill(record, BULLETIN_WIDTH) for record in records),
        " ",
        "$$",
    ]
    return "\n".join(lines)


def create_router(scenario: Scenario) -> APIRouter:
    router = APIRouter(prefix="/fronts")

    @router.get("/codsus_hr", response_class=PlainTextResponse)
    async def get_bulletin() -> str:
        return build_bulletin(scenario)

    return router
