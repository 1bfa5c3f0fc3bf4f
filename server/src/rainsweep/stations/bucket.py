"""An S3-style bucket that allows anonymous reads."""

from dataclasses import dataclass

from rainsweep.layers.parsing import parse_xml
from rainsweep.upstream.client import UpstreamClient

MAX_OBJECT_BYTES = 64_000_000


def parse_keys(listing: bytes) -> list[str]:
    root = parse_xml(listing)
    if not root.tag.endswith("ListBucketResult"):
        raise ValueError(f"listing must be a ListBucketResult, got <{root.tag}>")
    return [key.text or "" for key in root.iterfind("{*}Contents/{*}Key")]


@dataclass(frozen=True)
class Bucket:
    upstream: UpstreamClient
    url: str

    async def list_keys(self, prefix: str, start_after: str) -> list[str]:
        """Return the first page of up to 1,000 keys, which is more than a station writes under one prefix."""
        query = {"list-type": "2", "prefix": prefix, "start-after": start_after}
        return await self.upstream.fetch_parsed(self._build_url(""), parse_keys, query=query)

    async def fetch_object(self, key: str) -> bytes:
        return (await self.upstream.fetch_response(self._build_url(key), max_bytes=MAX_OBJECT_BYTES)).body

    def _build_url(self, key: str) -> str:
        return f"{self.url.rstrip('/')}/{key}"
