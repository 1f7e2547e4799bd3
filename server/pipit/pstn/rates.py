"""Finds the rate of a number, and refuses the numbers that are used for toll fraud."""

import phonenumbers
from phonenumbers import PhoneNumber, PhoneNumberType
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit.errors import DomainError
from pipit.phone_numbers import parse_phone_e164
from pipit.pstn.models import Rate

CALLABLE_NUMBER_TYPES = {
    PhoneNumberType.FIXED_LINE,
    PhoneNumberType.MOBILE,
    PhoneNumberType.FIXED_LINE_OR_MOBILE,
}


class PremiumNumberError(DomainError):
    status_code = 403
    code = "premium_number"


class NonGeographicNumberError(DomainError):
    status_code = 403
    code = "non_geographic_number"


class NoRateError(DomainError):
    status_code = 404
    code = "no_rate"


class NoCountryRateError(NoRateError):
    code = "no_rate_for_country"


async def find_prefix_rate(session: AsyncSession, digits: str) -> Rate:
    """Return the rate with the longest prefix of `digits`."""
    prefixes = [digits[:length] for length in range(1, len(digits) + 1)]
    query = select(Rate).where(col(Rate.prefix).in_(prefixes))
    rate = (await session.exec(query.order_by(func.length(Rate.prefix).desc()))).first()
    if rate is None:
        raise NoRateError("No rate matches the number")
    return rate


async def find_number_rate(session: AsyncSession, phone_e164: str) -> Rate:
    """Return the rate for calling `phone_e164`, or raise the reason why it cannot be called."""
    number = parse_phone_e164(phone_e164)
    number_type = phonenumbers.number_type(number)
    region = phonenumbers.region_code_for_number(number)
    if number_type == PhoneNumberType.PREMIUM_RATE:
        raise PremiumNumberError("Premium-rate numbers cannot be called")
    # Satellite numbers have the type MOBILE, but no country.
    has_country = region != phonenumbers.REGION_CODE_FOR_NON_GEO_ENTITY
    if number_type not in CALLABLE_NUMBER_TYPES or not has_country:
        raise NonGeographicNumberError("Only a country's mobile and landline numbers can be called")
    rate = await find_prefix_rate(session, phone_e164.removeprefix("+"))
    main_region = phonenumbers.region_code_for_country_code(number.country_code or 0)
    if region != main_region and list_prefix_regions(rate.prefix, number) != {region}:
        raise NoCountryRateError(f"The rate for +{rate.prefix} does not apply to region {region}")
    return rate


def list_prefix_regions(prefix: str, number: PhoneNumber) -> set[str | None]:
    """Return the regions that share `prefix`, by varying the two digits of `number` after it.

    For a Jamaican number, the prefix 1 gives many regions, and 1876 gives only Jamaica.
    """
    phone_e164 = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    suffix = phone_e164.removeprefix(f"+{prefix}")[2:]
    variants = [phonenumbers.parse(f"+{prefix}{digits:02}{suffix}") for digits in range(100)]
    valid_numbers = filter(phonenumbers.is_valid_number, [number, *variants])
    return set(map(phonenumbers.region_code_for_number, valid_numbers))
