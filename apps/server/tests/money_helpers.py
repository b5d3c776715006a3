"""Requests that move money and points."""

import itertools
from uuid import uuid4

from tests.helpers import encode_image

PAYMENT_SETTINGS_BODY = {
    "bankCode": "004",
    "bankAccountNumber": "0123456789",
    "bankAccountName": "ใบเตย ใจดี",
    "promptpayId": None,
    "depositBaht": 0,
    "tiers": [],
}
LOYALTY_SETTINGS_BODY = {
    "earnPoints": 1,
    "earnBaht": 10,
    "goldThresholdBaht": 2000,
    "platinumThresholdBaht": 5000,
}
REWARD_BODY = {"title": "ส่วนลด", "costPoints": 100, "kind": "discount_baht", "value": 50}

slip_widths = itertools.count(10)


def encode_unique_slip():
    return encode_image(size=(next(slip_widths), 10))


def parse_success(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def select_fields(row, *names):
    return tuple(row[name] for name in names)


def select_columns(rows, *names):
    return [select_fields(row, *names) for row in rows]


def sort_status_codes(responses):
    return sorted(response.status_code for response in responses)


async def list_notification_titles(client):
    """Newest first."""
    return [item["title"] for item in (await client.get_json("/me/notifications"))["items"]]


async def request_payment_settings(client, store, **fields):
    url = f"/stores/{store['id']}/payment-settings"
    return await client.put(url, json=PAYMENT_SETTINGS_BODY | fields)


async def save_payment_settings(client, store, **fields):
    return parse_success(await request_payment_settings(client, store, **fields))


async def request_loyalty_settings(client, store, **fields):
    url = f"/stores/{store['id']}/loyalty-settings"
    return await client.put(url, json=LOYALTY_SETTINGS_BODY | fields)


async def save_loyalty_settings(client, store, **fields):
    return parse_success(await request_loyalty_settings(client, store, **fields))


async def create_reward(client, store, **fields):
    return await client.post_json(f"/stores/{store['id']}/rewards", **REWARD_BODY | fields)


async def post_with_request_id(client, url, **fields):
    """Sends a new `requestId`, unless `fields` has one."""
    return await client.post(url, json={"requestId": uuid4()} | fields)


async def request_action(client, booking, action, **fields):
    return await post_with_request_id(client, f"/bookings/{booking['id']}/{action}", **fields)


async def perform_action(client, booking, action, **fields):
    return parse_success(await request_action(client, booking, action, **fields))


async def reload_booking(client, booking):
    return await client.get_json(f"/bookings/{booking['id']}")


async def quote_checkout(client, booking, **params):
    return await client.get_json(f"/bookings/{booking['id']}/checkout-quote", **params)


async def request_checkout(client, booking, **fields):
    defaults = {"counterMethod": "cash", "priceReason": "ปรับตามงานจริง"}
    return await request_action(client, booking, "complete", **defaults | fields)


async def complete_booking(client, booking, **fields):
    """Returns the receipt."""
    return parse_success(await request_checkout(client, booking, **fields))["receipt"]


async def serve_booking(client, booking, **fields):
    """Checks `booking` in and completes it. Returns the receipt."""
    await perform_action(client, booking, "check-in")
    return await complete_booking(client, booking, **fields)
