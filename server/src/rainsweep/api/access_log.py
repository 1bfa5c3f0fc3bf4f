import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()


class AccessLogMiddleware:
    """Logs the route name. uvicorn's access log is disabled because query strings hold coordinates."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_seconds = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                logger.info(
                    "request",
                    route=getattr(scope.get("route"), "name", None),
                    status_code=message["status"],
                    duration_ms=round((time.perf_counter() - start_seconds) * 1000, 1),
                )
            await send(message)

        await self._app(scope, receive, send_and_log)
