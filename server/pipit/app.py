from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.routing import WebSocketRoute

from pipit import health
from pipit.auth.router import router as auth_router
from pipit.body_limit import BodyLimitMiddleware
from pipit.database import create_database_engine, create_session_factory
from pipit.errors import ErrorResponse, register_error_handlers
from pipit.gateways import Gateways
from pipit.jobs import create_scheduler
from pipit.rate_limiter import RateLimiter
from pipit.relay.server import RelayServer
from pipit.settings import Settings
from pipit.users.router import router as users_router


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    rate_limiter = RateLimiter()
    relay = RelayServer(settings, session_factory, rate_limiter, gateways.push)

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(session_factory)
        scheduler.start()
        yield
        scheduler.shutdown(wait=False)
        relay.cancel_tasks()
        await engine.dispose()

    app = FastAPI(
        title="Pipit",
        version="1.0.0",
        lifespan=run_lifespan,
        docs_url=None,
        redoc_url=None,
        responses={"4XX": {"model": ErrorResponse}, 503: {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    app.state.gateways = gateways
    app.state.session_factory = session_factory
    app.state.rate_limiter = rate_limiter
    app.state.socket_router = relay.router

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.include_router(health.router)
    app.include_router(auth_router)
    app.include_router(users_router)
    app.router.routes.append(WebSocketRoute("/socket.io/", relay.asgi_app))
    return app
