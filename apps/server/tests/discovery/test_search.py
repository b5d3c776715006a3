import pytest
from sqlmodel import update

from tamnat.stores.models import Store
from tamnat.transaction import begin_transaction
from tests.factories import create_bookable_store, update_branch, update_service
from tests.helpers import get_error

ORIGIN = {"lat": 13.73, "lng": 100.58}


@pytest.fixture
def list_store_names(list_cards):
    async def send_request(**params):
        return [card["store"]["name"] for card in await list_cards(**params)]

    return send_request


async def set_rating(context, store, average):
    async with begin_transaction(context) as transaction:
        statement = update(Store).filter_by(id=store["id"]).values(rating_average=average)
        await transaction.session.exec(statement)


async def test_empty_database_has_no_cards(list_cards):
    assert await list_cards(**ORIGIN) == []


async def test_cards_page_by_distance(owner_client, list_cards):
    await create_bookable_store(owner_client, "ไกล", lat=14.73)
    await create_bookable_store(owner_client, "ใกล้", lat=13.73)
    await create_bookable_store(owner_client, "กลาง", lat=13.74)

    cards = await list_cards(**ORIGIN, limit=2)

    assert [card["distanceMeters"] for card in cards] == [0, 1112, 111_195]


async def test_cards_page_by_rating_without_origin(context, owner_client, list_store_names):
    await set_rating(context, await create_bookable_store(owner_client, "ดี"), 13 / 3)
    await create_bookable_store(owner_client, "ใหม่")
    await set_rating(context, await create_bookable_store(owner_client, "ดีมาก"), 14 / 3)

    assert await list_store_names(limit=1) == ["ดีมาก", "ดี", "ใหม่"]


@pytest.mark.parametrize("origin", [{"lat": 13.8, "lng": 100.5}, {}], ids=["distance", "rating"])
async def test_tied_cards_appear_once_across_pages(owner_client, list_store_names, origin):
    await create_bookable_store(owner_client, "A")
    await create_bookable_store(owner_client, "B")
    await create_bookable_store(owner_client, "C")
    await create_bookable_store(owner_client, "D")

    assert sorted(await list_store_names(**origin, limit=1)) == ["A", "B", "C", "D"]


async def test_category_filters_cards(owner_client, staff, list_store_names):
    await create_bookable_store(owner_client, "บ้านสบาย", category="spa")

    assert await list_store_names(**ORIGIN, category="spa") == ["บ้านสบาย"]


@pytest.mark.parametrize(
    "query", ["เล็บ", "ท\u0e4d\u0e32เล็บ", "น้อง ฝน", "น้อง\u200bฝน", "น\u0e49\u0e49องฝน"]
)
async def test_thai_name_is_found_as_typed(owner_client, staff, list_store_names, query):
    await create_bookable_store(owner_client, "ร้านทำเล็บน้องฝน", category="other")

    assert await list_store_names(query=query) == ["ร้านทำเล็บน้องฝน"]


@pytest.mark.parametrize(
    "query",
    ["ตัดผม", "ทองหล่อ", "๕๕ ถนนสุขุมวิท", "Hair SALON", "ใบเตยแฮร์", "ตัดผม ใบเตย"],
    ids=["service", "branch", "address", "category", "name_without_space", "service_and_name"],
)
async def test_query_matches_store_details(staff, list_store_names, query):
    assert await list_store_names(**ORIGIN, query=query) == ["ใบเตย แฮร์สตูดิโอ"]


@pytest.mark.parametrize("query", ["%", "_", "\\", "ตัดผม ล้างรถ"])
async def test_every_term_must_match_literally(staff, list_cards, query):
    assert await list_cards(query=query) == []


async def test_renamed_store_is_found_by_new_name(owner_client, store, staff, list_store_names):
    await owner_client.put(f"/stores/{store['id']}", json=store | {"name": "มะนาว"})

    assert await list_store_names(query="มะนาว") == ["มะนาว"]
    assert await list_store_names(query="ใบเตย") == []


async def test_branch_without_active_service_is_hidden(
    owner_client, store, service, staff, list_cards
):
    await update_service(owner_client, store, service, active=False)

    assert await list_cards() == []


async def test_inactive_branch_is_hidden(owner_client, branch, staff, list_cards):
    await update_branch(owner_client, branch, active=False)

    assert await list_cards() == []


@pytest.mark.parametrize(
    "params", [{"lat": 13.7}, {"lat": "nan", "lng": 100}, {"limit": 101}, {"cursor": "invalid"}]
)
async def test_invalid_search_is_refused(anonymous_client, params):
    response = await anonymous_client.get("/discovery/branches", params=params)

    assert get_error(response) == (422, "validation_failed")
