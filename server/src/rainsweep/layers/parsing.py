"""What every feed parser shares. A parser raises ValueError for an unusable body and skips an invalid record."""

import codecs
import gzip
import io
import zlib
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, Generic, TypeVar
from xml.etree.ElementTree import Element, ParseError

from defusedxml.ElementTree import fromstring
from pydantic import AwareDatetime, BaseModel, ConfigDict, TypeAdapter, ValidationError

from rainsweep.api.schemas import describe_validation_errors

RecordT_co = TypeVar("RecordT_co", bound=BaseModel, covariant=True)
ItemT = TypeVar("ItemT")

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
GZIP_SIGNATURE = b"\x1f\x8b"
MAX_DECOMPRESSED_BYTES = 32_000_000
TIME_ADAPTER: TypeAdapter[datetime] = TypeAdapter(AwareDatetime)


@dataclass(frozen=True)
class ParsedFeed(Generic[RecordT_co]):
    records: Sequence[RecordT_co]
    skipped_count: int = 0
    # The time that the publisher states for the whole response.
    published_at: datetime | None = None


FeedParser = Callable[[bytes], ParsedFeed[BaseModel]]


class FeatureCollection(BaseModel):
    """Features stay unvalidated here, so that one bad feature does not reject the others."""

    model_config = ConfigDict(hide_input_in_errors=True)

    features: list[Any]
    properties: dict[str, Any] | None = None
    # USGS and NWS add these members.
    metadata: Any = None
    updated: Any = None


def extract_content(body: bytes) -> bytes:
    """Return `body` without a byte order mark, decompressed if it is a `.gz` file, which has no Content-Encoding."""
    content = _decompress_archive(body) if body.startswith(GZIP_SIGNATURE) else body
    return content.removeprefix(codecs.BOM_UTF8)


def _decompress_archive(body: bytes) -> bytes:
    try:
        content = gzip.GzipFile(fileobj=io.BytesIO(body)).read(MAX_DECOMPRESSED_BYTES + 1)
    except (EOFError, gzip.BadGzipFile, zlib.error) as error:
        raise ValueError(f"body is not a complete gzip archive: {error}") from error
    if len(content) > MAX_DECOMPRESSED_BYTES:
        raise ValueError(f"archive must expand to at most {MAX_DECOMPRESSED_BYTES} bytes")
    return content


def parse_feature_collection(body: bytes) -> FeatureCollection:
    return FeatureCollection.model_validate_json(extract_content(body))


def parse_xml(body: bytes) -> Element:
    try:
        return fromstring(body.strip())
    except (ParseError, LookupError) as error:
        raise ValueError(f"body is not well-formed XML: {error}") from error


def parse_epoch_milliseconds(milliseconds: float) -> datetime:
    return EPOCH + timedelta(milliseconds=milliseconds)


def parse_optional_time(value: object) -> datetime | None:
    """Return None unless `value` is an epoch time or an ISO 8601 time with an offset."""
    try:
        return TIME_ADAPTER.validate_python(value)
    except ValidationError:
        return None


def parse_records(items: Iterable[ItemT], parse_item: Callable[[ItemT], RecordT_co | None]) -> ParsedFeed[RecordT_co]:
    """`parse_item` returns None for an item that is valid but irrelevant, and raises for an invalid one."""
    records = []
    errors = []
    for item in items:
        try:
            if (record := parse_item(item)) is not None:
                records.append(record)
        except (ValueError, LookupError, TypeError, AttributeError, OverflowError) as error:
            errors.append(error)
    # An empty result would be drawn as "no hazards", although the format has probably changed.
    if errors and not records:
        raise ValueError(f"all {len(errors)} records are invalid, the first with: {describe_error(errors[0])}")
    return ParsedFeed(records, len(errors))


def describe_error(error: Exception) -> str:
    """Return one line. Pydantic's own message has several, and that of a KeyError is only the key."""
    if isinstance(error, ValidationError):
        return describe_validation_errors(error.errors())
    return f"missing key {error}" if isinstance(error, KeyError) else str(error)
