"""Reads single GFS messages by byte range, since a whole file is over 500 MB."""

import asyncio

import httpx

from rainsweep.forecast.grib import decode_message, describe_message, parse_index
from rainsweep.forecast.source import Grid, ModelStep
from rainsweep.forecast.variables import Variable
from rainsweep.runtime import Runtime
from rainsweep.upstream.client import UpstreamError

# Messages are about 1 MB. The limit ends the transfer from a server that ignores the Range header.
MAX_MESSAGE_BYTES = 8_000_000
# A bucket that cannot be listed answers 403 for a missing file.
MISSING_FILE_STATUS_CODES = (httpx.codes.FORBIDDEN, httpx.codes.NOT_FOUND)


class GfsModelSource:
    def __init__(self, runtime: Runtime) -> None:
        self._upstream = runtime.upstream
        self._settings = runtime.settings.forecast
        self._index_by_step: dict[ModelStep, dict[str, str]] = {}

    async def is_step_published(self, step: ModelStep) -> bool:
        try:
            await self._fetch_index(step)
        except UpstreamError as error:
            if error.status_code in MISSING_FILE_STATUS_CODES:
                return False
            raise
        return True

    async def fetch_grid(self, step: ModelStep, variable: Variable) -> Grid:
        description = describe_message(variable, step.step_hours)
        byte_range = (await self._fetch_index(step)).get(description)
        if byte_range is None:
            raise UpstreamError(f"the index of cycle {step.cycle_time:%Y%m%d%H} has no message {description!r}")
        await asyncio.sleep(self._settings.request_interval_seconds)
        # `fetch_parsed` would cache every decoded grid under the URL that all of a file's messages share.
        response = await self._upstream.fetch_response(
            self._build_url(step), headers={"Range": byte_range}, max_bytes=MAX_MESSAGE_BYTES
        )
        try:
            return await asyncio.to_thread(decode_message, response.body)
        except ValueError as error:
            raise UpstreamError(f"message {description!r} is unusable: {error}") from error

    async def _fetch_index(self, step: ModelStep) -> dict[str, str]:
        if step not in self._index_by_step:
            await asyncio.sleep(self._settings.request_interval_seconds)
            url = httpx.URL(self._build_url(step))
            index_url = str(url.copy_with(path=f"{url.path}.idx"))
            self._index_by_step[step] = await self._upstream.fetch_parsed(index_url, parse_index)
        return self._index_by_step[step]

    def _build_url(self, step: ModelStep) -> str:
        if self._settings.url_template is None:
            raise ValueError("FORECAST__URL_TEMPLATE is not set")
        return self._settings.url_template.format(cycle=step.cycle_time, step=step.step_hours)
