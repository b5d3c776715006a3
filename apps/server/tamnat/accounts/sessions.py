"""Session tokens: issuing, verifying and revoking them."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache, partial
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, delete, select

from tamnat.accounts.models import AuthSession, SocketConnection, User
from tamnat.accounts.schemas import SessionRead, UserRead
from tamnat.errors import UnauthenticatedError
from tamnat.transaction import Transaction

SESSION_LIFETIME = timedelta(days=365)

SESSION_USER_QUERY = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
    # A sign-in that overlaps an account deletion can insert its session afterwards.
    .where(col(User.deleted_at).is_(None))
)
SESSION_LOCK_QUERY = SESSION_USER_QUERY.with_for_update(read=True, key_share=True, of=AuthSession)


@dataclass(frozen=True)
class Principal:
    user: User
    session_id: UUID


@cache
def load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, "HS256")


def create_session(transaction: Transaction, user: User) -> SessionRead:
    auth_session = AuthSession(user_id=user.id, expires_at=transaction.now + SESSION_LIFETIME)
    transaction.session.add(auth_session)
    claims = {"sub": str(user.id), "sid": str(auth_session.id)}
    token = jwt.encode(claims, load_signing_key(transaction.context.secret_key))
    return SessionRead(token=token, user=UserRead.model_validate(user))


async def authenticate_token(
    transaction: Transaction, token: str, *, lock_session: bool = False
) -> Principal:
    """`lock_session` takes a shared lock, so that a revocation waits until `transaction` ends."""
    try:
        claims = jwt.decode(token, load_signing_key(transaction.context.secret_key))
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("token is missing or invalid") from error

    session_id = UUID(claims["sid"])
    params = {"session_id": session_id, "now": transaction.now}
    query = SESSION_LOCK_QUERY if lock_session else SESSION_USER_QUERY
    user = await transaction.session.scalar(query, params)
    if user is None:
        raise UnauthenticatedError("token has expired or was revoked")
    return Principal(user, session_id)


async def revoke_sessions(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Deletes the sessions that match `condition`, and closes their sockets."""
    # Waits for a handshake in progress, so that its socket is closed too.
    await transaction.session.exec(select(AuthSession.id).where(condition).with_for_update())
    socket_ids = await transaction.session.exec(
        select(SocketConnection.socket_id).join(AuthSession).where(condition)
    )
    for socket_id in socket_ids:
        disconnect = transaction.context.socket_server.disconnect
        transaction.run_after_commit(partial(disconnect, socket_id))
    await transaction.session.exec(delete(AuthSession).where(condition))


def register_socket(transaction: Transaction, *, socket_id: str, session_id: UUID) -> None:
    transaction.session.add(SocketConnection(socket_id=socket_id, session_id=session_id))


async def unregister_socket(transaction: Transaction, socket_id: str) -> None:
    await transaction.session.exec(
        delete(SocketConnection).where(col(SocketConnection.socket_id) == socket_id)
    )
