import httpx


class FakeUpstream(httpx.MockTransport):
    """Answers by URL without its query, and with 404 for any other URL."""

    def __init__(self):
        super().__init__(self._dispatch_request)
        self.requests = []
        self._handler_by_url = {}

    def set_handler(self, url, handler):
        """`handler` takes the httpx.Request and may be async."""
        self._handler_by_url[url.partition("?")[0]] = handler

    def set_response(self, url, status_code=200, **response_arguments):
        self.set_handler(url, lambda request: httpx.Response(status_code, **response_arguments))

    def _dispatch_request(self, request):
        self.requests.append(request)
        handler = self._handler_by_url.get(str(request.url).partition("?")[0])
        return handler(request) if handler else httpx.Response(404)
