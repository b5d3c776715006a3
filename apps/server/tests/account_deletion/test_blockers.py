"""The same obligations block a customer's deletion and a store's closure."""

from typing import NamedTuple

import pytest

from tests.helpers import ApiClient, get_error


class Removal(NamedTuple):
    client: ApiClient
    url: str
    error_code: str

    async def list_blockers(self):
        blockers = await self.client.get_json(f"{self.url}/blockers")
        return [(item["kind"], item["count"], item["amountSatang"]) for item in blockers]

    async def send_request(self):
        return await self.client.post(self.url, json={})


@pytest.fixture(params=["account", "store"])
def removal(request, customer_client, owner_client, store):
    return {
        "account": Removal(customer_client, "/me/deletion", "deletion_blocked"),
        "store": Removal(owner_client, f"/stores/{store['id']}/closure", "closure_blocked"),
    }[request.param]


async def test_balance_blocks_removal(removal, approved_topup):
    assert await removal.list_blockers() == [("balance", 1, 30_000)]
    assert get_error(await removal.send_request()) == (409, removal.error_code)


async def test_pending_topup_blocks_removal(removal, pending_topup):
    assert await removal.list_blockers() == [("pending_topup", 1, 30_000)]
    assert get_error(await removal.send_request()) == (409, removal.error_code)


async def test_active_bookings_block_removal(removal, customer_client, booking, create_booking):
    await create_booking(customer_client, "16:00")

    assert await removal.list_blockers() == [("active_booking", 2, 0)]
    assert get_error(await removal.send_request()) == (409, removal.error_code)


async def test_payout_unblocks_removal(removal, account, approved_topup):
    await account.request_payout(30_000, 30_000)

    assert (await removal.send_request()).status_code == 204


async def test_topup_rejection_unblocks_removal(removal, account, pending_topup):
    await account.reject_topup(pending_topup)

    assert (await removal.send_request()).status_code == 204


async def test_cancellation_unblocks_removal(removal, customer_client, booking):
    await customer_client.post_json(f"/bookings/{booking['id']}/cancel")

    assert (await removal.send_request()).status_code == 204


async def test_open_store_blocks_deletion_of_owner(owner_client, store):
    [blocker] = await owner_client.get_json("/me/deletion/blockers")

    assert (blocker["kind"], blocker["storeId"]) == ("open_store", store["id"])
    assert get_error(await owner_client.post("/me/deletion", json={})) == (409, "deletion_blocked")


async def test_store_obligations_do_not_block_staff(staff_client, approved_topup, booking):
    assert await staff_client.get_json("/me/deletion/blockers") == []
