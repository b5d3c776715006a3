"""The operations of the state machine: one customer's money and points, moved through the API."""

from datetime import datetime, timedelta
from uuid import uuid4

from tamnat.bookings.jobs import release_expired_hold
from tamnat.scheduler import run_job
from tests.booking_helpers import get_booking, run_action
from tests.customer_account import create_account
from tests.factories import create_branch, create_service, create_staff, create_store
from tests.helpers import parse_success, parse_time
from tests.money_helpers import (
    complete_booking,
    create_reward,
    quote_checkout,
    save_loyalty_settings,
    save_payment_settings,
)
from tests.wallet.ledger_totals import get_ledger_totals

OPENING_BALANCE_SATANG = 40_000
SLOT_STARTS = {parse_time(f"{hour}:00") for hour in range(14, 18)}


class LedgerScenario:
    """Each operation fails on an error response."""

    def __init__(self, context, factory):
        self.context = context
        self.factory = factory
        self.pending_topups = []
        self.credited_satang = OPENING_BALANCE_SATANG

    async def create_store(self, deposit_baht):
        self.owner = await self.factory.create_client()
        self.client = await self.factory.create_client()
        store = await create_store(self.owner)
        branch = await create_branch(self.owner, store)
        service = await create_service(self.owner, store, priceBaht=333)
        await create_staff(self.owner, branch, service)
        self.service_choice = {"branchId": branch["id"], "serviceId": service["id"]}
        tiers = [{"minBaht": 300, "bonusPct": 7}]
        await save_payment_settings(self.owner, store, depositBaht=deposit_baht, tiers=tiers)
        self.reward = await create_reward(self.owner, store, kind="discount_pct", value=15)
        self.account = await create_account(self.context, self.client, self.owner, store)
        await self.account.grant_points(280)
        await self.account.request_balance_adjustment(OPENING_BALANCE_SATANG)

    async def refresh_state(self):
        """Also resets the clock, so that every slot stays bookable."""
        self.context.clock.set_time(parse_time("09:00"))
        self.totals = await get_ledger_totals(self.context, self.account.store["id"])
        self.bookings = (await self.client.get_json("/me/bookings"))["items"]

    def list_bookings(self, action):
        return [booking for booking in self.bookings if action in booking["actions"]]

    def list_prepayable_bookings(self):
        bookings = self.list_bookings("prepay")
        return [item for item in bookings if item["dueSatang"] <= self.totals.balance_satang]

    def list_valid_operations(self):
        holds = self.list_bookings("pay_deposit")
        preconditions = {
            "create_booking": not holds and len(self.bookings) < len(SLOT_STARTS),
            "prepay_booking": self.list_prepayable_bookings(),
            "check_out_booking": self.list_bookings("check_in"),
            "expire_hold": holds,
            "cancel_booking": self.bookings,
            "submit_topup": len(self.pending_topups) < 2,
            "approve_topup": self.pending_topups,
            "reject_topup": self.pending_topups,
            "redeem_reward": self.totals.points >= self.reward["costPoints"],
        }
        return [operation for operation, is_valid in preconditions.items() if is_valid]

    async def submit_topup(self, amount_baht):
        self.pending_topups.append(await self.account.submit_topup(amount_baht))

    async def approve_topup(self):
        topup = await self.account.approve_topup(self.pending_topups.pop(0))
        self.credited_satang += topup["amountSatang"]

    async def reject_topup(self):
        await self.account.reject_topup(self.pending_topups.pop())

    async def create_booking(self, uses_voucher):
        vouchers = await self.account.list_items("vouchers") if uses_voucher else []
        taken_starts = {datetime.fromisoformat(booking["start"]) for booking in self.bookings}
        await self.client.post_json(
            "/bookings",
            **self.service_choice,
            requestId=uuid4(),
            start=min(SLOT_STARTS - taken_starts),
            voucherCode=vouchers[0]["code"] if vouchers else None,
        )

    async def prepay_booking(self):
        await run_action(self.client, self.list_prepayable_bookings()[0], "prepay")

    async def cancel_booking(self, index, hours_before_start):
        booking = self.bookings[index]
        start = datetime.fromisoformat(booking["start"])
        self.context.clock.set_time(start - timedelta(hours=hours_before_start))
        await run_action(self.client, booking, "cancel")

    async def expire_hold(self):
        [hold] = self.list_bookings("pay_deposit")
        self.context.clock.advance_time(timedelta(minutes=15))
        await run_job(self.context, release_expired_hold)
        assert (await get_booking(self.client, hold))["status"] == "cancelled"

    async def check_out_booking(self, index, price_satang, uses_wallet, gold_threshold_baht):
        """Changes the threshold first, so that the level is recomputed against a new one."""
        store = self.account.store
        await save_loyalty_settings(self.owner, store, goldThresholdBaht=gold_threshold_baht)
        booking = self.list_bookings("check_in")[index]
        await run_action(self.owner, booking, "check-in")
        quote = await quote_checkout(self.owner, booking, finalPriceSatang=price_satang)
        wallet_satang = quote["maxWalletSatang"] if uses_wallet else 0
        await complete_booking(
            self.owner,
            booking,
            finalPriceSatang=price_satang,
            walletSatang=wallet_satang,
            counterSatang=quote["dueSatang"] - wallet_satang,
        )

    async def redeem_reward(self):
        parse_success(await self.account.request_redemption(self.reward))
