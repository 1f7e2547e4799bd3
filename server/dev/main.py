"""The development entry point: the real server with fake gateways."""

import argparse
import contextlib
import signal
import sys
import tempfile
from pathlib import Path

import psycopg
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr
from sqlalchemy import make_url

from dev.blobs import router as blobs_router
from dev.database import create_temporary_database, get_database_url, prepare_database
from dev.dial_out import add_dev_dial_out_gateways, load_sample_rates
from dev.fakes import FakePushGateway, FakeSmsGateway
from dev.router import create_push_router, create_sms_router
from pipit.app import create_app
from pipit.gateways import Gateways
from pipit.settings import Settings
from pipit.uvicorn_config import create_uvicorn_config


class DevSettings(Settings):
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    # Reachable from a phone on the same network.
    host: str = "0.0.0.0"
    code_requests_per_number_per_day: int = 1_000
    code_requests_per_address_per_hour: int = 100_000
    code_requests_per_country_per_day: int = 100_000
    code_requests_per_day: int = 100_000


def create_dev_app(settings: Settings) -> FastAPI:
    sms = FakeSmsGateway()
    push = FakePushGateway()
    gateways = add_dev_dial_out_gateways(Gateways(sms=sms, push=push))
    app = create_app(settings, gateways)
    app.include_router(create_sms_router(sms))
    app.include_router(create_push_router(push))
    app.include_router(blobs_router)
    # The browser preview is served from the bundler's origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--temporary", action="store_true", help="delete all data on exit")
    parser.add_argument("--certificate", help="serve TLS with this PEM certificate and key")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    # uvicorn raises the signal again after shutting down; as an exception, it runs the clean-up.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with contextlib.suppress(KeyboardInterrupt), contextlib.ExitStack() as stack:
        database_url = get_database_url()
        try:
            if arguments.temporary:
                database_url = stack.enter_context(create_temporary_database())
            else:
                prepare_database(database_url)
        except psycopg.Error as error:
            sys.exit(
                f"Cannot connect to PostgreSQL at {make_url(database_url)}:\n{error}\n"
                "Start PostgreSQL and let your user create databases (see the README), "
                "or set DATABASE_URL."
            )
        print(f"Using the database {make_url(database_url)}", flush=True)
        settings = DevSettings(database_url=database_url)
        if arguments.temporary:
            settings.blob_directory = Path(stack.enter_context(tempfile.TemporaryDirectory()))
        print(f"Storing blobs in {settings.blob_directory.resolve()}", flush=True)
        load_sample_rates(settings)
        config = create_uvicorn_config(
            create_dev_app(settings), settings, ssl_certfile=arguments.certificate
        )
        config.load()
        if config.ssl:
            # Session tickets cost about 300 bytes each, and resuming saves less than that.
            config.ssl.num_tickets = 0
        uvicorn.Server(config).run()


if __name__ == "__main__":
    main()
