import asyncio
from uuid import uuid4

import pytest

from tests.helpers import encode_image, get_error, parse_success, select_fields
from tests.money_helpers import save_payment_settings
from tests.notification_helpers import list_notification_titles

TIERS = [{"minBaht": 3000, "bonusPct": 10}, {"minBaht": 1000, "bonusPct": 5}]


@pytest.mark.parametrize(
    ("amount_baht", "bonus_satang", "credit_satang"),
    [
        (100, 0, 10_000),
        (999, 0, 99_900),
        (1000, 5000, 105_000),
        (2999, 14_995, 314_895),
        (3000, 30_000, 330_000),
        (50_000, 500_000, 5_500_000),
    ],
)
async def test_bonus_is_highest_tier_at_or_below_amount(
    account, owner_client, store, amount_baht, bonus_satang, credit_satang
):
    await save_payment_settings(owner_client, store, tiers=TIERS)

    quote = await account.client.get_json(f"{account.own_url}/topup-quote", amountBaht=amount_baht)

    assert quote == {"bonusSatang": bonus_satang, "creditSatang": credit_satang}


async def test_submitted_topup_is_pending_and_leaves_balance(account, bonus_topup):
    [entry] = await account.list_items("wallet-entries")

    assert select_fields(entry, "status", "transferredSatang") == ("pending", 100_000)
    assert await account.get_balance_satang() == 0


async def test_fifteen_percent_bonus_is_exact(account, owner_client, store):
    await save_payment_settings(owner_client, store, tiers=[{"minBaht": 1000, "bonusPct": 15}])

    await account.credit_wallet(1000)

    assert await account.get_balance_satang() == 115_000


async def test_bonus_is_fixed_at_submission(account, owner_client, store, bonus_topup):
    await save_payment_settings(owner_client, store, tiers=[])

    await account.approve_topup(bonus_topup)

    assert await account.get_balance_satang() == 105_000


@pytest.mark.parametrize("amount_baht", [99, 50_001, -100, 100.5, 2**63])
async def test_invalid_amount_is_refused(account, amount_baht):
    assert get_error(await account.request_topup(amount_baht)) == (422, "validation_failed")


async def test_simultaneous_repeats_store_one_topup(account):
    fields = {"slip_key": await account.upload_slip(), "requestId": uuid4()}

    first, second = await asyncio.gather(
        account.submit_topup(**fields), account.submit_topup(**fields)
    )

    assert first == second
    assert await account.list_ledger_rows() == [("topup", 100_000)]


async def test_repeat_after_approval_credits_nothing(account):
    fields = {"slip_key": await account.upload_slip(), "requestId": uuid4()}
    await account.approve_topup(await account.submit_topup(**fields))

    repeat = await account.submit_topup(**fields)

    assert repeat["status"] == "approved"
    assert await account.get_balance_satang() == 100_000


async def test_store_without_bank_details_refuses_topup(account, owner_client, store):
    await save_payment_settings(owner_client, store, bankCode=None, bankAccountNumber=None)

    assert get_error(await account.request_topup()) == (409, "bank_details_required")


async def test_slip_uploaded_by_another_user_is_refused(account, other_account):
    response = await account.request_topup(slip_key=await other_account.upload_slip())

    assert get_error(response) == (422, "media_unavailable")


async def test_upload_with_another_purpose_is_refused(account):
    photo = parse_success(await account.client.upload_file(encode_image(), "photo"))

    response = await account.request_topup(slip_key=photo["key"])

    assert get_error(response) == (422, "media_unavailable")


async def test_submission_emits_topups_update(account, store, staff_client, connect_socket):
    socket = await connect_socket(staff_client.token)

    await account.submit_topup()

    assert await socket.wait_for_event("topups:update") == {"storeId": store["id"]}


async def test_submission_notifies_operators(account, staff_client):
    await account.submit_topup()

    assert await list_notification_titles(staff_client) == ["มีสลิปรอตรวจ"]
