import pytest

from tests.helpers import parse_time


@pytest.fixture
def promotions_url(store):
    return f"/stores/{store['id']}/promotions"


@pytest.fixture
def favourite_url(store):
    return f"/me/favourites/{store['id']}"


@pytest.fixture
async def promotion(owner_client, promotions_url):
    """Runs from 12:00 to 16:00."""
    return await owner_client.post_json(
        promotions_url,
        title="ลด 20%",
        body="ทุกบริการ",
        startsAt=parse_time("12:00"),
        endsAt=parse_time("16:00"),
    )


@pytest.fixture
def promotion_url(promotions_url, promotion):
    return f"{promotions_url}/{promotion['id']}"


@pytest.fixture
async def follower_client(customer_client, favourite_url):
    (await customer_client.put(favourite_url)).raise_for_status()
    return customer_client
