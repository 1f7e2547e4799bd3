from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, nullcontext

from fastapi import FastAPI
from starlette.routing import WebSocketRoute

from pipit import health
from pipit.auth.router import router as auth_router
from pipit.blobs.router import router as blobs_router
from pipit.body_limit import BodyLimitMiddleware
from pipit.credit.router import router as credit_router
from pipit.database import create_database_engine, create_session_factory
from pipit.errors import ErrorResponse, register_error_handlers
from pipit.gateways import Gateways
from pipit.groups.router import router as groups_router
from pipit.jobs import run_scheduler
from pipit.metrics import MetricsMiddleware
from pipit.pstn.router import router as pstn_router
from pipit.pstn.supervisor import CallSupervisor
from pipit.rate_limiter import RateLimiter
from pipit.redis_client import create_redis_client
from pipit.relay.server import RelayServer
from pipit.settings import Settings
from pipit.users.router import router as users_router


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    redis = create_redis_client(settings.redis_url) if settings.redis_url else None
    rate_limiter = RateLimiter(redis)
    relay = RelayServer(settings, session_factory, rate_limiter, gateways.push, redis)
    call_supervisor = CallSupervisor(session_factory, relay.router)

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with (
            redis or nullcontext(),
            relay.run_relay(),
            call_supervisor.end_calls_on_exit(),
            run_scheduler(settings, gateways, session_factory),
        ):
            yield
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
    app.state.call_supervisor = call_supervisor

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(MetricsMiddleware)
    app.include_router(health.router)
    app.include_router(auth_router)
    app.include_router(users_router)
    app.include_router(blobs_router)
    app.include_router(groups_router)
    app.include_router(credit_router)
    app.include_router(pstn_router)
    app.router.routes.append(WebSocketRoute("/socket.io/", relay.asgi_app))
    return app
