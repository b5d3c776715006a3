from datetime import date, datetime
from enum import StrEnum, auto
from fractions import Fraction
from uuid import UUID, uuid4

from sqlalchemy import Date, Double, Index, Integer, Uuid, text
from sqlmodel import Field

from tamnat.database import Table, build_array_type, build_enum_type
from tamnat.stores.categories import Category
from tamnat.stores.column_types import HoursType
from tamnat.stores.hours import DayHours, OpeningCalendar


class Store(Table, table=True):
    __tablename__ = "stores"
    __table_args__ = (Index(None, "rating_average", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    owner_id: UUID = Field(foreign_key="users.id", index=True)
    name: str
    category: Category = Field(sa_type=build_enum_type(Category))
    description: str = ""
    photo_keys: list[UUID] = Field(default_factory=list, sa_type=build_array_type(Uuid))
    created_at: datetime
    closed_at: datetime | None = None

    deposit_baht: int = 0
    bank_code: str | None = None
    bank_account_number: str | None = None
    bank_account_name: str | None = None
    promptpay_id: str | None = None

    # "earn_points per earn_baht". No decimal holds a rate such as 1 per 30 exactly.
    earn_points: int = 1
    earn_baht: int = 10
    gold_threshold_baht: int = 5_000
    platinum_threshold_baht: int = 20_000

    # The number of reviews with 1 to 5 stars. rating_average is 0 until the first one.
    star_counts: list[int] = Field(
        default_factory=lambda: [0] * 5, sa_type=build_array_type(Integer)
    )
    rating_average: float = 0

    @property
    def points_per_baht(self) -> Fraction:
        return Fraction(self.earn_points, self.earn_baht)

    @property
    def accepts_topups(self) -> bool:
        return self.bank_account_number is not None or self.promptpay_id is not None


class Branch(Table, table=True):
    __tablename__ = "branches"
    __table_args__ = (
        Index("ix_branches_location", text("cube(unit_vector)"), postgresql_using="gist"),
        Index(
            "ix_branches_search_text",
            "name_search_text",
            "service_search_text",
            postgresql_using="gin",
            postgresql_ops={
                "name_search_text": "gin_trgm_ops",
                "service_search_text": "gin_trgm_ops",
            },
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    store_id: UUID = Field(foreign_key="stores.id", index=True)
    name: str
    address: str
    phone: str
    lat: float
    lng: float
    hours: list[DayHours] = Field(sa_type=HoursType)
    closed_dates: list[date] = Field(default_factory=list, sa_type=build_array_type(Date))
    slot_minutes: int
    active: bool = True
    created_at: datetime

    # Derived for Discover. price_from_baht is null while the branch has nothing to book.
    unit_vector: list[float] = Field(default_factory=list, sa_type=build_array_type(Double))
    name_search_text: str = ""
    service_search_text: str = ""
    price_from_baht: int | None = None

    @property
    def calendar(self) -> OpeningCalendar:
        return OpeningCalendar(self.hours if self.active else [], self.closed_dates)

    @property
    def is_bookable(self) -> bool:
        return self.active and self.price_from_baht is not None


class Role(StrEnum):
    OWNER = auto()
    STAFF = auto()


class StaffRole(Table, table=True):
    """Makes a user an operator of a store."""

    __tablename__ = "staff_roles"

    store_id: UUID = Field(foreign_key="stores.id", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
    role: Role = Field(sa_type=build_enum_type(Role))
    created_at: datetime


class Invitation(Table, table=True):
    """Deleted when it is used."""

    __tablename__ = "invitations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    store_id: UUID = Field(foreign_key="stores.id", index=True)
    code: str = Field(unique=True)
    expires_at: datetime


class StoreCustomer(Table, table=True):
    """A user who has booked with, topped up at or written to a store, and whom it may see."""

    __tablename__ = "store_customers"
    __table_args__ = (Index(None, "store_id", "last_active_at", "customer_id"),)

    store_id: UUID = Field(foreign_key="stores.id", primary_key=True)
    customer_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
    note: str = ""
    last_active_at: datetime
