from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field

from tamnat.database import Table


class Review(Table, table=True):
    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars_in_range"),
        Index(None, "store_id", "created_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    booking_id: UUID = Field(foreign_key="bookings.id", unique=True)
    store_id: UUID = Field(foreign_key="stores.id")
    customer_id: UUID = Field(foreign_key="users.id")
    service_name: str
    stars: int
    text: str
    created_at: datetime
    reply: str | None = None
