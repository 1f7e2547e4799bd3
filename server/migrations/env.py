import importlib
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select
from sqlmodel import SQLModel

import pipit
from pipit.database import AdvisoryLockKey, parse_database_url
from pipit.settings import DatabaseSettings

# Importing a subject's models adds its tables to SQLModel.metadata.
for models_path in Path(pipit.__file__).parent.glob("*/models.py"):
    importlib.import_module(f"pipit.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        # Processes that start together migrate one after the other.
        connection.execute(select(func.pg_advisory_xact_lock(AdvisoryLockKey.MIGRATIONS.value)))
        context.run_migrations()
