from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tamnat.bookings.schemas import BookingEntry, ServiceChoice
from tamnat.catalog.schemas import TimeOffRead
from tamnat.schemas import ApiModel, Instant, Name, PhoneNumber, Reason


class IntervalRead(ApiModel):
    start: datetime
    end: datetime


class ScheduleStaff(ApiModel):
    id: UUID
    name: str
    is_working: bool


class ScheduleRead(ApiModel):
    open_intervals: list[IntervalRead]
    staff: list[ScheduleStaff]
    entries: list[BookingEntry]
    time_off: list[TimeOffRead]


class OperatorBookingCreate(ServiceChoice):
    request_id: UUID
    start: Instant | None = Field(description="Null for a walk-in, which takes the earliest time.")
    customer_id: UUID | None = None
    guest_name: Name | None = None
    guest_phone: PhoneNumber | None = None

    @model_validator(mode="after")
    def validate_customer(self) -> Self:
        if self.customer_id is None and self.guest_name is None:
            raise ValueError("customerId or guestName is required")
        if self.customer_id is not None and (self.guest_name or self.guest_phone):
            raise ValueError("guestName and guestPhone must be null when customerId is given")
        return self


class StoreCancelRequest(ApiModel):
    reason: Reason
