from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from tamnat.bookings.models import BookingSource, BookingStatus, CancellationCause, CounterMethod
from tamnat.bookings.slots import DayStatus
from tamnat.bookings.transitions import BookingAction
from tamnat.pagination import PageParams
from tamnat.schemas import ApiModel, CalendarDate, Code, Instant, Satang
from tamnat.stores.schemas import StoreSummary


class StaffChoice(ApiModel):
    staff_id: UUID | None = Field(default=None, description="Null means any qualified staff.")


class DayChoice(StaffChoice):
    date: CalendarDate


class ServiceChoice(StaffChoice):
    service_id: UUID


class ServiceDayChoice(ServiceChoice, DayChoice):
    pass


class DayAvailability(ApiModel):
    date: CalendarDate
    status: DayStatus


class SlotsRead(ApiModel):
    starts: list[datetime]


class QuoteParams(ApiModel):
    service_id: UUID
    start: Instant
    voucher_code: Code | None = None


class PriceTerms(ApiModel):
    price_satang: int
    discount_satang: int
    deposit_satang: int
    due_satang: int


class BookingQuote(PriceTerms):
    balance_satang: int
    refund_deadline: datetime


class BookingCreate(ServiceChoice):
    request_id: UUID
    branch_id: UUID
    start: Instant
    voucher_code: Code | None = None
    expected_price_satang: Satang | None = Field(
        default=None, description="As shown to the customer; a change is refused."
    )
    expected_deposit_satang: Satang | None = None


class RescheduleRequest(StaffChoice):
    start: Instant


class CancelRequest(ApiModel):
    expected_forfeit_satang: Satang | None = Field(
        default=None, description="As shown to the customer; a change is refused."
    )


class PaymentRequest(ApiModel):
    request_id: UUID


class BookingListParams(PageParams):
    is_upcoming: bool = True


class ReceiptRead(ApiModel):
    final_price_satang: int
    price_reason: str | None
    discount_satang: int
    paid_satang: int
    deposit_satang: int
    prepaid_satang: int
    wallet_satang: int
    counter_satang: int
    counter_method: CounterMethod | None
    overpaid_satang: int
    earned_points: int
    at: datetime


class BookingEntry(ApiModel):
    """A row of an operator's queue or schedule. `customerName` is null for a deleted account."""

    id: UUID
    branch_id: UUID
    status: BookingStatus
    source: BookingSource
    actions: list[BookingAction]
    customer_id: UUID | None
    customer_name: str | None
    customer_phone: str | None
    service_id: UUID
    service_name: str
    duration_min: int
    staff_id: UUID
    staff_name: str
    is_any_staff: bool
    business_date: date
    start: datetime
    end: datetime
    queue_no: int | None
    checked_in_at: datetime | None
    called_at: datetime | None


class BranchContact(ApiModel):
    name: str
    address: str
    phone: str
    lat: float
    lng: float


class QueuePosition(ApiModel):
    position: int = Field(description="The number of waiting entries ahead.")
    estimated_wait_minutes: int


class BookingRead(BookingEntry):
    store: StoreSummary
    branch: BranchContact
    queue: QueuePosition | None
    reminder_times: list[datetime]

    price_satang: int
    is_starting_price: bool
    discount_satang: int
    deposit_satang: int
    is_deposit_paid: bool
    hold_expires_at: datetime | None
    prepaid_satang: int
    due_satang: int
    held_satang: int = Field(description="Paid from the wallet and not refunded.")
    cancellation_forfeit_satang: int = Field(description="Lost if the customer cancels now.")
    refund_deadline: datetime | None = Field(description="Null if no deposit is at stake.")
    refunded_satang: int
    forfeited_satang: int

    is_moved_by_store: bool
    cancellation_cause: CancellationCause | None
    cancellation_reason: str | None
    receipt: ReceiptRead | None
    review_stars: int | None


class QueueUpdateEvent(ApiModel):
    booking_id: UUID
    status: BookingStatus
    position: int | None
    customer_id: UUID | None
    branch_id: UUID


class WaitlistEntryCreate(ServiceDayChoice):
    branch_id: UUID


class WaitlistEntryRead(ApiModel):
    id: UUID
    store: StoreSummary
    branch_id: UUID
    branch_name: str
    service_id: UUID
    service_name: str
    staff_id: UUID | None
    staff_name: str | None
    business_date: date
