"""Reads settings for the production commands, which exit on a missing, invalid or weak one."""

import sys
from typing import TypeVar

from pydantic import SecretStr, ValidationError
from pydantic_settings import BaseSettings

# The secrets that the operator generates. A carrier or a store chooses the others.
GENERATED_SECRET_NAMES = {"secret_key", "kannel_password", "turn_secret", "janus_api_secret"}
# 32 bytes in base64.
MIN_SECRET_LENGTH = 43
NGRAM_LENGTH = 4
MIN_DISTINCT_NGRAMS = 32

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def is_weak_secret(secret: SecretStr) -> bool:
    """Return whether `secret` is short, or reaches its length by repetition."""
    text = secret.get_secret_value()
    ngrams = {text[index : index + NGRAM_LENGTH] for index in range(len(text) - NGRAM_LENGTH + 1)}
    return len(text) < MIN_SECRET_LENGTH or len(ngrams) < MIN_DISTINCT_NGRAMS


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Return the environment's `settings_class`, or exit with the name of each invalid setting."""
    try:
        settings = settings_class()
    except ValidationError as error:
        causes = [
            f"{str(item['loc'][0]).upper()}: {item['msg']}" if item["loc"] else item["msg"]
            for item in error.errors()
        ]
    else:
        causes = [
            f"{name.upper()}: Too short or repetitive; generate it with `openssl rand -hex 32`"
            for name, value in settings
            if name in GENERATED_SECRET_NAMES and value and is_weak_secret(value)
        ]
    if causes:
        sys.exit("Invalid settings:\n" + "\n".join(causes))
    return settings
