"""The production entry point."""

import sys

import uvicorn
from pydantic import ValidationError

from pipit.app import create_app
from pipit.gateways import Gateways
from pipit.gateways.kannel import KannelSettings, KannelSmsGateway
from pipit.settings import Settings
from pipit.uvicorn_config import create_uvicorn_config


def main() -> None:
    try:
        settings = Settings()
        gateways = Gateways(sms=KannelSmsGateway(KannelSettings()))
    except ValidationError as error:
        causes = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("Invalid settings:\n" + "\n".join(causes))
    uvicorn.Server(create_uvicorn_config(create_app(settings, gateways), settings)).run()


if __name__ == "__main__":
    main()
