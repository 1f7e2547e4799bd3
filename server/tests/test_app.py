import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from pipit.database import parse_database_url
from pipit.main import main


async def test_health_is_ok_with_a_database(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_oversized_body_is_refused(client):
    response = await client.post("/auth/code", json={"phoneE164": "1" * 100_000})
    assert response.status_code == 413


def test_migrations_match_the_models(database_url):
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), SQLModel.metadata) == []


def test_production_entry_has_no_default_secret(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)
    with pytest.raises(SystemExit, match="SECRET_KEY"):
        main()
