"""The production client against the replies that LINE documents."""

import json
from urllib.parse import parse_qsl

import httpx
import jwt
import pytest

from tamnat.accounts.line_client import HttpLineClient
from tamnat.adapters import LineIdentity
from tamnat.errors import AppError

LINE_ID = "U" + "a" * 32
TOKEN_PATH = "/oauth2/v2.1/token"
VERIFY_PATH = "/oauth2/v2.1/verify"
CHANNEL_TOKEN_PATH = "/oauth2/v3/token"
DEAUTHORIZE_PATH = "/user/v1/deauthorize"


class MockLineApi:
    def __init__(self):
        self.requests_by_path = {}
        self.responses_by_path = {
            TOKEN_PATH: httpx.Response(200, json={"access_token": "access", "id_token": "id"}),
            VERIFY_PATH: httpx.Response(200, json={"sub": LINE_ID, "aud": "1000", "name": "มะลิ"}),
            CHANNEL_TOKEN_PATH: httpx.Response(200, json={"access_token": "channel-token"}),
            DEAUTHORIZE_PATH: httpx.Response(204),
        }

    def handle_request(self, request):
        self.requests_by_path[request.url.path] = request
        return self.responses_by_path[request.url.path]

    def get_form(self, path):
        return dict(parse_qsl(self.requests_by_path[path].content.decode()))


@pytest.fixture
def line_api():
    return MockLineApi()


@pytest.fixture
def line_client(production_settings, line_api):
    transport = httpx.MockTransport(line_api.handle_request)
    return HttpLineClient(
        production_settings, httpx.AsyncClient(base_url="http://line.invalid", transport=transport)
    )


def encode_id_token(audience):
    return jwt.encode({"aud": audience}, jwt.Key.load("k" * 32, "HS256"))


def test_authorization_url_has_state_nonce_and_pkce(line_client):
    url = line_client.build_authorization_url(
        state="s", nonce="n", code_challenge="c", disable_auto_login=True
    )

    assert dict(httpx.URL(url).params) == {
        "response_type": "code",
        "client_id": "1000",
        "redirect_uri": "https://api.example.com/auth/line/callback",
        "scope": "profile openid",
        "state": "s",
        "nonce": "n",
        "code_challenge": "c",
        "code_challenge_method": "S256",
        "ui_locales": "th",
        "disable_auto_login": "true",
    }


async def test_code_exchange_returns_verified_identity(line_client):
    identity = await line_client.exchange_code(code="c", code_verifier="v", nonce="n")

    assert identity == LineIdentity(LINE_ID, "มะลิ", "1000", "access")


async def test_code_exchange_sends_secret_and_verifier(line_client, line_api):
    await line_client.exchange_code(code="c", code_verifier="v", nonce="n")

    assert line_api.get_form(TOKEN_PATH) == {
        "grant_type": "authorization_code",
        "code": "c",
        "code_verifier": "v",
        "redirect_uri": "https://api.example.com/auth/line/callback",
        "client_id": "1000",
        "client_secret": "login-secret",
    }


async def test_code_exchange_verifies_nonce(line_client, line_api):
    await line_client.exchange_code(code="c", code_verifier="v", nonce="n")

    assert line_api.get_form(VERIFY_PATH) == {"id_token": "id", "client_id": "1000", "nonce": "n"}


@pytest.mark.parametrize(
    ("status_code", "description", "expected_code"),
    [
        (400, "Invalid IdToken.", "line_rejected"),
        (400, "Invalid IdToken Audience.", "line_rejected"),
        (400, "Invalid IdToken Nonce.", "line_rejected"),
        (400, "IdToken expired.", "line_token_expired"),
        (429, "", "line_unavailable"),
        (500, "", "line_unavailable"),
    ],
)
async def test_error_reply_maps_to_code(
    line_client, line_api, status_code, description, expected_code
):
    body = {"error": "invalid_request", "error_description": description}
    line_api.responses_by_path[VERIFY_PATH] = httpx.Response(status_code, json=body)

    with pytest.raises(AppError) as error_info:
        await line_client.verify_liff_token(id_token=encode_id_token("2000"), access_token="a")

    assert error_info.value.code == expected_code


async def test_liff_token_is_verified_for_its_channel(line_client, line_api):
    await line_client.verify_liff_token(id_token=encode_id_token("2000"), access_token="a")

    assert line_api.get_form(VERIFY_PATH)["client_id"] == "2000"


async def test_liff_token_of_unlisted_channel_is_refused(line_client):
    with pytest.raises(AppError, match="not in LIFF_CHANNEL_SECRETS"):
        await line_client.verify_liff_token(id_token=encode_id_token("9999"), access_token="a")


async def test_deauthorization_uses_token_of_users_channel(line_client, line_api):
    await line_client.deauthorize_user(LineIdentity(LINE_ID, None, "2000", "user-token"))

    request = line_api.requests_by_path[DEAUTHORIZE_PATH]
    assert line_api.get_form(CHANNEL_TOKEN_PATH)["client_secret"] == "liff-secret"
    assert request.headers["Authorization"] == "Bearer channel-token"
    assert json.loads(request.content) == {"userAccessToken": "user-token"}


@pytest.mark.parametrize("status_code", [200, 400])
async def test_reply_that_is_not_json_is_retryable(line_client, line_api, status_code):
    line_api.responses_by_path[TOKEN_PATH] = httpx.Response(status_code, html="<h1>Error</h1>")

    with pytest.raises(AppError) as error_info:
        await line_client.exchange_code(code="c", code_verifier="v", nonce="n")

    assert error_info.value.code == "line_unavailable"
