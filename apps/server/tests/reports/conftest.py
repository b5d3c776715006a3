"""January 2027, with a 100-baht deposit and a 10% bonus from 1,000 baht. Amounts are in baht.

Date          Event                                       Sale  Wallets
31 Dec        Top-up 1,000                                       +1,100
31 Dec 14:00  Haircut, 400 in cash                         500     -100
 5 Jan        Top-up 2,000; one rejected; one pending            +2,200
 5 Jan 14:00  Haircut with a 50 voucher, from the wallet   450     -100 -350
10 Jan 14:00  Haircut changed to 650.50, 550.50 by card  650.50    -100
12 Jan 14:00  Haircut, prepaid, no-show: forfeit 100               -100 -400 +400
20 Jan 14:00  Haircut, cancelled in time                           -100 +100
20 Jan        Another customer's hold expires
25 Jan        That customer: adjustment, then payout               +300 -300
 1 Feb 00:30  Massage at the night branch, 700 by transfer 800     -100 (on 31 Jan)
 1 Feb 14:00  Haircut, 400 in cash                         500     -100
"""

import pytest

from dev.context import run_all_jobs
from tests.booking_helpers import run_action
from tests.factories import build_hours, create_branch, create_service, create_staff
from tests.helpers import parse_time
from tests.money_helpers import save_payment_settings, serve_booking


@pytest.fixture
async def night_branch(owner_client, store):
    hours = build_hours("20:00", "02:00")
    return await create_branch(owner_client, store, name="สาขาสีลม", hours=hours)


@pytest.fixture
async def massage_service(owner_client, store, night_branch):
    service = await create_service(owner_client, store, name="นวดศีรษะ", priceBaht=800)
    await create_staff(owner_client, night_branch, service, name="ช่างบี")
    return service


@pytest.fixture
async def january_period(
    context,
    clock,
    owner_client,
    account,
    other_account,
    night_branch,
    massage_service,
    create_booking,
):
    """Records the events above, and returns the month's report parameters."""

    async def book_on_date(date, **fields):
        clock.set_time(parse_time("09:00", date))
        return await create_booking(account.client, date=date, **fields)

    tiers = [{"minBaht": 1000, "bonusPct": 10}]
    await save_payment_settings(owner_client, account.store, depositBaht=100, tiers=tiers)
    clock.set_time(parse_time("08:00", "2026-12-31"))
    await account.credit_wallet(1000)
    await serve_booking(owner_client, await book_on_date("2026-12-31"), counterSatang=40_000)

    clock.set_time(parse_time("08:00", "2027-01-05"))
    await account.credit_wallet(2000)
    await account.reject_topup(await account.submit_topup(3000))
    await account.submit_topup(4000)
    voucher = await account.create_voucher(value=50)
    booking = await book_on_date("2027-01-05", voucherCode=voucher["code"])
    await serve_booking(owner_client, booking, walletSatang=35_000)

    payment = {"finalPriceSatang": 65_050, "counterSatang": 55_050, "counterMethod": "card"}
    await serve_booking(owner_client, await book_on_date("2027-01-10"), **payment)

    booking = await run_action(account.client, await book_on_date("2027-01-12"), "prepay")
    clock.set_time(parse_time("14:30", "2027-01-12"))
    await run_action(owner_client, booking, "mark-no-show")

    await run_action(account.client, await book_on_date("2027-01-20"), "cancel")
    await create_booking(other_account.client, "16:00", "2027-01-20")
    clock.set_time(parse_time("09:00", "2027-01-25"))
    await run_all_jobs(context)
    await other_account.request_balance_adjustment(30_000)
    await other_account.request_payout(30_000, 25_000)

    clock.set_time(parse_time("23:59", "2027-01-31"))
    choice = {"branchId": night_branch["id"], "serviceId": massage_service["id"]}
    booking = await create_booking(account.client, "00:30", "2027-02-01", **choice)
    clock.set_time(parse_time("01:30", "2027-02-01"))
    await serve_booking(owner_client, booking, counterSatang=70_000, counterMethod="transfer")

    await serve_booking(owner_client, await book_on_date("2027-02-01"), counterSatang=40_000)
    return {"firstDate": "2027-01-01", "lastDate": "2027-01-31"}
