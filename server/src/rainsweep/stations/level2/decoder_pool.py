"""Decoding is pure Python, so in a thread it would hold the interpreter lock that the event loop needs."""

import asyncio
import multiprocessing
from collections.abc import Callable
from concurrent.futures import BrokenExecutor, ProcessPoolExecutor
from functools import partial
from typing import TypeVar

from rainsweep.api.errors import UnavailableError
from rainsweep.runtime import Runtime
from rainsweep.stations.level2.index import index_volume
from rainsweep.stations.level2.records import split_records
from rainsweep.stations.level2.sweep_decoding import decode_sweep
from rainsweep.stations.schemas import Product
from rainsweep.stations.volume import Cut, Sweep, Volume

ResultT = TypeVar("ResultT")


def create_executor(process_count: int) -> ProcessPoolExecutor:
    # A forked process would inherit the API's sockets and the locks of its threads.
    return ProcessPoolExecutor(process_count, multiprocessing.get_context("spawn"))


class DecoderPool:
    def __init__(self, runtime: Runtime) -> None:
        self._process_count = runtime.settings.stations.decoder_process_count
        self._executor = create_executor(self._process_count)
        runtime.exit_stack.callback(lambda: self._executor.shutdown(cancel_futures=True))

    async def open_volume(self, body: bytes) -> Volume:
        archive = await asyncio.to_thread(split_records, body)
        index = await self.run_in_process(partial(index_volume, archive))

        async def load_sweep(cut: Cut, product: Product) -> Sweep:
            cut_body = archive.join_records(index.record_indices_by_cut[cut.index])
            return await self.run_in_process(partial(decode_sweep, cut_body, cut, product))

        return Volume(index.summary, load_sweep)

    async def run_in_process(self, function: Callable[[], ResultT]) -> ResultT:
        executor = self._executor
        try:
            return await asyncio.get_running_loop().run_in_executor(executor, function)
        except BrokenExecutor as error:
            # An executor refuses all work once one of its processes has been killed.
            if self._executor is executor:
                self._executor = create_executor(self._process_count)
            raise UnavailableError("station_unavailable", "A decoding process exited.") from error
