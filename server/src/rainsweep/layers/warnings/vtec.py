"""The Valid Time Event Code, which identifies a warning across its messages (NWS Directive 10-1703)."""

import re
from dataclasses import dataclass

from rainsweep.layers.warnings.schemas import Significance

# /O.CON.KTOP.TO.W.0012.000000T0000Z-260728T1145Z/
VTEC_PATTERN = re.compile(
    r"/(?P<product_class>[OTEX])\.(?P<action>[A-Z]{3})\.(?P<event>[A-Z]{4}\.[A-Z]{2}\.(?P<significance>[A-Z])\.\d{4})\."
)
TERMINATING_ACTIONS = {"CAN", "EXP", "UPG"}
SIGNIFICANCE_BY_CODE: dict[str, Significance] = {"W": "warning", "A": "watch"}


@dataclass(frozen=True)
class Vtec:
    # Office, phenomenon, significance and number. Numbers restart every year.
    event: str
    significance: Significance
    is_termination: bool
    is_test: bool


def parse_vtec(code: str) -> Vtec | None:
    """Return None for a malformed `code`, so that its message is still delivered, identified by its references."""
    match = VTEC_PATTERN.match(code)
    if match is None:
        return None
    return Vtec(
        event=match["event"],
        significance=SIGNIFICANCE_BY_CODE.get(match["significance"], "advisory"),
        is_termination=match["action"] in TERMINATING_ACTIONS,
        is_test=match["product_class"] == "T",
    )
