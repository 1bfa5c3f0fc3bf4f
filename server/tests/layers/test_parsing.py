import gzip

import pytest

from rainsweep.api.schemas import Coordinates
from rainsweep.layers.parsing import MAX_DECOMPRESSED_BYTES, ParsedFeed, extract_content, parse_records


def parse_latitude(lat):
    return None if lat is None else Coordinates(lat=lat, lon=0)


def test_invalid_item_is_skipped_and_counted():
    assert parse_records([10, 95], parse_latitude) == ParsedFeed([Coordinates(lat=10, lon=0)], skipped_count=1)


def test_irrelevant_item_is_not_counted_as_skipped():
    assert parse_records([None], parse_latitude) == ParsedFeed([], skipped_count=0)


def test_feed_of_only_invalid_items_is_an_error():
    with pytest.raises(ValueError, match="all 2 records are invalid"):
        parse_records([95, 96], parse_latitude)


def test_irrelevant_item_does_not_turn_a_feed_of_invalid_items_into_an_empty_one():
    with pytest.raises(ValueError, match="all 2 records are invalid"):
        parse_records([None, 95, 96], parse_latitude)


@pytest.mark.parametrize("encode_body", [bytes, gzip.compress], ids=["plain", "gzip"])
def test_byte_order_mark_is_removed(encode_body):
    assert extract_content(encode_body("content".encode("utf-8-sig"))) == b"content"


@pytest.mark.parametrize("body", [b"content", gzip.compress(b"content")], ids=["plain", "gzip"])
def test_body_is_decompressed_only_if_it_is_an_archive(body):
    assert extract_content(body) == b"content"


def test_truncated_archive_is_rejected():
    with pytest.raises(ValueError, match="not a complete gzip archive"):
        extract_content(gzip.compress(b"content")[:-4])


def test_oversized_archive_is_rejected():
    with pytest.raises(ValueError, match="must expand to at most"):
        extract_content(gzip.compress(bytes(MAX_DECOMPRESSED_BYTES + 1), compresslevel=1))
