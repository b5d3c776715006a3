"""A customer's wallet and membership at each store."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import and_, col, select

from tamnat.customers.schemas import StoreAccount
from tamnat.errors import NotFoundError
from tamnat.loyalty.memberships import build_membership_read
from tamnat.loyalty.models import Membership, Voucher
from tamnat.loyalty.schemas import LoyaltySettings
from tamnat.pagination import INSTANT_KEY, Keyset, Page, PageParams
from tamnat.stores.customers import CustomerKey
from tamnat.stores.models import Branch, Store, StoreCustomer
from tamnat.stores.views import build_store_summary
from tamnat.transaction import Transaction
from tamnat.wallet.models import Wallet

RECENT_FIRST = Keyset([StoreCustomer.last_active_at, StoreCustomer.store_id], INSTANT_KEY)


def match_account(model: Any) -> Any:
    return and_(model.store_id == Store.id, model.customer_id == bindparam("customer_id"))


BRANCH_COUNT = select(func.count()).where(Branch.store_id == Store.id, Branch.active)
ACTIVE_VOUCHER_COUNT = select(func.count()).where(
    match_account(Voucher), col(Voucher.used_at).is_(None), Voucher.expires_at > bindparam("now")
)
ACCOUNT_QUERY: Any = (
    select(Store, Membership, Wallet.balance_satang, StoreCustomer.last_active_at)
    .add_columns(BRANCH_COUNT.scalar_subquery(), ACTIVE_VOUCHER_COUNT.scalar_subquery())
    .select_from(Store)
    .outerjoin(StoreCustomer, match_account(StoreCustomer))
    .outerjoin(Wallet, match_account(Wallet))
    .outerjoin(Membership, match_account(Membership))
)


def build_account(
    transaction: Transaction,
    store: Store,
    membership: Membership | None,
    balance_satang: int | None,
    last_active_at: datetime | None,
    branch_count: int,
    active_voucher_count: int,
) -> StoreAccount:
    return StoreAccount(
        store_id=store.id,
        store=build_store_summary(transaction, store),
        last_active_at=last_active_at,
        branch_count=branch_count,
        accepts_topups=store.accepts_topups,
        balance_satang=balance_satang or 0,
        membership=build_membership_read(store, membership),
        loyalty_settings=LoyaltySettings.model_validate(store),
        active_voucher_count=active_voucher_count,
    )


async def list_accounts(
    transaction: Transaction, customer_id: UUID, params: PageParams
) -> Page[StoreAccount]:
    statement = ACCOUNT_QUERY.where(
        StoreCustomer.customer_id == bindparam("customer_id"), col(Store.closed_at).is_(None)
    )
    rows = await transaction.session.exec(
        RECENT_FIRST.select_page(statement, params),
        params={"customer_id": customer_id, "now": transaction.now},
    )
    return RECENT_FIRST.build_page([build_account(transaction, *row) for row in rows], params)


async def get_account(transaction: Transaction, key: CustomerKey) -> StoreAccount:
    """Returns an empty account if the user is not yet a customer of the store."""
    rows = await transaction.session.exec(
        ACCOUNT_QUERY.where(Store.id == key.store_id),
        params={"customer_id": key.customer_id, "now": transaction.now},
    )
    row = rows.first()
    if row is None:
        raise NotFoundError("store", key.store_id)
    return build_account(transaction, *row)
