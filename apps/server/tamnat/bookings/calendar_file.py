from datetime import datetime

from icalendar import Alarm, Calendar, Event

from tamnat.bookings.deadlines import REMINDER_OFFSETS
from tamnat.bookings.schemas import BookingRead
from tamnat.media.service import NewFile
from tamnat.phone import format_national_number


def build_calendar_file(booking: BookingRead, now: datetime) -> NewFile:
    """Returns an iCalendar file with an alarm for each reminder."""
    summary = f"{booking.service_name} · {booking.store.name}"
    event = Event()
    event.add("uid", str(booking.id))
    event.add("dtstamp", now)
    event.add("dtstart", booking.start)
    event.add("dtend", booking.end)
    event.add("summary", summary)
    event.add("location", f"{booking.branch.name} {booking.branch.address}")
    phone = format_national_number(booking.branch.phone)
    event.add("description", f"ผู้ให้บริการ: {booking.staff_name}\nโทร {phone}")
    for offset in REMINDER_OFFSETS:
        alarm = Alarm()
        alarm.add("action", "DISPLAY")
        alarm.add("description", summary)
        alarm.add("trigger", -offset)
        event.add_component(alarm)

    calendar = Calendar()
    calendar.add("prodid", "-//Tamnat//Booking//TH")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return NewFile("tamnat-booking.ics", "text/calendar", calendar.to_ical())
