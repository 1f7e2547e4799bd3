"""Bounds the cost of SMS pumping: requesting codes for numbers that earn the requester a fee."""

import ipaddress
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import phonenumbers
from limits import RateLimitItem, RateLimitItemPerDay, RateLimitItemPerHour
from phonenumbers import PhoneNumberType

from pipit.auth.service import compute_keyed_hash
from pipit.errors import RateLimitError
from pipit.gateways.sms import SmsUnavailableError, SmsUnconfirmedError, SmsUnsupportedError
from pipit.phone_numbers import parse_phone_e164
from pipit.rate_limiter import RateLimiter
from pipit.settings import Settings, split_list_setting

logger = logging.getLogger(__name__)

MOBILE_NUMBER_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}
# One IPv6 subscriber owns every address under this prefix.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_subscriber_network(client_address: str) -> str:
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    network = ipaddress.IPv6Network((address.packed, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def get_supported_country(phone_e164: str, sms_countries: str | None) -> str:
    """Return the region code of `phone_e164`, or raise if it is not to be sent a code."""
    number = parse_phone_e164(phone_e164)
    if phonenumbers.number_type(number) not in MOBILE_NUMBER_TYPES:
        raise SmsUnsupportedError("phoneE164 is not a mobile number")
    country = str(phonenumbers.region_code_for_number(number))
    if sms_countries:
        is_allowed = country in split_list_setting(sms_countries.upper())
    else:
        # Satellite and international networks have the highest fees.
        is_allowed = country != phonenumbers.REGION_CODE_FOR_NON_GEO_ENTITY
    if not is_allowed:
        raise SmsUnsupportedError(f"This server sends no codes to region {country}")
    return country


class SmsLimiter:
    def __init__(self, rate_limiter: RateLimiter, settings: Settings) -> None:
        self._rate_limiter = rate_limiter
        self._settings = settings

    @asynccontextmanager
    async def reserve_message(self, phone_e164: str, client_address: str) -> AsyncIterator[None]:
        """Count one SMS against every limit. An unsent one counts only against the address."""
        settings = self._settings
        country = get_supported_country(phone_e164, settings.sms_countries)
        await self._rate_limiter.enforce_limit(
            RateLimitItemPerHour(settings.code_requests_per_address_per_hour),
            "code-address",
            compute_keyed_hash(get_subscriber_network(client_address), settings.secret_key),
        )
        number_limit = RateLimitItemPerDay(settings.code_requests_per_number_per_day)
        number_hash = compute_keyed_hash(phone_e164, settings.secret_key)
        async with (
            self._reserve_hit(number_limit, "code-number", number_hash),
            self._reserve_budget(settings.code_requests_per_country_per_day, country),
            self._reserve_budget(settings.code_requests_per_day, "all countries"),
        ):
            yield

    @asynccontextmanager
    async def _reserve_hit(self, limit: RateLimitItem, *keys: str) -> AsyncIterator[None]:
        await self._rate_limiter.enforce_limit(limit, *keys)
        async with self._refund_if_unsent(limit, *keys):
            yield

    @asynccontextmanager
    async def _reserve_budget(self, daily_count: int, scope: str) -> AsyncIterator[None]:
        limit = RateLimitItemPerDay(daily_count)
        try:
            await self._rate_limiter.enforce_limit(limit, "code-budget", scope)
        except RateLimitError:
            # Not a 429: the app would tell the user that they had made too many attempts.
            message = f"The daily SMS budget for {scope} is spent"
            logger.warning(message)
            raise SmsUnavailableError(message) from None
        async with self._refund_if_unsent(limit, "code-budget", scope):
            yield

    @asynccontextmanager
    async def _refund_if_unsent(self, limit: RateLimitItem, *keys: str) -> AsyncIterator[None]:
        try:
            yield
        except Exception as error:
            if not isinstance(error, SmsUnconfirmedError):
                await self._rate_limiter.refund_hit(limit, *keys)
            raise
