import pytest
from httpx import ASGITransport

from tamnat.accounts.schemas import UserRead
from tests.helpers import ApiClient


@pytest.fixture
async def pending_topup(deposit_account):
    return await deposit_account.submit_topup(300)


@pytest.fixture
async def approved_topup(account, pending_topup):
    return await account.approve_topup(pending_topup)


@pytest.fixture
def line_credentials():
    return {"idToken": "customer", "accessToken": "access"}


@pytest.fixture
async def line_user_client(app, anonymous_client, line_credentials):
    """A customer who signed in with LINE."""
    session = await anonymous_client.post_json("/auth/line/sessions", **line_credentials)
    client = ApiClient(ASGITransport(app), UserRead(**session["user"]), session["token"])
    (await client.put("/me", json={"name": "มะลิ", "phone": "0812345678"})).raise_for_status()
    return client
