"""What every feed parser shares. A parser raises ValueError for an unusable body and skips an invalid record."""

import gzip
import io
import zlib
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, Generic, TypeVar

from pydantic import BaseModel, ConfigDict

RecordT_co = TypeVar("RecordT_co", bound=BaseModel, covariant=True)
ItemT = TypeVar("ItemT")

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
GZIP_SIGNATURE = b"\x1f\x8b"
MAX_DECOMPRESSED_BYTES = 32_000_000


@dataclass(frozen=True)
class ParsedFeed(Generic[RecordT_co]):
    records: Sequence[RecordT_co]
    skipped_count: int = 0


FeedParser = Callable[[bytes], ParsedFeed[BaseModel]]


class FeatureCollection(BaseModel):
    """Features stay unvalidated here, so that one bad feature does not reject the others."""

    model_config = ConfigDict(hide_input_in_errors=True)

    features: list[Any]
    properties: dict[str, Any] | None = None


def decompress_body(body: bytes) -> bytes:
    """Decompress a `.gz` file, which is served without Content-Encoding. Return any other body unchanged."""
    if not body.startswith(GZIP_SIGNATURE):
        return body
    try:
        content = gzip.GzipFile(fileobj=io.BytesIO(body)).read(MAX_DECOMPRESSED_BYTES + 1)
    except (EOFError, gzip.BadGzipFile, zlib.error) as error:
        raise ValueError(f"body is not a complete gzip archive: {error}") from error
    if len(content) > MAX_DECOMPRESSED_BYTES:
        raise ValueError(f"archive must expand to at most {MAX_DECOMPRESSED_BYTES} bytes")
    return content


def parse_feature_collection(body: bytes) -> FeatureCollection:
    return FeatureCollection.model_validate_json(decompress_body(body))


def parse_epoch_milliseconds(milliseconds: float) -> datetime:
    return EPOCH + timedelta(milliseconds=milliseconds)


def parse_records(items: Iterable[ItemT], parse_item: Callable[[ItemT], RecordT_co | None]) -> ParsedFeed[RecordT_co]:
    """`parse_item` returns None for an item that is valid but irrelevant, and raises for an invalid one."""
    results = []
    errors = []
    for item in items:
        try:
            results.append(parse_item(item))
        except (ValueError, LookupError, TypeError, AttributeError, OverflowError) as error:
            errors.append(error)
    # An empty result would be drawn as "no hazards", although the format has probably changed.
    if errors and not results:
        raise ValueError(f"all {len(errors)} records are invalid, the first with: {errors[0]}")
    return ParsedFeed([record for record in results if record is not None], len(errors))
