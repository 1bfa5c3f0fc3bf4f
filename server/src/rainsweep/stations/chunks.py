"""The volume that a station is scanning now. Each of its records is published at once, as a chunk."""

import asyncio
import re
from dataclasses import replace
from functools import partial

from rainsweep.stations.bucket import Bucket
from rainsweep.stations.level2.decoder_pool import DecoderPool
from rainsweep.stations.level2.index import predict_volume_index
from rainsweep.stations.level2.sweep_decoding import decode_sweep
from rainsweep.stations.schemas import Product
from rainsweep.stations.volume import Cut, Sweep, Volume

# KIWA/307/20260917-003629-001-S: volume number, start time, chunk number, and start, intermediate or end.
CHUNK_KEY_PATTERN = re.compile(r"/(\d{8}-\d{6})-(\d{3})-[SIE]$")
METADATA_CHUNK_NUMBER = 1
FIRST_RADIAL_CHUNK_NUMBER = 2


def select_newest_chunks(keys: list[str]) -> dict[int, str]:
    """Return keys by chunk number. A restarted station reuses volume numbers, so `keys` can span several volumes."""
    matches = [match for match in map(CHUNK_KEY_PATTERN.search, keys) if match]
    newest_start = max((match[1] for match in matches), default=None)
    return {int(match[2]): match.string for match in matches if match[1] == newest_start}


async def open_chunked_volume(bucket: Bucket, pool: DecoderPool, station_id: str, volume_number: int) -> Volume | None:
    """The result has the cuts that are complete, and downloads a cut's chunks only to decode it."""
    prefix = f"{station_id}/{volume_number}/"
    key_by_number = select_newest_chunks(await bucket.list_keys(prefix, start_after=prefix))

    def list_chunk_numbers(record_indices: list[int]) -> list[int]:
        return [METADATA_CHUNK_NUMBER, *(FIRST_RADIAL_CHUNK_NUMBER + index for index in record_indices)]

    def has_records(record_indices: list[int]) -> bool:
        return all(number in key_by_number for number in list_chunk_numbers(record_indices))

    async def fetch_records(record_indices: list[int]) -> bytes:
        keys = [key_by_number[number] for number in list_chunk_numbers(record_indices)]
        return b"".join(await asyncio.gather(*map(bucket.fetch_object, keys)))

    if not has_records([0]):
        return None
    index = await pool.run_in_process(partial(predict_volume_index, await fetch_records([0])))

    async def load_sweep(cut: Cut, product: Product) -> Sweep:
        body = await fetch_records(index.record_indices_by_cut[cut.index])
        return await pool.run_in_process(partial(decode_sweep, body, cut, product))

    cuts = [cut for cut in index.summary.cuts if has_records(index.record_indices_by_cut[cut.index])]
    return Volume(replace(index.summary, cuts=cuts), load_sweep)
