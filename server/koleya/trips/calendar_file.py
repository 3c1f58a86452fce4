from datetime import timedelta

from icalendar import Calendar, Event

from koleya.core.database import Row
from koleya.core.models import get_utc_now
from koleya.trips.models import TripStatus


def create_calendar_file(trip: Row, public_url: str) -> bytes:
    """Write an iCalendar file with the trip as one all-day event."""
    trip_url = f"{public_url}/trips/{trip['id']}"
    meet_time = f"{trip['meet_time']:%H:%M}" if trip["meet_time"] is not None else ""
    meeting = " · ".join(filter(None, [meet_time, trip["meet_label"]]))

    event = Event()
    event.add("uid", f"{trip['id']}@koleya")
    event.add("dtstamp", get_utc_now())
    event.add("dtstart", trip["start_date"])
    # DTEND is exclusive.
    event.add("dtend", trip["end_date"] + timedelta(days=1))
    event.add("summary", trip["title"])
    event.add("description", "\n\n".join(filter(None, [meeting, trip["description"], trip_url])))
    event.add("location", trip["meet_label"] or f"{trip['meet_lat']}, {trip['meet_lng']}")
    event.add("geo", (trip["meet_lat"], trip["meet_lng"]))
    event.add("url", trip_url)
    event.add("status", "CANCELLED" if trip["status"] == TripStatus.CANCELLED else "CONFIRMED")

    calendar = Calendar()
    calendar.add("prodid", "-//Koleya//Trips//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return bytes(calendar.to_ical())
