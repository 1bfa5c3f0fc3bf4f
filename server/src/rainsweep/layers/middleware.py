from fastapi import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from rainsweep.api.caching import build_public_response
from rainsweep.layers.cache import LayerCache, get_request_key
from rainsweep.runtime import Runtime


class RepeatedLayerRequestMiddleware:
    """Answers a URL that `serve_layer` has just served. Routing and query validation would cost more than the rest."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        responder = self._app
        if scope.get("method") == "GET":
            runtime: Runtime = scope["app"].state.runtime
            if recent := runtime.get_component(LayerCache).recent_responses.get(get_request_key(scope)):
                # The access log names the route.
                scope["route"] = recent.route
                responder = build_public_response(Request(scope), recent.body)
        await responder(scope, receive, send)
