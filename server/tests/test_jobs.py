import pytest
from sqlalchemy import text

from pipit.database import create_database_engine, create_session_factory
from pipit.jobs import Job, list_jobs, run_job
from pipit.leader_lock import LeaderLock

TERMINATE_LOCK_HOLDER = text("""
    SELECT pg_terminate_backend(pid, 10000) FROM pg_locks JOIN pg_database ON database = oid
    WHERE locktype = 'advisory' AND datname = current_database()
""")


@pytest.fixture
async def session_factory(database_url):
    """Without a running server, whose own scheduler would compete for the lock."""
    engine = create_database_engine(database_url)
    yield create_session_factory(engine)
    await engine.dispose()


async def disconnect_leader(session_factory):
    async with session_factory() as session:
        await session.exec(TERMINATE_LOCK_HOLDER)


@pytest.fixture
async def locks(database_url, session_factory):
    """The locks of two processes, of which the first is the leader."""
    # PostgreSQL releases an earlier test's lock only some time after its connection closes.
    await disconnect_leader(session_factory)
    locks = [LeaderLock(database_url), LeaderLock(database_url)]
    assert await locks[0].try_acquire()
    yield locks
    for lock in locks:
        await lock.release()


async def test_job_runs_in_one_of_two_processes(session_factory, locks):
    run_count = 0

    async def count_run(session):
        nonlocal run_count
        run_count += 1

    for lock in locks:
        await run_job(Job("test", {}, count_run), lock, session_factory)
    assert run_count == 1


async def test_other_process_replaces_a_disconnected_leader(session_factory, locks):
    await disconnect_leader(session_factory)
    assert [await lock.try_acquire() for lock in reversed(locks)] == [True, False]


async def test_leader_regains_the_lock_on_a_new_connection(session_factory, locks):
    await disconnect_leader(session_factory)
    assert [await lock.try_acquire() for lock in locks] == [True, False]


async def test_every_job_succeeds(session_factory, settings, gateways, locks, caplog):
    for job in list_jobs(settings, gateways):
        await run_job(job, locks[0], session_factory)
    assert caplog.messages == []
