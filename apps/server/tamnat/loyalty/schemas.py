from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from tamnat.loyalty.models import Level, PointsReason, RewardKind, VoucherStatus
from tamnat.pagination import PageParams
from tamnat.schemas import ApiModel, Baht, Name

MAX_POINTS = 1_000_000

PositiveBaht = Annotated[Baht, Field(ge=1)]


class LoyaltySettings(ApiModel):
    """A customer earns `earnPoints` for each `earnBaht` paid, pro rata and rounded down."""

    earn_points: int = Field(ge=0, le=1000)
    earn_baht: PositiveBaht
    gold_threshold_baht: PositiveBaht
    platinum_threshold_baht: PositiveBaht

    @model_validator(mode="after")
    def validate_thresholds(self) -> Self:
        if self.platinum_threshold_baht <= self.gold_threshold_baht:
            raise ValueError("platinumThresholdBaht must be greater than goldThresholdBaht")
        return self


class NextLevel(ApiModel):
    level: Level
    threshold_satang: int


class MembershipRead(ApiModel):
    points: int
    level: Level
    lifetime_spend_satang: int
    next_level: NextLevel | None


class PointsEntryRead(ApiModel):
    id: int
    delta: int
    reason: PointsReason
    note: str
    booking_id: UUID | None
    operator_name: str | None
    at: datetime


class RewardWrite(ApiModel):
    title: Name
    cost_points: int = Field(ge=1, le=MAX_POINTS)
    kind: RewardKind
    value: Baht = Field(description="Baht or percent, according to `kind`; unused for an item.")
    stock: int | None = Field(
        default=None,
        ge=0,
        le=1_000_000,
        description="Null is unlimited. An update that omits it keeps the remaining stock.",
    )
    active: bool = True

    @model_validator(mode="after")
    def validate_value(self) -> Self:
        if self.kind != RewardKind.ITEM and self.value == 0:
            raise ValueError(f"value must be at least 1 for kind {self.kind}")
        if self.kind == RewardKind.DISCOUNT_PCT and self.value > 100:
            raise ValueError(f"value must be at most 100 for kind {self.kind}, got {self.value}")
        return self


class RewardRead(ApiModel):
    id: UUID
    title: str
    cost_points: int
    kind: RewardKind
    value: int
    stock: int | None
    active: bool


class VoucherCreate(ApiModel):
    request_id: UUID
    reward_id: UUID


class VoucherListParams(PageParams):
    is_active: bool = True


class VoucherRead(ApiModel):
    id: UUID
    code: str
    title: str
    kind: RewardKind
    value: int
    status: VoucherStatus
    expires_at: datetime
    used_at: datetime | None


class VoucherLookup(VoucherRead):
    customer_id: UUID
    customer_name: str | None
