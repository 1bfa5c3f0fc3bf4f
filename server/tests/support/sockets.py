"""An in-memory WebSocket client. Unlike real sockets, thousands need no file descriptors and one can stall at will."""

import asyncio
import json

RECEIVE_TIMEOUT_SECONDS = 20


class InMemorySocket:
    def __init__(self, app):
        self._incoming = asyncio.Queue()
        self._outgoing = asyncio.Queue()
        self.is_stalled = False
        scope = {"type": "websocket", "path": "/push/socket", "query_string": b"", "headers": [], "client": None}
        self._outgoing.put_nowait({"type": "websocket.connect"})
        self._server_task = asyncio.create_task(app(scope, self._outgoing.get, self._accept_event))

    def send_message(self, message):
        self.send_frame(text=json.dumps(message))

    def send_frame(self, **payload):
        self._outgoing.put_nowait({"type": "websocket.receive", **payload})

    async def receive_message(self):
        return json.loads((await self._receive_event())["text"])

    async def receive_alerts(self):
        """Return the next list of alerts that is not empty."""
        while not (alerts := (await self.receive_message()).get("alerts")):
            pass
        return alerts

    async def receive_close_code(self):
        while (event := await self._receive_event())["type"] != "websocket.close":
            pass
        return event["code"]

    async def drop_connection(self):
        self._outgoing.put_nowait({"type": "websocket.disconnect", "code": 1006})
        await self._server_task

    async def _receive_event(self):
        return await asyncio.wait_for(self._incoming.get(), RECEIVE_TIMEOUT_SECONDS)

    async def _accept_event(self, event):
        if event["type"] == "websocket.send" and self.is_stalled:
            await asyncio.Future()
        if event["type"] != "websocket.accept":
            self._incoming.put_nowait(event)
