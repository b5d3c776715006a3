import asyncio

from tests.helpers import get_error, select_columns, select_fields, sort_status_codes
from tests.notification_helpers import list_notification_titles


async def test_approval_credits_amount_and_bonus(account, staff_client, bonus_topup):
    await account.request_approval(bonus_topup, staff_client)

    [entry] = await account.list_items("wallet-entries")
    assert select_fields(entry, "status", "operatorName") == ("approved", "ฝน")
    assert await account.get_balance_satang() == 105_000


async def test_approval_emits_wallet_update(account, store, bonus_topup, connect_socket):
    socket = await connect_socket(account.client.token)

    await account.approve_topup(bonus_topup)

    assert await socket.wait_for_event("wallet:update") == {"storeId": store["id"]}


async def test_approval_notifies_customer_of_new_balance(account, bonus_topup):
    await account.approve_topup(bonus_topup)

    [notification] = (await account.client.get_json("/me/notifications"))["items"]
    assert notification["body"] == "ใบเตย แฮร์สตูดิโอ · +฿1,050 คงเหลือ ฿1,050"


async def test_simultaneous_approvals_credit_once(account, staff_client, bonus_topup):
    responses = await asyncio.gather(
        account.request_approval(bonus_topup), account.request_approval(bonus_topup, staff_client)
    )

    assert sort_status_codes(responses) == [200, 200]
    assert await account.list_ledger_rows() == [("topup", 105_000)]
    assert await account.get_balance_satang() == 105_000


async def test_simultaneous_approvals_of_different_topups_all_count(account):
    topups = [await account.submit_topup(100) for _ in range(8)]

    await asyncio.gather(*map(account.approve_topup, topups))

    assert await account.get_balance_satang() == 80_000


async def test_simultaneous_approval_and_rejection_apply_one(account, bonus_topup):
    responses = await asyncio.gather(
        account.request_approval(bonus_topup), account.request_rejection(bonus_topup)
    )

    [entry] = await account.list_items("wallet-entries")
    outcome = (entry["status"], await account.get_balance_satang())
    assert sort_status_codes(responses) == [200, 409]
    assert outcome in [("approved", 105_000), ("rejected", 0)]


async def test_rejection_shows_reason_and_leaves_balance(account, bonus_topup):
    await account.request_rejection(bonus_topup, "ไม่พบยอดโอน")

    [entry] = await account.list_items("wallet-entries")
    assert select_fields(entry, "status", "rejectReason") == ("rejected", "ไม่พบยอดโอน")
    assert await account.get_balance_satang() == 0


async def test_rejection_notifies_customer(account, bonus_topup):
    await account.reject_topup(bonus_topup)

    assert await list_notification_titles(account.client) == ["ร้านไม่อนุมัติสลิปเติมเงิน"]


async def test_rejection_requires_reason(account, bonus_topup):
    response = await account.request_rejection(bonus_topup, "  ")

    assert get_error(response) == (422, "validation_failed")


async def test_rejected_topup_cannot_be_approved(account, bonus_topup):
    await account.reject_topup(bonus_topup)

    response = await account.request_approval(bonus_topup)

    assert get_error(response) == (409, "topup_already_reviewed")


async def test_approved_topup_cannot_be_rejected(account, bonus_topup):
    await account.approve_topup(bonus_topup)

    response = await account.request_rejection(bonus_topup)

    assert get_error(response) == (409, "topup_already_reviewed")


async def test_pending_list_pages_holds_first_then_oldest(
    account, other_account, owner_client, hold
):
    await other_account.submit_topup(200)
    await other_account.submit_topup(300)
    await account.submit_topup(100)
    url = f"{account.store_url}/topups/pending"

    first_page = await owner_client.get_json(url, limit=1)
    second_page = await owner_client.get_json(url, cursor=first_page["nextCursor"])

    topups = first_page["items"] + second_page["items"]
    assert select_columns(topups, "customerName", "amountSatang", "holdExpiresAt") == [
        ("มะลิ", 10_000, "2027-01-15T02:15:00Z"),
        ("แพร", 20_000, None),
        ("แพร", 30_000, None),
    ]


async def test_review_moves_topups_from_pending_count_to_reviewed_list(account, owner_client):
    await account.credit_wallet(100)
    await account.reject_topup(await account.submit_topup(200))
    await account.submit_topup(300)

    pending = await owner_client.get_json(f"{account.store_url}/topups/pending-count")
    reviewed = await owner_client.get_json(f"{account.store_url}/topups/reviewed")

    assert pending == {"count": 1}
    assert select_columns(reviewed["items"], "status", "amountSatang") == [
        ("rejected", 20_000),
        ("approved", 10_000),
    ]
