from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from tamnat.database import Table


class User(Table, table=True):
    """Deletion empties the personal columns and keeps the row, which ledgers refer to."""

    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    auth_subject: str | None = Field(unique=True)
    line_id: str | None = None
    email: str | None = None
    name: str | None = None
    phone: str | None = None
    search_text: str = ""
    locale: str = "th"
    created_at: datetime
    deleted_at: datetime | None = None

    @property
    def is_profile_complete(self) -> bool:
        return self.name is not None and self.phone is not None

    @property
    def is_line_account(self) -> bool:
        return self.line_id is not None


class AuthSession(Table, table=True):
    """A token is valid only while its session row exists."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    expires_at: datetime = Field(index=True)


class SocketConnection(Table, table=True):
    """Lets any server process close the sockets of a session that it revokes."""

    __tablename__ = "socket_connections"

    socket_id: str = Field(primary_key=True)
    session_id: UUID = Field(foreign_key="auth_sessions.id", ondelete="CASCADE", index=True)


class EmailCode(Table, table=True):
    __tablename__ = "email_codes"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(index=True)
    ip_address: str = Field(index=True)
    code_hash: str
    attempt_count: int = 0
    is_used: bool = False
    created_at: datetime


class LineAuthorization(Table, table=True):
    """A LINE sign-in that has been started and not yet completed."""

    __tablename__ = "line_authorizations"

    state: str = Field(primary_key=True)
    nonce: str
    code_challenge: str
    return_url: str
    expires_at: datetime
