"""Creates test data through the API, as users do. Rows are returned as their JSON."""

from uuid import uuid4

from httpx import ASGITransport

from tamnat.accounts.models import User
from tamnat.accounts.service import update_profile
from tamnat.accounts.sessions import create_session
from tamnat.transaction import begin_transaction
from tests.helpers import ApiClient


def build_hours(open_time="10:00", close_time="18:00", weekdays=range(1, 8), **fields):
    return [{"weekday": day, "open": open_time, "close": close_time, **fields} for day in weekdays]


STORE_BODY = {"name": "ใบเตย แฮร์สตูดิโอ", "category": "hair_salon"}
BRANCH_BODY = {
    "name": "สาขาทองหล่อ",
    "address": "55 ถนนสุขุมวิท",
    "phone": "021234567",
    "lat": 13.73,
    "lng": 100.58,
    "hours": build_hours(),
    "slotMinutes": 30,
}
SERVICE_BODY = {"name": "ตัดผม", "priceBaht": 500, "durationMin": 60}


class Factory:
    def __init__(self, app):
        self.app = app

    async def create_client(self, name="ต้น", phone="+66899999999"):
        """Returns a client that is signed in as a new user with a complete profile."""
        async with begin_transaction(self.app.state.context) as transaction:
            email = f"{uuid4().hex}@example.com"
            user = User(auth_subject=f"email:{email}", email=email, created_at=transaction.now)
            update_profile(user, name=name, phone=phone)
            await transaction.insert_row(user)
            token = create_session(transaction, user).token
        return ApiClient(ASGITransport(self.app), user, token)

    async def create_staff_client(self, owner_client, store, name="ฝน"):
        client = await self.create_client(name)
        invitation = await owner_client.post_json(f"/stores/{store['id']}/invitations")
        await client.post_json("/me/operated-stores", code=invitation["code"])
        return client


async def create_store(client, **fields):
    return await client.post_json("/stores", **STORE_BODY | fields)


async def create_branch(client, store, **fields):
    return await client.post_json(f"/stores/{store['id']}/branches", **BRANCH_BODY | fields)


async def update_branch(client, branch, **fields):
    response = await client.put(f"/branches/{branch['id']}", json=branch | fields)
    return response.raise_for_status().json()


async def create_service(client, store, **fields):
    return await client.post_json(f"/stores/{store['id']}/services", **SERVICE_BODY | fields)


async def update_service(client, store, service, **fields):
    url = f"/stores/{store['id']}/services/{service['id']}"
    return (await client.put(url, json=service | fields)).raise_for_status().json()


async def create_staff(client, branch, service, **fields):
    body = {"name": "ช่างฝน", "serviceIds": [service["id"]]} | fields
    return await client.post_json(f"/branches/{branch['id']}/staff", **body)


async def update_staff(client, staff, **fields):
    url = f"/branches/{staff['branchId']}/staff/{staff['id']}"
    return (await client.put(url, json=staff | fields)).raise_for_status().json()


async def create_bookable_store(client, name, *, category="hair_salon", **branch_fields):
    store = await create_store(client, name=name, category=category)
    branch = await create_branch(client, store, **branch_fields)
    await create_staff(client, branch, await create_service(client, store))
    return store
