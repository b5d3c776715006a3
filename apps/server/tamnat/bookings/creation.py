"""A customer's new booking."""

from uuid import UUID

from tamnat.accounts.models import User
from tamnat.accounts.service import require_complete_profile
from tamnat.bookings.availability import CUSTOMER_NOTICE, SlotQuery, lock_branch_with_service
from tamnat.bookings.deadlines import HOLD_DURATION, REFUND_CUTOFF
from tamnat.bookings.events import emit_queue_updates
from tamnat.bookings.models import Booking, BookingStatus
from tamnat.bookings.notifications import notify_operators
from tamnat.bookings.payments import NEW_BOOKING_TITLE, debit_deposit
from tamnat.bookings.placement import (
    apply_placement,
    find_slot_placement,
    select_least_booked_staff,
)
from tamnat.bookings.prior_bookings import PriorBookings, load_prior_bookings
from tamnat.bookings.schemas import (
    BookingCreate,
    BookingQuote,
    BookingRead,
    PriceTerms,
    QuoteParams,
)
from tamnat.bookings.views import DetailRow, build_booking_read, get_booking_read
from tamnat.catalog.models import Service
from tamnat.catalog.service import get_service
from tamnat.loyalty.models import Voucher
from tamnat.loyalty.rules import calculate_discount_satang
from tamnat.loyalty.vouchers import consume_voucher, get_discount_voucher
from tamnat.money import to_satang
from tamnat.stores.customers import CustomerKey, register_customer
from tamnat.stores.models import Branch, Store
from tamnat.stores.service import get_store
from tamnat.transaction import Transaction
from tamnat.wallet.models import Wallet
from tamnat.wallet.service import check_expected_amount, get_balance_satang


def build_booking(
    transaction: Transaction, branch: Branch, service: Service, *, user_id: UUID, request_id: UUID
) -> Booking:
    """Returns a booking that still needs a customer and a placement."""
    return Booking(
        store_id=branch.store_id,
        branch_id=branch.id,
        created_by_id=user_id,
        request_id=request_id,
        created_at=transaction.now,
        service_id=service.id,
        service_name=service.name,
        duration_min=service.duration_min,
        buffer_minutes=service.buffer_minutes,
        price_satang=to_satang(service.price_baht),
        is_starting_price=service.is_starting_price,
    )


def calculate_terms(store: Store, service: Service, voucher: Voucher | None) -> PriceTerms:
    price_satang = to_satang(service.price_baht)
    discount_satang = calculate_discount_satang(voucher, price_satang)
    deposit_satang = min(to_satang(store.deposit_baht), price_satang - discount_satang)
    return PriceTerms(
        price_satang=price_satang,
        discount_satang=discount_satang,
        deposit_satang=deposit_satang,
        due_satang=price_satang - discount_satang - deposit_satang,
    )


async def find_voucher(
    transaction: Transaction, key: CustomerKey, code: str | None
) -> Voucher | None:
    return await get_discount_voucher(transaction, key, code) if code else None


async def quote_booking(
    transaction: Transaction, key: CustomerKey, params: QuoteParams
) -> BookingQuote:
    service = await get_service(transaction, store_id=key.store_id, service_id=params.service_id)
    voucher = await find_voucher(transaction, key, params.voucher_code)
    return BookingQuote(
        **dict(calculate_terms(await get_store(transaction, key.store_id), service, voucher)),
        balance_satang=await get_balance_satang(transaction, key),
        refund_deadline=params.start - REFUND_CUTOFF,
    )


async def create_booking(
    transaction: Transaction, customer: User, body: BookingCreate
) -> BookingRead:
    require_complete_profile(customer)
    store, branch, service = await lock_branch_with_service(
        transaction, body.branch_id, body.service_id
    )
    key = CustomerKey(branch.store_id, customer.id)
    await register_customer(transaction, key)
    prior_bookings = await load_prior_bookings(
        transaction, key, user_id=customer.id, request_id=body.request_id
    )
    if prior_bookings.repeated_booking_id:
        return await get_booking_read(transaction, prior_bookings.repeated_booking_id)

    query = SlotQuery.from_service(branch, service, body.staff_id, CUSTOMER_NOTICE)
    placement = await find_slot_placement(transaction, query, body.start)
    staff_id, staff_name = await select_least_booked_staff(transaction, placement)

    voucher = await find_voucher(transaction, key, body.voucher_code)
    terms = calculate_terms(store, service, voucher)
    check_expected_amount("price_satang", body.expected_price_satang, terms.price_satang)
    check_expected_amount("deposit_satang", body.expected_deposit_satang, terms.deposit_satang)

    booking = build_booking(
        transaction, branch, service, user_id=customer.id, request_id=body.request_id
    )
    booking.customer_id = customer.id
    booking.staff_id = staff_id
    booking.is_any_staff = body.staff_id is None
    booking.voucher_id = voucher.id if voucher else None
    booking.discount_satang = terms.discount_satang
    booking.deposit_satang = terms.deposit_satang
    await apply_placement(transaction, booking, placement)
    await insert_customer_booking(transaction, key, booking, prior_bookings)

    await emit_queue_updates(transaction, booking)
    if booking.status == BookingStatus.CONFIRMED:
        await notify_operators(transaction, booking, NEW_BOOKING_TITLE, actor_id=customer.id)
    row = DetailRow(booking, staff_name, customer.name, customer.phone, store, branch)
    return build_booking_read(transaction, row, queue=[])


async def insert_customer_booking(
    transaction: Transaction, key: CustomerKey, booking: Booking, prior_bookings: PriorBookings
) -> None:
    """Debits the deposit, or stores `booking` as a hold if the balance is insufficient."""
    wallet = await transaction.lock_optional_row(Wallet, key) if booking.deposit_satang else None
    if wallet and wallet.balance_satang >= booking.deposit_satang:
        booking.is_deposit_paid = True
    elif booking.deposit_satang:
        booking.status = BookingStatus.PENDING_DEPOSIT
        booking.hold_expires_at = transaction.now + HOLD_DURATION

    prior_bookings.check_limits(booking.status)
    if booking.voucher_id:
        await consume_voucher(transaction, booking.voucher_id)
    await transaction.insert_row(booking)
    if wallet and booking.is_deposit_paid:
        await debit_deposit(transaction, wallet, booking)
