"""Sign-in with a code sent by e-mail.

The two entry functions open their own transactions: no connection is held while SMTP is slow, and
a wrong guess is counted although its request fails.
"""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import func
from sqlmodel import col, delete, or_, select

from tamnat.accounts.models import EmailCode, User
from tamnat.accounts.schemas import SessionRead
from tamnat.accounts.service import get_or_create_user
from tamnat.accounts.sessions import create_session
from tamnat.context import AppContext
from tamnat.errors import ErrorCode, InvalidInputError, RateLimitError, UpstreamError
from tamnat.transaction import Transaction, begin_transaction

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
RESEND_INTERVAL = timedelta(minutes=1)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODES_PER_EMAIL = 5
MAX_CODES_PER_IP_ADDRESS = 60

MAIL_BODY = """รหัสเข้าสู่ระบบตามนัดของคุณคือ {code}

รหัสนี้ใช้ได้ภายใน 10 นาที กรุณาอย่าบอกรหัสนี้กับผู้อื่น
หากคุณไม่ได้ขอรหัส ไม่ต้องทำอะไรเพิ่มเติม
"""


async def send_code(context: AppContext, *, email: str, ip_address: str) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    async with begin_transaction(context) as transaction:
        await check_rate_limits(transaction, email=email, ip_address=ip_address)
        email_code = EmailCode(
            email=email,
            ip_address=ip_address,
            code_hash=hash_code(context, email=email, code=code),
            created_at=transaction.now,
        )
        transaction.session.add(email_code)

    try:
        await context.mailer.send_mail(
            recipient=email, subject="รหัสเข้าสู่ระบบตามนัด", body=MAIL_BODY.format(code=code)
        )
    except UpstreamError:
        # A code that was never sent must not rate-limit the retry, unless it was guessed at.
        async with begin_transaction(context) as transaction:
            await transaction.session.exec(
                delete(EmailCode).filter_by(id=email_code.id, attempt_count=0)
            )
        raise


async def verify_code(context: AppContext, *, email: str, code: str) -> SessionRead:
    async with begin_transaction(context) as transaction:
        email_code = await lock_usable_code(transaction, email)
        email_code.attempt_count += 1
        if hmac.compare_digest(email_code.code_hash, hash_code(context, email=email, code=code)):
            email_code.is_used = True
            new_user = User(auth_subject=f"email:{email}", email=email, created_at=transaction.now)
            return create_session(transaction, await get_or_create_user(transaction, new_user))
    raise InvalidInputError(ErrorCode.CODE_INCORRECT, "code does not match the latest one sent")


def hash_code(context: AppContext, *, email: str, code: str) -> str:
    """Keyed, because an unkeyed hash of six digits is reversed by enumeration."""
    return hmac.new(context.secret_key.encode(), f"{email}:{code}".encode(), "sha256").hexdigest()


async def check_rate_limits(transaction: Transaction, *, email: str, ip_address: str) -> None:
    session = transaction.session
    # There may be no row to lock yet, so advisory locks serialize simultaneous requests.
    for lock_name in (email, ip_address):
        await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(lock_name))))

    statement = select(EmailCode).where(
        or_(EmailCode.email == email, EmailCode.ip_address == ip_address),
        EmailCode.created_at > transaction.now - RATE_LIMIT_WINDOW,
    )
    recent_codes = (await session.exec(statement)).all()
    send_times = [code.created_at for code in recent_codes if code.email == email]

    if len(send_times) >= MAX_CODES_PER_EMAIL:
        message = f"the limit is {MAX_CODES_PER_EMAIL} codes an hour per email"
        raise RateLimitError(ErrorCode.CODE_RATE_LIMITED, message)
    if sum(code.ip_address == ip_address for code in recent_codes) >= MAX_CODES_PER_IP_ADDRESS:
        message = f"the limit is {MAX_CODES_PER_IP_ADDRESS} codes an hour per IP address"
        raise RateLimitError(ErrorCode.CODE_RATE_LIMITED, message)
    if send_times and max(send_times) > transaction.now - RESEND_INTERVAL:
        message = "the limit is 1 code a minute per email"
        raise RateLimitError(ErrorCode.CODE_RESEND_TOO_SOON, message)


async def lock_usable_code(transaction: Transaction, email: str) -> EmailCode:
    email_code: EmailCode | None = await transaction.session.scalar(
        select(EmailCode)
        .where(EmailCode.email == email, EmailCode.created_at > transaction.now - CODE_LIFETIME)
        .order_by(col(EmailCode.created_at).desc())
        .limit(1)
        .with_for_update()
    )
    if email_code is None or email_code.is_used:
        raise InvalidInputError(ErrorCode.CODE_EXPIRED, "email has no unused, unexpired code")
    if email_code.attempt_count >= MAX_ATTEMPT_COUNT:
        message = f"the limit is {MAX_ATTEMPT_COUNT} attempts per code"
        raise RateLimitError(ErrorCode.CODE_ATTEMPTS_EXCEEDED, message)
    return email_code
