"""A store's view of its customers."""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import func
from sqlmodel import and_, col, select

from tamnat.accounts.models import User
from tamnat.bookings.models import Booking, BookingStatus
from tamnat.customers.schemas import CustomerDetail, CustomerListParams, CustomerRead
from tamnat.loyalty.memberships import build_membership_read
from tamnat.loyalty.models import Membership
from tamnat.pagination import INSTANT_KEY, Keyset, Page
from tamnat.stores.customers import CustomerKey
from tamnat.stores.models import StoreCustomer
from tamnat.stores.service import get_store
from tamnat.text import normalize_search_text, remove_separators
from tamnat.transaction import Transaction
from tamnat.wallet.models import Wallet, WalletEntry, WalletEntryType

RECENT_FIRST = Keyset([StoreCustomer.last_active_at, StoreCustomer.customer_id], INSTANT_KEY)


def match_customer(model: Any) -> Any:
    return and_(
        model.store_id == StoreCustomer.store_id, model.customer_id == StoreCustomer.customer_id
    )


def count_bookings(status: BookingStatus) -> Any:
    statement = select(func.count()).where(match_customer(Booking), Booking.status == status)
    return statement.scalar_subquery()


CUSTOMER_QUERY: Any = (
    select(StoreCustomer, User, Membership, Wallet.balance_satang)
    .add_columns(count_bookings(BookingStatus.COMPLETED), count_bookings(BookingStatus.NO_SHOW))
    .join(User, col(User.id) == StoreCustomer.customer_id)
    .outerjoin(Wallet, match_customer(Wallet))
    .outerjoin(Membership, match_customer(Membership))
)


def split_search_terms(query: str) -> list[str]:
    """A phone number is one term, however it is spaced; a name may start with an honorific."""
    number = re.sub(r"[()]", "", remove_separators(query))
    if re.fullmatch(r"\+?[0-9]+", number):
        return [re.sub(r"^\+660?", "0", number)]
    return normalize_search_text(query).removeprefix("คุณ").split()


async def fetch_customers(
    transaction: Transaction, store_id: UUID, statement: Any
) -> list[CustomerRead]:
    store = await get_store(transaction, store_id)
    rows = await transaction.session.exec(statement.where(StoreCustomer.store_id == store_id))
    return [
        CustomerRead(
            **dict(customer),
            name=user.name,
            phone=user.phone,
            visit_count=visit_count,
            no_show_count=no_show_count,
            balance_satang=balance_satang or 0,
            membership=build_membership_read(store, membership),
        )
        for customer, user, membership, balance_satang, visit_count, no_show_count in rows
    ]


async def list_customers(
    transaction: Transaction, store_id: UUID, params: CustomerListParams
) -> Page[CustomerRead]:
    statement = CUSTOMER_QUERY
    for term in split_search_terms(params.query):
        statement = statement.where(col(User.search_text).contains(term, autoescape=True))
    if params.has_balance:
        statement = statement.where(Wallet.balance_satang > 0)
    statement = RECENT_FIRST.select_page(statement, params)
    return RECENT_FIRST.build_page(await fetch_customers(transaction, store_id, statement), params)


async def get_customer_detail(transaction: Transaction, key: CustomerKey) -> CustomerDetail:
    statement = CUSTOMER_QUERY.where(StoreCustomer.customer_id == key.customer_id)
    [customer] = await fetch_customers(transaction, key.store_id, statement)
    granted_bonus_satang = await sum_bonuses_since_payout(transaction, key)
    return CustomerDetail(**dict(customer), granted_bonus_satang=granted_bonus_satang)


async def sum_bonuses_since_payout(transaction: Transaction, key: CustomerKey) -> int:
    settled_at = col(WalletEntry.settled_at)
    last_payout_at = await transaction.session.scalar(
        select(func.max(settled_at)).filter_by(**key._asdict(), type=WalletEntryType.PAYOUT)
    )
    statement = (
        select(func.coalesce(func.sum(WalletEntry.bonus_satang), 0))
        .filter_by(**key._asdict())
        .where(settled_at > last_payout_at if last_payout_at else settled_at.is_not(None))
    )
    return (await transaction.session.exec(statement)).one()
