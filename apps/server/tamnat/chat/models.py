from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index, UniqueConstraint
from sqlmodel import Field

from tamnat.database import Table, build_enum_type


class ChatSide(StrEnum):
    CUSTOMER = auto()
    STORE = auto()


class MessageKind(StrEnum):
    TEXT = auto()
    IMAGE = auto()
    FILE = auto()


class Conversation(Table, table=True):
    """The `last_*` columns and unread counts summarize its messages, for the chat list."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("customer_id", "store_id"),
        Index(None, "store_id", "last_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    store_id: UUID = Field(foreign_key="stores.id")
    customer_id: UUID = Field(foreign_key="users.id")
    last_at: datetime
    last_side: ChatSide = Field(default=ChatSide.CUSTOMER, sa_type=build_enum_type(ChatSide))
    last_kind: MessageKind = Field(default=MessageKind.TEXT, sa_type=build_enum_type(MessageKind))
    last_text: str | None = None
    customer_unread_count: int = 0
    store_unread_count: int = 0


class Message(Table, table=True):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("sender_id", "request_id"),
        Index(None, "conversation_id", "id"),
        Index(None, "sender_id", "sent_at"),
        Index("ix_messages_unread", "conversation_id", postgresql_where="read_at IS NULL"),
    )

    id: int = Field(default=None, primary_key=True, sa_type=BigInteger)
    conversation_id: UUID = Field(foreign_key="conversations.id", ondelete="CASCADE")
    sender_id: UUID = Field(foreign_key="users.id")
    side: ChatSide = Field(sa_type=build_enum_type(ChatSide))
    request_id: UUID
    text: str | None
    file_key: UUID | None = Field(foreign_key="media.key", index=True)
    sent_at: datetime
    read_at: datetime | None = None
