from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from tamnat.database import Table, build_enum_type


class NotificationKind(StrEnum):
    """Selects the icon, the screen that a tap opens, and the preference that applies."""

    REMINDER = auto()
    QUEUE = auto()
    BOOKING = auto()
    WAITLIST = auto()
    WALLET = auto()
    MEMBERSHIP = auto()
    PROMOTION = auto()
    REVIEW_REPLY = auto()
    STORE_BOOKING = auto()
    STORE_TOPUP = auto()
    STORE_REVIEW = auto()


class Notification(Table, table=True):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where="read_at IS NULL"),
    )

    id: int = Field(default=None, primary_key=True, sa_type=BigInteger)
    user_id: UUID = Field(foreign_key="users.id")
    kind: NotificationKind = Field(sa_type=build_enum_type(NotificationKind))
    title: str
    body: str
    subject: dict[str, Any] = Field(sa_type=JSONB)
    # The user whom the text names, so that deleting that account deletes this row.
    mentioned_user_id: UUID | None = Field(default=None, foreign_key="users.id", index=True)
    created_at: datetime
    read_at: datetime | None = None


class NotificationPreference(Table, table=True):
    """A user with no row has every preference on."""

    __tablename__ = "notification_preferences"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    reminders: bool = True
    queue: bool = True
    promos: bool = True
