"""Today's queue, tomorrow's schedule and pending slips at the main store's first branch."""

from datetime import datetime
from functools import partial

from dev.logins import LOGINS
from dev.seed.bookings import BookingPlan
from dev.seed.definitions import BLOW_DRY, COLORING, HAIRCUT, KERATIN
from dev.seed.stores import SLOT_MINUTES, SeededStore
from dev.seed.timeline import MINUTE, Timeline, run_due_jobs
from dev.seed.topups import TopupPlan
from dev.seed.users import LONG_CUSTOMER_NAME, NEW_CUSTOMER_NAME, UsersByName
from tamnat.bookings.deadlines import REMINDER_OFFSETS
from tamnat.catalog.schemas import TimeOffCreate
from tamnat.catalog.time_off import create_time_off
from tamnat.clock import Interval
from tamnat.transaction import Transaction

SLOT_LENGTH = SLOT_MINUTES * MINUTE

# Customer, service, staff, and the start in minutes from the current slot.
ON_TIME_BOOKINGS = [
    ("กานต์", HAIRCUT, "ช่างฝน", -210),
    ("ฟ้า", KERATIN, "ช่างฝน", -150),
    ("ธนพล มั่นคง", HAIRCUT, "ช่างเอก", -180),
    ("เจน", BLOW_DRY, "ช่างเอก", -120),
    ("ปาล์ม", HAIRCUT, "ช่างเอก", -60),
    ("ศิริพร ใจงาม", COLORING, "ช่างบี", -210),
    ("ออม", BLOW_DRY, "ช่างบี", -90),
    ("จูน", BLOW_DRY, "ช่างเอก", 90),
    (LONG_CUSTOMER_NAME, KERATIN, "ช่างบี", 150),
    ("มายด์", HAIRCUT, "ช่างฝน", 210),
    ("ภูมิ", HAIRCUT, "ช่างเอก", 270),
]
# Customer, service, the start in minutes from the current slot, and then the check-in and the
# call in minutes from the snapshot time.
QUEUED_BOOKINGS = [
    ("แพร", HAIRCUT, -60, -58, -50),
    ("ต้น", BLOW_DRY, 0, -12, 10),
    (LOGINS["customer"].name, HAIRCUT, 30, -4, 40),
]
TOMORROW_BOOKINGS = [
    ("ขวัญ", COLORING, "ช่างฝน", "10:00"),
    ("ณัฐวุฒิ บุญมา", HAIRCUT, "ช่างเอก", "10:30"),
    ("หมิว", KERATIN, "ช่างบี", "13:30"),
    ("Emma", HAIRCUT, "ช่างฝน", "15:00"),
    ("ตาล", BLOW_DRY, "ช่างเอก", "16:00"),
    ("เฟิร์น", COLORING, "ช่างบี", "17:00"),
]
# Customer, baht, and age in minutes.
PENDING_SLIPS = [
    (LONG_CUSTOMER_NAME, 3000, 75),
    (LOGINS["customer"].name, 500, 32),
    (NEW_CUSTOMER_NAME, 100, 1),
]


def schedule_today(timeline: Timeline, store: SeededStore, users: UsersByName) -> None:
    """Arranges a queue in progress at the snapshot time, which is now if the branch is open."""
    [hours] = store.branches[0].calendar.list_open_intervals(timeline.get_date(0))
    is_open = hours.start <= timeline.now < hours.end
    snapshot_time = timeline.now if is_open else timeline.get_instant(0, "13:50")
    current_slot = find_current_slot(hours, snapshot_time)

    def get_event_time(offset_minutes: int) -> datetime:
        return max(hours.start, snapshot_time + offset_minutes * MINUTE)

    for name, service_name, staff_name, start_offset in ON_TIME_BOOKINGS:
        plan = BookingPlan(store, service_name, staff_name, current_slot + start_offset * MINUTE)
        if hours.contains(Interval(plan.start, plan.end)):
            plan.schedule_creation(timeline, users[name])
            plan.schedule_visit(timeline)

    for name, service_name, start_offset, check_in_offset, call_offset in QUEUED_BOOKINGS:
        plan = BookingPlan(store, service_name, "ช่างฝน", current_slot + start_offset * MINUTE)
        plan.schedule_creation(timeline, users[name])
        for reminder_offset in REMINDER_OFFSETS:
            timeline.add_event(plan.start - reminder_offset, run_due_jobs)
        timeline.add_event(get_event_time(check_in_offset), plan.check_in_booking)
        plan.schedule_service(timeline, called_at=get_event_time(call_offset))

    late_booking = BookingPlan(store, COLORING, "ช่างบี", current_slot - SLOT_LENGTH)
    late_booking.schedule_creation(timeline, users["นิด"])

    arrival_time = min(get_event_time(-2), hours.end - SLOT_LENGTH)
    walk_in = BookingPlan(store, BLOW_DRY, "ช่างเอก", arrival_time)
    timeline.add_event(arrival_time, partial(walk_in.create_guest_booking, guest_name="สมใจ"))
    walk_in.schedule_service(timeline, called_at=get_event_time(1))


def find_current_slot(hours: Interval, snapshot_time: datetime) -> datetime:
    """The result is clamped, so that all of `QUEUED_BOOKINGS` are inside `hours`."""
    slot_start = snapshot_time - (snapshot_time - hours.start) % SLOT_LENGTH
    return min(max(slot_start, hours.start + 2 * SLOT_LENGTH), hours.end - 3 * SLOT_LENGTH)


def schedule_tomorrow(timeline: Timeline, store: SeededStore, users: UsersByName) -> None:
    get_instant = partial(timeline.get_instant, 1)
    for name, service_name, staff_name, time_of_day in TOMORROW_BOOKINGS:
        plan = BookingPlan(store, service_name, staff_name, get_instant(time_of_day))
        plan.schedule_creation(timeline, users[name])

    async def add_time_off(transaction: Transaction) -> None:
        body = TimeOffCreate(start=get_instant("10:00"), end=get_instant("13:00"))
        create_time_off(transaction, store.staff["ช่างบี"], body)

    timeline.add_event(timeline.get_instant(-4, "10:15"), add_time_off)


def schedule_pending_slips(timeline: Timeline, store: SeededStore, users: UsersByName) -> None:
    hold = BookingPlan(store, KERATIN, "ช่างเอก", timeline.get_instant(1, "12:30"))
    action = partial(hold.create_booking, customer=users[NEW_CUSTOMER_NAME])
    timeline.add_event(timeline.now - 3 * MINUTE, action)

    for name, amount_baht, age_minutes in PENDING_SLIPS:
        topup = TopupPlan(store, users[name], amount_baht)
        timeline.add_event(timeline.now - age_minutes * MINUTE, topup.submit_topup)
