"""Interfaces to external services. An entry point chooses the implementations."""

from dataclasses import dataclass

from pipit.gateways.push import PushGateway
from pipit.gateways.sms import SmsGateway


@dataclass(frozen=True)
class Gateways:
    sms: SmsGateway
    push: PushGateway | None = None
