from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import Field

from tamnat.database import Table, build_enum_type
from tamnat.stores.customers import CustomerKey


class BookingStatus(StrEnum):
    PENDING_DEPOSIT = auto()
    CONFIRMED = auto()
    WAITING = auto()
    CALLED = auto()
    COMPLETED = auto()
    CANCELLED = auto()
    NO_SHOW = auto()


# An active booking holds its slot. Literal SQL, so that queries match the partial indexes.
IS_ACTIVE = text("status IN ('pending_deposit', 'confirmed', 'waiting', 'called')")


class BookingSource(StrEnum):
    APP = auto()
    PHONE = auto()
    WALK_IN = auto()


class CancellationCause(StrEnum):
    CUSTOMER = auto()
    STORE = auto()
    HOLD_EXPIRED = auto()


def build_deadline_index(column_name: str, status: BookingStatus) -> Index:
    return Index(None, column_name, postgresql_where=f"status = '{status}'")


class Booking(Table, table=True):
    """Keeps its service's name, price and duration, and its deposit, as they were when made."""

    __tablename__ = "bookings"
    __table_args__ = (
        ExcludeConstraint(
            ("staff_id", "="),
            (func.tstzrange(column("start"), column("blocked_end")), "&&"),
            where=IS_ACTIVE,
            name="ex_bookings_staff_overlap",
        ),
        UniqueConstraint("created_by_id", "request_id"),
        UniqueConstraint("branch_id", "business_date", "queue_no"),
        Index(
            "ix_bookings_one_hold",
            "store_id",
            "customer_id",
            unique=True,
            postgresql_where="status = 'pending_deposit'",
        ),
        Index(
            None,
            "staff_id",
            "start",
            postgresql_include=["blocked_end", "id", "end", "service_id", "business_date"],
            postgresql_where=IS_ACTIVE,
        ),
        Index("ix_bookings_active", "branch_id", "business_date", postgresql_where=IS_ACTIVE),
        Index(None, "customer_id", "start"),
        Index(None, "store_id", "customer_id", "status"),
        Index(
            None,
            "store_id",
            "business_date",
            postgresql_include=[
                "branch_id",
                "status",
                "cancellation_cause",
                "forfeited_satang",
                "staff_id",
                "duration_min",
            ],
        ),
        build_deadline_index("hold_expires_at", BookingStatus.PENDING_DEPOSIT),
        build_deadline_index("next_reminder_at", BookingStatus.CONFIRMED),
        build_deadline_index("no_show_deadline", BookingStatus.CONFIRMED),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    store_id: UUID = Field(foreign_key="stores.id")
    branch_id: UUID = Field(foreign_key="branches.id")
    status: BookingStatus = Field(
        default=BookingStatus.CONFIRMED, sa_type=build_enum_type(BookingStatus)
    )
    source: BookingSource = Field(default=BookingSource.APP, sa_type=build_enum_type(BookingSource))
    created_by_id: UUID = Field(foreign_key="users.id")
    request_id: UUID
    created_at: datetime

    customer_id: UUID | None = Field(default=None, foreign_key="users.id")
    guest_name: str | None = None
    guest_phone: str | None = None

    service_id: UUID = Field(foreign_key="services.id")
    service_name: str
    duration_min: int
    buffer_minutes: int

    # Set together by `apply_placement`. blocked_end is `end` plus the buffer.
    staff_id: UUID = Field(default=None, foreign_key="staff.id")
    is_any_staff: bool = False
    business_date: date = Field(default=None)
    start: datetime = Field(default=None)
    end: datetime = Field(default=None)
    blocked_end: datetime = Field(default=None)
    no_show_deadline: datetime = Field(default=None)
    next_reminder_at: datetime | None = None

    price_satang: int
    is_starting_price: bool = False
    # Cleared when the voucher is released, so that another booking can use it.
    voucher_id: UUID | None = Field(default=None, foreign_key="vouchers.id", unique=True)
    discount_satang: int = 0
    deposit_satang: int = 0
    is_deposit_paid: bool = False
    hold_expires_at: datetime | None = None
    prepaid_satang: int = 0
    refunded_satang: int = 0
    forfeited_satang: int = 0
    is_moved_by_store: bool = False

    queue_no: int | None = None
    checked_in_at: datetime | None = None
    called_at: datetime | None = None
    cancellation_cause: CancellationCause | None = Field(
        default=None, sa_type=build_enum_type(CancellationCause)
    )
    cancellation_reason: str | None = None
    review_stars: int | None = None

    @property
    def customer_key(self) -> CustomerKey | None:
        return CustomerKey(self.store_id, self.customer_id) if self.customer_id else None

    @property
    def paid_deposit_satang(self) -> int:
        return self.deposit_satang if self.is_deposit_paid else 0

    @property
    def held_satang(self) -> int:
        """The amount debited from the wallet before checkout and not refunded."""
        return self.paid_deposit_satang + self.prepaid_satang - self.refunded_satang

    @property
    def due_satang(self) -> int:
        """What an active booking leaves to pay at checkout, at the booked price."""
        return self.price_satang - self.discount_satang - self.deposit_satang - self.prepaid_satang


class CounterMethod(StrEnum):
    CASH = auto()
    TRANSFER = auto()
    CARD = auto()


class Receipt(Table, table=True):
    """paid = final price - discount = deposit + prepaid + wallet + counter - overpaid."""

    __tablename__ = "receipts"
    __table_args__ = (
        Index(
            None,
            "store_id",
            "business_date",
            postgresql_include=[
                "branch_id",
                "service_id",
                "staff_id",
                "paid_satang",
                "discount_satang",
                "counter_satang",
                "counter_method",
            ],
        ),
    )

    booking_id: UUID = Field(foreign_key="bookings.id", primary_key=True)
    request_id: UUID
    operator_id: UUID = Field(foreign_key="users.id")
    final_price_satang: int
    price_reason: str | None
    discount_satang: int
    paid_satang: int
    deposit_satang: int
    prepaid_satang: int
    wallet_satang: int
    counter_satang: int
    counter_method: CounterMethod | None = Field(sa_type=build_enum_type(CounterMethod))
    overpaid_satang: int
    earned_points: int
    at: datetime

    # Copied from the completed booking, which never changes, so that reports need no join.
    store_id: UUID
    branch_id: UUID
    service_id: UUID
    staff_id: UUID
    business_date: date


class WaitlistEntry(Table, table=True):
    """Deleted once its customer is notified or its date has passed. A null `staff_id` is "any"."""

    __tablename__ = "waitlist_entries"
    __table_args__ = (
        UniqueConstraint(
            "branch_id",
            "business_date",
            "customer_id",
            "service_id",
            "staff_id",
            name="uq_waitlist_entries_choice",
            postgresql_nulls_not_distinct=True,
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    customer_id: UUID = Field(foreign_key="users.id", index=True)
    branch_id: UUID = Field(foreign_key="branches.id")
    service_id: UUID = Field(foreign_key="services.id")
    staff_id: UUID | None = Field(foreign_key="staff.id")
    business_date: date
    next_check_at: datetime = Field(index=True)
