from uuid import UUID

from sqlmodel import col, delete, select

from tamnat.errors import ErrorCode, InvalidInputError
from tamnat.stores.models import Store
from tamnat.stores.service import lock_open_store
from tamnat.transaction import Transaction
from tamnat.wallet.models import TopupTier
from tamnat.wallet.schemas import PaymentSettings, Tier


async def list_tiers(transaction: Transaction, store_id: UUID) -> list[Tier]:
    tiers = await transaction.session.exec(
        select(TopupTier).where(TopupTier.store_id == store_id).order_by(col(TopupTier.min_baht))
    )
    return [Tier.model_validate(tier) for tier in tiers]


async def get_settings(transaction: Transaction, store: Store) -> PaymentSettings:
    return PaymentSettings(**dict(store), tiers=await list_tiers(transaction, store.id))


async def save_settings(transaction: Transaction, store_id: UUID, body: PaymentSettings) -> None:
    store = await lock_open_store(transaction, store_id)
    store.sqlmodel_update(body.model_dump(exclude={"tiers"}))
    if store.deposit_baht > 0 and not store.accepts_topups:
        message = "depositBaht above 0 requires bankAccountNumber or promptpayId"
        raise InvalidInputError(ErrorCode.BANK_DETAILS_REQUIRED, message)

    await transaction.session.exec(delete(TopupTier).where(col(TopupTier.store_id) == store_id))
    transaction.session.add_all(TopupTier(store_id=store_id, **dict(tier)) for tier in body.tiers)
