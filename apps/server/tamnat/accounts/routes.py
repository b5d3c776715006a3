from fastapi import APIRouter, Request
from fastapi.responses import RedirectResponse
from sqlmodel import col

from tamnat.accounts import email_sign_in, line_sign_in, service, sessions
from tamnat.accounts.dependencies import BearerToken, CurrentUser
from tamnat.accounts.models import AuthSession
from tamnat.accounts.schemas import (
    EmailCodeCreate,
    EmailCredentials,
    LineAuthorizationCreate,
    LineAuthorizationRead,
    LineCallbackParams,
    LineCredentials,
    ProfileWrite,
    SessionRead,
    UserRead,
)
from tamnat.context import Context
from tamnat.schemas import FromQuery
from tamnat.transaction import RequestTransaction

router = APIRouter(tags=["accounts"])


@router.post("/auth/email/codes", status_code=204)
async def send_email_code(context: Context, request: Request, body: EmailCodeCreate) -> None:
    ip_address = request.client.host if request.client else "unknown"
    await email_sign_in.send_code(context, email=body.email, ip_address=ip_address)


@router.post("/auth/email/sessions", status_code=201)
async def create_email_session(context: Context, body: EmailCredentials) -> SessionRead:
    return await email_sign_in.verify_code(context, email=body.email, code=body.code)


@router.post("/auth/line/authorizations", status_code=201)
async def start_line_authorization(
    transaction: RequestTransaction, body: LineAuthorizationCreate
) -> LineAuthorizationRead:
    return line_sign_in.start_authorization(transaction, body)


@router.get("/auth/line/callback", status_code=302, response_class=RedirectResponse)
async def forward_line_callback(
    transaction: RequestTransaction, params: FromQuery[LineCallbackParams]
) -> RedirectResponse:
    return RedirectResponse(await line_sign_in.build_return_url(transaction, params), 302)


@router.post("/auth/line/sessions", status_code=201)
async def create_line_session(context: Context, body: LineCredentials) -> SessionRead:
    return await line_sign_in.create_line_session(context, body)


@router.delete("/auth/session", status_code=204)
async def revoke_session(transaction: RequestTransaction, token: BearerToken) -> None:
    principal = await sessions.authenticate_token(transaction, token)
    await sessions.revoke_sessions(transaction, col(AuthSession.id) == principal.session_id)


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)


@router.put("/me")
async def update_profile(user: CurrentUser, body: ProfileWrite) -> UserRead:
    service.update_profile(user, name=body.name, phone=body.phone)
    return UserRead.model_validate(user)
