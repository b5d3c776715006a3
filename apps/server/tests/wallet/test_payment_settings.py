import pytest

from tests.helpers import get_error, select_fields
from tests.money_helpers import request_payment_settings, save_payment_settings


async def get_settings(client, store):
    return await client.get_json(f"/stores/{store['id']}/payment-settings")


async def test_new_store_has_no_deposit_or_bank_details(customer_client, store):
    settings = await get_settings(customer_client, store)

    assert select_fields(settings, "depositBaht", "bankAccountNumber", "tiers") == (0, None, [])


async def test_saved_tiers_replace_earlier_ones_in_ascending_order(owner_client, store):
    low_tier, high_tier = {"minBaht": 500, "bonusPct": 2}, {"minBaht": 1000, "bonusPct": 5}
    await save_payment_settings(owner_client, store, tiers=[{"minBaht": 1000, "bonusPct": 20}])

    await save_payment_settings(owner_client, store, tiers=[high_tier, low_tier])

    assert (await get_settings(owner_client, store))["tiers"] == [low_tier, high_tier]


@pytest.mark.parametrize(
    ("field", "typed_value", "expected_value"),
    [
        ("bankAccountNumber", "012-3-45678-9", "0123456789"),
        ("bankAccountNumber", "๐๑๒ ๓๔๕ ๖๗๘๙", "0123456789"),
        ("promptpayId", "+66 80 123 4567", "0801234567"),
        ("promptpayId", "1-1111-11111-11-1", "1111111111111"),
        ("promptpayId", "012345678901234", "012345678901234"),
    ],
)
async def test_typed_number_is_normalized(owner_client, store, field, typed_value, expected_value):
    await save_payment_settings(owner_client, store, **{field: typed_value})

    assert (await get_settings(owner_client, store))[field] == expected_value


@pytest.mark.parametrize(
    "fields",
    [
        {"bankAccountNumber": "12345"},
        {"bankCode": None},
        {"bankAccountName": None},
        {"promptpayId": "02-123-4567"},
        {"depositBaht": -1},
        {"tiers": [{"minBaht": 500, "bonusPct": 101}]},
        {"tiers": [{"minBaht": 500, "bonusPct": 2}, {"minBaht": 500, "bonusPct": 3}]},
    ],
)
async def test_invalid_payment_settings_are_refused(owner_client, store, fields):
    response = await request_payment_settings(owner_client, store, **fields)

    assert get_error(response) == (422, "validation_failed")


async def test_deposit_requires_bank_details(owner_client, store):
    fields = {"bankCode": None, "bankAccountNumber": None, "depositBaht": 100}

    response = await request_payment_settings(owner_client, store, **fields)

    assert get_error(response) == (422, "bank_details_required")
    assert (await get_settings(owner_client, store))["depositBaht"] == 0


async def test_staff_cannot_change_payment_settings(staff_client, store):
    assert get_error(await request_payment_settings(staff_client, store)) == (403, "forbidden")


async def test_anonymous_user_cannot_read_bank_details(anonymous_client, store):
    response = await anonymous_client.get(f"/stores/{store['id']}/payment-settings")

    assert get_error(response) == (401, "unauthenticated")
