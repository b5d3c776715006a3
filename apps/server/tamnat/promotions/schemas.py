from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from tamnat.schemas import ApiModel, Instant, Name, Paragraph


class PromotionWrite(ApiModel):
    title: Name
    body: Paragraph = ""
    starts_at: Instant
    ends_at: Instant

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.ends_at <= self.starts_at:
            raise ValueError(f"endsAt must be after startsAt {self.starts_at}, got {self.ends_at}")
        return self


class PromotionRead(ApiModel):
    """`endsAt` is exclusive."""

    id: UUID
    store_id: UUID
    title: str
    body: str
    starts_at: datetime
    ends_at: datetime
    sent_at: datetime | None
