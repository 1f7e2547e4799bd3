from typing import Any

import uvicorn
from fastapi import FastAPI

from pipit.relay.schemas import MAX_FRAME_BYTES
from pipit.relay.websocket import BoundedWebSocketProtocol
from pipit.settings import Settings

# Requests in progress get this long after SIGTERM. A transfer that takes longer is resumed.
SHUTDOWN_TIMEOUT_SECONDS = 20


def create_uvicorn_config(app: FastAPI, settings: Settings, **options: Any) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        host=settings.host,
        port=settings.port,
        ws=BoundedWebSocketProtocol,
        ws_max_size=MAX_FRAME_BYTES,
        # Engine.IO has its own heartbeat; uvicorn's would add 39 KB an hour.
        ws_ping_interval=None,
        ws_per_message_deflate=False,
        server_header=False,
        date_header=False,
        # React Native's HTTP clients would write tokens and profiles to an unencrypted disk cache.
        headers=[("Cache-Control", "no-store")],
        # A new TLS connection costs more than most requests.
        timeout_keep_alive=120,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        # Lookup URLs hold number hashes.
        access_log=False,
        **options,
    )
