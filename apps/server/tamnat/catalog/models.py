from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, Integer, Uuid
from sqlmodel import Field

from tamnat.database import Table, build_array_type


class Service(Table, table=True):
    __tablename__ = "services"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    store_id: UUID = Field(foreign_key="stores.id", index=True)
    name: str
    price_baht: int
    is_starting_price: bool = False
    duration_min: int
    buffer_minutes: int = 0
    active: bool = True
    created_at: datetime


class Staff(Table, table=True):
    """Someone who can be booked. Needs no account; `StaffRole` is what grants operator access."""

    __tablename__ = "staff"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    branch_id: UUID = Field(foreign_key="branches.id", index=True)
    name: str
    photo_keys: list[UUID] = Field(default_factory=list, sa_type=build_array_type(Uuid))
    service_ids: list[UUID] = Field(sa_type=build_array_type(Uuid))
    working_weekdays: list[int] = Field(sa_type=build_array_type(Integer))
    active: bool = True
    created_at: datetime
    # Derived for Discover's next free time; null while there is no active service to offer.
    shortest_service_id: UUID | None = Field(default=None, foreign_key="services.id")


class TimeOff(Table, table=True):
    __tablename__ = "time_off"
    __table_args__ = (
        Index(None, "staff_id", "end"),
        CheckConstraint('start < "end"', name="start_before_end"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    staff_id: UUID = Field(foreign_key="staff.id")
    start: datetime
    end: datetime
