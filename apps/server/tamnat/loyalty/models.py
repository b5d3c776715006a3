from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Index, UniqueConstraint
from sqlmodel import Field

from tamnat.database import Table, build_enum_type


class Level(StrEnum):
    """In ascending order."""

    SILVER = auto()
    GOLD = auto()
    PLATINUM = auto()


class Membership(Table, table=True):
    __tablename__ = "memberships"
    __table_args__ = (CheckConstraint("points >= 0", name="points_not_negative"),)

    store_id: UUID = Field(foreign_key="stores.id", primary_key=True)
    customer_id: UUID = Field(foreign_key="users.id", primary_key=True)
    points: int = Field(default=0, sa_type=BigInteger)
    lifetime_spend_satang: int = Field(default=0, sa_type=BigInteger)
    level: Level = Field(default=Level.SILVER, sa_type=build_enum_type(Level))


class PointsReason(StrEnum):
    EARN = auto()
    REDEEM = auto()
    ADJUST = auto()


class PointsEntry(Table, table=True):
    """A points transaction. Entries never change, and sum to the membership's points."""

    __tablename__ = "points_entries"
    __table_args__ = (
        UniqueConstraint("request_id", "store_id", "customer_id"),
        Index(None, "customer_id", "store_id", "id"),
    )

    id: int = Field(default=None, primary_key=True, sa_type=BigInteger)
    store_id: UUID = Field(foreign_key="stores.id")
    customer_id: UUID = Field(foreign_key="users.id")
    delta: int = Field(sa_type=BigInteger)
    reason: PointsReason = Field(sa_type=build_enum_type(PointsReason))
    note: str
    booking_id: UUID | None = Field(default=None, foreign_key="bookings.id", unique=True)
    operator_id: UUID | None = Field(default=None, foreign_key="users.id")
    request_id: UUID | None = None
    at: datetime


class RewardKind(StrEnum):
    DISCOUNT_BAHT = auto()
    DISCOUNT_PCT = auto()
    ITEM = auto()


class Reward(Table, table=True):
    """A null `stock` is unlimited."""

    __tablename__ = "rewards"
    __table_args__ = (CheckConstraint("stock >= 0", name="stock_not_negative"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    store_id: UUID = Field(foreign_key="stores.id", index=True)
    title: str
    cost_points: int
    kind: RewardKind = Field(sa_type=build_enum_type(RewardKind))
    value: int
    stock: int | None = None
    active: bool = True


class VoucherStatus(StrEnum):
    ACTIVE = auto()
    USED = auto()
    EXPIRED = auto()


class Voucher(Table, table=True):
    """Keeps its reward's `title`, `kind` and `value` from the moment of redemption."""

    __tablename__ = "vouchers"
    __table_args__ = (
        UniqueConstraint("store_id", "code"),
        UniqueConstraint("customer_id", "store_id", "request_id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    store_id: UUID = Field(foreign_key="stores.id")
    customer_id: UUID = Field(foreign_key="users.id")
    reward_id: UUID = Field(foreign_key="rewards.id")
    request_id: UUID
    code: str
    title: str
    kind: RewardKind = Field(sa_type=build_enum_type(RewardKind))
    value: int
    expires_at: datetime
    used_at: datetime | None = None

    def get_status(self, now: datetime) -> VoucherStatus:
        if self.used_at is not None:
            return VoucherStatus.USED
        return VoucherStatus.ACTIVE if now < self.expires_at else VoucherStatus.EXPIRED
