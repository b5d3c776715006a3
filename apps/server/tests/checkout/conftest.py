import pytest

from tests.booking_helpers import run_action


@pytest.fixture
async def waiting_booking(owner_client, deposit_booking):
    """`deposit_booking` after check-in: 400 baht is due, and the balance is 900 baht."""
    return await run_action(owner_client, deposit_booking, "check-in")
