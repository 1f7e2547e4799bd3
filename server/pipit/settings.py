"""Configuration, read from environment variables and validated at start-up."""

from pathlib import Path
from typing import Self

from pydantic import Field, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


def split_list_setting(value: str) -> list[str]:
    return value.replace(",", " ").split()


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class CreditSettings(DatabaseSettings):
    credit_currency: str = Field(default="USD", pattern=r"^[A-Z]{3}$")
    # The credit for each store product id, in hundredths of the currency.
    credit_packs: dict[str, PositiveInt] = {"credit_2": 200, "credit_5": 500, "credit_10": 1000}


class Settings(CreditSettings):
    secret_key: SecretStr = Field(min_length=32)
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=0, le=65535)
    metrics_port: int | None = Field(default=None, gt=0, le=65535)
    redis_url: str | None = Field(default=None, pattern=r"^(rediss?|unix)://", repr=False)

    code_requests_per_number_per_day: int = Field(default=10, gt=0)
    code_requests_per_address_per_hour: int = Field(default=60, gt=0)
    code_requests_per_country_per_day: int = Field(default=1_000, gt=0)
    code_requests_per_day: int = Field(default=2_000, gt=0)
    sms_countries: str | None = Field(default=None, pattern=r"^[ ,]*(([A-Za-z]{2}|001)\b[ ,]*)+$")
    lookups_per_user_per_day: int = Field(default=50_000, gt=0)

    blob_directory: Path = Path(".data/blobs")
    blob_quota_bytes: int = Field(default=2_000_000_000, gt=0)
    blob_min_free_bytes: int = Field(default=500_000_000, ge=0)

    relay_authentication_timeout_seconds: float = Field(default=60, gt=0)
    relay_reply_timeout_seconds: float = Field(default=45, gt=0)
    relay_events_per_second: float = Field(default=200, gt=0)
    relay_request_interval_seconds: float = Field(default=1, gt=0)
    relay_push_interval_seconds: float = Field(default=10, gt=0)

    turn_urls: str | None = Field(
        default=None, pattern=r"^[ ,]*(turns?:[\w.:\[\]-]+(\?transport=(udp|tcp))?([ ,]+|$))+$"
    )
    turn_secret: SecretStr | None = Field(default=None, min_length=32)

    @model_validator(mode="after")
    def validate_turn_settings(self) -> Self:
        if (self.turn_urls is None) != (self.turn_secret is None):
            raise ValueError("TURN_URLS and TURN_SECRET must be set together")
        return self
