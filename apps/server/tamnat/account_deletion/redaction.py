"""Removes a user's name, phone number and e-mail address from text that outlives the account."""

import re
from typing import Any

from sqlalchemy import func
from sqlmodel import col, select, update

from tamnat.accounts.models import User
from tamnat.bookings.models import Booking, Receipt
from tamnat.loyalty.models import PointsEntry
from tamnat.reviews.models import Review
from tamnat.transaction import Transaction
from tamnat.wallet.models import WalletEntry

REPLACEMENT = "***"


def build_phone_pattern(phone: str) -> str:
    """Matches an E.164 `phone` in national or international form, with or without separators."""
    return "[- ]?".join([r"(\+66|0)", *phone.removeprefix("+66")])


def build_identity_pattern(user: User) -> str:
    patterns = [re.escape(value) for value in (user.name, user.email) if value]
    if user.phone:
        patterns.append(build_phone_pattern(user.phone))
    return "|".join(patterns)


async def redact_free_text(transaction: Transaction, user: User) -> None:
    """Changes only rows about `user`: elsewhere, the same name may be someone else's."""
    pattern = build_identity_pattern(user)
    booking_ids = select(Booking.id).where(Booking.customer_id == user.id)
    targets: list[tuple[Any, list[str], Any]] = [
        (Booking, ["cancellation_reason"], Booking.customer_id == user.id),
        (Receipt, ["price_reason"], col(Receipt.booking_id).in_(booking_ids)),
        (Review, ["text", "reply"], col(Review.booking_id).in_(booking_ids)),
        (WalletEntry, ["note", "reject_reason"], WalletEntry.customer_id == user.id),
        (PointsEntry, ["note"], PointsEntry.customer_id == user.id),
    ]
    for model, column_names, condition in targets:
        values = {
            name: func.regexp_replace(getattr(model, name), pattern, REPLACEMENT, "gi")
            for name in column_names
        }
        await transaction.session.exec(update(model).where(condition).values(values))
