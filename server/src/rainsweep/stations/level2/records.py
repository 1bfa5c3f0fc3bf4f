"""The Level II container: a header, then records that are compressed one by one and so can be decoded alone."""

import io
import os
import struct
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any

HEADER_BYTES = 24
LENGTH_BYTES = 4
SIGNATURE = b"AR2V"

# Py-ART's NEXRADLevel2File, which has no type annotations.
Level2File = Any


@dataclass(frozen=True)
class Level2Archive:
    # The header and the first record, which holds the scan pattern.
    metadata: bytes
    radial_records: list[bytes]

    def join_records(self, record_indices: Iterable[int]) -> bytes:
        """Return a valid Level II file that has only these radial records."""
        return self.metadata + b"".join(self.radial_records[index] for index in record_indices)


def split_records(body: bytes) -> Level2Archive:
    """Py-ART reads a truncated file without an error, so the record lengths are checked here."""
    if not body.startswith(SIGNATURE):
        raise ValueError(f"volume must start with {SIGNATURE!r}, got {body[: len(SIGNATURE)]!r}")
    records: list[bytes] = []
    start = HEADER_BYTES
    while start < len(body):
        # The last record's length is negative.
        end = start + LENGTH_BYTES + abs(int.from_bytes(body[start : start + LENGTH_BYTES], signed=True))
        if end > len(body):
            raise ValueError(f"volume is truncated: record {len(records)} ends at byte {end} of {len(body)}")
        if not body.startswith(b"BZh", start + LENGTH_BYTES):
            raise ValueError(f"record {len(records)} is not a bzip2 stream")
        records.append(body[start:end])
        start = end
    if len(records) < 2:
        raise ValueError("volume is truncated: it has no radial records")
    return Level2Archive(body[:HEADER_BYTES] + records[0], records[1:])


def read_level2_file(body: bytes) -> Level2File:
    # The import takes seconds and 250 MB, and without this variable it prints a banner.
    os.environ.setdefault("PYART_QUIET", "1")
    from pyart.io.nexrad_level2 import NEXRADLevel2File

    return NEXRADLevel2File(io.BytesIO(body))


@contextmanager
def convert_decoding_errors() -> Iterator[None]:
    """Py-ART validates nothing, so a corrupt record fails wherever its data is first used."""
    try:
        yield
    except (OSError, LookupError, OverflowError, struct.error) as error:
        raise ValueError(f"volume has a corrupt record: {error!r}") from error
