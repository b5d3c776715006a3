import asyncio

import pytest

from tests.factories import create_store
from tests.helpers import get_error, parse_time


async def test_staff_can_edit_promotion(staff_client, promotions_url, promotion, promotion_url):
    edited_promotion = promotion | {"title": "ลด 30%"}

    await staff_client.put(promotion_url, json=edited_promotion)

    assert (await staff_client.get_json(promotions_url))["items"] == [edited_promotion]


async def test_simultaneous_identical_requests_create_one_promotion(owner_client, promotions_url):
    body = {"title": "ลด 20%", "startsAt": parse_time("12:00"), "endsAt": parse_time("16:00")}

    first, second = await asyncio.gather(
        owner_client.post_json(promotions_url, **body),
        owner_client.post_json(promotions_url, **body),
    )

    assert second["id"] == first["id"]


@pytest.mark.parametrize("fields", [{"body": "เฉพาะทำสี"}, {"endsAt": parse_time("17:00")}])
async def test_promotion_that_differs_in_one_field_is_created(
    owner_client, promotions_url, promotion, fields
):
    new_promotion = await owner_client.post_json(promotions_url, **promotion | fields)

    assert new_promotion["id"] != promotion["id"]


async def test_customer_cannot_create_promotion(customer_client, promotions_url, promotion):
    response = await customer_client.post(promotions_url, json=promotion)

    assert get_error(response) == (403, "forbidden")


async def test_another_store_cannot_delete_promotion(other_client, promotion):
    other_store = await create_store(other_client)
    url = f"/stores/{other_store['id']}/promotions/{promotion['id']}"

    assert get_error(await other_client.delete(url)) == (404, "not_found")


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"title": " "}, id="blank_title"),
        pytest.param({"endsAt": parse_time("12:00")}, id="empty_period"),
        pytest.param({"startsAt": parse_time("08:00"), "endsAt": parse_time("09:00")}, id="ended"),
        pytest.param({"endsAt": parse_time("16:00", "2570-01-15")}, id="buddhist_era_year"),
    ],
)
async def test_invalid_promotion_is_refused(owner_client, promotions_url, promotion, fields):
    response = await owner_client.post(promotions_url, json=promotion | fields)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("time_of_day", "expected_count"), [("11:59", 0), ("12:00", 1), ("15:59", 1), ("16:00", 0)]
)
async def test_shop_lists_promotion_only_while_running(
    anonymous_client, clock, store, promotion, time_of_day, expected_count
):
    clock.set_time(parse_time(time_of_day))

    shop = await anonymous_client.get_json(f"/discovery/stores/{store['id']}")

    assert len(shop["promotions"]) == expected_count


@pytest.mark.parametrize(
    ("time_of_day", "expected_title"), [("11:59", None), ("12:00", "ลด 20%"), ("16:00", None)]
)
async def test_card_has_badge_only_while_running(
    anonymous_client, clock, staff, promotion, time_of_day, expected_title
):
    clock.set_time(parse_time(time_of_day))

    [card] = (await anonymous_client.get_json("/discovery/branches"))["items"]

    assert card["promotionTitle"] == expected_title
