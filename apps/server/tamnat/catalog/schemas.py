from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tamnat.media.schemas import ImageRead
from tamnat.schemas import ApiModel, Baht, Instant, IsoWeekday, Name
from tamnat.stores.models import Role
from tamnat.stores.schemas import BranchRead, PhotoKeys, StoreRead
from tamnat.stores.service import MAX_CATALOG_SIZE

MAX_DURATION_MINUTES = 12 * 60
MAX_BUFFER_MINUTES = 2 * 60


class ServiceWrite(ApiModel):
    name: Name
    price_baht: Baht
    is_starting_price: bool = False
    duration_min: int = Field(ge=5, le=MAX_DURATION_MINUTES)
    buffer_minutes: int = Field(default=0, ge=0, le=MAX_BUFFER_MINUTES)
    active: bool = True
    staff_ids: list[UUID] | None = Field(
        default=None,
        max_length=MAX_CATALOG_SIZE,
        exclude=True,
        description="Who performs it; null changes nobody.",
    )


class ServiceRead(ApiModel):
    id: UUID
    name: str
    price_baht: int
    is_starting_price: bool
    duration_min: int


class ServiceSetup(ServiceRead):
    buffer_minutes: int
    active: bool


class StaffWrite(ApiModel):
    name: Name
    photo_keys: PhotoKeys = []
    service_ids: list[UUID] = Field(max_length=MAX_CATALOG_SIZE)
    working_weekdays: list[IsoWeekday] = Field(default=[1, 2, 3, 4, 5, 6, 7], max_length=7)
    active: bool = True


class StaffRead(ApiModel):
    id: UUID
    branch_id: UUID
    name: str
    photos: list[ImageRead]
    service_ids: list[UUID]
    working_weekdays: list[int]
    active: bool


class TimeOffCreate(ApiModel):
    start: Instant
    end: Instant

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.end <= self.start:
            raise ValueError(f"end must be after start {self.start}, got {self.end}")
        return self


class TimeOffRead(ApiModel):
    id: UUID
    staff_id: UUID
    start: datetime
    end: datetime


class StoreSetup(ApiModel):
    """A store as its operators see it, inactive rows included."""

    role: Role
    store: StoreRead
    branches: list[BranchRead]
    services: list[ServiceSetup]
    staff: list[StaffRead]
