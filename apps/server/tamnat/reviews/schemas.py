from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tamnat.schemas import ApiModel, CleanText

MAX_TEXT_LENGTH = 500


class ReviewCreate(ApiModel):
    stars: int = Field(ge=1, le=5)
    text: Annotated[str, Field(max_length=MAX_TEXT_LENGTH), CleanText] = ""


class ReplyWrite(ApiModel):
    text: Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH), CleanText]


class ReviewRead(ApiModel):
    """`authorName` is null once the author has deleted the account."""

    id: UUID
    author_name: str | None
    service_name: str
    stars: int
    text: str
    created_at: datetime
    reply: str | None
