"""Interfaces to external services. An entry point chooses the implementations."""

from dataclasses import dataclass, field

from pipit.gateways.carrier import CarrierGateway
from pipit.gateways.push import PushGateway
from pipit.gateways.sms import SmsGateway
from pipit.gateways.store import Stores


@dataclass(frozen=True)
class Gateways:
    sms: SmsGateway
    push: PushGateway | None = None
    carrier: CarrierGateway | None = None
    stores: Stores = field(default_factory=dict)
