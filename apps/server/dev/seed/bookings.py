"""One planned booking, and the actions that move it through its statuses."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import partial
from uuid import uuid4

from dev.seed.definitions import ReviewDefinition
from dev.seed.stores import SeededStore
from dev.seed.timeline import MINUTE, Timeline
from tamnat.accounts.models import User
from tamnat.bookings import cancellation, creation
from tamnat.bookings.access import BookingAccess
from tamnat.bookings.models import Booking, CounterMethod
from tamnat.bookings.schemas import BookingCreate
from tamnat.checkout import service as checkout
from tamnat.checkout.schemas import CheckoutParams, CheckoutRequest
from tamnat.money import to_satang
from tamnat.queue import service as queue
from tamnat.reviews import service as reviews
from tamnat.schedule.schemas import OperatorBookingCreate
from tamnat.schedule.service import create_operator_booking
from tamnat.stores.access import BranchAccess
from tamnat.stores.service import get_branch
from tamnat.transaction import Transaction

# Above two days, so that tomorrow's bookings already exist at any hour of today.
BOOKING_LEAD_TIME = timedelta(days=2, minutes=47)
# A checkout leaves this much in the wallet, for the deposits of the customer's later bookings.
MIN_BALANCE_SATANG = to_satang(600)


@dataclass
class BookingPlan:
    store: SeededStore
    service_name: str
    staff_name: str
    start: datetime
    uses_wallet: bool = False
    booking: Booking = field(init=False)

    @property
    def duration(self) -> timedelta:
        return self.store.services[self.service_name].duration_min * MINUTE

    @property
    def end(self) -> datetime:
        return self.start + self.duration

    def schedule_creation(self, timeline: Timeline, customer: User) -> None:
        action = partial(self.create_booking, customer=customer)
        timeline.add_event(self.start - BOOKING_LEAD_TIME, action)

    def schedule_visit(self, timeline: Timeline) -> None:
        timeline.add_event(self.start - 6 * MINUTE, self.check_in_booking)
        self.schedule_service(timeline, self.start)

    def schedule_service(self, timeline: Timeline, called_at: datetime) -> None:
        timeline.add_event(called_at, self.call_booking)
        timeline.add_event(called_at + self.duration - 2 * MINUTE, self.complete_booking)

    async def create_booking(self, transaction: Transaction, customer: User) -> None:
        staff = self.store.staff[self.staff_name]
        body = BookingCreate(
            request_id=uuid4(),
            branch_id=staff.branch_id,
            service_id=self.store.services[self.service_name].id,
            staff_id=staff.id,
            start=self.start,
        )
        booking_id = (await creation.create_booking(transaction, customer, body)).id
        self.booking = await transaction.get_row(Booking, booking_id)

    async def create_guest_booking(self, transaction: Transaction, guest_name: str) -> None:
        """Creates a phone booking before `start`, and a walk-in at `start`."""
        staff = self.store.staff[self.staff_name]
        body = OperatorBookingCreate(
            request_id=uuid4(),
            service_id=self.store.services[self.service_name].id,
            staff_id=staff.id,
            start=self.start if transaction.now < self.start else None,
            guest_name=guest_name,
        )
        access = BranchAccess(await get_branch(transaction, staff.branch_id), self.store.operator)
        booking_id = await create_operator_booking(transaction, access, body)
        self.booking = await transaction.get_row(Booking, booking_id)

    async def check_in_booking(self, transaction: Transaction) -> None:
        await queue.check_in_booking(transaction, self.booking)

    async def call_booking(self, transaction: Transaction) -> None:
        await queue.call_booking(transaction, self.booking)

    async def complete_booking(self, transaction: Transaction) -> None:
        quote = await checkout.quote_checkout(transaction, self.booking, CheckoutParams())
        available_satang = max(0, quote.balance_satang - MIN_BALANCE_SATANG)
        wallet_satang = min(quote.max_wallet_satang, available_satang) if self.uses_wallet else 0
        body = CheckoutRequest(
            request_id=uuid4(),
            wallet_satang=wallet_satang,
            counter_satang=quote.due_satang - wallet_satang,
            counter_method=self.store.random.choice(list(CounterMethod)),
        )
        access = BookingAccess(self.booking, self.store.operator)
        await checkout.complete_booking(transaction, access, body)

    async def cancel_booking(self, transaction: Transaction) -> None:
        await cancellation.cancel_by_customer(transaction, self.booking, None)

    async def mark_no_show(self, transaction: Transaction) -> None:
        await cancellation.mark_no_show(transaction, self.booking, self.store.operator.user_id)

    async def create_review(self, transaction: Transaction, definition: ReviewDefinition) -> None:
        author = await transaction.get_row(User, self.booking.customer_id)
        review = await reviews.create_review(transaction, author, self.booking, definition)
        if definition.reply:
            await reviews.save_reply(transaction, self.store.id, review.id, definition.reply)
