import pytest

from tests.factories import BRANCH_BODY, STORE_BODY, create_store
from tests.helpers import encode_image, get_error


async def test_creator_becomes_owner(owner_client, store):
    [operated_store] = await owner_client.get_json("/me/operated-stores")

    assert (operated_store["store"]["id"], operated_store["role"]) == (store["id"], "owner")


async def test_new_store_has_no_deposit_or_rating(store):
    assert (store["depositBaht"], store["acceptsTopups"]) == (0, False)
    assert store["rating"] == {"average": None, "count": 0, "starCounts": [0, 0, 0, 0, 0]}


async def test_creating_store_requires_sign_in(anonymous_client):
    response = await anonymous_client.post("/stores", json=STORE_BODY)

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("fields", [{"name": " \u200b "}, {"name": "ก" * 81}, {"category": "cafe"}])
async def test_invalid_store_is_refused(owner_client, fields):
    response = await owner_client.post("/stores", json=STORE_BODY | fields)

    assert get_error(response) == (422, "validation_failed")


async def test_first_photo_is_cover(owner_client):
    first_photo = (await owner_client.upload_file(encode_image())).json()
    second_photo = (await owner_client.upload_file(encode_image(color="blue"))).json()

    store = await create_store(owner_client, photoKeys=[first_photo["key"], second_photo["key"]])

    assert store["coverUrl"] == first_photo["thumbnailUrl"]


async def test_staff_role_edits_store(staff_client, store):
    await staff_client.put(f"/stores/{store['id']}", json=store | {"name": " ใบเตย ซาลอน "})

    setup = await staff_client.get_json(f"/stores/{store['id']}/setup")
    assert (setup["role"], setup["store"]["name"]) == ("staff", "ใบเตย ซาลอน")


async def test_branch_accepts_landline_number(branch):
    assert branch["phone"] == "+6621234567"


@pytest.mark.parametrize(
    "fields", [{"lat": 91}, {"lng": 181}, {"slotMinutes": 0}, {"phone": "12"}, {"address": " "}]
)
async def test_invalid_branch_is_refused(owner_client, store, fields):
    response = await owner_client.post(f"/stores/{store['id']}/branches", json=BRANCH_BODY | fields)

    assert get_error(response) == (422, "validation_failed")


async def test_branch_past_limit_is_refused(owner_client, store, branch, monkeypatch):
    monkeypatch.setattr("tamnat.stores.service.MAX_CATALOG_SIZE", 1)

    response = await owner_client.post(f"/stores/{store['id']}/branches", json=BRANCH_BODY)

    assert get_error(response) == (409, "catalog_limit_reached")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "/stores/{store_id}"),
        ("GET", "/stores/{store_id}/setup"),
        ("POST", "/stores/{store_id}/branches"),
        ("POST", "/stores/{store_id}/services"),
        ("PUT", "/branches/{branch_id}"),
        ("PATCH", "/branches/{branch_id}/closed-dates"),
        ("POST", "/branches/{branch_id}/staff"),
        ("GET", "/branches/{branch_id}/time-off"),
    ],
)
async def test_owner_of_another_store_is_forbidden(other_client, store, branch, method, path):
    await create_store(other_client)
    url = path.format(store_id=store["id"], branch_id=branch["id"])

    assert get_error(await other_client.request(method, url, json={})) == (403, "forbidden")
