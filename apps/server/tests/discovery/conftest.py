import pytest

from tests.helpers import parse_time


@pytest.fixture
def list_cards(anonymous_client):
    """Returns a function that searches Discover and follows the cursor to the last page."""

    async def fetch_pages(**params):
        page = await anonymous_client.get_json("/discovery/branches", **params)
        if page["nextCursor"] is None:
            return page["items"]
        return page["items"] + await fetch_pages(**params | {"cursor": page["nextCursor"]})

    return fetch_pages


@pytest.fixture
async def promotion(owner_client, store):
    return await owner_client.post_json(
        f"/stores/{store['id']}/promotions",
        title="ลด 20%",
        startsAt=parse_time("09:00"),
        endsAt=parse_time("12:00"),
    )
