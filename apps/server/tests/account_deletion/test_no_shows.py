import pytest

from tests.booking_helpers import run_action
from tests.money_helpers import complete_booking


@pytest.fixture
async def no_show(context, account, deposit_booking, mark_no_show):
    """A deleted customer's no-show, whose 100-baht deposit was forfeited."""
    booking = await mark_no_show(deposit_booking)
    await account.request_payout(90_000, 90_000)
    await account.client.post_json("/me/deletion")
    context.push_service.pushes.clear()
    return booking


async def test_completion_records_sale_without_points_or_push(context, owner_client, no_show):
    receipt = await complete_booking(owner_client, no_show, counterSatang=40_000)

    assert (receipt["paidSatang"], receipt["earnedPoints"]) == (50_000, 0)
    assert context.push_service.pushes == []


async def test_completion_below_deposit_creates_no_balance(owner_client, store, no_show):
    await complete_booking(owner_client, no_show, finalPriceSatang=0)

    assert await owner_client.get_json(f"/stores/{store['id']}/closure/blockers") == []


async def test_cancellation_keeps_deposit_forfeited(owner_client, store, no_show):
    booking = await run_action(owner_client, no_show, "cancel-by-store", reason="บันทึกผิด")

    assert (booking["status"], booking["forfeitedSatang"]) == ("cancelled", 10_000)
    assert await owner_client.get_json(f"/stores/{store['id']}/closure/blockers") == []
