from sqlalchemy import ColumnElement, TextClause
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from tamnat.accounts.models import User
from tamnat.media.links import build_image_read
from tamnat.pagination import SERIAL_KEY, Keyset, Page, PageParams
from tamnat.stores.customers import CustomerKey
from tamnat.transaction import Transaction
from tamnat.wallet.models import WalletEntry
from tamnat.wallet.schemas import WalletEntryRead

NEWEST_FIRST = Keyset([WalletEntry.id], SERIAL_KEY)

OperatorUser = aliased(User)
ENTRY_QUERY = (
    select(WalletEntry, User.name, OperatorUser.name)
    .join(User, col(User.id) == WalletEntry.customer_id)
    .outerjoin(OperatorUser, col(OperatorUser.id) == WalletEntry.operator_id)
)


def build_entry_read(
    transaction: Transaction,
    entry: WalletEntry,
    customer_name: str | None,
    operator_name: str | None,
) -> WalletEntryRead:
    """Signs the slip's URL, so the user must be the entry's customer or its store's operator."""
    return WalletEntryRead(
        **dict(entry),
        customer_name=customer_name,
        operator_name=operator_name,
        slip=build_image_read(transaction, entry.slip_key) if entry.slip_key else None,
    )


async def list_entries(
    transaction: Transaction, *conditions: ColumnElement[bool] | TextClause, params: PageParams
) -> Page[WalletEntryRead]:
    statement = NEWEST_FIRST.select_page(ENTRY_QUERY.where(*conditions), params)
    rows = await transaction.session.exec(statement)
    return NEWEST_FIRST.build_page([build_entry_read(transaction, *row) for row in rows], params)


async def list_customer_entries(
    transaction: Transaction, key: CustomerKey, params: PageParams
) -> Page[WalletEntryRead]:
    return await list_entries(
        transaction,
        col(WalletEntry.store_id) == key.store_id,
        col(WalletEntry.customer_id) == key.customer_id,
        params=params,
    )


async def get_entry_read(transaction: Transaction, entry_id: int) -> WalletEntryRead:
    page = await list_entries(transaction, col(WalletEntry.id) == entry_id, params=PageParams())
    return page.items[0]
