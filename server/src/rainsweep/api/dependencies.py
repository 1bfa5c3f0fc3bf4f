from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from rainsweep.runtime import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


async def open_transaction(runtime: CurrentRuntime) -> AsyncIterator[AsyncSession]:
    async with runtime.create_session.begin() as session:
        yield session


# With the default scope the commit runs after the response, so a failed commit would return 200.
# Do not use it on a WebSocket route, where it would hold a pooled connection per socket.
RequestSession = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
