from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from tamnat.database import Table, build_enum_type


class Wallet(Table, table=True):
    __tablename__ = "wallets"
    __table_args__ = (CheckConstraint("balance_satang >= 0", name="balance_not_negative"),)

    store_id: UUID = Field(foreign_key="stores.id", primary_key=True)
    customer_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
    balance_satang: int = Field(default=0, sa_type=BigInteger)


class WalletEntryType(StrEnum):
    TOPUP = auto()
    PAYMENT = auto()
    DEPOSIT = auto()
    REFUND = auto()
    ADJUSTMENT = auto()
    PAYOUT = auto()


class WalletEntryStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    DONE = auto()


# Literal SQL, so that queries match the partial index.
IS_REVIEWED = text("status IN ('approved', 'rejected')")


def build_slip_index(column_name: str) -> Index:
    return Index(
        None, "store_id", column_name, unique=True, postgresql_where="status <> 'rejected'"
    )


class WalletEntry(Table, table=True):
    """A wallet transaction. Entries with `settled_at` never change, and sum to the balance."""

    __tablename__ = "wallet_entries"
    __table_args__ = (
        UniqueConstraint("request_id", "store_id", "customer_id"),
        Index(None, "store_id", "customer_id", "id"),
        Index(None, "store_id", "status", "id"),
        Index("ix_wallet_entries_reviewed", "store_id", "id", postgresql_where=IS_REVIEWED),
        Index(
            None,
            "store_id",
            "settled_at",
            postgresql_include=["type", "amount_satang", "bonus_satang"],
        ),
        build_slip_index("slip_hash"),
        build_slip_index("slip_reference"),
    )

    id: int = Field(default=None, primary_key=True, sa_type=BigInteger)
    store_id: UUID = Field(foreign_key="stores.id")
    customer_id: UUID = Field(foreign_key="users.id", index=True)
    type: WalletEntryType = Field(sa_type=build_enum_type(WalletEntryType))
    status: WalletEntryStatus = Field(
        default=WalletEntryStatus.DONE, sa_type=build_enum_type(WalletEntryStatus)
    )
    # The signed change to the balance. A top-up's amount includes its bonus.
    amount_satang: int = Field(sa_type=BigInteger)
    bonus_satang: int = 0
    # What moved between bank accounts, for a top-up or a payout.
    transferred_satang: int | None = Field(default=None, sa_type=BigInteger)
    note: str = ""
    booking_id: UUID | None = Field(default=None, foreign_key="bookings.id")
    operator_id: UUID | None = Field(default=None, foreign_key="users.id")
    request_id: UUID | None = None
    at: datetime
    settled_at: datetime | None = None

    slip_key: UUID | None = Field(
        default=None, foreign_key="media.key", ondelete="SET NULL", index=True
    )
    slip_hash: str | None = None
    slip_reference: str | None = None
    reject_reason: str | None = None


class TopupTier(Table, table=True):
    __tablename__ = "topup_tiers"

    store_id: UUID = Field(foreign_key="stores.id", primary_key=True)
    min_baht: int = Field(primary_key=True)
    bonus_pct: int
