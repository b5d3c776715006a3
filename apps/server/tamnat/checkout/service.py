"""Completes a booking: takes its payment, writes its receipt and grants its points."""

from uuid import UUID

from tamnat.bookings.access import BookingAccess, lock_booking
from tamnat.bookings.events import emit_queue_updates
from tamnat.bookings.models import Booking, BookingStatus, Receipt
from tamnat.bookings.notifications import notify_customer
from tamnat.bookings.payments import create_booking_entry
from tamnat.bookings.transitions import BookingAction, apply_action, require_action
from tamnat.bookings.waitlist import publish_freed_time
from tamnat.checkout.rules import calculate_bill, calculate_wallet_limit
from tamnat.checkout.schemas import CheckoutParams, CheckoutQuote, CheckoutRequest
from tamnat.errors import ConflictError, ErrorCode, InvalidInputError
from tamnat.loyalty.memberships import change_points, lock_membership, record_spend
from tamnat.loyalty.models import Level, Membership, PointsReason, Voucher
from tamnat.loyalty.rules import calculate_earned_points
from tamnat.loyalty.vouchers import consume_voucher, get_discount_voucher
from tamnat.notifications.models import NotificationKind
from tamnat.stores.access import forbid_self_service
from tamnat.stores.customers import CustomerKey
from tamnat.stores.models import Store
from tamnat.stores.service import get_store
from tamnat.transaction import Transaction
from tamnat.wallet.models import Wallet, WalletEntryType
from tamnat.wallet.service import check_expected_amount, get_balance_satang, lock_wallet


async def find_checkout_voucher(
    transaction: Transaction, booking: Booking, code: str | None
) -> Voucher | None:
    voucher_id = booking.voucher_id
    booked_voucher = await transaction.find_row(Voucher, voucher_id) if voucher_id else None
    if not code or (booked_voucher and booked_voucher.code == code):
        return booked_voucher
    if booked_voucher or booking.customer_key is None:
        message = "voucherCode can't be applied to a guest's booking or one with another voucher"
        raise ConflictError(ErrorCode.VOUCHER_NOT_APPLICABLE, message)
    return await get_discount_voucher(transaction, booking.customer_key, code)


async def build_quote(
    transaction: Transaction,
    store: Store,
    booking: Booking,
    voucher: Voucher | None,
    final_price_satang: int | None,
) -> CheckoutQuote:
    if final_price_satang is None:
        final_price_satang = booking.price_satang
    bill = calculate_bill(booking, voucher, final_price_satang)
    if booking.customer_key is None:
        return CheckoutQuote(**dict(bill))

    balance_satang = await get_balance_satang(transaction, booking.customer_key)
    return CheckoutQuote(
        **dict(bill),
        voucher_title=voucher.title if voucher else None,
        balance_satang=balance_satang,
        max_wallet_satang=min(balance_satang, calculate_wallet_limit(booking, voucher, bill)),
        earned_points=calculate_earned_points(
            paid_satang=bill.paid_satang, points_per_baht=store.points_per_baht
        ),
    )


async def quote_checkout(
    transaction: Transaction, booking: Booking, params: CheckoutParams
) -> CheckoutQuote:
    require_action(booking, BookingAction.COMPLETE, transaction.now)
    store = await get_store(transaction, booking.store_id)
    voucher = await find_checkout_voucher(transaction, booking, params.voucher_code)
    quote = await build_quote(transaction, store, booking, voucher, params.final_price_satang)
    if booking.customer_key:
        membership = await transaction.find_row(Membership, booking.customer_key)
        quote.level = membership.level if membership else Level.SILVER
    return quote


def check_payment(booking: Booking, quote: CheckoutQuote, body: CheckoutRequest) -> None:
    if quote.final_price_satang != booking.price_satang and body.price_reason is None:
        message = "priceReason is required when finalPriceSatang differs from the booked price"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message)
    check_expected_amount("due_satang", body.wallet_satang + body.counter_satang, quote.due_satang)
    if body.wallet_satang > quote.max_wallet_satang:
        message = (
            f"walletSatang must be at most {quote.max_wallet_satang}, got {body.wallet_satang}"
        )
        raise ConflictError(ErrorCode.WALLET_LIMIT_EXCEEDED, message)


async def is_repeated_request(transaction: Transaction, booking: Booking, request_id: UUID) -> bool:
    if booking.status != BookingStatus.COMPLETED:
        return False
    return (await transaction.get_row(Receipt, booking.id)).request_id == request_id


async def complete_booking(
    transaction: Transaction, access: BookingAccess, body: CheckoutRequest
) -> None:
    booking = access.booking
    forbid_self_service(access.operator, booking.customer_id)
    await lock_booking(transaction, booking)
    if await is_repeated_request(transaction, booking, body.request_id):
        return
    apply_action(booking, BookingAction.COMPLETE, transaction.now)

    store = await get_store(transaction, booking.store_id)
    key = booking.customer_key
    wallet = await lock_wallet(transaction, key) if key else None
    voucher = await find_checkout_voucher(transaction, booking, body.voucher_code)
    quote = await build_quote(transaction, store, booking, voucher, body.final_price_satang)
    check_payment(booking, quote, body)
    booking.forfeited_satang = booking.held_satang - quote.deposit_satang - quote.prepaid_satang

    is_price_changed = quote.final_price_satang != booking.price_satang
    receipt = Receipt(
        **dict(quote),
        booking_id=booking.id,
        store_id=booking.store_id,
        branch_id=booking.branch_id,
        service_id=booking.service_id,
        staff_id=booking.staff_id,
        business_date=booking.business_date,
        request_id=body.request_id,
        operator_id=access.operator.user_id,
        price_reason=body.price_reason if is_price_changed else None,
        wallet_satang=body.wallet_satang,
        counter_satang=body.counter_satang,
        counter_method=body.counter_method if body.counter_satang else None,
        at=transaction.now,
    )
    transaction.session.add(receipt)
    if key and wallet:
        await settle_wallet(transaction, wallet, booking, receipt)
        await credit_membership(transaction, store, key, booking, receipt)
    if voucher and booking.voucher_id is None:
        await consume_voucher(transaction, voucher.id)
        booking.voucher_id = voucher.id

    await publish_freed_time(transaction, booking.branch_id, booking.business_date)
    await emit_queue_updates(transaction, booking)
    detail = f"คุณได้รับ {receipt.earned_points:,} แต้ม" if receipt.earned_points else ""
    await notify_customer(transaction, booking, NotificationKind.QUEUE, "ขอบคุณที่มาใช้บริการ", detail)


async def settle_wallet(
    transaction: Transaction, wallet: Wallet, booking: Booking, receipt: Receipt
) -> None:
    amount_satang = receipt.overpaid_satang - receipt.wallet_satang
    if amount_satang == 0:
        return
    entry_type = WalletEntryType.REFUND if amount_satang > 0 else WalletEntryType.PAYMENT
    await create_booking_entry(
        transaction, wallet, booking, entry_type, amount_satang, operator_id=receipt.operator_id
    )


async def credit_membership(
    transaction: Transaction, store: Store, key: CustomerKey, booking: Booking, receipt: Receipt
) -> None:
    membership = await lock_membership(transaction, key)
    if receipt.earned_points > 0:
        change_points(
            transaction,
            membership,
            PointsReason.EARN,
            receipt.earned_points,
            note=booking.service_name,
            booking_id=booking.id,
            operator_id=receipt.operator_id,
        )
    await record_spend(transaction, store, membership, receipt.paid_satang)
