"""Route parameters that identify the caller."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tamnat.accounts.models import User
from tamnat.accounts.sessions import authenticate_token
from tamnat.transaction import RequestTransaction

Bearer = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_bearer_token(bearer: Bearer) -> str:
    return bearer.credentials if bearer else ""


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_current_user(
    transaction: RequestTransaction, token: BearerToken, request: Request
) -> User:
    """A request that writes locks its session, so it can't commit after the account's deletion."""
    principal = await authenticate_token(transaction, token, lock_session=request.method != "GET")
    return principal.user


CurrentUser = Annotated[User, Depends(get_current_user)]
