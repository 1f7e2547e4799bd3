import asyncio
from contextlib import asynccontextmanager

import uvicorn

from pipit.uvicorn_config import create_uvicorn_config
from tests.polling import wait_until


@asynccontextmanager
async def run_server(app, settings):
    """Serve `app` in this event loop, and yield its port."""
    server = uvicorn.Server(create_uvicorn_config(app, settings, log_config=None))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started or task.done())
    try:
        yield server.servers[0].sockets[0].getsockname()[1]
    finally:
        server.should_exit = True
        await task
