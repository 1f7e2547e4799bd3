import pytest
from sqlmodel import text

from pipit.auth.service import compute_keyed_hash
from pipit.clock import get_utc_now
from pipit.credit import ledger
from pipit.credit.models import CreditTransaction, StorePurchase, TransactionKind
from pipit.groups.models import GroupRevision
from pipit.pstn.models import CallState, PstnCall
from pipit.relay.hints import save_hints
from pipit.users.models import Avatar
from pipit.users.service import hash_phone_number
from tests.accounts import ALICE_PHONE, request_code, sign_in_account

IMPERSONAL_TABLES = {"alembic_version", "rate"}


@pytest.fixture
def setting_overrides(tmp_path):
    return {"blob_directory": tmp_path, "blob_min_free_bytes": 0}


@pytest.fixture
def identifiers(alice, settings):
    """Every form in which the server stores Alice's id or number."""
    keyed_hash = compute_keyed_hash(ALICE_PHONE, settings.secret_key)
    return [alice.id, ALICE_PHONE.removeprefix("+"), hash_phone_number(ALICE_PHONE), keyed_hash]


@pytest.fixture
async def top_up(session, alice):
    await ledger.get_or_create_account(session, alice.id, "USD")
    transaction = await ledger.post_transaction(session, alice.id, TransactionKind.TOPUP, 500)
    await session.commit()
    return transaction


@pytest.fixture
async def stored_data(client, session, gateways, alice, bob, top_up):
    await request_code(client, gateways.sms, ALICE_PHONE)
    for blob_key, sender, recipient in [("a" * 20, alice, bob), ("b" * 20, bob, alice)]:
        await save_hints(session, sender.id, [recipient.id])
        params = {"size": 32, "recipients": recipient.id}
        response = await client.put(
            f"/blobs/{blob_key}", params=params, content=bytes(32), headers=sender.headers
        )
        response.raise_for_status()
    session.add(Avatar(user_id=alice.id, image=b"image"))
    session.add(GroupRevision(group_id="g", version=1, state_hash="", admin_ids=[alice.id, bob.id]))
    session.add(
        StorePurchase(store="s", purchase_id="p", user_id=alice.id, transaction_id=top_up.id)
    )
    session.add(
        PstnCall(
            user_id=alice.id,
            id="c",
            state=CallState.ENDED,
            per_minute_minor=2,
            heartbeat_at=get_utc_now(),
        )
    )
    await session.commit()


async def dump_tables(session):
    """Return the rows of every table in the database as text, by table name."""
    names = await session.exec(text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'"))
    return {
        name: str((await session.exec(text(f'TABLE "{name}"'))).mappings().all())
        for name in names.scalars().all()
    }


def find_matching_tables(dump, identifiers):
    return {name for name, rows in dump.items() if any(value in rows for value in identifiers)}


async def delete_account(client, account):
    (await client.delete("/users/me", headers=account.headers)).raise_for_status()


async def test_no_row_about_the_user_remains(client, session, alice, identifiers, stored_data):
    dump = await dump_tables(session)
    # A new table fails here until `stored_data` fills it or IMPERSONAL_TABLES lists it.
    assert find_matching_tables(dump, identifiers) == dump.keys() - IMPERSONAL_TABLES
    await delete_account(client, alice)
    assert find_matching_tables(await dump_tables(session), identifiers) == set()


async def test_no_file_from_or_for_the_user_remains(client, settings, alice, stored_data):
    assert len(list(settings.blob_directory.iterdir())) == 2
    await delete_account(client, alice)
    assert list(settings.blob_directory.iterdir()) == []


async def test_ledger_row_remains_without_the_user(client, session, alice, top_up):
    await delete_account(client, alice)
    row = await session.get_one(CreditTransaction, top_up.id, populate_existing=True)
    assert (row.user_id, row.amount_minor) == (None, 500)


async def test_another_user_keeps_account_and_admin_role(client, session, alice, bob, stored_data):
    await delete_account(client, alice)
    matching_tables = find_matching_tables(await dump_tables(session), [bob.id])
    assert matching_tables == {"user_account", "group_revision"}


async def test_socket_is_closed(client, alice, alice_socket):
    await delete_account(client, alice)
    assert await alice_socket.wait_for_close() == (1000, "Closed by the server")


async def test_token_is_refused(client, open_socket, alice):
    await delete_account(client, alice)
    assert await (await open_socket()).authenticate(alice.token) == "token_invalid"


async def test_the_number_gets_a_new_id(client, gateways, alice):
    await delete_account(client, alice)
    assert (await sign_in_account(client, gateways.sms, ALICE_PHONE)).id != alice.id


async def test_deletion_needs_a_token(client):
    assert (await client.delete("/users/me")).status_code == 401
