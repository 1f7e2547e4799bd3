import asyncio

import pytest

from dev.fakes import FakeSmsGateway
from pipit.credit.purchases import refund_purchase
from pipit.gateways import Gateways
from tests.polling import wait_until


async def test_20_concurrent_submissions_of_one_receipt_credit_once(caller):
    receipt = await caller.create_receipt()
    responses = await asyncio.gather(*(caller.submit_receipt(receipt) for _ in range(20)))
    assert len({response.raise_for_status().json()["id"] for response in responses}) == 1
    assert await caller.list_amounts() == [500]


async def test_receipt_credits_only_its_own_account(caller, other_caller):
    receipt = await caller.create_receipt()
    refusal = await other_caller.submit_receipt(receipt)
    assert refusal.json()["code"] == "purchase_of_other_account"
    await caller.submit_receipt(receipt)
    assert (await other_caller.submit_receipt(receipt)).status_code == 403
    assert (await caller.list_amounts(), await other_caller.list_amounts()) == ([500], [])


@pytest.mark.parametrize(("paid", "claimed"), [("credit_2", "credit_10"), ("gems", "gems")])
async def test_receipt_must_be_for_the_claimed_pack(caller, paid, claimed):
    response = await caller.submit_receipt(await caller.create_receipt(paid), claimed)
    assert response.json()["code"] == "receipt_invalid"
    assert await caller.list_amounts() == []


async def test_receipt_that_was_refunded_before_submission_credits_nothing(caller, session):
    await refund_purchase(session, "fake", "p1")
    response = await caller.submit_receipt(await caller.create_receipt(purchase_id="p1"))
    assert response.json()["code"] == "purchase_unpaid"
    assert await caller.list_amounts() == []


async def test_history_is_paged_newest_first(caller):
    for _ in range(3):
        await caller.top_up()
    first_page = (await caller.get_credit(limit=2))["transactions"]
    second_page = (await caller.get_credit(before=first_page[-1]["id"]))["transactions"]
    assert [row["balanceAfterMinor"] for row in first_page + second_page] == [1500, 1000, 500]


async def test_account_deletion_hangs_up(caller):
    carrier_call = await caller.start_answered_call()
    response = await caller.client.delete("/users/me", headers=caller.account.headers)
    assert response.status_code == 204
    await wait_until(lambda: carrier_call.is_hung_up)


@pytest.mark.parametrize("gateways", [Gateways(sms=FakeSmsGateway())])
async def test_server_without_carrier_and_stores_says_so(caller):
    credit = await caller.get_credit()
    assert (credit["isDialOutEnabled"], credit["stores"]) == (False, [])
    assert (await caller.dial_number()).json()["code"] == "dial_out_disabled"
    assert (await caller.submit_receipt("receipt")).json()["code"] == "top_up_disabled"
