import gzip

import pytest

from rainsweep.api.schemas import Coordinates
from rainsweep.layers.parsing import MAX_DECOMPRESSED_BYTES, ParsedFeed, decompress_body, parse_records


def parse_latitude(lat):
    return None if lat is None else Coordinates(lat=lat, lon=0)


def test_invalid_item_is_skipped_and_counted():
    assert parse_records([10, 95], parse_latitude) == ParsedFeed([Coordinates(lat=10, lon=0)], skipped_count=1)


def test_irrelevant_item_is_not_counted_as_skipped():
    assert parse_records([None], parse_latitude) == ParsedFeed([], skipped_count=0)


def test_feed_of_only_invalid_items_is_an_error():
    with pytest.raises(ValueError, match="all 2 records are invalid"):
        parse_records([95, 96], parse_latitude)


@pytest.mark.parametrize("body", [b"content", gzip.compress(b"content")], ids=["plain", "gzip"])
def test_body_is_decompressed_only_if_it_is_an_archive(body):
    assert decompress_body(body) == b"content"


def test_truncated_archive_is_rejected():
    with pytest.raises(ValueError, match="not a complete gzip archive"):
        decompress_body(gzip.compress(b"content")[:-4])


def test_oversized_archive_is_rejected():
    with pytest.raises(ValueError, match="must expand to at most"):
        decompress_body(gzip.compress(bytes(MAX_DECOMPRESSED_BYTES + 1), compresslevel=1))
