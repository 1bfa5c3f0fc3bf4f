import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from rainsweep.cli import SERVER_OPTIONS


@asynccontextmanager
async def serve_on_loopback(app):
    """Serve `app`, whose lifespan is running, with the production options. Yield `host:port`."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None, **SERVER_OPTIONS))
        server_task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await server_task
