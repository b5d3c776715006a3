"""The current time, and conversions to the zone in which every store operates."""

from datetime import UTC, date, datetime, time, timedelta, timezone
from typing import NamedTuple, Protocol

# Asia/Bangkok has no daylight saving time.
BANGKOK = timezone(timedelta(hours=7))


class Clock(Protocol):
    def get_time(self) -> datetime: ...


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


class Interval(NamedTuple):
    """The half-open range [start, end)."""

    start: datetime
    end: datetime

    def contains(self, other: "Interval") -> bool:
        return self.start <= other.start and other.end <= self.end


def to_bangkok_date(instant: datetime) -> date:
    return instant.astimezone(BANGKOK).date()


def to_instant(bangkok_date: date, bangkok_time: time = time.min) -> datetime:
    return datetime.combine(bangkok_date, bangkok_time, BANGKOK).astimezone(UTC)


def list_dates(first_date: date, last_date: date) -> list[date]:
    day_count = (last_date - first_date).days + 1
    return [first_date + timedelta(days=offset) for offset in range(day_count)]
