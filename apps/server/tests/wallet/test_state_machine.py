import asyncio
from collections import Counter

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from tests.wallet.ledger_scenario import LedgerScenario

SETTINGS = settings(
    max_examples=9,
    stateful_step_count=35,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)
LEVELS = ["silver", "gold", "platinum"]
FIRST_OR_LAST_INDEX = st.sampled_from([0, -1])
STRATEGIES_BY_OPERATION = {
    "submit_topup": {"amount_baht": st.integers(100, 400)},
    "approve_topup": {},
    "reject_topup": {},
    "create_booking": {"uses_voucher": st.booleans()},
    "prepay_booking": {},
    "cancel_booking": {"index": FIRST_OR_LAST_INDEX, "hours_before_start": st.integers(1, 3)},
    "expire_hold": {},
    "check_out_booking": {
        "index": FIRST_OR_LAST_INDEX,
        "price_satang": st.integers(0, 60_000) | st.just(33_300),
        "uses_wallet": st.booleans(),
        "gold_threshold_baht": st.sampled_from([100, 4000]),
    },
    "redeem_reward": {},
}


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self, loop, scenario, success_counts):
        super().__init__()
        self.loop = loop
        self.scenario = scenario
        self.success_counts = success_counts
        self.level = "silver"

    def run_operation(self, coroutine):
        """Hypothesis is synchronous, so it runs in a thread and submits to the app's event loop."""
        asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()
        asyncio.run_coroutine_threadsafe(self.scenario.refresh_state(), self.loop).result()

    @initialize(deposit_baht=st.sampled_from([250, 300]))
    def create_store(self, deposit_baht):
        self.run_operation(self.scenario.create_store(deposit_baht))

    # One rule: Hypothesis disables a random subset of rules per example, which in this few
    # examples can leave an operation unexecuted.
    @rule(data=st.data())
    def apply_valid_operation(self, data):
        operation = data.draw(st.sampled_from(self.scenario.list_valid_operations()))
        arguments = data.draw(st.fixed_dictionaries(STRATEGIES_BY_OPERATION[operation]))
        self.run_operation(getattr(self.scenario, operation)(**arguments))
        self.success_counts[operation] += 1

    @invariant()
    def check_totals_equal_ledger_sums(self):
        totals = self.scenario.totals
        assert totals.balance_satang == totals.wallet_ledger_satang >= 0
        assert totals.points == totals.ledger_points >= 0

    @invariant()
    def check_money_is_conserved(self):
        totals = self.scenario.totals
        assert totals.balance_satang + totals.retained_satang == self.scenario.credited_satang

    @invariant()
    def check_level_never_falls(self):
        previous_level, self.level = self.level, self.scenario.totals.level
        assert LEVELS.index(self.level) >= LEVELS.index(previous_level)


async def test_ledger_invariants_hold_for_generated_operations(context, factory):
    loop = asyncio.get_running_loop()
    success_counts = Counter()

    @seed(20270115)
    def create_machine():
        return LedgerMachine(loop, LedgerScenario(context, factory), success_counts)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)

    assert success_counts.keys() == STRATEGIES_BY_OPERATION.keys()
    assert min(success_counts.values()) >= 5, success_counts
