import json
import logging

import pytest
from sqlalchemy.exc import IntegrityError

from pipit.logs import JsonFormatter
from pipit.users.models import User
from tests.accounts import ALICE_PHONE


def format_records(caplog):
    return "\n".join(JsonFormatter().format(record) for record in caplog.records)


@pytest.fixture
async def database_error_line(session, alice, caplog):
    session.add(User(phone_e164=ALICE_PHONE, phone_hash="hash", public_identity_key="key"))
    with pytest.raises(IntegrityError, match=ALICE_PHONE[1:]) as raised:
        await session.commit()
    logging.getLogger("pipit.test").error("The insert failed", exc_info=raised.value)
    return JsonFormatter().format(caplog.records[-1])


def test_database_error_omits_the_conflicting_row(database_error_line):
    assert ALICE_PHONE[1:] not in database_error_line


def test_database_error_keeps_its_type_and_sqlstate(database_error_line):
    cause = json.loads(database_error_line)["exceptions"][1]
    assert (cause["type"], cause["sqlstate"]) == ("psycopg.errors.UniqueViolation", "23505")


async def test_websocket_line_omits_the_client_address(open_socket, caplog):
    caplog.set_level(logging.INFO, "uvicorn.error")
    await open_socket()
    assert "127.0.0.1" in caplog.text
    assert "127.0.0.1" not in format_records(caplog)


@pytest.mark.parametrize("value", ["123456", ALICE_PHONE, "192.0.2.1", "2001:db8::1", "9f" * 32])
def test_value_inside_a_library_message_is_redacted(caplog, value):
    logging.getLogger("library").error(f"Failed for {value}")
    assert json.loads(format_records(caplog))["message"] == "Failed for [redacted]"
