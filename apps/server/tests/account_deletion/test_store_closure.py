from dev.context import run_all_jobs
from tests.account_deletion.helpers import close_store, list_stored_variants
from tests.chat.helpers import open_chat
from tests.factories import build_hours, update_branch, update_staff
from tests.helpers import TEST_DATE, encode_image, get_error, parse_time
from tests.money_helpers import serve_booking


async def test_staff_cannot_close_store(staff_client, store):
    response = await staff_client.post(f"/stores/{store['id']}/closure")

    assert get_error(response) == (403, "forbidden")


async def test_blocked_closure_leaves_store_bookable(
    owner_client, other_client, store, booking, request_booking
):
    await owner_client.post(f"/stores/{store['id']}/closure")

    assert (await request_booking(other_client, "16:00")).status_code == 201


async def test_closed_store_is_not_discovered(anonymous_client, owner_client, store, staff):
    await close_store(owner_client, store)

    assert (await anonymous_client.get_json("/discovery/branches"))["items"] == []


async def test_closed_store_publishes_no_staff(context, owner_client, store, staff):
    photo = (await owner_client.upload_file(encode_image())).json()
    await update_staff(owner_client, staff, photoKeys=[photo["key"]])

    await close_store(owner_client, store)

    shop = await owner_client.get_json(f"/discovery/stores/{store['id']}")
    assert (shop["store"]["isClosed"], shop["staff"]) == (True, [])
    assert list_stored_variants(context, photo["key"]) == []


async def test_closed_store_refuses_booking(owner_client, customer_client, store, request_booking):
    await close_store(owner_client, store)

    assert get_error(await request_booking(customer_client)) == (409, "service_unavailable")


async def test_closed_store_refuses_topup(owner_client, store, account):
    await close_store(owner_client, store)

    assert get_error(await account.request_topup()) == (409, "store_closed")


async def test_closed_store_refuses_favourite(owner_client, customer_client, store):
    await close_store(owner_client, store)

    response = await customer_client.put(f"/me/favourites/{store['id']}")

    assert get_error(response) == (409, "store_closed")


async def test_chat_becomes_read_only(connect_socket, owner_client, customer_client, store):
    chat = await open_chat(connect_socket, customer_client, store, customer_client)
    await chat.send_message("สวัสดี")

    await close_store(owner_client, store)

    assert (await chat.request_send("ยังเปิดไหม"))["error"]["code"] == "store_closed"
    assert await chat.list_texts() == ["สวัสดี"]


async def test_closure_revokes_staff_role(connect_socket, owner_client, staff_client, store):
    socket = await connect_socket(staff_client.token)

    await close_store(owner_client, store)

    assert await socket.wait_for_event("team:update") == {"storeId": store["id"]}
    assert await staff_client.get_json("/me/operated-stores") == []


async def test_closure_invalidates_invitation(owner_client, other_client, store):
    invitation = await owner_client.post_json(f"/stores/{store['id']}/invitations")
    await close_store(owner_client, store)

    response = await other_client.post("/me/operated-stores", json={"code": invitation["code"]})

    assert get_error(response) == (422, "invitation_invalid")


async def test_closure_cancels_unsent_promotion(context, owner_client, customer_client, store):
    period = {"startsAt": parse_time("09:00"), "endsAt": parse_time("18:00")}
    await customer_client.put(f"/me/favourites/{store['id']}")
    await owner_client.post_json(f"/stores/{store['id']}/promotions", title="ลด 20%", **period)

    await close_store(owner_client, store)
    await run_all_jobs(context)

    assert context.push_service.pushes == []


async def test_closure_deletes_waitlist_entries(
    owner_client, customer_client, other_client, store, branch, service, create_booking
):
    await update_branch(owner_client, branch, hours=build_hours("14:00", "15:00"))
    booking = await create_booking(customer_client)
    await other_client.post_json(
        "/me/waitlist", branchId=branch["id"], serviceId=service["id"], date=TEST_DATE
    )
    await serve_booking(owner_client, booking, counterSatang=50_000)

    await close_store(owner_client, store)

    assert await other_client.get_json("/me/waitlist") == []


async def test_customer_keeps_receipt(owner_client, customer_client, store, booking):
    await serve_booking(owner_client, booking, counterSatang=50_000)

    await close_store(owner_client, store)

    stored_booking = await customer_client.get_json(f"/bookings/{booking['id']}")
    assert stored_booking["receipt"]["paidSatang"] == 50_000
