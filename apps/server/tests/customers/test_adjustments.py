import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.customer_account import CustomerAccount
from tests.helpers import get_error, select_fields, sort_status_codes
from tests.money_helpers import save_payment_settings
from tests.notification_helpers import list_notification_titles


async def get_latest_entry(account, resource):
    """Reads the history as the owner does."""
    return (await account.owner_client.get_json(f"{account.customer_url}/{resource}"))["items"][0]


async def test_balance_adjustment_is_recorded_in_ledger(account):
    await account.request_balance_adjustment(12_550, reason="ยอดยกมา")

    entry = await get_latest_entry(account, "wallet-entries")
    assert select_fields(entry, "type", "amountSatang") == ("adjustment", 12_550)
    assert select_fields(entry, "note", "operatorName") == ("ยอดยกมา", "ใบเตย")


async def test_balance_adjustment_notifies_customer(account):
    await account.request_balance_adjustment(12_550)

    assert await list_notification_titles(account.client) == ["ร้านปรับยอดเงินของคุณ"]


@pytest.mark.parametrize(
    ("amount_satang", "reason", "expected_error"),
    [
        (-10_001, "แก้ยอด", (409, "insufficient_balance")),
        (0, "แก้ยอด", (422, "validation_failed")),
        (100_000_001, "แก้ยอด", (422, "validation_failed")),
        (100, " ", (422, "validation_failed")),
    ],
)
async def test_invalid_balance_adjustment_is_refused(
    account, amount_satang, reason, expected_error
):
    await account.credit_wallet(100)

    response = await account.request_balance_adjustment(amount_satang, reason=reason)

    assert get_error(response) == expected_error
    assert await account.get_balance_satang() == 10_000


async def test_balance_adjustment_sent_twice_applies_once(account):
    request_id = uuid4()

    responses = await asyncio.gather(
        *(account.request_balance_adjustment(500, requestId=request_id) for _ in range(2))
    )

    assert sort_status_codes(responses) == [204, 204]
    assert await account.get_balance_satang() == 500


async def test_points_adjustment_is_recorded_in_ledger(account):
    await account.request_points_adjustment(1200, reason="แต้มยกมา")

    entry = await get_latest_entry(account, "points-entries")
    assert select_fields(entry, "reason", "delta") == ("adjust", 1200)
    assert select_fields(entry, "note", "operatorName") == ("แต้มยกมา", "ใบเตย")


async def test_points_adjustment_notifies_customer(account):
    await account.request_points_adjustment(1200)

    assert await list_notification_titles(account.client) == ["ร้านปรับแต้มของคุณ +1,200 แต้ม"]


async def test_points_adjustment_below_zero_is_refused(account):
    await account.grant_points(10)

    assert get_error(await account.request_points_adjustment(-11)) == (409, "insufficient_points")


async def test_points_adjustment_sent_twice_applies_once(account):
    request_id = uuid4()

    responses = await asyncio.gather(
        *(account.request_points_adjustment(40, requestId=request_id) for _ in range(2))
    )

    assert sort_status_codes(responses) == [204, 204]
    assert await account.get_points() == 40


async def test_payout_empties_wallet_and_records_transferred_amount(account):
    await account.credit_wallet(1050)

    await account.request_payout(105_000, 100_000)

    entry = await get_latest_entry(account, "wallet-entries")
    assert select_fields(entry, "amountSatang", "transferredSatang") == (-105_000, 100_000)
    assert await account.get_balance_satang() == 0


async def test_repeated_payout_leaves_later_topup(account):
    request_id = uuid4()
    await account.credit_wallet(100)
    await account.request_payout(10_000, 10_000, requestId=request_id)
    await account.credit_wallet(100)

    response = await account.request_payout(10_000, 10_000, requestId=request_id)

    assert response.status_code == 204
    assert await account.get_balance_satang() == 10_000


@pytest.mark.parametrize(
    ("balance_satang", "transferred_satang", "expected_error"),
    [(9000, 9000, (409, "amount_changed")), (10_000, 10_001, (422, "validation_failed"))],
)
async def test_payout_that_mismatches_balance_is_refused(
    account, balance_satang, transferred_satang, expected_error
):
    await account.credit_wallet(100)

    response = await account.request_payout(balance_satang, transferred_satang)

    assert get_error(response) == expected_error


async def test_granted_bonus_counts_approved_topups_since_last_payout(
    account, owner_client, store, clock
):
    await save_payment_settings(owner_client, store, tiers=[{"minBaht": 1000, "bonusPct": 5}])
    await account.credit_wallet(1000)
    await account.request_payout(105_000, 100_000)
    clock.advance_time(timedelta(days=1))
    await account.credit_wallet(2000)
    await account.submit_topup(4000)

    detail = await owner_client.get_json(account.customer_url)

    assert detail["grantedBonusSatang"] == 10_000


@pytest.mark.parametrize(
    ("method", "resource"),
    [
        ("POST", "balance-adjustments"),
        ("POST", "points-adjustments"),
        ("POST", "payouts"),
        ("GET", "wallet-entries"),
        ("GET", "points-entries"),
    ],
)
async def test_staff_cannot_use_owner_routes(account, staff_client, method, resource):
    response = await staff_client.request(method, f"{account.customer_url}/{resource}", json={})

    assert get_error(response) == (403, "forbidden")


async def test_user_who_is_not_customer_cannot_be_adjusted(other_client, owner_client, store):
    account = CustomerAccount(other_client, owner_client, store)

    assert get_error(await account.request_balance_adjustment(100)) == (404, "not_found")
