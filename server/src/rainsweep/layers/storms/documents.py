"""Opens the XML containers of storm products. Each function raises ValueError for an unusable body."""

import io
import zipfile
import zlib
from xml.etree.ElementTree import Element

from rainsweep.layers.parsing import parse_xml

# Real documents are under 100 kB.
MAX_KML_BYTES = 4_000_000


def parse_rss_items(body: bytes) -> list[Element]:
    items = parse_xml(body).findall("channel/item")
    # Both agencies publish an item for a region without storms too.
    if not items:
        raise ValueError("body must be an RSS feed with at least one item")
    return items


def parse_kmz(body: bytes) -> Element:
    try:
        with zipfile.ZipFile(io.BytesIO(body)) as archive:
            kml_names = [name for name in archive.namelist() if name.endswith(".kml")]
            if not kml_names:
                raise ValueError("archive must contain a KML file")
            with archive.open(kml_names[0]) as kml_file:
                content = kml_file.read(MAX_KML_BYTES + 1)
    # zipfile raises RuntimeError for encryption and for an unknown compression method.
    except (zipfile.BadZipFile, zlib.error, EOFError, RuntimeError) as error:
        raise ValueError(f"body is not a readable ZIP archive: {error}") from error
    if len(content) > MAX_KML_BYTES:
        raise ValueError(f"KML file must expand to at most {MAX_KML_BYTES} bytes")
    return parse_xml(content)
