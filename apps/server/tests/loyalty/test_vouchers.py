import asyncio
from datetime import timedelta

import pytest

from dev.context import run_all_jobs
from tests.booking_helpers import run_action
from tests.customer_account import create_account
from tests.factories import create_store
from tests.helpers import get_error, parse_time, select_fields, sort_status_codes


@pytest.fixture
async def voucher(account):
    return await account.create_voucher(value=50)


@pytest.fixture
async def item_voucher(account):
    return await account.create_voucher(title="แชมพู", kind="item", value=0)


@pytest.fixture
async def voucher_booking(customer_client, voucher, create_booking):
    return await create_booking(customer_client, voucherCode=voucher["code"])


async def fulfill_voucher(client, store, voucher):
    return await client.post(f"/stores/{store['id']}/vouchers/{voucher['code']}/fulfill")


async def test_booking_consumes_voucher(account, voucher_booking):
    [voucher] = await account.list_items("vouchers", isActive=False)

    assert voucher["status"] == "used"
    assert select_fields(voucher_booking, "discountSatang", "dueSatang") == (5000, 45_000)


async def test_voucher_serves_one_of_two_simultaneous_bookings(
    deposit_account, customer_client, voucher, second_branch, request_booking
):
    await deposit_account.credit_wallet(300)
    code = voucher["code"]

    responses = await asyncio.gather(
        request_booking(customer_client, voucherCode=code),
        request_booking(customer_client, "16:00", voucherCode=code, branchId=second_branch["id"]),
    )

    assert sort_status_codes(responses) == [201, 409]
    assert await deposit_account.get_balance_satang() == 20_000


async def test_reschedule_keeps_voucher(account, voucher_booking):
    start = parse_time("14:30")

    booking = await run_action(account.client, voucher_booking, "reschedule", start=start)

    assert booking["discountSatang"] == 5000
    assert await account.list_items("vouchers") == []


async def test_cancellation_frees_voucher_for_another_booking(
    customer_client, voucher, voucher_booking, create_booking
):
    await run_action(customer_client, voucher_booking, "cancel")

    booking = await create_booking(customer_client, voucherCode=voucher["code"])

    assert booking["discountSatang"] == 5000


async def test_no_show_restores_voucher_with_original_expiry(
    account, voucher, voucher_booking, mark_no_show
):
    await mark_no_show(voucher_booking)

    assert await account.list_items("vouchers") == [voucher]


async def test_released_hold_restores_voucher(
    context, clock, deposit_account, voucher, create_booking
):
    await create_booking(deposit_account.client, voucherCode=voucher["code"])
    clock.set_time(parse_time("09:15"))

    await run_all_jobs(context)

    assert await deposit_account.list_items("vouchers") == [voucher]


async def test_cancelling_no_show_does_not_restore_reused_voucher(
    account, owner_client, voucher, voucher_booking, create_booking, mark_no_show
):
    await mark_no_show(voucher_booking)
    await create_booking(account.client, date="2027-01-16", voucherCode=voucher["code"])

    await run_action(owner_client, voucher_booking, "cancel-by-store", reason="ลงผิด")

    assert await account.list_items("vouchers") == []


async def test_expired_voucher_is_refused(customer_client, clock, voucher, request_booking):
    clock.advance_time(timedelta(days=90))
    code = voucher["code"]

    response = await request_booking(customer_client, date="2027-04-15", voucherCode=code)

    assert get_error(response) == (409, "voucher_expired")


async def test_expired_voucher_moves_to_inactive_list(account, clock, voucher):
    clock.advance_time(timedelta(days=90))

    assert await account.list_items("vouchers") == []
    assert await account.list_items("vouchers", isActive=False) == [voucher | {"status": "expired"}]


async def test_another_customer_cannot_book_with_voucher(other_client, voucher, request_booking):
    response = await request_booking(other_client, voucherCode=voucher["code"])

    assert get_error(response) == (409, "voucher_not_applicable")


async def test_voucher_of_another_store_is_refused(
    context, customer_client, other_client, request_booking
):
    other_store = await create_store(other_client)
    account = await create_account(context, customer_client, other_client, other_store)
    voucher = await account.create_voucher()

    response = await request_booking(customer_client, voucherCode=voucher["code"])

    assert get_error(response) == (422, "voucher_not_found")


async def test_item_voucher_cannot_discount_booking(customer_client, item_voucher, request_booking):
    response = await request_booking(customer_client, voucherCode=item_voucher["code"])

    assert get_error(response) == (409, "voucher_not_applicable")


async def test_lookup_accepts_lowercase_code_with_separators(account, staff_client, voucher):
    typed_code = f" {voucher['code'][:4]}-{voucher['code'][4:]}".lower()

    lookup = await staff_client.get_json(f"{account.store_url}/vouchers/{typed_code}")

    assert select_fields(lookup, "id", "customerName") == (voucher["id"], "มะลิ")


async def test_item_is_fulfilled_by_one_of_two_operators(
    owner_client, staff_client, store, item_voucher
):
    responses = await asyncio.gather(
        fulfill_voucher(owner_client, store, item_voucher),
        fulfill_voucher(staff_client, store, item_voucher),
    )

    assert sort_status_codes(responses) == [200, 409]


async def test_discount_voucher_cannot_be_fulfilled(owner_client, store, voucher):
    response = await fulfill_voucher(owner_client, store, voucher)

    assert get_error(response) == (409, "voucher_not_applicable")


async def test_customer_cannot_fulfill_voucher(customer_client, store, item_voucher):
    response = await fulfill_voucher(customer_client, store, item_voucher)

    assert get_error(response) == (403, "forbidden")
