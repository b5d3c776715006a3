"""Deletes a user's personal data. Bookings, ledgers and reviews stay, without a name."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, or_, select, update

from tamnat.account_deletion.blockers import list_account_blockers, require_no_blockers
from tamnat.account_deletion.redaction import redact_free_text
from tamnat.account_deletion.statements import combine_statements
from tamnat.accounts.line_sign_in import verify_credentials
from tamnat.accounts.models import AuthSession, EmailCode, User
from tamnat.accounts.schemas import LineCredentials
from tamnat.accounts.sessions import authenticate_token, revoke_sessions
from tamnat.bookings.models import Booking, BookingStatus, WaitlistEntry
from tamnat.chat.models import Conversation, Message
from tamnat.context import AppContext
from tamnat.errors import ErrorCode, ForbiddenError, InvalidInputError
from tamnat.media.models import Media, MediaPurpose
from tamnat.media.service import delete_media
from tamnat.notifications.models import Notification, NotificationPreference
from tamnat.promotions.models import Favourite
from tamnat.stores.models import StaffRole, StoreCustomer
from tamnat.transaction import Transaction, begin_transaction

# A row is deleted if one of these columns holds the user's id.
PERSONAL_COLUMNS = [
    (StoreCustomer, "customer_id"),
    (StaffRole, "user_id"),
    (Favourite, "customer_id"),
    (WaitlistEntry, "customer_id"),
    (Notification, "user_id"),
    (Notification, "mentioned_user_id"),
    (NotificationPreference, "user_id"),
]
DELETE_STATEMENT = combine_statements(
    delete(model).filter_by(**{column_name: bindparam("user_id")})
    for model, column_name in PERSONAL_COLUMNS
)


async def delete_account(
    context: AppContext, token: str, line_credentials: LineCredentials | None
) -> None:
    """Calls LINE between two transactions, so that no connection is held while it is slow."""
    async with begin_transaction(context) as transaction:
        user = (await authenticate_token(transaction, token)).user
        if user.line_id is None:
            await delete_personal_data(transaction, user.id)
            return
        await check_blockers(transaction, user.id)
    await deauthorize_line(context, user.line_id, line_credentials)
    async with begin_transaction(context) as transaction:
        await delete_personal_data(transaction, user.id)


async def check_blockers(transaction: Transaction, user_id: UUID) -> None:
    blockers = await list_account_blockers(transaction, user_id)
    require_no_blockers(blockers, ErrorCode.DELETION_BLOCKED)


async def deauthorize_line(
    context: AppContext, line_id: str, credentials: LineCredentials | None
) -> None:
    if credentials is None:
        message = "lineCredentials is required to delete a LINE account"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message)
    identity = await verify_credentials(context, credentials)
    if identity.line_id != line_id:
        message = "lineCredentials belong to another LINE user"
        raise ForbiddenError(ErrorCode.LINE_ACCOUNT_MISMATCH, message)
    await context.line_client.deauthorize_user(identity)


async def lock_account(transaction: Transaction, user_id: UUID) -> User:
    """`FOR UPDATE` waits for every transaction that has inserted a row referring to the user."""
    session = transaction.session
    await session.exec(select(StoreCustomer).filter_by(customer_id=user_id).with_for_update())
    return await session.get_one(User, user_id, with_for_update=True, populate_existing=True)


async def delete_personal_data(transaction: Transaction, user_id: UUID) -> None:
    session = transaction.session
    # Runs first, because it waits for the user's writes in progress and blocks new ones.
    await revoke_sessions(transaction, col(AuthSession.user_id) == user_id)
    user = await lock_account(transaction, user_id)
    await check_blockers(transaction, user_id)

    await session.exec(DELETE_STATEMENT, params={"user_id": user_id})
    file_keys = await list_personal_file_keys(transaction, user_id)
    await session.exec(delete(Conversation).filter_by(customer_id=user_id))
    await delete_media(transaction, file_keys)
    await session.exec(delete(EmailCode).filter_by(email=user.email))

    await detach_no_shows(transaction, user_id)
    await redact_free_text(transaction, user)
    user.auth_subject = user.line_id = user.email = user.name = user.phone = None
    user.search_text = ""
    user.deleted_at = transaction.now


async def detach_no_shows(transaction: Transaction, user_id: UUID) -> None:
    """A store can still complete or cancel a no-show. As a guest's, it then credits no account."""
    statement = update(Booking).filter_by(customer_id=user_id, status=BookingStatus.NO_SHOW)
    await transaction.session.exec(statement.values(customer_id=None))


async def list_personal_file_keys(transaction: Transaction, user_id: UUID) -> list[UUID]:
    """Returns the files in the user's chats, their slips, and their unattached uploads."""
    chat_file_keys = await transaction.session.exec(
        select(Media.key)
        .join(Message, col(Message.file_key) == Media.key)
        .join(Conversation)
        .where(Conversation.customer_id == user_id)
    )
    upload_keys = await transaction.session.exec(
        select(Media.key).where(
            Media.uploader_id == user_id,
            or_(Media.purpose == MediaPurpose.SLIP, col(Media.expires_at).is_not(None)),
        )
    )
    return [*chat_file_keys, *upload_keys]
