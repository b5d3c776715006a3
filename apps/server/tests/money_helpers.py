"""Requests that move money and points."""

import itertools

from tests.booking_helpers import request_action, run_action
from tests.helpers import encode_image, parse_success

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
    await run_action(client, booking, "check-in")
    return await complete_booking(client, booking, **fields)
