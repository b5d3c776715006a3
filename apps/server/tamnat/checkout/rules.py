from tamnat.bookings.models import Booking
from tamnat.checkout.schemas import Bill
from tamnat.loyalty.models import Voucher
from tamnat.loyalty.rules import calculate_discount_satang


def calculate_bill(booking: Booking, voucher: Voucher | None, final_price_satang: int) -> Bill:
    """A deposit that a no-show forfeited counts again; whatever it refunded does not."""
    discount_satang = calculate_discount_satang(voucher, final_price_satang)
    paid_satang = final_price_satang - discount_satang
    # A deleted customer's no-show has no wallet for an overpayment, so the excess stays forfeited.
    held_satang = booking.held_satang
    if booking.customer_key is None:
        held_satang = min(held_satang, paid_satang)
    deposit_satang = min(booking.paid_deposit_satang, held_satang)
    return Bill(
        final_price_satang=final_price_satang,
        discount_satang=discount_satang,
        paid_satang=paid_satang,
        deposit_satang=deposit_satang,
        prepaid_satang=held_satang - deposit_satang,
        due_satang=max(paid_satang - held_satang, 0),
        overpaid_satang=max(held_satang - paid_satang, 0),
    )


def calculate_wallet_limit(booking: Booking, voucher: Voucher | None, bill: Bill) -> int:
    """An operator can't take more from a wallet than the booked price leaves due."""
    return min(bill.due_satang, calculate_bill(booking, voucher, booking.price_satang).due_satang)
