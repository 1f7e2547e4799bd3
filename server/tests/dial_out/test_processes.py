"""The test's server shares its database with a second server in another process."""

import asyncio
import os
import re
import sys
from datetime import timedelta
from pathlib import Path

import httpx
import pytest
from sqlmodel import update

from pipit.pstn.models import PstnCall
from pipit.pstn.service import settle_abandoned_calls
from tests.dial_out.caller import CALL_PATH, Caller

ANSWERED_NUMBER = "+442079460000"


async def read_output_until(process, pattern):
    async with asyncio.timeout(120):
        async for line in process.stdout:
            if match := re.search(pattern, line.decode()):
                return match
    raise EOFError(f"The server exited without printing {pattern}")


@pytest.fixture
async def owner_process(settings, caller):
    """Another server process, which supervises an answered call of `caller`."""
    environment = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "HOST": "127.0.0.1",
        "PORT": "0",
    }
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "dev.main"),
        cwd=Path(__file__).parents[2],
        env=os.environ | environment,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    try:
        base_url = (await read_output_until(process, r"running on (\S+)"))[1]
        await caller.top_up()
        async with httpx.AsyncClient(base_url=base_url, timeout=30) as client:
            (await Caller(client, caller.account).dial_number(ANSWERED_NUMBER)).raise_for_status()
        await caller.wait_for_status(state="active")
        yield process
    finally:
        if process.returncode is None:
            process.kill()
        await process.communicate()


async def test_tones_work_from_another_process(caller, owner_process):
    await caller.post(f"{CALL_PATH}/dtmf", tones="12#")
    assert await read_output_until(owner_process, "tones: 12#")


async def test_hang_up_works_from_another_process(caller, owner_process):
    assert (await caller.hang_up()).json()["endReason"] == "hung_up"
    await read_output_until(owner_process, "hung up")
    assert await caller.list_amounts() == [500, -2]


async def test_killed_process_is_settled_without_touching_a_live_call(
    caller, other_caller, owner_process, session, clock
):
    await other_caller.start_answered_call()
    owner_process.kill()
    await owner_process.wait()
    # An hour passes for both calls, and only the live one has a heartbeat afterwards.
    earlier_heartbeat = PstnCall.heartbeat_at - timedelta(hours=1)
    await session.exec(update(PstnCall).values(heartbeat_at=earlier_heartbeat))
    await session.commit()
    clock.seconds = 3600
    await other_caller.wait_for_status(durationSeconds=3600)

    await settle_abandoned_calls(session)

    assert await caller.list_amounts() == [500, -2]
    assert (await caller.dial_number(call_id="call-2")).status_code == 201
    assert (await other_caller.get(CALL_PATH)).json()["state"] == "active"


async def test_stopped_process_settles_its_own_calls(caller, owner_process):
    owner_process.terminate()
    await owner_process.wait()
    assert await caller.list_amounts() == [500, -2]
