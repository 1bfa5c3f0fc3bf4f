"""Parses the Joint Typhoon Warning Center's RSS feed, which links to the products of each active storm."""

import re
from dataclasses import dataclass

from rainsweep.layers.storms.documents import parse_rss_items

# Descriptions are malformed HTML. Numbers 90 to 99 are disturbances, and 80 to 89 are exercises.
WARNING_LINK_PATTERN = re.compile(r"""href=['"]([^'"]*/([a-z]{2}[0-7]\d)(\d\d))\.tcw['"]""")


@dataclass(frozen=True)
class JtwcListing:
    storm_id: str
    warning_link: str
    reasoning_link: str | None


def parse_jtwc_listings(body: bytes) -> list[JtwcListing]:
    html = "".join(item.findtext("description", "") for item in parse_rss_items(body))
    listings = []
    for link_prefix, basin_and_number, year in dict.fromkeys(WARNING_LINK_PATTERN.findall(html)):
        reasoning_link = f"{link_prefix}prog.txt"
        listings.append(
            JtwcListing(
                storm_id=f"{basin_and_number}20{year}",
                warning_link=f"{link_prefix}.tcw",
                reasoning_link=reasoning_link if reasoning_link in html else None,
            )
        )
    # An empty result would be shown as a calm basin, although the format has changed.
    if not listings and "Warning #" in html:
        raise ValueError("feed names a warning but links to no .tcw file")
    return listings
