"""The production entry point."""

import logging

import uvicorn
from prometheus_client import start_http_server

from pipit.app import create_app
from pipit.gateways import Gateways
from pipit.gateways.environment import add_dial_out_gateways
from pipit.gateways.kannel import KannelSettings, KannelSmsGateway
from pipit.logs import configure_logging
from pipit.settings import Settings
from pipit.settings_loader import load_settings
from pipit.uvicorn_config import create_uvicorn_config

logger = logging.getLogger(__name__)


def main() -> None:
    settings = load_settings(Settings)
    gateways = add_dial_out_gateways(Gateways(sms=KannelSmsGateway(load_settings(KannelSettings))))
    configure_logging()
    app = create_app(settings, gateways)
    if settings.metrics_port:
        # On a port of its own, which the reverse proxy does not forward.
        start_http_server(settings.metrics_port, "127.0.0.1")
    logger.info("Starting on port %d", settings.port)
    uvicorn.Server(create_uvicorn_config(app, settings, log_config=None)).run()


if __name__ == "__main__":
    main()
