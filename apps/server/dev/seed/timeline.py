"""Runs the seed's actions in chronological order, so that serial ids agree with timestamps."""

from collections.abc import Awaitable, Callable
from datetime import date, datetime, time, timedelta
from typing import NamedTuple

from tamnat.clock import to_bangkok_date, to_instant
from tamnat.scheduler import INTERVAL_SECONDS_BY_JOB
from tamnat.transaction import Transaction

MINUTE = timedelta(minutes=1)

Action = Callable[[Transaction], Awaitable[object]]


class Event(NamedTuple):
    instant: datetime
    action: Action


class Timeline:
    def __init__(self, now: datetime) -> None:
        self.now = now
        self.events: list[Event] = []

    def get_date(self, day_offset: int) -> date:
        return to_bangkok_date(self.now) + timedelta(days=day_offset)

    def get_instant(self, day_offset: int, time_of_day: str) -> datetime:
        return to_instant(self.get_date(day_offset), time.fromisoformat(time_of_day))

    def add_event(self, instant: datetime, action: Action) -> None:
        """Ignores an event after `now`, which leaves its booking in progress."""
        if instant <= self.now:
            self.events.append(Event(instant, action))

    async def run_events(self, transaction: Transaction) -> None:
        self.add_event(self.now, run_due_jobs)
        for event in sorted(self.events, key=lambda event: event.instant):
            transaction.now = event.instant
            await event.action(transaction)
            await transaction.session.flush()


async def run_due_jobs(transaction: Transaction) -> None:
    for job in INTERVAL_SECONDS_BY_JOB:
        while await job(transaction):
            await transaction.session.flush()
