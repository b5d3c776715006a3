from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select

from tamnat.codes import generate_code
from tamnat.errors import ConflictError, ErrorCode, NotFoundError
from tamnat.loyalty.memberships import change_points, lock_membership
from tamnat.loyalty.models import PointsReason, Reward, Voucher
from tamnat.loyalty.schemas import RewardWrite, VoucherCreate
from tamnat.stores.customers import CustomerKey
from tamnat.stores.service import check_catalog_size, get_store, lock_open_store, require_open_store
from tamnat.transaction import Transaction

VOUCHER_LIFETIME = timedelta(days=90)


async def list_rewards(transaction: Transaction, store_id: UUID) -> list[Reward]:
    statement = (
        select(Reward)
        .where(Reward.store_id == store_id)
        .order_by(col(Reward.cost_points), col(Reward.title))
    )
    return list(await transaction.session.exec(statement))


async def lock_reward(transaction: Transaction, store_id: UUID, reward_id: UUID) -> Reward:
    reward = await transaction.lock_row(Reward, reward_id)
    if reward.store_id != store_id:
        raise NotFoundError("reward", reward_id)
    return reward


async def create_reward(transaction: Transaction, store_id: UUID, body: RewardWrite) -> Reward:
    await lock_open_store(transaction, store_id)
    check_catalog_size("rewards", len(await list_rewards(transaction, store_id)))
    reward = Reward(**body.model_dump(), store_id=store_id)
    transaction.session.add(reward)
    return reward


async def update_reward(
    transaction: Transaction, store_id: UUID, reward_id: UUID, body: RewardWrite
) -> Reward:
    reward = await lock_reward(transaction, store_id, reward_id)
    return reward.sqlmodel_update(body.model_dump(exclude_unset=True))


async def redeem_reward(transaction: Transaction, key: CustomerKey, body: VoucherCreate) -> Voucher:
    require_open_store(await get_store(transaction, key.store_id))
    membership = await lock_membership(transaction, key)
    repeat_query = select(Voucher).filter_by(**key._asdict(), request_id=body.request_id)
    if existing_voucher := (await transaction.session.exec(repeat_query)).first():
        return existing_voucher

    reward = await lock_reward(transaction, key.store_id, body.reward_id)
    if not reward.active or reward.stock == 0:
        message = f"reward {reward.id} is inactive or out of stock"
        raise ConflictError(ErrorCode.REWARD_UNAVAILABLE, message)
    change_points(
        transaction, membership, PointsReason.REDEEM, -reward.cost_points, note=reward.title
    )
    if reward.stock is not None:
        reward.stock -= 1

    voucher = Voucher(
        store_id=key.store_id,
        customer_id=key.customer_id,
        reward_id=reward.id,
        request_id=body.request_id,
        code=generate_code(),
        title=reward.title,
        kind=reward.kind,
        value=reward.value,
        expires_at=transaction.now + VOUCHER_LIFETIME,
    )
    transaction.session.add(voucher)
    return voucher
