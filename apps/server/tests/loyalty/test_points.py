import asyncio

import pytest

from tests.helpers import get_error, select_columns, select_fields
from tests.money_helpers import request_loyalty_settings, save_loyalty_settings, serve_booking
from tests.notification_helpers import list_notification_titles


@pytest.fixture
async def spend_baht(owner_client, customer_client, store, create_booking):
    """Returns a function that completes a booking at a price. Gold is 2,000, platinum 5,000."""
    await save_loyalty_settings(owner_client, store)

    async def serve_at_price(price_baht, **booking_fields):
        booking = await create_booking(customer_client, **booking_fields)
        satang = price_baht * 100
        await serve_booking(owner_client, booking, finalPriceSatang=satang, counterSatang=satang)

    return serve_at_price


async def test_completion_earns_points_and_records_entry(account, spend_baht):
    await spend_baht(500)

    entries = await account.list_items("points-entries")
    assert select_columns(entries, "reason", "delta", "operatorName") == [("earn", 50, "ใบเตย")]
    assert await account.get_points() == 50


@pytest.mark.parametrize(
    ("earn_points", "earn_baht", "price_baht", "expected_points"),
    [
        (7, 10, 350, 245),
        (1, 30, 90, 3),
        (1, 10, 499, 49),
        (0, 10, 500, 0),
        (1000, 1, 1_000_000, 1_000_000_000),
    ],
)
async def test_points_are_exact_and_rounded_down(
    account, owner_client, store, spend_baht, earn_points, earn_baht, price_baht, expected_points
):
    await save_loyalty_settings(owner_client, store, earnPoints=earn_points, earnBaht=earn_baht)

    await spend_baht(price_baht)

    assert await account.get_points() == expected_points


async def test_simultaneous_completions_at_two_branches_pool_points(
    account, second_branch, spend_baht
):
    await asyncio.gather(spend_baht(500), spend_baht(300, branchId=second_branch["id"]))

    membership = await account.get_membership()
    assert select_fields(membership, "points", "lifetimeSpendSatang") == (80, 80_000)


async def test_topup_and_forfeit_earn_nothing(account, deposit_booking, mark_no_show):
    await mark_no_show(deposit_booking)

    assert select_fields(await account.get_membership(), "points", "lifetimeSpendSatang") == (0, 0)


async def test_spend_without_points_emits_loyalty_update(
    customer_client, store, spend_baht, connect_socket
):
    socket = await connect_socket(customer_client.token)

    await spend_baht(9)

    assert await socket.list_received_payloads("loyalty:update") == [{"storeId": store["id"]}]


async def test_accumulated_spend_raises_level_to_gold(account, spend_baht):
    await spend_baht(1800)

    await spend_baht(300)

    assert await account.get_membership() == {
        "points": 210,
        "level": "gold",
        "lifetimeSpendSatang": 210_000,
        "nextLevel": {"level": "platinum", "thresholdSatang": 500_000},
    }


async def test_level_increase_notifies_customer(account, spend_baht):
    await spend_baht(2000)

    assert "ยินดีด้วย คุณเป็นสมาชิกโกลด์แล้ว" in await list_notification_titles(account.client)


@pytest.mark.parametrize(
    ("price_baht", "expected_level"),
    [(1999, "silver"), (2000, "gold"), (4999, "gold"), (5000, "platinum")],
)
async def test_level_rises_at_threshold(account, spend_baht, price_baht, expected_level):
    await spend_baht(price_baht)

    assert (await account.get_membership())["level"] == expected_level


async def test_raised_threshold_does_not_lower_level(account, owner_client, store, spend_baht):
    await spend_baht(2000)
    await save_loyalty_settings(owner_client, store, goldThresholdBaht=4000)

    await spend_baht(100)

    assert (await account.get_membership())["level"] == "gold"


async def test_lowered_threshold_raises_level_at_once(account, owner_client, store, spend_baht):
    await spend_baht(1000)

    await save_loyalty_settings(owner_client, store, goldThresholdBaht=1000)

    assert (await account.get_membership())["level"] == "gold"


@pytest.mark.parametrize(
    "fields",
    [
        {"earnBaht": 0},
        {"earnPoints": -1},
        {"earnPoints": 1001},
        {"goldThresholdBaht": 5000},
        {"platinumThresholdBaht": 2**31},
    ],
)
async def test_invalid_loyalty_settings_are_refused(owner_client, store, fields):
    response = await request_loyalty_settings(owner_client, store, **fields)

    assert get_error(response) == (422, "validation_failed")


async def test_staff_cannot_change_loyalty_settings(staff_client, store):
    assert get_error(await request_loyalty_settings(staff_client, store)) == (403, "forbidden")
