"""Adds bank details, wallets and a deposit to the store of `tests/fixtures.py`."""

import pytest

from tests.booking_helpers import run_action
from tests.customer_account import create_account
from tests.factories import create_branch, create_staff
from tests.helpers import parse_time
from tests.money_helpers import save_payment_settings


@pytest.fixture
async def open_account(context, owner_client, store):
    """Returns a function that gives a client a `CustomerAccount` at `store`."""
    await save_payment_settings(owner_client, store)
    return lambda client: create_account(context, client, owner_client, store)


@pytest.fixture
async def account(open_account, customer_client):
    return await open_account(customer_client)


@pytest.fixture
async def other_account(open_account, other_client):
    return await open_account(other_client)


@pytest.fixture
async def second_branch(owner_client, store, service):
    branch = await create_branch(owner_client, store, name="สาขาอารีย์")
    await create_staff(owner_client, branch, service, name="ช่างบี")
    return branch


@pytest.fixture
async def deposit_account(account):
    """`account`, once its store takes a 100-baht deposit."""
    await save_payment_settings(account.owner_client, account.store, depositBaht=100)
    return account


@pytest.fixture
async def hold(deposit_account, create_booking):
    """The customer's unpaid hold on 14:00, which expires at 09:15."""
    return await create_booking(deposit_account.client)


@pytest.fixture
async def deposit_booking(deposit_account, create_booking):
    """The customer's booking at 14:00. Its 100-baht deposit leaves a balance of 900 baht."""
    await deposit_account.credit_wallet(1000)
    return await create_booking(deposit_account.client)


@pytest.fixture
async def prepaid_booking(customer_client, deposit_booking):
    """`deposit_booking` with its other 400 baht prepaid, which leaves a balance of 500 baht."""
    return await run_action(customer_client, deposit_booking, "prepay")


@pytest.fixture
def mark_no_show(clock, owner_client):
    """Returns a function that sets the clock to 17:00 and marks a booking as a no-show."""

    async def send_request(booking):
        clock.set_time(parse_time("17:00"))
        return await run_action(owner_client, booking, "mark-no-show")

    return send_request
