"""Removes a user's name, phone number and e-mail address from text that outlives the account."""

import re
from typing import Any

from sqlalchemy import Update, bindparam, func
from sqlmodel import col, select, update

from tamnat.account_deletion.statements import combine_statements
from tamnat.accounts.models import User
from tamnat.bookings.models import Booking, Receipt
from tamnat.loyalty.models import PointsEntry
from tamnat.reviews.models import Review
from tamnat.transaction import Transaction
from tamnat.wallet.models import WalletEntry

REPLACEMENT = "***"

BOOKING_IDS_QUERY = select(Booking.id).where(Booking.customer_id == bindparam("user_id"))
# A model, its free-text columns, and the condition under which a row is about the user.
TARGETS: list[tuple[Any, list[str], Any]] = [
    (Booking, ["cancellation_reason"], Booking.customer_id == bindparam("user_id")),
    (Receipt, ["price_reason"], col(Receipt.booking_id).in_(BOOKING_IDS_QUERY)),
    (Review, ["text", "reply"], col(Review.booking_id).in_(BOOKING_IDS_QUERY)),
    (WalletEntry, ["note", "reject_reason"], WalletEntry.customer_id == bindparam("user_id")),
    (PointsEntry, ["note"], PointsEntry.customer_id == bindparam("user_id")),
]


def build_redaction(model: Any, column_names: list[str], condition: Any) -> Update:
    values = {
        name: func.regexp_replace(getattr(model, name), bindparam("pattern"), REPLACEMENT, "gi")
        for name in column_names
    }
    return update(model).where(condition).values(values)


REDACT_STATEMENT = combine_statements(build_redaction(*target) for target in TARGETS)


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
    params = {"user_id": user.id, "pattern": build_identity_pattern(user)}
    await transaction.session.exec(REDACT_STATEMENT, params=params)
