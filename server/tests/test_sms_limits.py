import pytest

from pipit.gateways.sms import SmsUnavailableError, SmsUnconfirmedError
from tests.accounts import ALICE_PHONE, BOB_PHONE

BRITISH_PHONE = "+447400123456"
SATELLITE_PHONE = "+870301234567"
ONE_CODE_A_DAY = {
    "code_requests_per_number_per_day": 1,
    "code_requests_per_country_per_day": 1,
    "code_requests_per_day": 1,
}


def override_settings(**values):
    return pytest.mark.parametrize("setting_overrides", [values])


async def request_outcome(client, phone_e164, client_address="192.0.2.1"):
    response = await client.post(
        "/auth/code", json={"phoneE164": phone_e164}, headers={"X-Forwarded-For": client_address}
    )
    return "sent" if response.is_success else response.json()["code"]


@override_settings(code_requests_per_country_per_day=1)
async def test_spent_country_budget_leaves_other_countries_open(client):
    outcomes = [
        await request_outcome(client, phone) for phone in (ALICE_PHONE, BOB_PHONE, BRITISH_PHONE)
    ]
    assert outcomes == ["sent", "sms_unavailable", "sent"]


@override_settings(code_requests_per_day=1)
async def test_daily_budget_covers_all_countries(client):
    outcomes = [await request_outcome(client, phone) for phone in (ALICE_PHONE, BRITISH_PHONE)]
    assert outcomes == ["sent", "sms_unavailable"]


@override_settings(code_requests_per_address_per_hour=1)
async def test_ipv6_addresses_of_one_subscriber_share_a_limit(client):
    addresses = ["2001:db8:0:1::1", "2001:db8:0:1::2", "2001:db8:0:2::1"]
    outcomes = [await request_outcome(client, ALICE_PHONE, address) for address in addresses]
    assert outcomes == ["sent", "rate_limited", "sent"]


@pytest.mark.parametrize("phone_e164", ["+442079460123", "+19002345678", SATELLITE_PHONE])
async def test_landline_premium_and_satellite_numbers_get_no_code(client, phone_e164):
    assert await request_outcome(client, phone_e164) == "sms_unsupported"


@override_settings(sms_countries="gb, KE,001")
async def test_only_listed_countries_get_a_code(client):
    phones = [BRITISH_PHONE, SATELLITE_PHONE, ALICE_PHONE]
    outcomes = [await request_outcome(client, phone) for phone in phones]
    assert outcomes == ["sent", "sent", "sms_unsupported"]


@override_settings(**ONE_CODE_A_DAY)
@pytest.mark.parametrize(
    ("error_class", "expected_outcome"),
    [(SmsUnavailableError, "sent"), (SmsUnconfirmedError, "rate_limited")],
)
async def test_failed_message_counts_only_if_it_may_have_been_sent(
    client, gateways, monkeypatch, error_class, expected_outcome
):
    async def raise_gateway_error(*arguments):
        raise error_class("The gateway failed")

    with monkeypatch.context() as patch:
        patch.setattr(gateways.sms, "send_code", raise_gateway_error)
        assert await request_outcome(client, ALICE_PHONE) == "sms_unavailable"
    assert await request_outcome(client, ALICE_PHONE) == expected_outcome
