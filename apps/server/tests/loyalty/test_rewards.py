import asyncio
from uuid import uuid4

import pytest

from tests.factories import create_store
from tests.helpers import get_error, parse_success, select_fields, sort_status_codes
from tests.money_helpers import REWARD_BODY, create_reward


@pytest.fixture
async def reward(owner_client, store):
    """A 50-baht discount for 100 points, with 5 in stock."""
    return await create_reward(owner_client, store, stock=5)


async def update_reward(client, store, reward, **fields):
    url = f"/stores/{store['id']}/rewards/{reward['id']}"
    return await client.put(url, json=REWARD_BODY | fields)


async def list_offered_stock(account):
    rewards = await account.client.get_json(f"{account.own_url}/rewards")
    return [reward["stock"] for reward in rewards]


async def test_redemption_exchanges_points_and_stock_for_ninety_day_voucher(account, reward):
    await account.grant_points(100)

    voucher = parse_success(await account.request_redemption(reward))

    assert select_fields(voucher, "status", "expiresAt") == ("active", "2027-04-15T02:00:00Z")
    assert await account.get_points() == 0
    assert await list_offered_stock(account) == [4]


async def test_redemption_with_too_few_points_is_refused(account, reward):
    await account.grant_points(80)

    response = await account.request_redemption(reward)

    assert get_error(response) == (409, "insufficient_points")
    assert await account.get_points() == 80
    assert await list_offered_stock(account) == [5]


async def test_redemption_sent_twice_creates_one_voucher(account, reward):
    await account.grant_points(250)
    request_id = uuid4()

    first, second = await asyncio.gather(
        *(account.request_redemption(reward, requestId=request_id) for _ in range(2))
    )

    assert first.json() == second.json()
    assert await account.get_points() == 150


async def test_simultaneous_redemptions_cannot_overspend_points(account, reward):
    await account.grant_points(250)

    responses = await asyncio.gather(*(account.request_redemption(reward) for _ in range(4)))

    assert sort_status_codes(responses) == [201, 201, 409, 409]
    assert await account.get_points() == 50


async def test_last_item_goes_to_one_of_two_customers(account, other_account, owner_client, store):
    reward = await create_reward(owner_client, store, kind="item", stock=1)
    await account.grant_points(100)
    await other_account.grant_points(100)

    responses = await asyncio.gather(
        account.request_redemption(reward), other_account.request_redemption(reward)
    )

    assert sort_status_codes(responses) == [201, 409]
    assert {await account.get_points(), await other_account.get_points()} == {0, 100}
    assert await list_offered_stock(account) == [0]


async def test_null_stock_is_unlimited(account):
    await account.create_voucher(stock=None)

    assert await list_offered_stock(account) == [None]


async def test_inactive_reward_is_not_offered(account, owner_client, store, reward):
    await update_reward(owner_client, store, reward, active=False)

    assert await list_offered_stock(account) == []


async def test_inactive_reward_cannot_be_redeemed(account, owner_client, store, reward):
    await account.grant_points(100)
    await update_reward(owner_client, store, reward, active=False)

    assert get_error(await account.request_redemption(reward)) == (409, "reward_unavailable")


async def test_reward_of_another_store_cannot_be_redeemed(account, other_client):
    other_reward = await create_reward(other_client, await create_store(other_client))
    await account.grant_points(100)

    assert get_error(await account.request_redemption(other_reward)) == (404, "not_found")


async def test_voucher_keeps_terms_after_reward_changes(account, owner_client, store, reward):
    await account.grant_points(100)
    await account.request_redemption(reward)

    parse_success(await update_reward(owner_client, store, reward, kind="discount_pct", value=5))

    [voucher] = await account.list_items("vouchers")
    assert select_fields(voucher, "kind", "value") == ("discount_baht", 50)


async def test_update_without_stock_keeps_remaining_stock(staff_client, store, reward):
    response = await update_reward(staff_client, store, reward, costPoints=200)

    assert select_fields(response.json(), "costPoints", "stock") == (200, 5)


@pytest.mark.parametrize(
    "fields",
    [{"costPoints": 0}, {"value": 0}, {"kind": "discount_pct", "value": 101}, {"stock": -1}],
)
async def test_invalid_reward_is_refused(owner_client, store, reward, fields):
    response = await update_reward(owner_client, store, reward, **fields)

    assert get_error(response) == (422, "validation_failed")


async def test_customer_cannot_update_reward(customer_client, store, reward):
    assert get_error(await update_reward(customer_client, store, reward)) == (403, "forbidden")


async def test_reward_cannot_be_updated_through_another_store(other_client, reward):
    response = await update_reward(other_client, await create_store(other_client), reward)

    assert get_error(response) == (404, "not_found")
