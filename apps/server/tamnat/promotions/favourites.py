from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import delete, select

from tamnat.promotions.models import Favourite
from tamnat.stores.customers import CustomerKey
from tamnat.stores.service import get_store, require_open_store
from tamnat.transaction import Transaction


async def list_store_ids(transaction: Transaction, customer_id: UUID) -> list[UUID]:
    statement = select(Favourite.store_id).where(Favourite.customer_id == customer_id)
    return list(await transaction.session.exec(statement))


async def count_followers(transaction: Transaction, store_id: UUID) -> int:
    statement = select(func.count()).where(Favourite.store_id == store_id)
    return (await transaction.session.exec(statement)).one()


async def add_favourite(transaction: Transaction, key: CustomerKey) -> None:
    require_open_store(await get_store(transaction, key.store_id))
    statement = insert(Favourite).values(**key._asdict(), created_at=transaction.now)
    await transaction.session.exec(statement.on_conflict_do_nothing())


async def remove_favourite(transaction: Transaction, key: CustomerKey) -> None:
    await transaction.session.exec(delete(Favourite).filter_by(**key._asdict()))
