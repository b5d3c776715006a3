from datetime import timedelta

import pytest

from tests.customer_account import create_account
from tests.factories import create_store
from tests.helpers import get_error, select_fields
from tests.money_helpers import serve_booking


async def list_customers(client, store, **params):
    return await client.get_json(f"/stores/{store['id']}/customers", **params)


def list_names(page):
    return [customer["name"] for customer in page["items"]]


@pytest.fixture
async def second_store_account(context, clock, account, other_client):
    """The same customer's newer account at another store, with 70 baht and 7 points."""
    clock.advance_time(timedelta(minutes=1))
    second_store = await create_store(other_client, name="แพร เนล")
    second_account = await create_account(context, account.client, other_client, second_store)
    await second_account.request_balance_adjustment(7000)
    await second_account.grant_points(7)
    return second_account


async def test_list_has_only_customers_of_store(staff_client, other_client, store, booking):
    assert list_names(await list_customers(staff_client, store)) == ["มะลิ"]


async def test_customer_row_shows_visits_no_shows_balance_and_membership(
    owner_client, customer_client, store, deposit_booking, create_booking, mark_no_show
):
    await serve_booking(owner_client, deposit_booking, walletSatang=40_000)
    await mark_no_show(await create_booking(customer_client, "15:00"))

    [customer] = (await list_customers(owner_client, store))["items"]

    assert select_fields(customer, "visitCount", "noShowCount", "balanceSatang") == (1, 1, 40_000)
    assert select_fields(customer["membership"], "level", "points") == ("silver", 50)


async def test_store_sees_only_its_own_part_of_history(
    owner_client, other_client, deposit_booking, second_store_account
):
    await serve_booking(owner_client, deposit_booking, walletSatang=40_000)

    detail = await other_client.get_json(second_store_account.customer_url)
    bookings = await other_client.get_json(f"{second_store_account.customer_url}/bookings")

    assert select_fields(detail, "visitCount", "balanceSatang") == (0, 7000)
    assert detail["membership"]["points"] == 7
    assert bookings["items"] == []


async def test_has_balance_omits_empty_wallets(owner_client, store, account, other_account):
    await other_account.request_balance_adjustment(1)

    assert list_names(await list_customers(owner_client, store, hasBalance=True)) == ["แพร"]


async def test_list_pages_most_recent_first(owner_client, store, clock, account, other_account):
    clock.advance_time(timedelta(minutes=1))
    await other_account.submit_topup()

    first_page = await list_customers(owner_client, store, limit=1)
    second_page = await list_customers(owner_client, store, cursor=first_page["nextCursor"])

    assert (list_names(first_page), list_names(second_page)) == (["แพร"], ["มะลิ"])


@pytest.mark.parametrize(
    "query",
    [
        "ผึ้ง",
        "คุณน้ำผึ้ง",
        "น\u0e4d\u0e49\u0e32",
        " HONEY  น้ำ ",
        "061-234-9999",
        "(061) 234 9999",
        "+66 61 234 9999",
        "+66 061 234 9999",
        "66612349999",
        "๐๖๑๒๓๔",
        "9999",
    ],
)
async def test_search_matches_name_or_phone_as_typed(
    factory, owner_client, store, account, open_account, query
):
    await open_account(await factory.create_client("น้ำผึ้ง Honey", "+66612349999"))

    assert list_names(await list_customers(owner_client, store, query=query)) == ["น้ำผึ้ง Honey"]


@pytest.mark.parametrize("query", ["%", "_", "\\"])
async def test_search_treats_wildcards_as_text(owner_client, store, account, query):
    assert list_names(await list_customers(owner_client, store, query=query)) == []


async def test_note_is_visible_only_to_operators(account, owner_client, staff_client):
    await staff_client.put(f"{account.customer_url}/note", json={"note": "แพ้น้ำยาย้อม"})

    assert (await owner_client.get_json(account.customer_url))["note"] == "แพ้น้ำยาย้อม"
    assert get_error(await account.client.get(account.customer_url)) == (403, "forbidden")


async def test_customer_cannot_list_customers(account):
    response = await account.client.get(f"{account.store_url}/customers")

    assert get_error(response) == (403, "forbidden")


async def test_customer_has_separate_account_per_store(account, second_store_account):
    await account.request_balance_adjustment(30_000)
    await account.create_voucher()

    newer, older = (await account.client.get_json("/me/store-accounts"))["items"]

    assert newer["store"]["name"] == "แพร เนล"
    assert select_fields(newer, "balanceSatang", "activeVoucherCount") == (7000, 0)
    assert select_fields(older, "balanceSatang", "activeVoucherCount") == (30_000, 1)


async def test_account_is_empty_for_unregistered_customer(other_client, account, deposit_booking):
    empty_account = await other_client.get_json(f"{account.own_url}/account")

    assert select_fields(empty_account, "balanceSatang", "lastActiveAt") == (0, None)
    assert (await other_client.get_json("/me/store-accounts"))["items"] == []
