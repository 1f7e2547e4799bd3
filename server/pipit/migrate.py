"""The `pipit-migrate` command: brings the database of DATABASE_URL to the latest schema."""

from pathlib import Path

from alembic import command
from alembic.config import Config

from pipit.settings import DatabaseSettings
from pipit.settings_loader import load_settings

# Beside the package, in the checkout and in the installed wheel alike.
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def migrate_database(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY).replace("%", "%%"))
    command.upgrade(config, "head")


def main() -> None:
    migrate_database(load_settings(DatabaseSettings).database_url)
    print("The database schema is up to date")
