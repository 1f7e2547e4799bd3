"""Scheduled jobs. Every process schedules them, and the holder of the leader lock runs them."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit import metrics
from pipit.auth.service import delete_expired_codes
from pipit.blobs.service import delete_expired_blobs
from pipit.blobs.storage import BlobStorage
from pipit.credit.purchases import apply_store_refunds
from pipit.database import SessionFactory
from pipit.gateways import Gateways
from pipit.leader_lock import LeaderLock
from pipit.pstn.service import settle_abandoned_calls
from pipit.relay.hints import delete_expired_hints
from pipit.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    name: str
    # CronTrigger fields, in UTC. Unlike an interval, they are not postponed by a restart.
    schedule: dict[str, str]
    action: Callable[[AsyncSession], Awaitable[object]]


def list_jobs(settings: Settings, gateways: Gateways) -> list[Job]:
    storage = BlobStorage(settings)
    return [
        Job("codes", {"minute": "*/10"}, delete_expired_codes),
        Job("hints", {"minute": "5"}, delete_expired_hints),
        Job("blobs", {"minute": "*/10"}, partial(delete_expired_blobs, storage=storage)),
        Job("calls", {"second": "*/15"}, settle_abandoned_calls),
        Job("refunds", {"minute": "15"}, partial(apply_store_refunds, stores=gateways.stores)),
    ]


async def run_job(job: Job, leader_lock: LeaderLock, session_factory: SessionFactory) -> None:
    try:
        if not await leader_lock.try_acquire():
            return
        async with session_factory() as session:
            await job.action(session)
    except Exception:
        metrics.JOB_RUNS.labels(job.name, "failure").inc()
        logger.exception("The %s job failed", job.name)
    else:
        metrics.JOB_RUNS.labels(job.name, "success").inc()


@asynccontextmanager
async def run_scheduler(
    settings: Settings, gateways: Gateways, session_factory: SessionFactory
) -> AsyncIterator[None]:
    leader_lock = LeaderLock(settings.database_url)
    # By default, a job is skipped when the event loop is one second late.
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job in list_jobs(settings, gateways):
        trigger = CronTrigger(timezone="UTC", **job.schedule)
        scheduler.add_job(run_job, trigger, [job, leader_lock, session_factory], name=job.name)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
        await leader_lock.release()
