import pytest

from tests.booking_helpers import request_closed_dates
from tests.factories import create_bookable_store, create_branch, create_service, create_staff
from tests.helpers import format_time, parse_time


async def test_price_from_is_lowest_offered_price(owner_client, store, staff, list_cards):
    await create_service(owner_client, store, priceBaht=300, staffIds=[staff["id"]])
    await create_service(owner_client, store, priceBaht=200, staffIds=[staff["id"]], active=False)
    await create_service(owner_client, store, priceBaht=100, staffIds=[])

    assert (await list_cards())[0]["priceFromBaht"] == 300


@pytest.mark.parametrize(
    ("now", "expected_time"),
    [
        ("09:00", "2027-01-15T03:00:00Z"),
        ("12:10", "2027-01-15T06:00:00Z"),
        ("16:31", "2027-01-16T03:00:00Z"),
    ],
)
async def test_next_free_time_is_first_slot(staff, clock, list_cards, now, expected_time):
    clock.set_time(parse_time(now))

    assert (await list_cards())[0]["nextFreeAt"] == expected_time


async def test_next_free_time_skips_booking(customer_client, create_booking, list_cards):
    await create_booking(customer_client, "10:30")

    assert format_time((await list_cards())[0]["nextFreeAt"]) == "11:30"


async def test_next_free_time_uses_shortest_service(
    owner_client, customer_client, store, staff, create_booking, list_cards
):
    await create_booking(customer_client, "10:30")
    await create_service(owner_client, store, durationMin=30, staffIds=[staff["id"]])

    assert format_time((await list_cards())[0]["nextFreeAt"]) == "10:00"


async def test_next_free_time_is_null_after_tomorrow(owner_client, branch, staff, list_cards):
    await request_closed_dates(owner_client, branch, ["2027-01-15", "2027-01-16"])

    assert (await list_cards())[0]["nextFreeAt"] is None


async def test_favourite_card_is_nearest_branch(
    owner_client, customer_client, store, service, staff
):
    nearest_branch = await create_branch(owner_client, store, lat=14.0)
    await create_staff(owner_client, nearest_branch, service)
    await create_bookable_store(owner_client, "ร้านอื่น")
    await customer_client.put(f"/me/favourites/{store['id']}")

    cards = await customer_client.get_json("/discovery/favourites", lat=14.0, lng=100.58)

    assert [card["branchId"] for card in cards] == [nearest_branch["id"]]


async def test_favourite_card_prefers_bookable_branch(
    owner_client, customer_client, store, branch, staff
):
    await create_branch(owner_client, store, lat=14.0)
    await customer_client.put(f"/me/favourites/{store['id']}")

    cards = await customer_client.get_json("/discovery/favourites", lat=14.0, lng=100.58)

    assert [card["branchId"] for card in cards] == [branch["id"]]


async def test_favourites_of_another_user_are_omitted(customer_client, other_client, store, staff):
    await customer_client.put(f"/me/favourites/{store['id']}")

    assert await other_client.get_json("/discovery/favourites") == []
