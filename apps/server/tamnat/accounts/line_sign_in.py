"""Sign-in with LINE.

LINE redirects to the server, which forwards the code to the app. Only the app that started the
sign-in holds the PKCE verifier, so another app that intercepts the redirect can't use the code.
"""

import base64
import hashlib
import secrets
from datetime import timedelta
from urllib.parse import urlencode

from sqlmodel import delete

from tamnat.accounts.models import LineAuthorization, User
from tamnat.accounts.schemas import (
    LiffCredentials,
    LineAuthorizationCreate,
    LineAuthorizationRead,
    LineCallbackParams,
    LineCodeCredentials,
    LineCredentials,
    SessionRead,
)
from tamnat.accounts.service import get_or_create_user
from tamnat.accounts.sessions import create_session
from tamnat.adapters import LineIdentity
from tamnat.context import AppContext
from tamnat.errors import ErrorCode, InvalidInputError
from tamnat.transaction import Transaction, begin_transaction

AUTHORIZATION_LIFETIME = timedelta(minutes=30)


def calculate_code_challenge(code_verifier: str) -> str:
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")


def start_authorization(
    transaction: Transaction, body: LineAuthorizationCreate
) -> LineAuthorizationRead:
    allowed_prefixes = transaction.context.settings.line_return_url_prefixes
    if not body.return_url.startswith(tuple(allowed_prefixes)):
        message = f"returnUrl must start with one of {allowed_prefixes}"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message)

    code_verifier = secrets.token_urlsafe(48)
    authorization = LineAuthorization(
        state=secrets.token_hex(16),
        nonce=secrets.token_hex(16),
        code_challenge=calculate_code_challenge(code_verifier),
        return_url=body.return_url,
        expires_at=transaction.now + AUTHORIZATION_LIFETIME,
    )
    transaction.session.add(authorization)
    authorization_url = transaction.context.line_client.build_authorization_url(
        state=authorization.state,
        nonce=authorization.nonce,
        code_challenge=authorization.code_challenge,
        disable_auto_login=body.disable_auto_login,
    )
    return LineAuthorizationRead(
        authorization_url=authorization_url, state=authorization.state, code_verifier=code_verifier
    )


async def build_return_url(transaction: Transaction, params: LineCallbackParams) -> str:
    """LINE can report a failure with no `state`, or a wrong one; the app must still reopen."""
    authorization = await transaction.find_row(LineAuthorization, params.state or "")
    default_url = transaction.context.settings.line_return_url_prefixes[0]
    return_url = authorization.return_url if authorization else default_url
    return f"{return_url}?{urlencode(params.model_dump(exclude_none=True))}"


async def get_nonce(transaction: Transaction, credentials: LineCodeCredentials) -> str:
    authorization = await transaction.find_row(LineAuthorization, credentials.state)
    if (
        authorization is None
        or authorization.expires_at <= transaction.now
        or authorization.code_challenge != calculate_code_challenge(credentials.code_verifier)
    ):
        message = "state and codeVerifier match no pending authorization"
        raise InvalidInputError(ErrorCode.LINE_REJECTED, message)
    return authorization.nonce


async def verify_credentials(context: AppContext, credentials: LineCredentials) -> LineIdentity:
    """Call it outside a transaction, so that no connection is held while LINE is slow."""
    if isinstance(credentials, LiffCredentials):
        return await context.line_client.verify_liff_token(
            id_token=credentials.id_token, access_token=credentials.access_token
        )
    async with begin_transaction(context) as transaction:
        nonce = await get_nonce(transaction, credentials)
    identity = await context.line_client.exchange_code(
        code=credentials.code, code_verifier=credentials.code_verifier, nonce=nonce
    )
    # Deleted last, so that the request can be retried while LINE is unavailable.
    async with begin_transaction(context) as transaction:
        await transaction.session.exec(delete(LineAuthorization).filter_by(state=credentials.state))
    return identity


async def create_line_session(context: AppContext, credentials: LineCredentials) -> SessionRead:
    identity = await verify_credentials(context, credentials)
    async with begin_transaction(context) as transaction:
        new_user = User(
            auth_subject=f"line:{identity.line_id}",
            line_id=identity.line_id,
            name=identity.display_name,
            created_at=transaction.now,
        )
        return create_session(transaction, await get_or_create_user(transaction, new_user))
