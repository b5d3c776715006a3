from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr

from tamnat.schemas import ApiModel, CleanText, Code, MobileNumber, Name, Token


def parse_email_address(email: str) -> str:
    # A mail header decodes "=?...?=" (RFC 2047), which would change the recipient.
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    return email.lower()


EmailAddress = Annotated[EmailStr, CleanText, AfterValidator(parse_email_address)]


class UserRead(ApiModel):
    id: UUID
    name: str | None
    phone: str | None
    email: str | None
    is_line_account: bool
    is_profile_complete: bool


class SessionRead(ApiModel):
    token: str
    user: UserRead


class ProfileWrite(ApiModel):
    name: Name
    phone: MobileNumber


class EmailCodeCreate(ApiModel):
    email: EmailAddress


class EmailCredentials(ApiModel):
    email: EmailAddress
    code: Code


class LineAuthorizationCreate(ApiModel):
    return_url: Token
    disable_auto_login: bool = False


class LineAuthorizationRead(ApiModel):
    authorization_url: str
    state: str
    code_verifier: str


class LineCallbackParams(ApiModel):
    code: Token | None = None
    state: Token | None = None
    error: Token | None = None


class LineCodeCredentials(ApiModel):
    """From LINE Login, on the phone."""

    code: Token
    state: Token
    code_verifier: Token


class LiffCredentials(ApiModel):
    """From LIFF, in the mini-app."""

    id_token: Token
    access_token: Token


LineCredentials = LineCodeCredentials | LiffCredentials
