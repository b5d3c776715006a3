"""Background jobs. Their deadlines are rows in the database, so any process can run them."""

import logging
from collections.abc import Awaitable, Callable
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from tamnat.accounts.jobs import delete_expired_credentials
from tamnat.bookings.jobs import (
    check_due_waitlist_entry,
    mark_overdue_no_show,
    release_expired_hold,
    send_due_reminder,
)
from tamnat.context import AppContext
from tamnat.media.jobs import delete_expired_media
from tamnat.promotions.jobs import send_promotion_batch
from tamnat.transaction import Transaction, begin_transaction

logger = logging.getLogger(__name__)

# Does one unit of work in its transaction, and returns whether more may be due.
Job = Callable[[Transaction], Awaitable[bool]]

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    release_expired_hold: 5,
    check_due_waitlist_entry: 5,
    send_due_reminder: 15,
    send_promotion_batch: 15,
    mark_overdue_no_show: 60,
    delete_expired_media: 600,
    delete_expired_credentials: 600,
}


async def run_job(context: AppContext, job: Job) -> None:
    """A row that fails is skipped, and retried in the next run."""
    failed_row_ids: list[object] = []
    has_more_work = True
    while has_more_work:
        try:
            async with begin_transaction(context) as transaction:
                transaction.excluded_row_ids = failed_row_ids
                has_more_work = await job(transaction)
        except Exception:
            if transaction.claimed_row_id is None:
                raise
            logger.exception("Job %s failed on row %s", job.__name__, transaction.claimed_row_id)
            failed_row_ids.append(transaction.claimed_row_id)


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(run_job, "interval", (context, job), name=job.__name__, seconds=seconds)
    return scheduler
