"""A store with one row of each kind that a route can name, and a client for each role."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

import httpx

from tamnat.clock import BANGKOK
from tests.factories import create_branch, create_service, create_staff, create_store
from tests.helpers import encode_image, parse_time
from tests.reliability.clients import build_client

# Inside the booking window, and later than every reminder and cutoff, at any hour.
FUTURE_DATE = str(datetime.now(BANGKOK).date() + timedelta(days=7))

PAYMENT_SETTINGS_BODY = {
    "bankCode": "004",
    "bankAccountNumber": "1234567890",
    "bankAccountName": "ใบเตย",
    "promptpayId": "0834567890",
    "depositBaht": 100,
    "tiers": [{"minBaht": 1000, "bonusPct": 5}],
}
REWARD_BODY = {"title": "แชมพู", "costPoints": 1, "kind": "item", "value": 0, "stock": 100}
TIME_OFF_BODY = {"start": parse_time("17:00", FUTURE_DATE), "end": parse_time("18:00", FUTURE_DATE)}
PROMOTION_BODY = {
    "title": "ลดราคา",
    "body": "ทุกบริการ",
    "startsAt": TIME_OFF_BODY["start"],
    "endsAt": TIME_OFF_BODY["end"],
}


@dataclass
class Dataset:
    """`ids` has a value for each path parameter; `other_ids` names another owner's store."""

    clients_by_role: dict
    ids: dict
    other_ids: dict
    signed_url: httpx.URL


def build_booking_body(branch, service, time_of_day="14:00"):
    return {
        "requestId": uuid4(),
        "branchId": branch["id"],
        "serviceId": service["id"],
        "start": parse_time(time_of_day, FUTURE_DATE),
    }


def build_message_payload(client, store, text):
    return {
        "requestId": str(uuid4()),
        "storeId": store["id"],
        "customerId": client.user_id,
        "text": text,
    }


async def enable_deposits(owner_client, store):
    url = f"/stores/{store['id']}/payment-settings"
    (await owner_client.put(url, json=PAYMENT_SETTINGS_BODY)).raise_for_status()


async def upload_slip(client, index=0):
    """Slips with different values of `index` have different hashes."""
    response = await client.upload_file(encode_image(size=(60 + index, 40)), "slip")
    return response.raise_for_status().json()


async def submit_topup(client, store, slip):
    url = f"/me/stores/{store['id']}/topups"
    return await client.post_json(url, requestId=uuid4(), amountBaht=1000, slipKey=slip["key"])


async def create_review(database, owner_client, customer_client, booking):
    # Check-in is allowed only on the booking's date.
    database.execute("UPDATE bookings SET status = 'waiting' WHERE id = %s", [booking["id"]])
    payment = {"requestId": uuid4(), "counterSatang": 50_000, "counterMethod": "cash"}
    await owner_client.post_json(f"/bookings/{booking['id']}/complete", **payment)
    return await customer_client.post_json(f"/bookings/{booking['id']}/review", stars=5)


async def create_store_rows(database, owner_client, customer_client, store):
    """Returns the rows' ids by path parameter."""
    store_url = f"/stores/{store['id']}"
    branch = await create_branch(owner_client, store)
    service = await create_service(owner_client, store)
    staff = await create_staff(owner_client, branch, service)
    time_off_url = f"/branches/{branch['id']}/staff/{staff['id']}/time-off"
    reviewed_booking, booking = [
        await customer_client.post_json("/bookings", **build_booking_body(branch, service, time))
        for time in ("10:00", "11:00")
    ]
    await enable_deposits(owner_client, store)
    rows = {
        "store_id": store,
        "branch_id": branch,
        "service_id": service,
        "staff_id": staff,
        "booking_id": booking,
        "review_id": await create_review(database, owner_client, customer_client, reviewed_booking),
        "topup_id": await submit_topup(customer_client, store, await upload_slip(customer_client)),
        "time_off_id": await owner_client.post_json(time_off_url, **TIME_OFF_BODY),
        "reward_id": await owner_client.post_json(f"{store_url}/rewards", **REWARD_BODY),
        "promotion_id": await owner_client.post_json(f"{store_url}/promotions", **PROMOTION_BODY),
        "invitation_id": await owner_client.post_json(f"{store_url}/invitations"),
    }
    voucher = await customer_client.post_json(
        f"/me{store_url}/vouchers", requestId=uuid4(), rewardId=rows["reward_id"]["id"]
    )
    return {name: row["id"] for name, row in rows.items()} | {"code": voucher["code"]}


async def create_dataset(factory, database):
    roles = ("customer", "other_customer", "other_owner", "owner")
    clients = {role: await factory.create_client() for role in roles}
    store = await create_store(clients["owner"])
    clients["staff"] = await factory.create_staff_client(clients["owner"], store)
    clients["anonymous"] = build_client(factory.server)

    slip = await upload_slip(clients["customer"], index=1)
    ids = {
        **await create_store_rows(database, clients["owner"], clients["customer"], store),
        "customer_id": clients["customer"].user_id,
        "user_id": (await factory.create_staff_client(clients["owner"], store)).user_id,
        "entry_id": str(uuid4()),
        "key": slip["key"],
        "variant": "original",
    }
    other_store = await create_store(clients["other_owner"])
    other_branch = await create_branch(clients["other_owner"], other_store)
    other_ids = {"store_id": other_store["id"], "branch_id": other_branch["id"]}
    return Dataset(clients, ids, other_ids, httpx.URL(slip["url"]))
