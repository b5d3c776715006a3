import pytest

from tests.money_helpers import serve_booking


@pytest.fixture
def create_review_url(owner_client, customer_client, create_booking):
    """Returns a function that completes a new booking, and returns the URL that reviews it."""

    async def complete_new_booking():
        booking = await create_booking(customer_client)
        await serve_booking(owner_client, booking, counterSatang=50_000)
        return f"/bookings/{booking['id']}/review"

    return complete_new_booking


@pytest.fixture
async def review_url(create_review_url):
    return await create_review_url()


@pytest.fixture
async def review(customer_client, review_url):
    return await customer_client.post_json(review_url, stars=4, text="ตัดสวยมาก")


@pytest.fixture
def list_reviews(anonymous_client, store):
    return lambda **params: anonymous_client.get_json(f"/stores/{store['id']}/reviews", **params)
