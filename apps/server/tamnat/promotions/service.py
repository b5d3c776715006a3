from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from tamnat.errors import ErrorCode, InvalidInputError, NotFoundError
from tamnat.pagination import INSTANT_KEY, Keyset, Page, PageParams
from tamnat.promotions.models import Promotion
from tamnat.promotions.schemas import PromotionRead, PromotionWrite
from tamnat.stores.service import lock_open_store
from tamnat.transaction import Transaction

LATEST_END_FIRST = Keyset([Promotion.ends_at, Promotion.id], INSTANT_KEY)

RUNNING_QUERY = (
    select(Promotion)
    .where(
        col(Promotion.store_id).in_(bindparam("store_ids")),
        Promotion.starts_at <= bindparam("now"),
        Promotion.ends_at > bindparam("now"),
    )
    .order_by(col(Promotion.starts_at).desc(), col(Promotion.title))
)


async def list_running_promotions(
    transaction: Transaction, store_ids: list[UUID]
) -> list[PromotionRead]:
    params = {"store_ids": store_ids, "now": transaction.now}
    promotions = await transaction.session.exec(RUNNING_QUERY, params=params)
    return [PromotionRead.model_validate(promotion) for promotion in promotions]


async def list_promotions(
    transaction: Transaction, store_id: UUID, params: PageParams
) -> Page[PromotionRead]:
    statement = select(Promotion).where(Promotion.store_id == store_id)
    promotions = await transaction.session.exec(LATEST_END_FIRST.select_page(statement, params))
    items = [PromotionRead.model_validate(promotion) for promotion in promotions]
    return LATEST_END_FIRST.build_page(items, params)


async def create_promotion(
    transaction: Transaction, store_id: UUID, body: PromotionWrite
) -> Promotion:
    """Returns an existing promotion equal to `body`, so that a retry notifies nobody twice."""
    if body.ends_at <= transaction.now:
        message = f"endsAt must be in the future, got {body.ends_at}"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message)

    await lock_open_store(transaction, store_id)
    repeat_query = select(Promotion).filter_by(**body.model_dump(), store_id=store_id)
    if existing_promotion := (await transaction.session.exec(repeat_query)).first():
        return existing_promotion

    promotion = Promotion(**body.model_dump(), store_id=store_id)
    transaction.session.add(promotion)
    return promotion


async def lock_promotion(transaction: Transaction, store_id: UUID, promotion_id: UUID) -> Promotion:
    promotion = await transaction.lock_row(Promotion, promotion_id)
    if promotion.store_id != store_id:
        raise NotFoundError("promotion", promotion_id)
    return promotion
