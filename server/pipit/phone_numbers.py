import phonenumbers

from pipit.errors import DomainError


class InvalidPhoneNumberError(DomainError):
    code = "invalid_phone_number"

    def __init__(self) -> None:
        super().__init__("phoneE164 is not a valid number in E.164 format")


def parse_phone_e164(phone_e164: str) -> phonenumbers.PhoneNumber:
    """Accept only the canonical spelling, so that one number cannot have two accounts."""
    try:
        number = phonenumbers.parse(phone_e164)
    except phonenumbers.NumberParseException:
        raise InvalidPhoneNumberError from None
    canonical = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    if canonical != phone_e164 or not phonenumbers.is_valid_number(number):
        raise InvalidPhoneNumberError
    return number
