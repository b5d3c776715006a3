from datetime import date

from pydantic import Field

from tamnat.bookings.schemas import BookingEntry
from tamnat.schemas import ApiModel


class QueueRead(ApiModel):
    business_date: date
    entries: list[BookingEntry]
    overdue_entries: list[BookingEntry] = Field(description="Left open on earlier dates.")
