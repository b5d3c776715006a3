from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from tamnat.chat.models import ChatSide, MessageKind
from tamnat.media.schemas import FileRead
from tamnat.schemas import ApiModel, CleanText, SerialId
from tamnat.stores.schemas import StoreSummary


class MessageCreate(ApiModel):
    """The payload of `message:send`."""

    request_id: UUID
    store_id: UUID
    customer_id: UUID
    text: Annotated[str, Field(min_length=1, max_length=2000), CleanText] | None = None
    file_key: UUID | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if (self.text is None) == (self.file_key is None):
            raise ValueError("exactly one of text and fileKey is required")
        return self


class MessageRead(ApiModel):
    id: int
    request_id: UUID
    store_id: UUID
    customer_id: UUID
    side: ChatSide
    sender_id: UUID
    sender_name: str | None
    text: str | None
    file: FileRead | None
    sent_at: datetime
    read_at: datetime | None


class NewMessageEvent(MessageRead):
    store_name: str


class ReadReceiptCreate(ApiModel):
    last_message_id: SerialId


class ReadReceiptEvent(ApiModel):
    store_id: UUID
    customer_id: UUID
    reader_side: ChatSide
    last_message_id: int
    read_at: datetime


class ConversationHeader(ApiModel):
    store: StoreSummary
    customer_name: str | None
    contact_phone: str | None = Field(description="The other side's phone number.")


class ConversationRead(ApiModel):
    id: UUID
    store: StoreSummary
    customer_id: UUID
    customer_name: str | None
    last_at: datetime
    last_side: ChatSide
    last_kind: MessageKind
    last_text: str | None
    unread_count: int
