import asyncio
from datetime import timedelta

import pytest

from tests.helpers import get_error, sort_status_codes


async def get_rating(client, store):
    return (await client.get_json(f"/discovery/stores/{store['id']}"))["store"]["rating"]


async def test_review_is_listed_before_sign_in(review, list_reviews):
    assert (await list_reviews())["items"] == [
        {
            "id": review["id"],
            "authorName": "มะลิ",
            "serviceName": "ตัดผม",
            "stars": 4,
            "text": "ตัดสวยมาก",
            "createdAt": "2027-01-15T02:00:00Z",
            "reply": None,
        }
    ]


async def test_reviews_page_newest_first(
    customer_client, clock, review, create_review_url, list_reviews
):
    clock.advance_time(timedelta(minutes=1))
    newer_review = await customer_client.post_json(await create_review_url(), stars=1)

    first_page = await list_reviews(limit=1)
    second_page = await list_reviews(cursor=first_page["nextCursor"])

    assert (first_page["items"], second_page["items"]) == ([newer_review], [review])


async def test_store_without_reviews_has_no_average(anonymous_client, store):
    rating = await get_rating(anonymous_client, store)

    assert rating == {"average": None, "count": 0, "starCounts": [0, 0, 0, 0, 0]}


async def test_rating_counts_every_simultaneous_review(customer_client, store, create_review_url):
    await asyncio.gather(
        customer_client.post_json(await create_review_url(), stars=5),
        customer_client.post_json(await create_review_url(), stars=5),
        customer_client.post_json(await create_review_url(), stars=4),
        customer_client.post_json(await create_review_url(), stars=1),
    )

    rating = await get_rating(customer_client, store)

    assert rating == {"average": 3.75, "count": 4, "starCounts": [1, 0, 0, 1, 2]}


async def test_second_review_of_booking_is_refused(customer_client, review, review_url):
    response = await customer_client.post(review_url, json={"stars": 1})

    assert get_error(response) == (409, "review_exists")


async def test_simultaneous_reviews_of_one_booking_count_once(customer_client, store, review_url):
    responses = await asyncio.gather(
        customer_client.post(review_url, json={"stars": 5}),
        customer_client.post(review_url, json={"stars": 5}),
    )

    assert sort_status_codes(responses) == [201, 409]
    assert (await get_rating(customer_client, store))["count"] == 1


async def test_reviewed_booking_offers_no_review_action(customer_client, review):
    [booking] = (await customer_client.get_json("/me/bookings", isUpcoming=False))["items"]

    assert (booking["actions"], booking["reviewStars"]) == ([], 4)


async def test_uncompleted_booking_cannot_be_reviewed(customer_client, booking):
    response = await customer_client.post(f"/bookings/{booking['id']}/review", json={"stars": 5})

    assert get_error(response) == (409, "action_not_allowed")


async def test_other_customer_cannot_review(other_client, review_url):
    assert get_error(await other_client.post(review_url, json={"stars": 1})) == (404, "not_found")


async def test_operator_cannot_review_for_customer(owner_client, review_url):
    assert get_error(await owner_client.post(review_url, json={"stars": 5})) == (404, "not_found")


async def test_text_of_five_hundred_characters_is_accepted(customer_client, review_url):
    review = await customer_client.post_json(review_url, stars=5, text="ก" * 500)

    assert len(review["text"]) == 500


@pytest.mark.parametrize(
    "body",
    [{"stars": 0}, {"stars": 6}, {"stars": 4.5}, {"stars": 5, "text": "ก" * 501}],
    ids=["zero_stars", "six_stars", "fractional_stars", "text_over_limit"],
)
async def test_invalid_review_is_refused(customer_client, review_url, body):
    response = await customer_client.post(review_url, json=body)

    assert get_error(response) == (422, "validation_failed")


async def test_review_notifies_operator(owner_client, review):
    notification = (await owner_client.get_json("/me/notifications"))["items"][0]

    assert (notification["title"], notification["body"]) == ("มีรีวิวใหม่ 4 ดาว", "มะลิ · ตัดผม")
