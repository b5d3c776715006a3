from sqlmodel import col, delete

from tamnat.accounts.email_sign_in import RATE_LIMIT_WINDOW
from tamnat.accounts.models import AuthSession, EmailCode, LineAuthorization
from tamnat.accounts.sessions import revoke_sessions
from tamnat.transaction import Transaction


async def delete_expired_credentials(transaction: Transaction) -> bool:
    session, now = transaction.session, transaction.now
    await session.exec(delete(EmailCode).where(col(EmailCode.created_at) < now - RATE_LIMIT_WINDOW))
    await session.exec(delete(LineAuthorization).where(col(LineAuthorization.expires_at) <= now))
    await revoke_sessions(transaction, col(AuthSession.expires_at) <= now)
    return False
