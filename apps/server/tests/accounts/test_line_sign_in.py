import pytest

from tests.helpers import get_error

RETURN_URL = "exp://phone/--/line-callback"


@pytest.fixture
async def credentials(anonymous_client):
    started = await anonymous_client.post_json("/auth/line/authorizations", returnUrl=RETURN_URL)
    return {"code": "customer", "state": started["state"], "codeVerifier": started["codeVerifier"]}


async def test_callback_forwards_code_to_app(anonymous_client, credentials):
    state = credentials["state"]

    response = await anonymous_client.get(f"/auth/line/callback?code=abc&state={state}")

    assert response.headers["Location"] == f"{RETURN_URL}?code=abc&state={state}"


async def test_callback_without_state_reopens_app(anonymous_client):
    response = await anonymous_client.get("/auth/line/callback?error=ACCESS_DENIED")

    assert response.headers["Location"] == "tamnat://line-callback?error=ACCESS_DENIED"


async def test_foreign_return_url_is_refused(anonymous_client):
    body = {"returnUrl": "https://other.example.com"}

    response = await anonymous_client.post("/auth/line/authorizations", json=body)

    assert get_error(response) == (422, "validation_failed")


async def test_new_user_starts_with_line_display_name(anonymous_client, credentials):
    session = await anonymous_client.post_json("/auth/line/sessions", **credentials)

    assert (session["user"]["name"], session["user"]["isProfileComplete"]) == ("มะลิ", False)


async def test_wrong_verifier_is_refused(anonymous_client, credentials):
    body = credentials | {"codeVerifier": "other"}

    response = await anonymous_client.post("/auth/line/sessions", json=body)

    assert get_error(response) == (422, "line_rejected")


async def test_state_is_single_use(anonymous_client, credentials):
    await anonymous_client.post_json("/auth/line/sessions", **credentials)

    response = await anonymous_client.post("/auth/line/sessions", json=credentials)

    assert get_error(response) == (422, "line_rejected")


async def test_liff_and_phone_sign_in_share_account(anonymous_client, credentials):
    phone_session = await anonymous_client.post_json("/auth/line/sessions", **credentials)

    liff_session = await anonymous_client.post_json(
        "/auth/line/sessions", idToken="customer", accessToken="access"
    )

    assert liff_session["user"]["id"] == phone_session["user"]["id"]
