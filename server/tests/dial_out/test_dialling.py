import asyncio

import pytest

from pipit.pstn.models import Rate
from tests.accounts import ALICE_PHONE
from tests.dial_out.caller import CALL_PATH, LANDLINE
from tests.polling import wait_until

JAMAICAN_NUMBER = "+18765230123"
REFUSALS = {
    "020 7946 0080": (400, "invalid_phone_number"),
    "+4420": (400, "invalid_phone_number"),
    f"{LANDLINE}@example.com": (400, "invalid_phone_number"),
    "+19002345678": (403, "premium_number"),
    "+449012345678": (403, "premium_number"),
    "+447012345678": (403, "non_geographic_number"),
    "+881612345678": (403, "non_geographic_number"),
    "+81312345678": (404, "no_rate"),
    JAMAICAN_NUMBER: (404, "no_rate_for_country"),
    "+447624123456": (404, "no_rate_for_country"),
}


async def test_numbers_that_cannot_be_called_are_refused_with_the_reason(caller):
    await caller.top_up()
    responses = {number: await caller.dial_number(number) for number in REFUSALS}
    actual = {number: (item.status_code, item.json()["code"]) for number, item in responses.items()}
    assert actual == REFUSALS
    assert caller.carrier.calls == []


async def test_country_with_a_shared_code_is_callable_under_its_own_prefix(caller, session):
    numbers = {
        "1876": JAMAICAN_NUMBER,
        "1604": "+16045550123",
        "441481": "+441481256789",
        "447624": "+447624123456",
        "77": "+77710009998",
    }
    session.add_all(Rate(prefix=prefix, per_minute_minor=30, currency="USD") for prefix in numbers)
    await session.commit()
    for prefix, number in numbers.items():
        assert (await caller.get("/rates", prefix=number)).json().get("prefix") == prefix


@pytest.mark.parametrize(("prefix", "expected"), [("4420", 2), ("+4474", 4), ("447400123456", 4)])
async def test_rate_is_that_of_the_longest_prefix(caller, prefix, expected):
    assert (await caller.get("/rates", prefix=prefix)).json()["perMinuteMinor"] == expected


async def test_balance_below_one_minute_is_refused_and_leaves_no_open_call(caller):
    assert (await caller.dial_number()).status_code == 402
    await caller.top_up()
    assert (await caller.dial_number()).status_code == 201


async def test_20_concurrent_dials_start_one_call(caller):
    await caller.top_up()
    dials = (caller.dial_number(call_id=f"call-{index}") for index in range(20))
    responses = await asyncio.gather(*dials)
    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    await wait_until(lambda: caller.carrier.calls)
    [carrier_call] = caller.carrier.calls
    assert carrier_call.request.caller_e164 == ALICE_PHONE


async def test_another_account_cannot_read_end_or_send_tones_to_a_call(caller, other_caller):
    await caller.start_answered_call()
    assert (await other_caller.get(CALL_PATH)).status_code == 404
    assert (await other_caller.post(f"{CALL_PATH}/dtmf", tones="1")).status_code == 404
    assert (await other_caller.hang_up()).status_code == 404
    assert (await caller.get(CALL_PATH)).json()["state"] == "active"
