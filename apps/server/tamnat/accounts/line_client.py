"""The production `LineClient`, on LINE Login v2.1."""

import asyncio
from typing import Any
from urllib.parse import quote, urlencode

import httpx
import jwt

from tamnat.adapters import LineIdentity
from tamnat.config import ProductionSettings
from tamnat.errors import ErrorCode, InvalidInputError, UpstreamError

AUTHORIZATION_URL = "https://access.line.me/oauth2/v2.1/authorize"


class HttpLineClient:
    def __init__(self, settings: ProductionSettings, http_client: httpx.AsyncClient) -> None:
        """`http_client` has LINE's API as its `base_url`."""
        self.settings = settings
        self.http_client = http_client
        self.redirect_uri = f"{settings.public_url}/auth/line/callback"
        self.channel_secrets = {
            settings.line_channel_id: settings.line_channel_secret,
            **settings.liff_channel_secrets,
        }

    def build_authorization_url(
        self, *, state: str, nonce: str, code_challenge: str, disable_auto_login: bool
    ) -> str:
        params = {
            "response_type": "code",
            "client_id": self.settings.line_channel_id,
            "redirect_uri": self.redirect_uri,
            "scope": "profile openid",
            "state": state,
            "nonce": nonce,
            "code_challenge": code_challenge,
            "code_challenge_method": "S256",
            "ui_locales": "th",
            "disable_auto_login": "true" if disable_auto_login else "false",
        }
        return f"{AUTHORIZATION_URL}?{urlencode(params, quote_via=quote)}"

    async def exchange_code(self, *, code: str, code_verifier: str, nonce: str) -> LineIdentity:
        channel_id = self.settings.line_channel_id
        form = {
            "grant_type": "authorization_code",
            "code": code,
            "code_verifier": code_verifier,
            "redirect_uri": self.redirect_uri,
            **self.get_channel_credentials(channel_id),
        }
        tokens = await self.send_request("/oauth2/v2.1/token", data=form)
        return await self.verify_id_token(
            {"id_token": tokens["id_token"], "client_id": channel_id, "nonce": nonce},
            access_token=tokens["access_token"],
        )

    async def verify_liff_token(self, *, id_token: str, access_token: str) -> LineIdentity:
        # The unverified audience only selects the channel; LINE then verifies the token for it.
        try:
            channel_id = str(jwt.decode(id_token, options={"verify_signature": False}).get("aud"))
        except jwt.InvalidTokenError as error:
            raise InvalidInputError(ErrorCode.LINE_REJECTED, "idToken is not a JWT") from error
        if channel_id not in self.settings.liff_channel_secrets:
            message = "the audience of idToken is not in LIFF_CHANNEL_SECRETS"
            raise InvalidInputError(ErrorCode.LINE_REJECTED, message)
        return await self.verify_id_token(
            {"id_token": id_token, "client_id": channel_id}, access_token=access_token
        )

    async def deauthorize_user(self, identity: LineIdentity) -> None:
        form = {
            "grant_type": "client_credentials",
            **self.get_channel_credentials(identity.channel_id),
        }
        channel_token = await self.send_request("/oauth2/v3/token", data=form)
        await self.send_request(
            "/user/v1/deauthorize",
            headers={"Authorization": f"Bearer {channel_token['access_token']}"},
            json={"userAccessToken": identity.access_token},
        )

    async def verify_id_token(self, form: dict[str, str], *, access_token: str) -> LineIdentity:
        claims = await self.send_request("/oauth2/v2.1/verify", data=form)
        return LineIdentity(
            line_id=claims["sub"],
            display_name=claims.get("name"),
            channel_id=claims["aud"],
            access_token=access_token,
        )

    def get_channel_credentials(self, channel_id: str) -> dict[str, str]:
        secret = self.channel_secrets[channel_id].get_secret_value()
        return {"client_id": channel_id, "client_secret": secret}

    async def send_request(self, path: str, **options: Any) -> Any:
        """Returns the response's JSON body."""
        try:
            # The timeout of httpx applies to each read, not to the whole response.
            async with asyncio.timeout(self.settings.upstream_timeout_seconds):
                response = await self.http_client.post(path, timeout=None, **options)
            return parse_response(path, response)
        except (httpx.RequestError, TimeoutError, ValueError) as error:
            message = f"LINE {path} failed with {type(error).__name__}"
            raise UpstreamError(ErrorCode.LINE_UNAVAILABLE, message) from error


def parse_response(path: str, response: httpx.Response) -> Any:
    if response.status_code == httpx.codes.BAD_REQUEST:
        # LINE distinguishes an expired token only by its description.
        description = response.json().get("error_description")
        is_expired = description == "IdToken expired."
        code = ErrorCode.LINE_TOKEN_EXPIRED if is_expired else ErrorCode.LINE_REJECTED
        raise InvalidInputError(code, f"LINE {path} answered 400: {description}")
    if not response.is_success:
        message = f"LINE {path} answered {response.status_code}"
        raise UpstreamError(ErrorCode.LINE_UNAVAILABLE, message)
    return None if response.status_code == httpx.codes.NO_CONTENT else response.json()
