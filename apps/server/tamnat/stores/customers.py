"""The relation between a store and a customer."""

from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import Depends
from sqlalchemy import text

from tamnat.accounts.dependencies import CurrentUser
from tamnat.stores.models import StoreCustomer
from tamnat.transaction import Transaction

# Text, because SQLAlchemy compiles its ON CONFLICT construct again on every execution.
REGISTER_STATEMENT = text("""
    INSERT INTO store_customers (store_id, customer_id, note, last_active_at)
    VALUES (:store_id, :customer_id, '', :now)
    ON CONFLICT (store_id, customer_id) DO UPDATE SET last_active_at = :now
    RETURNING customer_id
""")


class CustomerKey(NamedTuple):
    """The primary key of a store's customer, and of that customer's wallet and membership."""

    store_id: UUID
    customer_id: UUID


async def get_own_customer_key(user: CurrentUser, store_id: UUID) -> CustomerKey:
    return CustomerKey(store_id, user.id)


OwnCustomerKey = Annotated[CustomerKey, Depends(get_own_customer_key)]


async def register_customer(transaction: Transaction, key: CustomerKey) -> None:
    """Inserts the relation or updates its `last_active_at`, and locks its row."""
    await transaction.session.scalar(REGISTER_STATEMENT, {**key._asdict(), "now": transaction.now})


async def get_customer(transaction: Transaction, key: CustomerKey) -> StoreCustomer:
    """Raises `NotFoundError` for a user who is not a customer of the store, or was deleted."""
    return await transaction.get_row(StoreCustomer, key)


async def lock_customer(transaction: Transaction, key: CustomerKey) -> StoreCustomer:
    return await transaction.lock_row(StoreCustomer, key)
