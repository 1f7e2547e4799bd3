from enum import Enum

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

CONNECT_TIMEOUT_SECONDS = 10

SessionFactory = async_sessionmaker[AsyncSession]


class AdvisoryLockKey(Enum):
    JOBS = 7_001
    MIGRATIONS = 7_002


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_libpq_url(database_url: str, database_name: str | None = None) -> str:
    """Return `database_url` without a driver name, and with `database_name` if one is given."""
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        pool_pre_ping=True,
        # Overflow connections are closed after each use, which slows a mass reconnect.
        pool_size=15,
        max_overflow=0,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Keeps phone numbers and hashes out of exception messages.
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
