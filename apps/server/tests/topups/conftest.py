import pytest

from tests.money_helpers import save_payment_settings


@pytest.fixture
async def bonus_topup(account, owner_client, store):
    """The customer's pending 1,000-baht top-up, with a 5% bonus."""
    await save_payment_settings(owner_client, store, tiers=[{"minBaht": 1000, "bonusPct": 5}])
    return await account.submit_topup(1000)
