"""Scheduled clean-up."""

from collections.abc import Awaitable, Callable

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit.auth.service import delete_expired_codes
from pipit.database import SessionFactory
from pipit.relay.hints import delete_expired_hints

Job = Callable[[AsyncSession], Awaitable[None]]


def create_scheduler(session_factory: SessionFactory) -> AsyncIOScheduler:
    async def run_job(job: Job) -> None:
        async with session_factory() as session:
            await job(session)

    scheduler = AsyncIOScheduler(timezone="UTC")
    scheduler.add_job(run_job, "interval", [delete_expired_codes], name="codes", minutes=10)
    scheduler.add_job(run_job, "interval", [delete_expired_hints], name="hints", hours=1)
    return scheduler
