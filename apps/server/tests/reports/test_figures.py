import pytest

from tests.factories import create_store
from tests.helpers import get_error, parse_time, select_columns, select_fields

GROUP_FIELDS = ("name", "completedCount", "salesSatang")


async def get_report(client, store, name, **params):
    return await client.get_json(f"/stores/{store['id']}/reports/{name}", **params)


async def test_overview_totals_period(owner_client, store, january_period):
    overview = await get_report(owner_client, store, "overview", **january_period)

    assert overview["totals"] == {
        "salesSatang": 190_050,
        "bookingCount": 5,
        "completedCount": 3,
        "cancelledCount": 1,
        "noShowCount": 1,
        "forfeitedSatang": 10_000,
        "discountSatang": 5000,
    }


async def test_overview_totals_previous_period(owner_client, store, january_period):
    overview = await get_report(owner_client, store, "overview", **january_period)

    assert select_fields(overview["previousTotals"], "salesSatang", "bookingCount") == (50_000, 1)


async def test_daily_sales_follow_business_date(owner_client, store, january_period):
    days = (await get_report(owner_client, store, "overview", **january_period))["days"]

    assert len(days) == 31
    assert select_columns([days[0], days[4], days[9], days[30]], "date", "salesSatang") == [
        ("2027-01-01", 0),
        ("2027-01-05", 45_000),
        ("2027-01-10", 65_050),
        ("2027-01-31", 80_000),
    ]


async def test_branch_filter_limits_totals(owner_client, store, night_branch, january_period):
    params = january_period | {"branchId": night_branch["id"]}

    overview = await get_report(owner_client, store, "overview", **params)

    assert select_fields(overview["totals"], "salesSatang", "bookingCount") == (80_000, 1)


async def test_sales_are_grouped_by_service(owner_client, store, january_period):
    sales = await get_report(owner_client, store, "sales", **january_period)

    assert select_columns(sales["byService"], *GROUP_FIELDS) == [
        ("ตัดผม", 2, 110_050),
        ("นวดศีรษะ", 1, 80_000),
    ]


async def test_sales_are_grouped_by_staff(owner_client, store, january_period):
    sales = await get_report(owner_client, store, "sales", **january_period)

    assert select_columns(sales["byStaff"], *GROUP_FIELDS) == [
        ("ช่างฝน", 2, 110_050),
        ("ช่างบี", 1, 80_000),
    ]


async def test_sales_are_grouped_by_payment_method(owner_client, store, january_period):
    sales = await get_report(owner_client, store, "sales", **january_period)

    assert sales["byMethod"] == {
        "walletSatang": 65_000,
        "cashSatang": 0,
        "transferSatang": 70_000,
        "cardSatang": 55_050,
    }


async def test_wallet_statement_reconciles_opening_and_closing(owner_client, store, january_period):
    assert await get_report(owner_client, store, "wallet-statement", **january_period) == {
        "openingSatang": 100_000,
        "topupSatang": 200_000,
        "bonusSatang": 20_000,
        "depositSatang": -50_000,
        "paymentSatang": -75_000,
        "refundSatang": 50_000,
        "adjustmentSatang": 30_000,
        "payoutSatang": -30_000,
        "closingSatang": 245_000,
    }


@pytest.mark.parametrize(
    ("date", "expected_amounts"),
    [("2027-01-15", (0, 0)), ("2027-01-16", (0, 10_000)), ("2027-01-17", (10_000, 0))],
)
async def test_statement_dates_topup_by_approval_in_bangkok(
    account, owner_client, store, clock, date, expected_amounts
):
    topup = await account.submit_topup(100)
    clock.set_time(parse_time("00:00", "2027-01-16"))
    await account.approve_topup(topup)

    statement = await get_report(
        owner_client, store, "wallet-statement", firstDate=date, lastDate=date
    )

    assert select_fields(statement, "openingSatang", "topupSatang") == expected_amounts


async def test_branch_of_another_store_reports_nothing(other_client, branch, january_period):
    other_store = await create_store(other_client)

    sales = await get_report(
        other_client, other_store, "sales", branchId=branch["id"], **january_period
    )

    assert (sales["byService"], sales["byMethod"]["walletSatang"]) == ([], 0)


@pytest.mark.parametrize(
    ("first_date", "last_date"),
    [("2027-01-02", "2027-01-01"), ("2026-01-01", "2027-01-02"), ("2570-01-01", "2570-01-31")],
)
async def test_invalid_period_is_refused(owner_client, store, first_date, last_date):
    params = {"firstDate": first_date, "lastDate": last_date}

    response = await owner_client.get(f"/stores/{store['id']}/reports/overview", params=params)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("method", "name"),
    [("GET", "overview"), ("GET", "sales"), ("GET", "wallet-statement"), ("POST", "exports")],
)
async def test_staff_cannot_read_reports(staff_client, store, method, name):
    response = await staff_client.request(method, f"/stores/{store['id']}/reports/{name}")

    assert get_error(response) == (403, "forbidden")
