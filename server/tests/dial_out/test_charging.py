import pytest

from pipit.gateways.carrier import Answered, Ended, EndReason, MediaStarted, MediaStopped, Ringing
from tests.polling import wait_until

# 2.00 a minute, so a balance of 5.00 lasts 120 s.
EXPENSIVE_NUMBER = "+24762880"


@pytest.mark.parametrize(("seconds", "expected_charge"), [(1, 2), (60, 2), (61, 4)])
async def test_started_minutes_are_charged_from_the_answer(caller, clock, seconds, expected_charge):
    carrier_call = await caller.start_ringing_call()
    clock.seconds = 30
    carrier_call.answer_call()
    await caller.wait_for_status(state="active")
    clock.seconds += seconds
    carrier_call.events.put_nowait(Ended(EndReason.REMOTE_HUNG_UP))
    await caller.wait_for_status(endReason="remote_hung_up", durationSeconds=seconds)
    assert await caller.list_amounts() == [500, -expected_charge]


async def test_repeated_hang_up_charges_once(caller, clock):
    await caller.start_answered_call()
    clock.seconds = 61
    await caller.wait_for_status(durationSeconds=61)
    first_status = (await caller.hang_up()).json()
    clock.seconds = 200
    assert (await caller.hang_up()).json() == first_status
    assert await caller.list_amounts() == [500, -4]


async def test_busy_call_is_free(caller):
    await caller.start_ringing_call("+442079460086")
    await caller.wait_for_status(endReason="busy")
    assert await caller.list_amounts() == [500]


async def test_unanswered_call_is_ended_and_free(caller, clock):
    carrier_call = await caller.start_ringing_call()
    clock.seconds = 60
    await caller.wait_for_status(endReason="no_answer")
    assert carrier_call.is_hung_up
    assert await caller.list_amounts() == [500]


async def test_link_that_dies_at_50_seconds_costs_one_minute_when_ended_at_75(caller, clock):
    carrier_call = await caller.start_answered_call()
    clock.seconds = 52
    carrier_call.events.put_nowait(MediaStopped(silence_seconds=2))
    await caller.wait_for_status(state="active", durationSeconds=50)
    clock.seconds = 75
    await caller.wait_for_status(endReason="connection_lost", durationSeconds=50)
    assert carrier_call.is_hung_up
    assert await caller.list_amounts() == [500, -2]


async def test_call_continues_after_a_gap_in_the_media(caller, clock):
    carrier_call = await caller.start_answered_call()
    clock.seconds = 52
    carrier_call.events.put_nowait(MediaStopped(silence_seconds=2))
    carrier_call.events.put_nowait(MediaStarted())
    await wait_until(carrier_call.events.empty)
    clock.seconds = 90
    assert (await caller.wait_for_status(durationSeconds=90))["state"] == "active"


async def test_answered_call_whose_media_never_connects_is_free(caller, clock):
    carrier_call = await caller.start_ringing_call()
    carrier_call.events.put_nowait(Answered())
    await caller.wait_for_status(state="active")
    clock.seconds = 25
    await caller.wait_for_status(endReason="connection_lost")
    assert await caller.list_amounts() == [500]


async def test_phone_is_warned_10_seconds_before_its_credit_ends(caller, clock, open_socket):
    socket = await open_socket(caller.account)
    await caller.start_answered_call(EXPENSIVE_NUMBER)
    for clock.seconds in (109, 110, 125):
        await caller.wait_for_status(durationSeconds=min(clock.seconds, 120))
    statuses = [(await socket.receive_event())[1] for _ in range(4)]
    assert [
        (item["state"], item["durationSeconds"], item["isEndingSoon"]) for item in statuses
    ] == [
        ("ringing", 0, False),
        ("active", 0, False),
        ("active", 110, True),
        ("ended", 120, False),
    ]
    assert statuses[-1]["endReason"] == "out_of_credit"
    assert await caller.list_amounts() == [500, -400]


async def test_sdp_answer_is_emitted_once_and_can_be_fetched_again(caller, open_socket):
    socket = await open_socket(caller.account)
    carrier_call = await caller.start_ringing_call()
    carrier_call.events.put_nowait(Ringing("v=0"))
    carrier_call.answer_call()
    statuses = [(await socket.receive_event())[1] for _ in range(3)]
    assert [status.get("sdpAnswer") for status in statuses] == [None, "v=0", None]
    await caller.wait_for_status(state="active", sdpAnswer="v=0")
