from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field

from tamnat.database import Table


class Promotion(Table, table=True):
    """Runs during [starts_at, ends_at)."""

    __tablename__ = "promotions"
    __table_args__ = (
        Index(None, "store_id", "ends_at"),
        Index(None, "starts_at", postgresql_where="sent_at IS NULL"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    store_id: UUID = Field(foreign_key="stores.id")
    title: str
    body: str
    starts_at: datetime
    ends_at: datetime
    # Followers are notified in batches, in the order of their ids.
    last_notified_customer_id: UUID | None = None
    sent_at: datetime | None = None


class Favourite(Table, table=True):
    __tablename__ = "favourites"

    store_id: UUID = Field(foreign_key="stores.id", primary_key=True)
    customer_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
    created_at: datetime
