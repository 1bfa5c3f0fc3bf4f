"""Makes chosen paths of the API or the stand-in upstream misbehave."""

import asyncio
from typing import Literal

from starlette.responses import HTMLResponse, Response
from starlette.types import ASGIApp, Receive, Scope, Send

Fault = Literal["slow", "rate_limited", "server_error", "no_content", "html"]

SLOW_DELAY_SECONDS = 30
STATUS_CODE_BY_FAULT = {"rate_limited": 429, "server_error": 500, "no_content": 204}


class FaultMiddleware:
    def __init__(self, app: ASGIApp, fault_by_path_prefix: dict[str, Fault]) -> None:
        self._app = app
        self._fault_by_path_prefix = fault_by_path_prefix

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        responder = self._app
        fault = self._find_fault(scope)
        if fault == "slow":
            await asyncio.sleep(SLOW_DELAY_SECONDS)
        elif fault == "html":
            responder = HTMLResponse("<html><body>Down for maintenance</body></html>")
        elif fault:
            responder = Response(status_code=STATUS_CODE_BY_FAULT[fault])
        await responder(scope, receive, send)

    def _find_fault(self, scope: Scope) -> Fault | None:
        if scope["type"] != "http" or scope["path"].startswith("/dev/"):
            return None
        faults = (fault for prefix, fault in self._fault_by_path_prefix.items() if scope["path"].startswith(prefix))
        return next(faults, None)
