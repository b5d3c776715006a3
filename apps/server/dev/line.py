"""A stand-in for LINE. Its authorization codes and ID tokens are simply login ids."""

import html
import secrets
from urllib.parse import urlencode

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dev.logins import LOGINS, derive_line_id
from tamnat.adapters import LineIdentity
from tamnat.errors import ErrorCode, InvalidInputError

EXPIRED_ID_TOKEN = "expired"

PAGE_TEMPLATE = """<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>LINE stand-in</title>
<style>
  body {{ font: 18px/1.7 sans-serif; max-width: 24rem; margin: 3rem auto; padding: 0 1rem }}
  a {{ display: block; margin: .75rem 0; padding: .75rem; border: 1px solid #116b3b;
      border-radius: 2rem; color: #116b3b; text-align: center; text-decoration: none }}
</style>
<h1>LINE stand-in</h1>
<p>Choose a test login.</p>
{links}
</html>"""

router = APIRouter(include_in_schema=False)


class StandInLineClient:
    def __init__(self) -> None:
        self.deauthorized_line_ids: list[str] = []

    def build_authorization_url(
        self, *, state: str, nonce: str, code_challenge: str, disable_auto_login: bool
    ) -> str:
        params = {"state": state, "redirect_uri": "/auth/line/callback"}
        return f"/dev/line/authorize?{urlencode(params)}"

    async def exchange_code(self, *, code: str, code_verifier: str, nonce: str) -> LineIdentity:
        return build_identity(code)

    async def verify_liff_token(self, *, id_token: str, access_token: str) -> LineIdentity:
        if id_token == EXPIRED_ID_TOKEN:
            raise InvalidInputError(ErrorCode.LINE_TOKEN_EXPIRED, "idToken has expired")
        return build_identity(id_token)

    async def deauthorize_user(self, identity: LineIdentity) -> None:
        self.deauthorized_line_ids.append(identity.line_id)


def build_identity(login_id: str) -> LineIdentity:
    login = LOGINS.get(login_id)
    return LineIdentity(
        line_id=derive_line_id(login_id),
        display_name=login.name if login else None,
        channel_id="stand-in",
        access_token=login_id,
    )


@router.get("/dev/line/authorize")
async def render_login_page(redirect_uri: str, state: str = "") -> HTMLResponse:
    results_by_label = {
        **{f"{key.title()} ({login.name})": {"code": key} for key, login in LOGINS.items()},
        "New user": {"code": f"new-{secrets.token_hex(8)}"},
        "Cancel": {"error": "ACCESS_DENIED"},
    }
    links = []
    for label, result in results_by_label.items():
        url = f"{redirect_uri}?{urlencode({**result, 'state': state})}"
        links.append(f'<a href="{html.escape(url)}">{label}</a>')
    return HTMLResponse(PAGE_TEMPLATE.format(links="\n".join(links)))
