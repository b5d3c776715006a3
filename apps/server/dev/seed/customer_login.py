"""The history of the `customer` test login. Today's booking is in main_branch.py."""

from functools import partial
from uuid import uuid4

from dev.seed.bookings import BookingPlan
from dev.seed.definitions import (
    BLOW_DRY,
    COLORING,
    HAIRCUT,
    KERATIN,
    MAIN_STORE_KEY,
    MASSAGE_STORE_KEY,
    NAIL_STORE_KEY,
    SPA_STORE_KEY,
    ReviewDefinition,
)
from dev.seed.history import plan_booking, schedule_review
from dev.seed.stores import SeededStore
from dev.seed.timeline import Timeline
from dev.seed.topups import TopupPlan
from tamnat.accounts.models import User
from tamnat.loyalty.rewards import redeem_reward
from tamnat.loyalty.schemas import VoucherCreate
from tamnat.promotions.favourites import add_favourite
from tamnat.stores.customers import CustomerKey

REVIEW = ReviewDefinition(
    stars=5,
    text="สีสวยถูกใจมากค่ะ ช่างใส่ใจทุกขั้นตอน จะกลับมาอีกแน่นอน",
    reply="ขอบคุณคุณมะลิมากค่ะ แล้วพบกันใหม่นะคะ",
)
# Store, service, day offset and review.
COMPLETED_BOOKINGS = [
    (MAIN_STORE_KEY, HAIRCUT, -35, None),
    (MAIN_STORE_KEY, COLORING, -13, REVIEW),
    (NAIL_STORE_KEY, "ทาสีเจลมือ", -8, None),
    (MASSAGE_STORE_KEY, "นวดไทย", -5, None),
]


def schedule_customer_login_activity(
    timeline: Timeline, stores: dict[str, SeededStore], customer: User
) -> None:
    for store_key in [MAIN_STORE_KEY, MASSAGE_STORE_KEY, SPA_STORE_KEY]:
        action = partial(add_favourite, key=CustomerKey(stores[store_key].id, customer.id))
        timeline.add_event(timeline.get_instant(-40, "20:10"), action)
    schedule_topups(timeline, stores, customer)
    schedule_bookings(timeline, stores, customer)
    schedule_redemptions(timeline, stores[MAIN_STORE_KEY], customer)


def schedule_topups(timeline: Timeline, stores: dict[str, SeededStore], customer: User) -> None:
    for store_key, amount_baht, submitted_at in [
        (MAIN_STORE_KEY, 3000, timeline.get_instant(-39, "12:24")),
        (MASSAGE_STORE_KEY, 1000, timeline.get_instant(-9, "21:05")),
        (MAIN_STORE_KEY, 1000, timeline.get_instant(-4, "18:41")),
    ]:
        topup = TopupPlan(stores[store_key], customer, amount_baht)
        topup.schedule_approval(timeline, submitted_at)

    rejected_topup = TopupPlan(stores[MAIN_STORE_KEY], customer, amount_baht=1000)
    action = partial(rejected_topup.submit_topup, is_blurred=True)
    timeline.add_event(timeline.get_instant(-4, "18:20"), action)
    timeline.add_event(timeline.get_instant(-4, "18:32"), rejected_topup.reject_topup)


def schedule_bookings(timeline: Timeline, stores: dict[str, SeededStore], customer: User) -> None:
    for store_key, service_name, day_offset, review in COMPLETED_BOOKINGS:
        plan = plan_booking(timeline, stores[store_key], service_name, day_offset)
        plan.uses_wallet = True
        plan.schedule_creation(timeline, customer)
        plan.schedule_visit(timeline)
        if review:
            schedule_review(timeline, plan, review)

    main_store = stores[MAIN_STORE_KEY]
    cancelled_plan = plan_booking(timeline, main_store, BLOW_DRY, day_offset=-6)
    cancelled_plan.schedule_creation(timeline, customer)
    timeline.add_event(timeline.get_instant(-7, "17:36"), cancelled_plan.cancel_booking)

    upcoming_plan = BookingPlan(main_store, KERATIN, "ช่างบี", timeline.get_instant(4, "17:30"))
    action = partial(upcoming_plan.create_booking, customer=customer)
    timeline.add_event(timeline.get_instant(-1, "19:12"), action)


def schedule_redemptions(timeline: Timeline, store: SeededStore, customer: User) -> None:
    for title, day_offset in [("ส่วนลด ฿50", -11), ("ส่วนลด 15%", -3)]:
        body = VoucherCreate(request_id=uuid4(), reward_id=store.rewards[title].id)
        action = partial(redeem_reward, key=CustomerKey(store.id, customer.id), body=body)
        timeline.add_event(timeline.get_instant(day_offset, "20:45"), action)
