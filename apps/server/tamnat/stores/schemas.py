from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from tamnat.media.schemas import ImageRead
from tamnat.schemas import (
    ApiModel,
    CalendarDate,
    CleanText,
    Code,
    Latitude,
    Longitude,
    Name,
    Paragraph,
    PhoneNumber,
)
from tamnat.stores.categories import Category
from tamnat.stores.hours import DayHours, validate_week
from tamnat.stores.models import Role

PhotoKeys = Annotated[list[UUID], Field(max_length=12)]


class StoreWrite(ApiModel):
    name: Name
    category: Category
    description: Paragraph = ""
    photo_keys: PhotoKeys = []


class StoreSummary(ApiModel):
    """How a store appears in a row of another list."""

    id: UUID
    name: str
    category: Category
    cover_url: str | None
    is_closed: bool


class Rating(ApiModel):
    """`average` is null for a store with no reviews. `starCounts` runs from 1 star to 5."""

    average: float | None
    count: int
    star_counts: list[int]


class StoreRead(StoreSummary):
    description: str
    photos: list[ImageRead]
    rating: Rating
    deposit_baht: int
    accepts_topups: bool


class BranchWrite(ApiModel):
    name: Name
    address: Annotated[str, Field(min_length=1, max_length=300), CleanText]
    phone: PhoneNumber
    lat: Latitude
    lng: Longitude
    hours: Annotated[
        list[DayHours], Field(min_length=1, max_length=7), AfterValidator(validate_week)
    ]
    slot_minutes: int = Field(ge=5, le=240)
    active: bool = True


class ClosedDatesUpdate(ApiModel):
    dates: list[CalendarDate] = Field(min_length=1, max_length=366)
    is_closed: bool


class BranchRead(ApiModel):
    id: UUID
    store_id: UUID
    name: str
    address: str
    phone: str
    lat: float
    lng: float
    hours: list[DayHours]
    closed_dates: list[date]
    slot_minutes: int
    active: bool
    is_bookable: bool
    business_date: date
    is_open: bool
    open_status_changes_at: datetime | None = Field(
        description="When the branch next opens or closes; null if it does neither within a week."
    )


class OperatedStore(ApiModel):
    store: StoreSummary
    role: Role


class OperatorRead(ApiModel):
    user_id: UUID
    name: str | None
    phone: str | None
    role: Role


class InvitationRead(ApiModel):
    id: UUID
    code: str
    expires_at: datetime


class TeamRead(ApiModel):
    operators: list[OperatorRead]
    invitations: list[InvitationRead]


class InvitationAcceptance(ApiModel):
    code: Code


class SlotsSubscription(ApiModel):
    branch_id: UUID | None


class SlotsUpdateEvent(ApiModel):
    """`date` is null when a change, such as new hours, affects every date."""

    branch_id: UUID
    date: CalendarDate | None


class StoreEvent(ApiModel):
    store_id: UUID
