from datetime import datetime
from uuid import UUID

from sqlmodel import and_, col, select

from tamnat.accounts.models import User
from tamnat.errors import ConflictError, ErrorCode, InvalidInputError
from tamnat.loyalty.memberships import emit_loyalty_update
from tamnat.loyalty.models import RewardKind, Voucher, VoucherStatus
from tamnat.loyalty.schemas import VoucherListParams, VoucherLookup, VoucherRead
from tamnat.pagination import INSTANT_KEY, Keyset, Page
from tamnat.stores.customers import CustomerKey
from tamnat.transaction import Transaction


def build_voucher_read(voucher: Voucher, now: datetime) -> VoucherRead:
    return VoucherRead(**dict(voucher), status=voucher.get_status(now))


async def build_voucher_lookup(transaction: Transaction, voucher: Voucher) -> VoucherLookup:
    customer = await transaction.get_row(User, voucher.customer_id)
    status = voucher.get_status(transaction.now)
    return VoucherLookup(**dict(voucher), status=status, customer_name=customer.name)


async def list_vouchers(
    transaction: Transaction, key: CustomerKey, params: VoucherListParams
) -> Page[VoucherRead]:
    """Active vouchers are listed by earliest expiry, and the others by latest."""
    is_active = and_(col(Voucher.used_at).is_(None), Voucher.expires_at > transaction.now)
    statement = select(Voucher).filter_by(**key._asdict()).where(is_active == params.is_active)
    order = Keyset(
        [Voucher.expires_at, Voucher.id], INSTANT_KEY, is_descending=not params.is_active
    )
    vouchers = await transaction.session.exec(order.select_page(statement, params))
    items = [build_voucher_read(voucher, transaction.now) for voucher in vouchers]
    return order.build_page(items, params)


async def get_voucher(transaction: Transaction, store_id: UUID, code: str) -> Voucher:
    statement = select(Voucher).where(Voucher.store_id == store_id, Voucher.code == code)
    voucher = (await transaction.session.exec(statement)).first()
    if voucher is None:
        raise InvalidInputError(
            ErrorCode.VOUCHER_NOT_FOUND, "code matches no voucher of this store"
        )
    return voucher


def require_active_voucher(voucher: Voucher, now: datetime) -> None:
    status = voucher.get_status(now)
    if status == VoucherStatus.USED:
        raise ConflictError(ErrorCode.VOUCHER_USED, f"voucher {voucher.id} is already used")
    if status == VoucherStatus.EXPIRED:
        raise ConflictError(ErrorCode.VOUCHER_EXPIRED, f"voucher {voucher.id} has expired")


async def get_discount_voucher(transaction: Transaction, key: CustomerKey, code: str) -> Voucher:
    """Returns a voucher that could be applied to a booking of the customer in `key`."""
    voucher = await get_voucher(transaction, key.store_id, code)
    if voucher.customer_id != key.customer_id or voucher.kind == RewardKind.ITEM:
        message = "voucher must be a discount that belongs to the booking's customer"
        raise ConflictError(ErrorCode.VOUCHER_NOT_APPLICABLE, message)
    require_active_voucher(voucher, transaction.now)
    return voucher


async def consume_voucher(transaction: Transaction, voucher_id: UUID) -> None:
    voucher = await transaction.lock_row(Voucher, voucher_id)
    require_active_voucher(voucher, transaction.now)
    voucher.used_at = transaction.now
    emit_loyalty_update(transaction, CustomerKey(voucher.store_id, voucher.customer_id))


async def release_voucher(transaction: Transaction, voucher_id: UUID) -> None:
    voucher = await transaction.lock_row(Voucher, voucher_id)
    voucher.used_at = None
    emit_loyalty_update(transaction, CustomerKey(voucher.store_id, voucher.customer_id))


async def fulfill_item_voucher(transaction: Transaction, voucher: Voucher) -> None:
    if voucher.kind != RewardKind.ITEM:
        message = f"kind must be item, got {voucher.kind}; apply a discount at checkout"
        raise ConflictError(ErrorCode.VOUCHER_NOT_APPLICABLE, message)
    await consume_voucher(transaction, voucher.id)
