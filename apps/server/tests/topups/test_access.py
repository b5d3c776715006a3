import pytest

from tests.factories import create_store
from tests.helpers import get_error


async def test_customer_downloads_own_slip(account, anonymous_client, bonus_topup):
    [entry] = await account.list_items("wallet-entries")

    response = await anonymous_client.get(entry["slip"]["url"])

    assert response.headers["content-type"] == "image/jpeg"


async def test_staff_gets_slip_url(account, staff_client, bonus_topup):
    topup = await staff_client.get_json(f"{account.store_url}/topups/{bonus_topup['id']}")

    assert topup["slip"] == bonus_topup["slip"]


@pytest.mark.parametrize(
    "path",
    ["topups/{id}", "topups/pending", "topups/reviewed", "customers/{customerId}/wallet-entries"],
)
async def test_other_customer_cannot_read_slip(other_account, bonus_topup, path):
    url = f"{other_account.store_url}/{path.format(**bonus_topup)}"

    assert get_error(await other_account.client.get(url)) == (403, "forbidden")


async def test_history_omits_topups_of_other_customers(other_account, bonus_topup):
    assert await other_account.list_items("wallet-entries") == []


async def test_anonymous_user_cannot_read_slip(account, anonymous_client, bonus_topup):
    response = await anonymous_client.get(f"{account.store_url}/topups/{bonus_topup['id']}")

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/approve"), ("POST", "/reject")]
)
async def test_topup_is_not_found_in_another_store(other_client, bonus_topup, method, suffix):
    other_store = await create_store(other_client)
    url = f"/stores/{other_store['id']}/topups/{bonus_topup['id']}{suffix}"

    response = await other_client.request(method, url, json={"reason": "ไม่พบยอดโอน"})

    assert get_error(response) == (404, "not_found")


async def test_customer_cannot_approve_topup(account, bonus_topup):
    response = await account.request_approval(bonus_topup, account.client)

    assert get_error(response) == (403, "forbidden")


async def test_staff_cannot_approve_own_topup(open_account, staff_client):
    staff_account = await open_account(staff_client)
    topup = await staff_account.submit_topup()

    response = await staff_account.request_approval(topup, staff_client)

    assert get_error(response) == (403, "self_service_forbidden")


async def test_owner_approves_own_topup(open_account, owner_client):
    owner_account = await open_account(owner_client)

    await owner_account.credit_wallet(100)

    assert await owner_account.get_balance_satang() == 10_000


async def test_entry_of_another_type_cannot_be_approved(account):
    await account.request_balance_adjustment(10_000)
    [adjustment] = await account.list_items("wallet-entries")

    assert get_error(await account.request_approval(adjustment)) == (404, "not_found")
