import asyncio
from datetime import timedelta

import pytest
from sqlmodel import select, update

from pipit.auth.models import LoginCode
from pipit.auth.service import delete_expired_codes
from pipit.clock import get_utc_now
from tests.accounts import ALICE_PHONE, BOB_PHONE, request_code, verify_code


@pytest.fixture
async def code(client, gateways):
    return await request_code(client, gateways.sms, ALICE_PHONE)


async def submit_wrong_codes(client, code, attempt_count):
    wrong_code = f"{(int(code) + 1) % 1_000_000:06d}"
    attempts = [verify_code(client, ALICE_PHONE, wrong_code) for _ in range(attempt_count)]
    return await asyncio.gather(*attempts)


async def update_login_code(session, **values):
    await session.exec(update(LoginCode).values(**values))
    await session.commit()


@pytest.mark.parametrize(
    ("locale", "expected_text"), [("es-MX", "Tu código de Pipit es"), ("sw", "Your Pipit code is")]
)
async def test_locale_selects_the_language_of_the_sms(client, capsys, locale, expected_text):
    await client.post("/auth/code", json={"phoneE164": ALICE_PHONE, "locale": locale})
    assert expected_text in capsys.readouterr().out


async def test_code_is_single_use(client, code):
    responses = [await verify_code(client, ALICE_PHONE, code) for _ in range(2)]
    assert [response.status_code for response in responses] == [200, 400]


async def test_code_is_not_valid_for_another_number(client, code):
    assert (await verify_code(client, BOB_PHONE, code)).status_code == 400


async def test_neither_code_nor_number_is_stored(session, code):
    row = (await session.exec(select(LoginCode))).one()
    assert {code, ALICE_PHONE}.isdisjoint(row.model_dump().values())


async def test_code_lasts_ten_minutes(session, code):
    row = (await session.exec(select(LoginCode))).one()
    assert timedelta(minutes=9) < row.expires_at - get_utc_now() <= timedelta(minutes=10)


async def test_expired_code_is_refused(client, session, code):
    await update_login_code(session, expires_at=get_utc_now())
    assert (await verify_code(client, ALICE_PHONE, code)).json()["code"] == "code_expired"


async def test_correct_code_is_refused_after_five_wrong_codes(client, code):
    await submit_wrong_codes(client, code, 5)
    response = await verify_code(client, ALICE_PHONE, code)
    assert response.status_code == 429
    assert 240 < int(response.headers["Retry-After"]) <= 300


async def test_concurrent_wrong_codes_are_all_counted(client, session, code):
    responses = await submit_wrong_codes(client, code, 20)
    assert sorted(response.status_code for response in responses) == [400] * 4 + [429] * 16


async def test_resend_keeps_the_wrong_code_count(client, gateways, code):
    await submit_wrong_codes(client, code, 4)
    new_code = await request_code(client, gateways.sms, ALICE_PHONE)
    [response] = await submit_wrong_codes(client, new_code, 1)
    assert response.status_code == 429


async def test_code_is_accepted_when_the_lock_ends(client, session, code):
    await submit_wrong_codes(client, code, 5)
    await update_login_code(session, locked_until=get_utc_now())
    assert (await verify_code(client, ALICE_PHONE, code)).status_code == 200


@pytest.mark.parametrize(
    ("setting_overrides", "second_phone"),
    [
        ({"code_requests_per_number_per_day": 1}, ALICE_PHONE),
        ({"code_requests_per_address_per_hour": 1}, BOB_PHONE),
    ],
)
async def test_code_requests_are_rate_limited(client, code, second_phone):
    response = await client.post("/auth/code", json={"phoneE164": second_phone})
    assert response.status_code == 429


@pytest.mark.parametrize("phone_e164", ["", "2025550101", "+1 202 555 0101", "+1202", "+1\0"])
async def test_number_must_be_canonical_e164(client, phone_e164):
    response = await client.post("/auth/code", json={"phoneE164": phone_e164})
    assert response.json()["code"] == "invalid_phone_number"


@pytest.mark.parametrize(("expired_minutes", "expected_count"), [(1, 1), (6, 0)])
async def test_clean_up_waits_for_a_possible_lock(session, code, expired_minutes, expected_count):
    await update_login_code(session, expires_at=get_utc_now() - timedelta(minutes=expired_minutes))
    await delete_expired_codes(session)
    assert len((await session.exec(select(LoginCode))).all()) == expected_count
