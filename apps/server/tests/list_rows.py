"""Adds rows to the API's lists. `ids` has the ids of a store, branch, service and staff member."""

from uuid import uuid4

from tests.booking_helpers import run_action
from tests.factories import create_branch, create_service, create_staff
from tests.helpers import encode_image, parse_time
from tests.money_helpers import complete_booking, encode_unique_slip, save_payment_settings

NEXT_DATE = "2027-01-16"


async def create_catalog(owner, store):
    await save_payment_settings(owner, store)
    return await extend_catalog(owner, store, await create_branch(owner, store))


async def extend_catalog(owner, store, branch):
    service = await create_service(owner, store)
    staff = await create_staff(owner, branch, service)
    return {
        "storeId": store["id"],
        "branchId": branch["id"],
        "serviceId": service["id"],
        "staffId": staff["id"],
    }


async def create_walk_in(owner, customer, ids):
    url = f"/branches/{ids['branchId']}/bookings"
    fields = {"requestId": uuid4(), "customerId": customer.user.id, "start": None}
    return await owner.post_json(url, **ids, **fields)


async def create_reviewed_booking(owner, customer, ids):
    booking = await create_walk_in(owner, customer, ids)
    await complete_booking(owner, booking, counterSatang=50_000)
    await run_action(customer, booking, "review", stars=5)


async def create_conflict_and_waitlist_entry(owner, customer, ids):
    start, end = parse_time("10:00", NEXT_DATE), parse_time("18:00", NEXT_DATE)
    await customer.post_json("/bookings", **ids, requestId=uuid4(), start=start)
    time_off_url = f"/branches/{ids['branchId']}/staff/{ids['staffId']}/time-off"
    await owner.post_json(time_off_url, start=start, end=end)
    await customer.post_json("/me/waitlist", **ids, date=NEXT_DATE)


async def submit_topup(customer, ids):
    slip = await customer.upload_file(encode_unique_slip(), "slip")
    url = f"/me/stores/{ids['storeId']}/topups"
    return await customer.post_json(
        url, requestId=uuid4(), amountBaht=100, slipKey=slip.json()["key"]
    )


async def redeem_new_reward(owner, customer, ids):
    url = f"/stores/{ids['storeId']}"
    fields = {"title": "แชมพู", "costPoints": 10, "kind": "item", "value": 0}
    reward = await owner.post_json(f"{url}/rewards", **fields)
    await customer.post_json(f"/me{url}/vouchers", requestId=uuid4(), rewardId=reward["id"])


async def send_chat_image(socket, customer, ids):
    image = await customer.upload_file(encode_image(), "chat")
    fields = {"customerId": str(customer.user.id), "fileKey": image.json()["key"]}
    await socket.call("message:send", {**ids, **fields, "requestId": str(uuid4())})
