"""Replace all dial-out rates with those in a CSV file. A file with any fault changes nothing."""

import argparse
import sys
from pathlib import Path

from sqlalchemy import NullPool
from sqlalchemy.exc import DBAPIError
from sqlmodel import create_engine, delete, insert, text

from pipit.database import parse_database_url
from pipit.pstn.models import Rate
from pipit.pstn.rate_file import RateFileError, parse_rate_file
from pipit.settings import CreditSettings
from pipit.settings_loader import load_settings

MAX_REPORTED_FAULTS = 20


def replace_rates(database_url: str, rates: list[Rate]) -> None:
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    with engine.begin() as connection:
        # Serializes imports. Readers see the old rates until the commit.
        connection.execute(text("LOCK TABLE rate IN EXCLUSIVE MODE"))
        connection.execute(delete(Rate))
        connection.execute(insert(Rate), [rate.model_dump() for rate in rates])


def format_failure(faults: list[str]) -> str:
    lines = ["No rates were changed.", *faults[:MAX_REPORTED_FAULTS]]
    if len(faults) > MAX_REPORTED_FAULTS:
        lines.append(f"... and {len(faults) - MAX_REPORTED_FAULTS} more rows")
    return "\n".join(lines)


def main(argv: list[str] | None = None) -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("file", type=Path, help="a CSV file with the columns prefix and rate")
    parser.add_argument("--round-up", action="store_true", help="round rates up to the next 0.01")
    arguments = parser.parse_args(argv)
    settings = load_settings(CreditSettings)
    try:
        content = arguments.file.read_bytes()
        rates = parse_rate_file(content, settings.credit_currency, arguments.round_up)
        replace_rates(settings.database_url, rates)
    except (OSError, RateFileError) as error:
        sys.exit(format_failure(str(error).splitlines()))
    except DBAPIError as error:
        sys.exit(format_failure([f"PostgreSQL: {error.orig}"]))
    print(f"Imported {len(rates)} rates in {settings.credit_currency}")


if __name__ == "__main__":
    main()
