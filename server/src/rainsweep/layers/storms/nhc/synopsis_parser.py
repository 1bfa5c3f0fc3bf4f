"""Parses a basin's RSS feed, which holds the public advisory of each of its storms."""

import re
from email.utils import parsedate_to_datetime
from xml.etree.ElementTree import Element

from pydantic import AwareDatetime, BaseModel

from rainsweep.layers.parsing import parse_records
from rainsweep.layers.storms.bulletin_text import reflow_paragraphs
from rainsweep.layers.storms.documents import parse_rss_items

STORM_ID_PATTERN = re.compile(r"\b(?:AL|EP|CP)\d{6}\b")
# A section runs from its underlined heading to the next underlined heading or to the end of the bulletin.
OUTLOOK_PATTERN = re.compile(r"DISCUSSION AND OUTLOOK\s+-+(.+?)(?:\n[^\n]+\n-{5,}|\$\$)", re.DOTALL)


class Synopsis(BaseModel):
    storm_id: str
    text: str
    issued_at: AwareDatetime


def parse_synopses(body: bytes) -> list[Synopsis]:
    advisories = [item for item in parse_rss_items(body) if "Public Advisory" in item.findtext("title", "")]
    return list(parse_records(advisories, _parse_advisory).records)


def _parse_advisory(item: Element) -> Synopsis:
    bulletin = item.findtext("description", "")
    storm_id = STORM_ID_PATTERN.search(bulletin)
    outlook = OUTLOOK_PATTERN.search(bulletin)
    if not storm_id or not outlook:
        raise ValueError("public advisory must have a storm id and a DISCUSSION AND OUTLOOK section")
    return Synopsis(
        storm_id=storm_id[0].lower(),
        text=reflow_paragraphs(outlook[1]),
        issued_at=parsedate_to_datetime(item.findtext("pubDate", "")),
    )
