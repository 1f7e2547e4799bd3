import pytest

from dev.dial_out import load_sample_rates
from tests.dial_out.caller import Caller


class ManualClock:
    seconds = 0.0


@pytest.fixture
def clock(monkeypatch):
    """Replaces the clock that times calls."""
    clock = ManualClock()
    monkeypatch.setattr("pipit.pstn.meter.monotonic", lambda: clock.seconds)
    return clock


@pytest.fixture
def caller(client, alice, settings, gateways):
    load_sample_rates(settings)
    return Caller(client, alice, gateways.carrier)


@pytest.fixture
def other_caller(client, bob, gateways):
    return Caller(client, bob, gateways.carrier)
