"""The regular customers' past activity."""

from datetime import timedelta
from functools import partial
from itertools import cycle

from dev.seed.bookings import BOOKING_LEAD_TIME, BookingPlan
from dev.seed.definitions import BLOW_DRY, COLORING, HAIRCUT, KERATIN, ReviewDefinition
from dev.seed.stores import SeededStore
from dev.seed.timeline import MINUTE, Timeline
from dev.seed.topups import TopupPlan
from dev.seed.users import REGULAR_CUSTOMER_NAMES, UsersByName
from tamnat.promotions.favourites import add_favourite
from tamnat.stores.customers import CustomerKey

# The longest service's duration, so that bookings in different slots never overlap.
SLOT_SPACING = timedelta(hours=2)
REVIEW_DELAY = timedelta(minutes=85)
# The main store's unreviewed bookings on each of the last 14 days, oldest first.
DAILY_BOOKING_COUNTS = [3, 4, 4, 2, 3, 2, 3, 4, 5, 5, 2, 3, 4, 4]
HISTORY_DAY_OFFSETS = range(-len(DAILY_BOOKING_COUNTS), 0)
SERVICE_SEQUENCE = [HAIRCUT, COLORING, BLOW_DRY, HAIRCUT, KERATIN, HAIRCUT, BLOW_DRY]
GUEST_NAMES = ["อ้อย", "หน่อย", "เก่ง", "ตุ๊ก", "แอน"]


def plan_booking(
    timeline: Timeline, store: SeededStore, service_name: str, day_offset: int
) -> BookingPlan:
    """Reserves a random slot on `day_offset`, or on the latest earlier day that has one."""
    slots = [
        (staff.name, interval.start + index * SLOT_SPACING)
        for branch in store.branches
        for interval in branch.calendar.list_open_intervals(timeline.get_date(day_offset))
        for index in range((interval.end - interval.start) // SLOT_SPACING)
        for staff in store.staff.values()
        if staff.branch_id == branch.id
    ]
    free_slots = [slot for slot in slots if slot not in store.reserved_slots]
    if not free_slots:
        return plan_booking(timeline, store, service_name, day_offset - 1)
    staff_name, start = store.random.choice(free_slots)
    store.reserved_slots.add((staff_name, start))
    return BookingPlan(store, service_name, staff_name, start)


def schedule_followers(timeline: Timeline, store: SeededStore, users: UsersByName) -> None:
    review_count = sum(len(service.reviews) for service in store.definition.services)
    for name in REGULAR_CUSTOMER_NAMES[:review_count]:
        action = partial(add_favourite, key=CustomerKey(store.id, users[name].id))
        timeline.add_event(timeline.get_instant(-20, "19:00"), action)


def schedule_review(timeline: Timeline, plan: BookingPlan, review: ReviewDefinition) -> None:
    timeline.add_event(plan.end + REVIEW_DELAY, partial(plan.create_review, definition=review))


def schedule_reviews(timeline: Timeline, store: SeededStore, users: UsersByName) -> None:
    """Schedules a completed booking for each review in the definition of `store`."""
    names = iter(store.random.sample(REGULAR_CUSTOMER_NAMES, len(REGULAR_CUSTOMER_NAMES)))
    for service in store.definition.services:
        for review in service.reviews:
            # Yesterday is excluded, because its opening hours may not have ended yet.
            day_offset = store.random.choice(HISTORY_DAY_OFFSETS[:-1])
            plan = plan_booking(timeline, store, service.name, day_offset)
            plan.schedule_creation(timeline, users[next(names)])
            plan.schedule_visit(timeline)
            schedule_review(timeline, plan, review)


def schedule_main_store_history(timeline: Timeline, store: SeededStore, users: UsersByName) -> None:
    for index, name in enumerate(REGULAR_CUSTOMER_NAMES):
        topup = TopupPlan(store, users[name], amount_baht=1000 if index % 3 else 3000)
        submitted_at = timeline.get_instant(-18 - index // 2, "11:00") + index * 19 * MINUTE
        topup.schedule_approval(timeline, submitted_at)
    schedule_sales(timeline, store, users)

    no_show = plan_booking(timeline, store, HAIRCUT, day_offset=-3)
    no_show.schedule_creation(timeline, users["นิด"])
    timeline.add_event(no_show.start + 40 * MINUTE, no_show.mark_no_show)

    cancellation = plan_booking(timeline, store, KERATIN, day_offset=-2)
    cancellation.schedule_creation(timeline, users["บอส"])
    timeline.add_event(cancellation.start - 50 * MINUTE, cancellation.cancel_booking)


def schedule_sales(timeline: Timeline, store: SeededStore, users: UsersByName) -> None:
    """The first booking of each day is a guest's, and the second is paid from the wallet."""
    customer_names = cycle(REGULAR_CUSTOMER_NAMES)
    guest_names = cycle(GUEST_NAMES)
    service_names = cycle(SERVICE_SEQUENCE)
    for day_offset, booking_count in zip(HISTORY_DAY_OFFSETS, DAILY_BOOKING_COUNTS, strict=True):
        for index in range(booking_count):
            plan = plan_booking(timeline, store, next(service_names), day_offset)
            plan.uses_wallet = index == 1
            if index == 0:
                action = partial(plan.create_guest_booking, guest_name=next(guest_names))
                timeline.add_event(plan.start - BOOKING_LEAD_TIME, action)
            else:
                plan.schedule_creation(timeline, users[next(customer_names)])
            plan.schedule_visit(timeline)
