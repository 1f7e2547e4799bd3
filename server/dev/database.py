"""Creates, migrates and drops development and test databases."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from pipit.database import build_libpq_url
from pipit.migrate import migrate_database

DEFAULT_DATABASE_URL = "postgresql:///pipit_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def execute_on_server(database_url: str, template: str) -> None:
    """Run `template` on the maintenance database, with the name in `database_url` for `{}`."""
    name = sql.Identifier(make_url(database_url).database or "")
    maintenance_url = build_libpq_url(database_url, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=10) as connection:
        connection.execute(sql.SQL(template).format(name))


def prepare_database(database_url: str) -> None:
    """Create the database if it cannot be opened, then migrate it."""
    try:
        psycopg.connect(build_libpq_url(database_url), connect_timeout=10).close()
    except psycopg.OperationalError:
        execute_on_server(database_url, "CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
    migrate_database(database_url)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL."""
    database_url = build_libpq_url(get_database_url(), f"pipit_test_{secrets.token_hex(6)}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        execute_on_server(database_url, "DROP DATABASE {} WITH (FORCE)")
