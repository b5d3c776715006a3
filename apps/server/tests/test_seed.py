from collections import Counter

import pytest
from httpx import ASGITransport

from dev.context import create_dev_context
from dev.database import create_temporary_database
from dev.seed.__main__ import run_seed
from dev.seed.city import is_database_seeded, seed_database
from dev.seed.pictures.documents import render_slip
from dev.stand_ins import ManualClock
from tamnat.app import create_app
from tamnat.topups.slip_reference import read_slip_reference
from tests.helpers import ApiClient, parse_time

SEED_TIME = parse_time("13:52")


async def sign_in(app, login_id):
    transport = ASGITransport(app)
    session = await ApiClient(transport).post_json(
        "/auth/line/sessions", idToken=login_id, accessToken=login_id
    )
    return ApiClient(transport, token=session["token"])


@pytest.fixture(scope="module")
async def seeded_app(tmp_path_factory):
    """Has its own database, because the `app` fixture empties the shared one for each test."""
    with create_temporary_database() as url:
        context = create_dev_context(url, tmp_path_factory.mktemp("media"), ManualClock(SEED_TIME))
        await seed_database(context)
        yield create_app(context)
        await context.engine.dispose()


@pytest.fixture
async def seeded_customer_client(seeded_app):
    return await sign_in(seeded_app, "customer")


@pytest.fixture
async def seeded_owner_client(seeded_app):
    return await sign_in(seeded_app, "owner")


@pytest.fixture
async def next_booking(seeded_customer_client):
    return (await seeded_customer_client.get_json("/me/bookings", isUpcoming=True))["items"][0]


@pytest.fixture
def main_store_id(next_booking):
    return next_booking["store"]["id"]


def test_seed_leaves_clock_unchanged(seeded_app):
    assert seeded_app.state.context.clock.get_time() == SEED_TIME


@pytest.mark.parametrize("role", ["owner", "staff"])
async def test_operator_login_has_role_at_main_store(seeded_app, role):
    client = await sign_in(seeded_app, role)

    [entry] = await client.get_json("/me/operated-stores")

    assert (entry["store"]["name"], entry["role"]) == ("ใบเตย แฮร์สตูดิโอ", role)


async def test_discovery_lists_every_category(seeded_customer_client):
    page = await seeded_customer_client.get_json("/discovery/branches", limit=100)

    assert len({card["store"]["category"] for card in page["items"]}) == 10


async def test_cover_is_downloadable(seeded_customer_client, next_booking):
    response = await seeded_customer_client.get(next_booking["store"]["coverUrl"])

    assert response.headers["Content-Type"] == "image/jpeg"


def test_customer_waits_behind_one_booking(next_booking):
    assert (next_booking["status"], next_booking["queue"]["position"]) == ("waiting", 1)


async def test_customer_has_funded_gold_account(seeded_customer_client, main_store_id):
    account = await seeded_customer_client.get_json(f"/me/stores/{main_store_id}/account")

    assert (account["membership"]["level"], account["membership"]["points"]) == ("gold", 80)
    assert (account["balanceSatang"], account["activeVoucherCount"]) == (185_000, 2)


async def test_wallet_history_has_every_kind_of_entry(seeded_customer_client, main_store_id):
    page = await seeded_customer_client.get_json(f"/me/stores/{main_store_id}/wallet-entries")

    assert {(entry["type"], entry["status"]) for entry in page["items"]} == {
        ("topup", "pending"),
        ("topup", "approved"),
        ("topup", "rejected"),
        ("deposit", "done"),
        ("payment", "done"),
        ("refund", "done"),
    }


async def test_chat_has_image_and_pdf(seeded_customer_client, main_store_id, next_booking):
    url = f"/conversations/{main_store_id}/{next_booking['customerId']}/messages"

    page = await seeded_customer_client.get_json(url)

    mimes = [message["file"]["mime"] for message in page["items"] if message["file"]]
    assert mimes == ["application/pdf", "image/jpeg"]


async def test_queue_is_in_progress(seeded_owner_client, next_booking):
    queue = await seeded_owner_client.get_json(f"/branches/{next_booking['branchId']}/queue")

    status_counts = Counter(entry["status"] for entry in queue["entries"])
    assert status_counts == {"completed": 7, "called": 1, "waiting": 3, "confirmed": 5}


async def test_first_pending_slip_has_unpaid_hold(seeded_owner_client, main_store_id):
    page = await seeded_owner_client.get_json(f"/stores/{main_store_id}/topups/pending")

    assert [slip["holdExpiresAt"] for slip in page["items"]] == ["2027-01-15T07:04:00Z", None, None]


def test_rendered_slip_has_readable_bank_reference(tmp_path):
    path = tmp_path / "slip.jpg"
    path.write_bytes(render_slip(500, SEED_TIME, is_blurred=False))

    assert read_slip_reference(path) == "000600000101030000216TEST202701151352"


async def test_second_run_adds_no_branches(seeded_app, seeded_customer_client, capsys):
    await run_seed(seeded_app.state.context.settings.database_url)

    page = await seeded_customer_client.get_json("/discovery/branches", limit=100)
    assert len(page["items"]) == 14
    assert "already seeded" in capsys.readouterr().out


async def test_sign_in_does_not_count_as_seed(app, context):
    await sign_in(app, "customer")

    assert not await is_database_seeded(context)


@pytest.mark.parametrize(
    ("time_of_day", "date", "expected_statuses"),
    [
        ("00:00", "2027-01-11", ["confirmed", "confirmed"]),
        ("10:00", "2027-01-13", ["waiting", "confirmed"]),
        ("19:59", "2027-01-17", ["waiting", "confirmed"]),
    ],
)
async def test_todays_booking_follows_opening_hours(
    app, context, clock, time_of_day, date, expected_statuses
):
    clock.set_time(parse_time(time_of_day, date))
    client = await sign_in(app, "customer")

    await seed_database(context)

    page = await client.get_json("/me/bookings", isUpcoming=True)
    assert [booking["status"] for booking in page["items"]] == expected_statuses
