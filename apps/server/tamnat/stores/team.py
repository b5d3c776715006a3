"""A store's operators, and the invitations that add them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from tamnat.accounts.models import User
from tamnat.accounts.service import require_complete_profile
from tamnat.codes import generate_code
from tamnat.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from tamnat.stores.access import find_operator
from tamnat.stores.models import Invitation, Role, StaffRole, Store
from tamnat.stores.schemas import InvitationRead, OperatedStore, OperatorRead, StoreEvent, TeamRead
from tamnat.stores.service import check_catalog_size, get_store, lock_open_store
from tamnat.stores.views import build_store_summary
from tamnat.transaction import Transaction

INVITATION_LIFETIME = timedelta(days=7)


async def list_operated_stores(transaction: Transaction, user_id: UUID) -> list[OperatedStore]:
    rows = await transaction.session.exec(
        select(Store, StaffRole)
        .join(StaffRole)
        .where(StaffRole.user_id == user_id)
        .order_by(col(StaffRole.created_at), col(Store.name))
    )
    return [
        OperatedStore(store=build_store_summary(transaction, store), role=operator.role)
        for store, operator in rows
    ]


async def get_team(transaction: Transaction, store_id: UUID) -> TeamRead:
    operators = await transaction.session.exec(
        select(User, StaffRole)
        .join(StaffRole)
        .where(StaffRole.store_id == store_id)
        .order_by(col(StaffRole.role), col(StaffRole.created_at))
    )
    invitations = await list_valid_invitations(transaction, store_id)
    return TeamRead(
        operators=[
            OperatorRead(user_id=user.id, name=user.name, phone=user.phone, role=operator.role)
            for user, operator in operators
        ],
        invitations=[InvitationRead.model_validate(invitation) for invitation in invitations],
    )


async def list_valid_invitations(transaction: Transaction, store_id: UUID) -> list[Invitation]:
    statement = (
        select(Invitation)
        .where(Invitation.store_id == store_id, Invitation.expires_at > transaction.now)
        .order_by(col(Invitation.expires_at).desc())
    )
    return list(await transaction.session.exec(statement))


async def create_invitation(transaction: Transaction, store_id: UUID) -> Invitation:
    await lock_open_store(transaction, store_id)
    check_catalog_size("invitations", len(await list_valid_invitations(transaction, store_id)))
    invitation = Invitation(
        store_id=store_id, code=generate_code(), expires_at=transaction.now + INVITATION_LIFETIME
    )
    transaction.session.add(invitation)
    return invitation


async def delete_invitation(transaction: Transaction, store_id: UUID, invitation_id: UUID) -> None:
    await transaction.session.exec(
        delete(Invitation).where(
            col(Invitation.store_id) == store_id, col(Invitation.id) == invitation_id
        )
    )


async def accept_invitation(transaction: Transaction, user: User, code: str) -> OperatedStore:
    require_complete_profile(user)
    invitation = await transaction.session.scalar(
        select(Invitation)
        .where(Invitation.code == code, Invitation.expires_at > transaction.now)
        .with_for_update()
    )
    if invitation is None:
        raise InvalidInputError(ErrorCode.INVITATION_INVALID, "code is unknown, used or expired")
    store = await get_store(transaction, invitation.store_id)
    inserted_user_id = await transaction.session.scalar(
        insert(StaffRole)
        .values(store_id=store.id, user_id=user.id, role=Role.STAFF, created_at=transaction.now)
        .on_conflict_do_nothing()
        .returning(col(StaffRole.user_id))
    )
    if inserted_user_id is None:
        raise ConflictError(ErrorCode.ALREADY_OPERATOR, f"user already operates store {store.id}")

    await transaction.session.delete(invitation)
    transaction.emit_to_users([store.owner_id], "team:update", StoreEvent(store_id=store.id))
    return OperatedStore(store=build_store_summary(transaction, store), role=Role.STAFF)


async def revoke_staff_role(transaction: Transaction, store_id: UUID, user_id: UUID) -> None:
    operator = await find_operator(transaction, store_id=store_id, user_id=user_id)
    if operator is None or operator.role != Role.STAFF:
        raise NotFoundError("staff role of user", user_id)
    await transaction.session.delete(operator)
    transaction.emit_to_users([user_id], "team:update", StoreEvent(store_id=store_id))
