"""Builds the optional carrier and store gateways from environment variables."""

import os
from dataclasses import replace

from pipit.gateways import Gateways
from pipit.gateways.app_store import AppStoreGateway, AppStoreSettings
from pipit.gateways.google_play import GooglePlayGateway, GooglePlaySettings
from pipit.gateways.janus import JanusCarrierGateway, JanusSettings
from pipit.gateways.store import ReceiptVerifier
from pipit.settings_loader import load_settings


def add_dial_out_gateways(gateways: Gateways) -> Gateways:
    """Add each gateway whose main variable is set. Exit if its other settings are invalid."""
    carrier = (
        JanusCarrierGateway(load_settings(JanusSettings)) if os.environ.get("JANUS_URL") else None
    )
    stores: dict[str, ReceiptVerifier] = {}
    if os.environ.get("APP_STORE_BUNDLE_ID"):
        stores["app-store"] = AppStoreGateway(load_settings(AppStoreSettings))
    if os.environ.get("GOOGLE_PLAY_PACKAGE_NAME"):
        stores["google-play"] = GooglePlayGateway(load_settings(GooglePlaySettings))
    return replace(gateways, carrier=carrier, stores=stores)
